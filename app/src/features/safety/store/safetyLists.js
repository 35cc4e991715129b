import { listBlocks, listReports } from '../../../services/safetyApi';
import { defineCachedList } from '../../../store/cachedList';

export const useBlockedMembers = defineCachedList({
  name: 'blocks',
  fetchPage: listBlocks,
});

export const useMyReports = defineCachedList({
  name: 'reports',
  fetchPage: listReports,
});
