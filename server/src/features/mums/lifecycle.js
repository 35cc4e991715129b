export const mumLifecycle = {};
