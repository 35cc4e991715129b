export const storeSettings = {};

export const createStoreVerifiers = () => ({});
