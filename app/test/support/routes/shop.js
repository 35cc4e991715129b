export const shopRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
