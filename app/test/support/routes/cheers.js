export const cheersRoutes = {
  createState: () => ({}),
  routes: {},
  socketHandlers: {},
};
