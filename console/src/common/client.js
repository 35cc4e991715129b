import axios from 'axios';

const TIMEOUT_MS = 20_000;
const NO_REPLY = {
  message: 'We couldn’t reach Amikina. Check your connection and try again.',
};

/** Resolves to the response body; rejects with `{ message, code, fields }`. */
export const client = axios.create({ timeout: TIMEOUT_MS });

client.interceptors.response.use(
  response => response.data,
  error => {
    throw Object.assign(new Error(), error.response?.data?.error ?? NO_REPLY);
  },
);
