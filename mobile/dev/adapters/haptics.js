// A desktop browser has no vibration motor.
export const haptics = {
  playImpact: () => {},
  playSuccess: () => {},
};
