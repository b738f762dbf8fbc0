export const INITIAL_BRIGHTNESS = 0.4;

export const createFakeBrightness = () => {
  let currentLevel = INITIAL_BRIGHTNESS;
  return {
    getLevel: async () => currentLevel,
    setLevel: level => {
      currentLevel = level;
    },
  };
};
