export const purchaseLifecycle = {};
