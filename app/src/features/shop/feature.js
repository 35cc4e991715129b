import { ShopScreen } from './screens/ShopScreen';
import { startPurchaseSync } from './store/purchaseSync';

export const shopFeature = {
  screens: [{ name: 'Shop', component: ShopScreen }],
  start: session =>
    session.services.billing ? startPurchaseSync(session) : undefined,
};
