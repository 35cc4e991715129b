import { NOT_FOUND } from '@amikina/rules/refusals';
import { buildCity, buildId, buildPhoto, MY_ID } from '../builders';
import { Refusal } from '../Refusal';

export const buildEvent = ({
  role = null,
  host = role === 'host'
    ? { id: MY_ID, firstName: 'Lena', photo: null }
    : { id: buildId(), firstName: 'Sofia', photo: buildPhoto() },
  ...overrides
} = {}) => ({
  id: buildId(),
  hostId: host.id,
  host,
  title: 'Coffee by the river',
  description: 'A slow start to the day.',
  category: 'coffee',
  cityId: buildCity().id,
  city: buildCity(),
  place: 'Café Isarblick',
  startAt: '2027-03-13T09:00:00.000Z',
  localStart: '2027-03-13T10:00',
  firstLocalStart: '2027-03-13T10:00',
  timezone: 'Europe/Berlin',
  recurrence: 'none',
  capacity: 6,
  participantCount: 1,
  participants: [host],
  photo: null,
  status: 'open',
  role,
  conversationId: role === 'host' || role === 'participant' ? buildId() : null,
  ...overrides,
});

const getEvent = ({ state, params }) => {
  const event = state.events.find(({ id }) => id === params.id);
  if (!event) {
    throw new Refusal(NOT_FOUND);
  }
  return event;
};

const listEvents =
  (isListed = () => true) =>
  ({ state }) => ({
    items: state.events
      .filter(isListed)
      .map(({ participants, ...listItem }) => listItem),
    nextCursor: null,
  });

const changeEvent = changes => request =>
  Object.assign(getEvent(request), changes ?? request.body);

export const eventsRoutes = {
  createState: () => ({ events: [], invitableFriends: [] }),

  routes: {
    'GET /events': listEvents(),
    'GET /events/mine': listEvents(event => event.conversationId),
    'GET /events/invitations': listEvents(event => event.role === 'invited'),
    'GET /members/:id/events': listEvents(),
    'GET /events/:id': getEvent,
    'POST /events': ({ state, body }) => {
      state.events.push(buildEvent({ ...body, role: 'host' }));
      return state.events.at(-1);
    },
    'PATCH /events/:id': changeEvent(),
    'POST /events/:id/cancel': changeEvent({ status: 'cancelled' }),
    'POST /events/:id/join': changeEvent({
      role: 'participant',
      conversationId: buildId(),
    }),
    'POST /events/:id/leave': changeEvent({ role: null, conversationId: null }),
    'GET /events/:id/friends': ({ state }) => ({
      items: state.invitableFriends,
      nextCursor: null,
    }),
    'POST /events/:id/invitations': () => undefined,
  },
};
