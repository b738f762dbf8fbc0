const cleanups = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export const registerCleanup = cleanup => cleanups.push(cleanup);

export const runCleanups = async () => {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
};
