export const meetingRoutes = async () => {};
