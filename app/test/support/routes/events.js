export const eventsRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
