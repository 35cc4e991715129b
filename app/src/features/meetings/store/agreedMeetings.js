import { useStore } from 'zustand';
import { listAgreedMeetings } from '../../../services/meetingsApi';
import { defineCachedList } from '../../../store/cachedList';
import { useSession } from '../../../store/sessionContext';
import { hasEnded } from '../meetingTimes';
import { useCurrentTime } from './useCurrentTime';

const useAgreedMeetings = defineCachedList({
  name: 'meetings.agreed',
  fetchPage: (client, { cursor }) => listAgreedMeetings(client, cursor),
  involvesMember: (meeting, memberId) => meeting.peer.id === memberId,
});

export const getAgreedMeetingsStore = session =>
  useAgreedMeetings.getStore(session);

export const refreshAgreedMeetings = session =>
  getAgreedMeetingsStore(session).getState().refresh();

/** Reads the cached list without requesting it. */
export const useAgreedMeetingsState = selector =>
  useStore(getAgreedMeetingsStore(useSession()), selector);

/** Her agreed meetings, without those that have ended since they were cached. */
export const useUpcomingMeetings = () => {
  const { items, loadMore } = useAgreedMeetings();
  const now = useCurrentTime();
  return {
    meetings: items.filter(meeting => !hasEnded(meeting, now)),
    loadMore,
  };
};
