export const discoverLifecycle = {};
