export const discoverRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
