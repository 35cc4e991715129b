import { derivePerks } from '@amikina/rules/perks';
import { findProductBySku, SKUS } from '@amikina/rules/purchases';
import { View } from 'react-native';
import { createTestPhone } from '../support';

export const CLAIM_ROUTE = 'POST /entitlements';

export const buildTransaction = product => ({
  sku: SKUS[product],
  platform: 'ios',
  storeTransactionId: `${product}-transaction`,
});

const createTestBilling = () => ({
  getProducts: jest.fn(async () => [
    { sku: SKUS.ad_free, priceText: '4,99 €' },
    { sku: SKUS.premium, priceText: '14,99 €' },
  ]),
  purchase: jest.fn(async sku => ({
    outcome: 'bought',
    transaction: buildTransaction(findProductBySku(sku)),
  })),
  restore: jest.fn(async () => []),
});

export const buildOwnership = products => ({
  perks: derivePerks(products),
  entitlements: products.map(product => ({
    product,
    platform: 'ios',
    purchasedAt: '2027-02-14T12:00:00.000Z',
  })),
});

/** A test phone with Billing and an AdSlot, whose member owns `products`. */
export const createShopPhone = ({ products = [], me, services } = {}) => {
  const billing = createTestBilling();
  const AdSlot = jest.fn(props => <View testID="ad-slot" {...props} />);
  const phone = createTestPhone({
    me: { ...buildOwnership(products), ...me },
    services: { billing, AdSlot, ...services },
  });
  phone.api.state.productsByTransactionId = {
    'ad_free-transaction': 'ad_free',
    'premium-transaction': 'premium',
  };
  return { ...phone, billing };
};
