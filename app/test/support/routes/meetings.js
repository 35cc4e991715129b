export const meetingsRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
