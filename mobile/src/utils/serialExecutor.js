/** Returns a function that starts each asynchronous task after the previous one has settled. */
export const createSerialExecutor = () => {
  let lastResult = Promise.resolve();
  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
};
