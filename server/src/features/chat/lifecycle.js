export const chatLifecycle = {};
