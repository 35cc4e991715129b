/** Orders a store's concurrent requests, so that a stale response is ignored. */
export const createRequestSequence = () => {
  let lastStartedId = 0;
  let lastSettledId = 0;

  return {
    start: () => {
      lastStartedId += 1;
      return lastStartedId;
    },

    /** Returns false when request `id` was overtaken or invalidated. */
    settle: id => {
      const isCurrent = id > lastSettledId;
      lastSettledId = Math.max(lastSettledId, id);
      return isCurrent;
    },

    hasPending: () => lastSettledId < lastStartedId,

    invalidatePending: () => {
      lastSettledId = lastStartedId;
    },
  };
};
