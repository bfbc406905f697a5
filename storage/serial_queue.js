/** Returns `runSerially(runTask)`, which starts each task after the previous one has settled. */
export function createSerialQueue() {
    let previousTask = Promise.resolve();

    return function runSerially(runTask) {
        const startTask = () => runTask();
        // The previous task's rejection reached its own caller, so it does not stop the queue.
        previousTask = previousTask.then(startTask, startTask);
        return previousTask;
    };
}
