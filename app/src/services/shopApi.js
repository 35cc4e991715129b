export const postEntitlement = (client, { platform, storeTransactionId }) =>
  client.post('/entitlements', { platform, storeTransactionId });
