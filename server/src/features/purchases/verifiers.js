import { STORE_NOT_CONFIGURED } from '@amikina/rules/purchases';
import { Refusal } from '../../Refusal.js';

export const getVerifier = ({ storeVerifiers }, platform) => {
  if (!storeVerifiers[platform]) {
    throw new Refusal(STORE_NOT_CONFIGURED, {
      cause: new Error(`No store verifier is configured for ${platform}`),
    });
  }
  return storeVerifiers[platform];
};
