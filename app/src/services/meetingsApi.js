export const listAgreedMeetings = (client, cursor) =>
  client.get('/meetings', { params: { cursor } });

export const acceptMeeting = (client, meetingId, optionIndex) =>
  client.post(`/meetings/${meetingId}/accept`, { optionIndex });

export const declineMeeting = (client, meetingId) =>
  client.post(`/meetings/${meetingId}/decline`, {});

export const cancelMeeting = (client, meetingId) =>
  client.post(`/meetings/${meetingId}/cancel`, {});

export const createCalendarLink = (client, meetingId) =>
  client.post(`/meetings/${meetingId}/calendar-link`, {});
