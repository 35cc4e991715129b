export const searchEvents = (client, filters, cursor) =>
  client.get('/events', { params: { ...filters, cursor } });

export const listOwnEvents = (client, cursor) =>
  client.get('/events/mine', { params: { cursor } });

export const listInvitations = (client, cursor) =>
  client.get('/events/invitations', { params: { cursor } });

export const listMemberEvents = (client, memberId, cursor) =>
  client.get(`/members/${memberId}/events`, { params: { cursor } });

export const fetchEvent = (client, eventId) => client.get(`/events/${eventId}`);

export const createEvent = (client, fields) => client.post('/events', fields);

export const updateEvent = (client, eventId, fields) =>
  client.patch(`/events/${eventId}`, fields);

export const cancelEvent = (client, eventId) =>
  client.post(`/events/${eventId}/cancel`);

export const joinEvent = (client, eventId) =>
  client.post(`/events/${eventId}/join`);

/** Also declines an invitation. The reply is empty when she can no longer see the event. */
export const leaveEvent = (client, eventId) =>
  client.post(`/events/${eventId}/leave`);

export const listFriends = (client, eventId) =>
  client.get(`/events/${eventId}/friends`);

export const inviteFriend = (client, eventId, userId) =>
  client.post(`/events/${eventId}/invitations`, { userId });
