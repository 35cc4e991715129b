const OWNER_KEY = 'ownerId';

const readEntries = async (backend, ownerId) => {
  const { [OWNER_KEY]: storedOwnerId, ...entries } = await backend.getMany(
    await backend.getAllKeys(),
  );
  if (storedOwnerId === ownerId) {
    return new Map(Object.entries(entries));
  }
  await backend.clear();
  await backend.setItem(OWNER_KEY, ownerId);
  return new Map();
};

/**
 * Loads an async-storage `backend` into memory, so reads are synchronous and
 * the first render already shows stored data. Entries written for another
 * `ownerId` are discarded. Writes after `close` are ignored.
 */
export const openStorage = async (backend, ownerId) => {
  const entries = await readEntries(backend, ownerId);
  let isClosed = false;

  return {
    getItem: key => entries.get(key) ?? null,

    /** Lists `[key, value]` pairs, least recently written first. */
    listEntries: () => [...entries],

    setItem: async (key, value) => {
      if (!isClosed) {
        entries.delete(key);
        entries.set(key, value);
        await backend.setItem(key, value);
      }
    },

    removeItem: async key => {
      if (!isClosed) {
        entries.delete(key);
        await backend.removeItem(key);
      }
    },

    close: () => {
      isClosed = true;
    },
  };
};
