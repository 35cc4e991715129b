export const notificationsRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
