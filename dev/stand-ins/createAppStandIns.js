import { createPurchasesAppStandIns } from './purchases/app.js';
import { createPushAppStandIns } from './push/app.js';

/**
 * Returns `{ billing, AdSlot, pushGateway }`. The browser preview and a phone's
 * debug build both call this, so nothing it imports may use the DOM.
 *
 * `services` holds the app's other services. `deviceId` identifies the device
 * to the dev routes and survives a reinstall.
 */
export function createAppStandIns(services, { deviceId }) {
  return {
    ...createPurchasesAppStandIns(services, { deviceId }),
    ...createPushAppStandIns(services, { deviceId }),
  };
}
