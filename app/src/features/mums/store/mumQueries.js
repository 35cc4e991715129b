import {
  fetchThread,
  listReplies,
  listThreads,
} from '../../../services/mumsApi';
import { defineCachedList } from '../../../store/cachedList';
import { defineCachedResource } from '../../../store/cachedResource';
import { useMeStore } from '../../../store/meStore';

const isWrittenBy = (post, memberId) => post.authorId === memberId;

export const useMumThreads = defineCachedList({
  name: 'mums.threads',
  fetchPage: (client, { cursor }) => listThreads(client, cursor),
  involvesMember: isWrittenBy,
});

/** Keyed by the id of the thread's opening post. */
export const useMumThread = defineCachedResource({
  name: 'mums.thread',
  fetchData: fetchThread,
  involvesMember: isWrittenBy,
});

/** Keyed by the id of the thread's opening post. Items are newest first. */
export const useMumReplies = defineCachedList({
  name: 'mums.replies',
  fetchPage: (client, { key, cursor }) => listReplies(client, key, cursor),
  involvesMember: isWrittenBy,
});

/** Clears the corner's cache when her mum toggle goes off. Returns a function that stops watching. */
export const watchMumToggle = session =>
  useMeStore.getStore(session).subscribe((state, previous) => {
    if (previous.me?.isMum && !state.me?.isMum) {
      [useMumThreads, useMumThread, useMumReplies].forEach(query =>
        query.clearAll(session),
      );
    }
  });
