import axios from 'axios';

/** A Billing adapter for the stand-in store, signed in to the store account of `deviceId`. */
export const createStandInBilling = ({ serverUrl, httpAdapter }, deviceId) => {
  const client = axios.create({
    baseURL: `${serverUrl}/dev/store/devices/${encodeURIComponent(deviceId)}`,
    adapter: httpAdapter,
  });
  client.interceptors.response.use(response => response.data);

  return {
    getProducts: () => client.get('/products'),
    purchase: (sku, { accountToken }) =>
      client.post('/transactions', { sku, accountToken }),
    restore: () => client.get('/transactions'),
  };
};
