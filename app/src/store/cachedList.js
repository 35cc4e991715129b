import { defineCachedQuery } from './cachedQuery';

const MAX_PERSISTED_ITEMS = 60;

const EMPTY_STATE = {
  items: [],
  extra: {},
  nextCursor: null,
  pageCount: 1,
  isLoadingMore: false,
};

// A row can move across a page boundary between two requests.
const appendUnique = (items, pageItems) => {
  const knownIds = new Set(items.map(item => item.id));
  return [...items, ...pageItems.filter(item => !knownIds.has(item.id))];
};

/**
 * Defines a hook for a cursor-paged list whose items have an `id`.
 * `fetchPage(client, { key, cursor })` resolves to `{ items, nextCursor }`; the
 * first page's other fields become `extra`. Items for which
 * `involvesMember(item, memberId)` holds are removed when she is hidden.
 */
export const defineCachedList = ({ name, fetchPage, involvesMember }) => {
  // Reloads every loaded page, so a refresh keeps the scroll position.
  const fetchState = async (client, key, current) => {
    const { items, nextCursor, ...extra } = await fetchPage(client, { key });
    const state = { items, nextCursor, extra, pageCount: 1 };
    while (state.nextCursor && state.pageCount < current.pageCount) {
      const page = await fetchPage(client, { key, cursor: state.nextCursor });
      state.items = appendUnique(state.items, page.items);
      state.nextCursor = page.nextCursor;
      state.pageCount += 1;
    }
    return state;
  };

  const createActions = ({ session, key, set, get, applyLocalChange }) => ({
    loadMore: async () => {
      const { nextCursor: cursor, isLoadingMore } = get();
      if (!cursor || isLoadingMore) {
        return;
      }
      set({ isLoadingMore: true });
      try {
        const page = await fetchPage(session.client, { key, cursor });
        if (get().nextCursor === cursor) {
          set(state => ({
            items: appendUnique(state.items, page.items),
            nextCursor: page.nextCursor,
            pageCount: state.pageCount + 1,
            error: null,
          }));
        }
      } catch (error) {
        set({ error });
      } finally {
        set({ isLoadingMore: false });
      }
    },

    updateItems: update => applyLocalChange({ items: update(get().items) }),

    updateExtra: update => applyLocalChange({ extra: update(get().extra) }),

    purgeMember: memberId =>
      get().updateItems(items =>
        items.filter(item => !involvesMember?.(item, memberId)),
      ),
  });

  return defineCachedQuery({
    name,
    emptyState: EMPTY_STATE,
    fetchState,
    createActions,
    selectPersisted: ({ items, extra }) => ({
      items: items.slice(0, MAX_PERSISTED_ITEMS),
      extra,
    }),
  });
};
