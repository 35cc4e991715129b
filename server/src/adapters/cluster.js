export const clusterSettings = {};

export const createClusterServices = () => ({});
