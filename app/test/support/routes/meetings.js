const createResponseHandler =
  status =>
  ({ state, params, body }) => {
    const meeting = state.meetings.find(({ id }) => id === params.id);
    const option = meeting.options[body.optionIndex];
    return Object.assign(meeting, option && { ...option, options: [option] }, {
      status,
      version: meeting.version + 1,
    });
  };

export const meetingsRoutes = {
  createState: () => ({ meetings: [], utcOffsetMinutes: 60 }),
  routes: {
    'GET /meetings': ({ state }) => ({
      items: state.meetings.filter(meeting => meeting.status === 'accepted'),
      nextCursor: null,
      utcOffsetMinutes: state.utcOffsetMinutes,
    }),
    'POST /meetings/:id/accept': createResponseHandler('accepted'),
    'POST /meetings/:id/decline': createResponseHandler('declined'),
    'POST /meetings/:id/cancel': createResponseHandler('cancelled'),
    'POST /meetings/:id/calendar-link': ({ params }) => ({
      url: `https://amikina.test/meetings/${params.id}/calendar.ics`,
    }),
  },
  socketHandlers: {},
};
