export const meetingsFeature = {};
