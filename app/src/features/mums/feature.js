export const mumsFeature = {};
