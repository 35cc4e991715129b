import { MINUTE_MS } from '@amikina/rules/durations';
import { UNAUTHORIZED } from '@amikina/rules/refusals';
import {
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { client } from '../common/client.js';

const SESSION_KEY = ['session'];

/** When the session has ended, any query returns the console to its sign-in page. */
export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error) {
        if (error.code === UNAUTHORIZED.code) {
          queryClient.setQueryData(SESSION_KEY, null);
          queryClient.removeQueries({ queryKey: ['list'] });
        }
      },
    }),
  });
  return queryClient;
}

/** `data` is `{ email, counts }`, or null when signed out. */
export const useModeratorSession = () =>
  useQuery({
    queryKey: SESSION_KEY,
    queryFn: () => client.get('/moderation/session'),
    refetchInterval: query => (query.state.data ? MINUTE_MS : false),
  });

export const usePagedList = path =>
  useInfiniteQuery({
    queryKey: ['list', path],
    queryFn: ({ pageParam }) =>
      client.get(`/moderation${path}`, { params: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
