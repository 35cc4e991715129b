export const mumsRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
