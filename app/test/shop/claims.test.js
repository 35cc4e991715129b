import {
  PURCHASE_CLAIMED,
  PURCHASE_NOT_FOUND,
  PURCHASE_PENDING,
  STORE_NOT_CONFIGURED,
  STORE_UNAVAILABLE,
} from '@amikina/rules/purchases';
import { RATE_LIMITED, SERVER_ERROR } from '@amikina/rules/refusals';
import { shopFeature } from '../../src/features/shop/feature';
import { UNKNOWN_CLAIM_TIMEOUT_MS } from '../../src/features/shop/store/claimSender';
import {
  CLAIMS_STORAGE_KEY,
  useClaimStore,
} from '../../src/features/shop/store/claimStore';
import {
  INITIAL_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
} from '../../src/features/shop/store/purchaseSync';
import { useShopStore } from '../../src/features/shop/store/shopStore';
import { getMe } from '../../src/store/meStore';
import { MEMBER_STORAGE_NAME } from '../../src/store/session';
import { advanceTime, startSession } from '../support';
import {
  buildOwnership,
  buildTransaction,
  CLAIM_ROUTE,
  createShopPhone,
} from './shopPhone';

const PREMIUM_TRANSACTION = buildTransaction('premium');

let phone;
let app;

const startApp = async () => {
  app = await startSession(phone, { features: [shopFeature] });
};

const restartApp = () => {
  app.stop();
  return startApp();
};

const createUnsettledPromise = () => new Promise(() => {});
const getShop = () => useShopStore.getStore(app.session).getState();
const getClaims = () => useClaimStore.getStore(app.session).getState().claims;
const getProducts = () =>
  getMe(app.session).entitlements.map(({ product }) => product);
const getToastText = () => app.runtime.toastStore.getState().toast?.text;
const countClaimRequests = () => phone.api.listRequests(CLAIM_ROUTE).length;
const getStorage = () => phone.services.createStorage(MEMBER_STORAGE_NAME);

const buyPremium = () => {
  getShop().buyProduct('premium');
  return advanceTime();
};

const restorePurchases = () => {
  getShop().restorePurchases();
  return advanceTime();
};

const exceedClaimTimeout = () =>
  jest.setSystemTime(Date.now() + UNKNOWN_CLAIM_TIMEOUT_MS + 1);

beforeEach(async () => {
  phone = createShopPhone();
  await startApp();
});
afterEach(() => app.stop());

describe('buying', () => {
  it('passes her account token to the store and the transaction to the server', async () => {
    await buyPremium();
    expect(phone.billing.purchase).toHaveBeenCalledWith('amikina.premium', {
      accountToken: phone.api.state.me.storeAccountToken,
    });
    expect(phone.api.listRequests(CLAIM_ROUTE)[0].body).toEqual({
      platform: 'ios',
      storeTransactionId: 'premium-transaction',
    });
  });

  it('saves the transaction before sending it', async () => {
    let storedJson;
    phone.api.handleNext(CLAIM_ROUTE, async () => {
      storedJson = await getStorage().getItem(CLAIMS_STORAGE_KEY);
      return createUnsettledPromise();
    });
    await buyPremium();
    expect(JSON.parse(storedJson)).toMatchObject({
      version: 1,
      claims: [{ transaction: PREMIUM_TRANSACTION }],
    });
  });

  it('opens one payment sheet for a double tap', async () => {
    getShop().buyProduct('premium');
    await buyPremium();
    expect(phone.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('does not sell what she has just bought on another phone', async () => {
    Object.assign(phone.api.state.me, buildOwnership(['premium']));
    await buyPremium();
    expect(phone.billing.purchase).not.toHaveBeenCalled();
  });

  it('takes no payment while the server is down', async () => {
    phone.api.refuseNext('GET /me', SERVER_ERROR);
    await buyPremium();
    expect(phone.billing.purchase).not.toHaveBeenCalled();
    expect(getToastText()).toBe(SERVER_ERROR.message);
  });
});

describe('the item is hers at the next start when the app is killed', () => {
  it('after the charge, before the store answers', async () => {
    phone.billing.purchase.mockImplementation(createUnsettledPromise);
    await buyPremium();
    phone.billing.restore.mockResolvedValue([PREMIUM_TRANSACTION]);
    await restartApp();
    expect(getProducts()).toEqual(['premium']);
    expect(phone.billing.restore).toHaveBeenLastCalledWith({
      isInteractive: false,
    });
  });

  it('before the request arrives, even with the store unreachable', async () => {
    phone.api.handleNext(CLAIM_ROUTE, createUnsettledPromise);
    await buyPremium();
    phone.billing.restore.mockRejectedValue(new Error('Store unreachable'));
    await restartApp();
    expect(getProducts()).toEqual(['premium']);
  });

  it('after the grant, before the response arrives', async () => {
    phone.api.deferNext(CLAIM_ROUTE);
    await buyPremium();
    await restartApp();
    expect(getProducts()).toEqual(['premium']);
    expect(getClaims()).toEqual([]);
  });
});

describe('resending', () => {
  it.each([
    { status: 0, code: 'timeout' },
    SERVER_ERROR,
    RATE_LIMITED,
    STORE_UNAVAILABLE,
    STORE_NOT_CONFIGURED,
    PURCHASE_PENDING,
    PURCHASE_NOT_FOUND,
  ])('continues after $code', async refusal => {
    phone.api.refuseNext(CLAIM_ROUTE, refusal);
    await buyPremium();
    expect(getProducts()).toEqual([]);
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(getProducts()).toEqual(['premium']);
    expect(countClaimRequests()).toBe(2);
  });

  it('doubles its delay', async () => {
    phone.api.refuseNext(CLAIM_ROUTE, STORE_UNAVAILABLE);
    phone.api.refuseNext(CLAIM_ROUTE, STORE_UNAVAILABLE);
    await buyPremium();
    await advanceTime(3 * INITIAL_RETRY_DELAY_MS - 1);
    expect(countClaimRequests()).toBe(2);
    await advanceTime(1);
    expect(countClaimRequests()).toBe(3);
  });

  it('resumes as soon as the phone is back online', async () => {
    phone.api.refuseNext(CLAIM_ROUTE, STORE_UNAVAILABLE);
    await buyPremium();
    phone.setOnline(false);
    phone.setOnline(true);
    await advanceTime();
    expect(getProducts()).toEqual(['premium']);
  });

  it('ends with a toast after a final refusal', async () => {
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_CLAIMED);
    await buyPremium();
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(getToastText()).toBe(PURCHASE_CLAIMED.message);
    expect(countClaimRequests()).toBe(1);
  });

  it('ends when the store still has no record after a day', async () => {
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_NOT_FOUND);
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_NOT_FOUND);
    await buyPremium();
    exceedClaimTimeout();
    await advanceTime(INITIAL_RETRY_DELAY_MS);
    expect(getClaims()).toEqual([]);
    expect(getToastText()).toBe(PURCHASE_NOT_FOUND.message);
  });

  it("sends another account's purchase once per start, without a toast", async () => {
    phone.billing.restore.mockResolvedValue([PREMIUM_TRANSACTION]);
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_CLAIMED);
    await restartApp();
    await app.setForeground(false);
    await app.setForeground(true);
    expect(countClaimRequests()).toBe(1);
    expect(getToastText()).toBeUndefined();
  });

  it('sends nothing at start for an item that she owns', async () => {
    await buyPremium();
    phone.billing.restore.mockResolvedValue([PREMIUM_TRANSACTION]);
    await restartApp();
    expect(countClaimRequests()).toBe(1);
  });
});

describe('a pending payment without a transaction', () => {
  beforeEach(() => {
    phone.billing.purchase.mockResolvedValue({ outcome: 'pending' });
    return buyPremium();
  });

  it('is granted once the store lists it', async () => {
    phone.billing.restore.mockResolvedValue([PREMIUM_TRANSACTION]);
    await advanceTime(INITIAL_RETRY_DELAY_MS);
    expect(getProducts()).toEqual(['premium']);
    expect(getClaims()).toEqual([]);
  });

  it('lapses after a day', async () => {
    expect(getClaims()).toHaveLength(1);
    exceedClaimTimeout();
    await advanceTime(INITIAL_RETRY_DELAY_MS);
    expect(getClaims()).toEqual([]);
  });
});

describe('restoring', () => {
  it('claims each of our products and ignores other ones', async () => {
    phone.billing.restore.mockResolvedValue([
      buildTransaction('ad_free'),
      PREMIUM_TRANSACTION,
      { sku: 'other', platform: 'ios', storeTransactionId: '1' },
    ]);
    await restorePurchases();
    expect(getProducts()).toEqual(['ad_free', 'premium']);
    expect(getToastText()).toBe('Your purchases are restored.');
  });

  it('removes nothing when the store account is empty', async () => {
    await buyPremium();
    await restorePurchases();
    expect(getProducts()).toEqual(['premium']);
    expect(getToastText()).toMatch('no purchases to restore');
  });

  it('removes nothing when the store fails', async () => {
    await buyPremium();
    phone.billing.restore.mockRejectedValue(new Error('Store unreachable'));
    await restorePurchases();
    expect(getProducts()).toEqual(['premium']);
    expect(getToastText()).toMatch('couldn’t reach the store');
  });

  it('says when the purchase belongs to another account', async () => {
    phone.billing.restore.mockResolvedValue([PREMIUM_TRANSACTION]);
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_CLAIMED);
    await restorePurchases();
    expect(getToastText()).toBe(PURCHASE_CLAIMED.message);
  });
});
