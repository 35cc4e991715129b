export const discoverFeature = {};
