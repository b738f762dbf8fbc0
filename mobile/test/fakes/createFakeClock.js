/** A running clock that reads `getDefaultTime` until `setTime` gives it a time other than null. */
export const createFakeClock = (getDefaultTime = Date.now) => {
  let offsetMs = null;
  return {
    getTime: () => (offsetMs === null ? getDefaultTime() : Date.now() + offsetMs),
    setTime: time => {
      offsetMs = time === null ? null : new Date(time).getTime() - Date.now();
    },
  };
};
