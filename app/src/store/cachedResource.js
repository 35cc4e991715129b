import { defineCachedQuery } from './cachedQuery';

/**
 * Defines a hook for one cached object per key, fetched by
 * `fetchData(client, key)`. It is dropped when a member for whom
 * `involvesMember(data, memberId)` holds is hidden.
 */
export const defineCachedResource = ({ name, fetchData, involvesMember }) =>
  defineCachedQuery({
    name,
    emptyState: { data: null },
    fetchState: async (client, key) => ({ data: await fetchData(client, key) }),
    selectPersisted: ({ data }) => ({ data }),
    createActions: ({ get, applyLocalChange }) => ({
      setData: data =>
        applyLocalChange({
          data,
          hasData: true,
          isLoading: false,
          error: null,
        }),

      purgeMember: memberId => {
        const { data, clear } = get();
        if (data && involvesMember?.(data, memberId)) {
          clear();
        }
      },
    }),
  });
