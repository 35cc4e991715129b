export const eventLifecycle = {};
