export const cheerRoutes = async () => {};
