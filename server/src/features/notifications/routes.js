export const notificationRoutes = async () => {};
