export const chatRoutes = async () => {};
