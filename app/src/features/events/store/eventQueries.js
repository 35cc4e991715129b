import { EVENT_UPDATED } from '@amikina/rules/socketEvents';
import {
  fetchEvent,
  listFriends,
  listInvitations,
  listMemberEvents,
  listOwnEvents,
  searchEvents,
} from '../../../services/eventsApi';
import { defineCachedList } from '../../../store/cachedList';
import { defineCachedResource } from '../../../store/cachedResource';
import { useMeStore } from '../../../store/meStore';

const isHostedBy = (event, memberId) => event.hostId === memberId;

/** Keyed by the filters `{ cityId, date?, category? }`. */
export const useNearbyEvents = defineCachedList({
  name: 'events.nearby',
  fetchPage: (client, { key, cursor }) => searchEvents(client, key, cursor),
  involvesMember: isHostedBy,
});

export const useOwnEvents = defineCachedList({
  name: 'events.own',
  fetchPage: (client, { cursor }) => listOwnEvents(client, cursor),
  involvesMember: isHostedBy,
});

export const useInvitations = defineCachedList({
  name: 'events.invitations',
  fetchPage: (client, { cursor }) => listInvitations(client, cursor),
  involvesMember: isHostedBy,
});

export const useInvitationCount = () => useInvitations().items.length;

/** Keyed by member id. */
export const useMemberEvents = defineCachedList({
  name: 'events.member',
  fetchPage: (client, { key, cursor }) => listMemberEvents(client, key, cursor),
  involvesMember: isHostedBy,
});

/** Keyed by event id. */
export const useInvitableFriends = defineCachedList({
  name: 'events.friends',
  fetchPage: (client, { key }) => listFriends(client, key),
  involvesMember: (friend, memberId) => friend.id === memberId,
});

/** Keyed by event id. */
export const useEvent = defineCachedResource({
  name: 'events.detail',
  fetchData: fetchEvent,
  involvesMember: (event, memberId) =>
    isHostedBy(event, memberId) ||
    event.participants?.some(member => member.id === memberId),
});

const getEventState = (session, eventId) =>
  useEvent.getStore(session, eventId).getState();

const refreshLists = session =>
  [useNearbyEvents, useOwnEvents, useInvitations, useMemberEvents].forEach(
    list => list.refreshAll(session),
  );

/** Caches the `event` that a write returned, and refreshes the lists that may show it. */
export const storeEvent = (session, event) => {
  getEventState(session, event.id).setData(event);
  refreshLists(session);
};

/** Lets the detail of a list item open at once, also offline. Its participants follow. */
export const seedEventDetail = (session, listItem) => {
  const { data, setData } = getEventState(session, listItem.id);
  setData({ ...data, ...listItem });
};

/** Keeps open screens current. Returns a function that stops it. */
export const startEventSync = session => {
  const refreshOpenScreens = () => {
    useEvent.refreshAll(session);
    useInvitableFriends.refreshAll(session);
    refreshLists(session);
  };
  const stopSocket = session.socket.on(EVENT_UPDATED, refreshOpenScreens);
  // Verification reveals places and participants.
  const stopStatus = useMeStore
    .getStore(session)
    .subscribe((state, previous) => {
      if (state.me?.status !== previous.me?.status) {
        refreshOpenScreens();
      }
    });
  return () => {
    stopSocket();
    stopStatus();
  };
};
