export const getMeta = client => client.get('/meta');

/** `address` is `{ email }` or `{ phone, country }`. */
export const requestCode = (client, address) =>
  client.post('/auth/request', address);

export const verifyCode = (client, address, code) =>
  client.post('/auth/verify', { ...address, code });

export const refreshTokens = (client, refreshToken) =>
  client.post('/auth/refresh', { refreshToken });

export const revokeSignIn = client => client.post('/auth/sign-out', {});
