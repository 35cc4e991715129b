export const mumRoutes = async () => {};
