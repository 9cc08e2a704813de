/**
 * Wraps the async `operation` so that runs never overlap. Calls made during a run share one later run,
 * so each call's promise covers the state at the time of that call.
 */
export function serializeRuns(operation) {
  let lastRun = Promise.resolve();
  let waitingRun = null;

  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(() => {
        waitingRun = null;
        return operation();
      });
      lastRun = waitingRun.catch(() => {});
    }
    return waitingRun;
  };
}
