/** Returns a function that runs each given async task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(runTask) {
    lastTask = Promise.allSettled([lastTask]).then(() => runTask());
    return lastTask;
  };
}
