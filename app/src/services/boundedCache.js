export const MAX_CACHE_LENGTH = 1_500_000;

/**
 * Limits a preloaded `storage` to `MAX_CACHE_LENGTH` characters by evicting the
 * least recently written entries. A failed write goes to `onError` and never
 * rejects, because cached data can be fetched again.
 */
export const createBoundedCache = (storage, onError) => {
  const removeItem = key => storage.removeItem(key).catch(onError);

  const evictOverflow = () => {
    let totalLength = 0;
    for (const [key, value] of storage.listEntries().reverse()) {
      totalLength += value.length;
      if (totalLength > MAX_CACHE_LENGTH) {
        removeItem(key);
      }
    }
  };

  return {
    ...storage,
    removeItem,

    setItem: async (key, value) => {
      if (storage.getItem(key) !== value) {
        const pendingWrite = storage.setItem(key, value).catch(onError);
        evictOverflow();
        await pendingWrite;
      }
    },

    removeWhere: predicate =>
      storage
        .listEntries()
        .filter(([key, value]) => predicate(key, value))
        .forEach(([key]) => removeItem(key)),
  };
};
