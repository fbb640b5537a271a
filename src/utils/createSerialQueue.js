/**
 * Returns a queue that runs async tasks one at a time, in order. `runTask(task)` settles as its
 * task does, and a rejected task does not stop later ones. `waitForTasks()` never rejects.
 */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => {});
      return result;
    },
    waitForTasks: () => lastTask,
  };
}
