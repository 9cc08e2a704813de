/** Returns `enqueue(task)`, which runs async tasks one at a time. A failure does not block later tasks. */
export function createTaskQueue(queueName) {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    lastTask = lastTask.then(task).catch((error) => console.warn(`A ${queueName} task failed:`, error));
    return lastTask;
  };
}
