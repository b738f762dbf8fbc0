/** A running clock that reads `getDefaultTime` until `setTime` is called. */
export const createFakeClock = (getDefaultTime = Date.now) => {
  let offsetMs = null;
  return {
    getTime: () => (offsetMs === null ? getDefaultTime() : Date.now() + offsetMs),
    setTime: time => {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
};
