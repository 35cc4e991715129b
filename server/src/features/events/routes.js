export const eventRoutes = async () => {};
