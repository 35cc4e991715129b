import { PlaceholderAd } from './PlaceholderAd.jsx';
import { createStandInBilling } from './standInBilling.js';

export function createPurchasesAppStandIns(services, { deviceId }) {
  return {
    billing: createStandInBilling(services, deviceId),
    AdSlot: PlaceholderAd,
  };
}
