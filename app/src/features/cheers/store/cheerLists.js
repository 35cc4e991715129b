import {
  fetchAllowance,
  listReceivedCheers,
  listSentCheers,
} from '../../../services/cheersApi';
import { defineCachedList } from '../../../store/cachedList';
import { defineCachedResource } from '../../../store/cachedResource';

const involvesMember = (cheer, memberId) => cheer.member?.id === memberId;

export const useReceivedCheers = defineCachedList({
  name: 'cheers.received',
  fetchPage: listReceivedCheers,
  involvesMember,
});

export const useSentCheers = defineCachedList({
  name: 'cheers.sent',
  fetchPage: listSentCheers,
  involvesMember,
});

export const useStoredAllowance = defineCachedResource({
  name: 'cheers.allowance',
  fetchData: fetchAllowance,
});

export const refreshCheerLists = session => {
  useReceivedCheers.refreshAll(session);
  useSentCheers.refreshAll(session);
};

export const removeReceivedCheer = (session, cheerId) => {
  const list = useReceivedCheers.getStore(session).getState();
  if (list.items.some(cheer => cheer.id === cheerId)) {
    list.updateItems(cheers => cheers.filter(cheer => cheer.id !== cheerId));
    list.updateExtra(({ count }) => ({ count: count - 1 }));
  }
};
