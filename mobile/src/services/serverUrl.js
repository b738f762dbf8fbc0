import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 8000;

const getMetroHost = () => new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

/** babel.config.js inlines TOPSET_SERVER_URL, and fails a release build that lacks it. */
export const getServerUrl = () =>
  process.env.TOPSET_SERVER_URL || `http://${getMetroHost()}:${DEV_SERVER_PORT}`;
