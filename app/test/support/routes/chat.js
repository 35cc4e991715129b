export const chatRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
