export const purchaseRoutes = async () => {};
