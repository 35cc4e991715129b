export const discoverRoutes = async () => {};
