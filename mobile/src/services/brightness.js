import { getBrightnessLevel, setBrightnessLevel } from 'react-native-brightness-newarch';

/** Levels range from 0 to 1. */
export const brightness = { getLevel: getBrightnessLevel, setLevel: setBrightnessLevel };
