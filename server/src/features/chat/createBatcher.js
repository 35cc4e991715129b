/**
 * Returns `submit(item)`, which resolves with the item's element of
 * `runBatch(items)`. Items submitted close together share a batch. Items with
 * the same `getKey(item)` run one after another, in the order submitted.
 */
export const createBatcher = ({
  runBatch,
  getKey,
  maxBatchSize,
  maxConcurrency,
}) => {
  const runningKeys = new Set();
  let waitingTasks = [];
  let runningCount = 0;
  let isScheduled = false;

  const takeBatch = () => {
    const batch = [];
    const remainingTasks = [];
    for (const task of waitingTasks) {
      if (batch.length < maxBatchSize && !runningKeys.has(task.key)) {
        runningKeys.add(task.key);
        batch.push(task);
      } else {
        remainingTasks.push(task);
      }
    }
    waitingTasks = remainingTasks;
    return batch;
  };

  const executeBatch = async batch => {
    runningCount += 1;
    try {
      const results = await runBatch(batch.map(task => task.item));
      batch.forEach((task, index) => task.resolve(results[index]));
    } catch (error) {
      batch.forEach(task => task.reject(error));
    }
    runningCount -= 1;
    batch.forEach(task => runningKeys.delete(task.key));
    startBatches();
  };

  const startBatches = () => {
    while (runningCount < maxConcurrency) {
      const batch = takeBatch();
      if (batch.length === 0) {
        return;
      }
      executeBatch(batch);
    }
  };

  const scheduleBatches = () => {
    if (!isScheduled) {
      isScheduled = true;
      setImmediate(() => {
        isScheduled = false;
        startBatches();
      });
    }
  };

  return item =>
    new Promise((resolve, reject) => {
      waitingTasks.push({ item, key: getKey(item), resolve, reject });
      scheduleBatches();
    });
};
