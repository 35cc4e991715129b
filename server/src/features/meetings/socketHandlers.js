export const meetingSocketHandlers = [];
