export const cheerLifecycle = {};
