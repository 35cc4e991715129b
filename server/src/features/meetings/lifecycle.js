export const meetingLifecycle = {};
