import { PURCHASE_PENDING } from '@amikina/rules/purchases';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AdBanner } from '../../src/features/shop/components/AdBanner';
import { PremiumCard } from '../../src/features/shop/components/PremiumCard';
import { PremiumLockedRow } from '../../src/features/shop/components/PremiumLockedRow';
import { advanceTime, pressControl, renderInSession } from '../support';
import { CLAIM_ROUTE, createShopPhone } from './shopPhone';

const BUY_PREMIUM = 'Buy Premium for 14,99 €';

const renderEntries = phone =>
  renderInSession(
    phone,
    <>
      <PremiumCard />
      <PremiumLockedRow benefit="radius" />
      <AdBanner placement="discover" />
    </>,
  );

const renderShop = async phone => {
  const { session } = await renderInSession(phone, null);
  act(() => session.navigate('Shop'));
  await advanceTime();
};

const queryBuyButton = () => screen.queryByRole('button', { name: /^Buy/ });

describe('the Shop', () => {
  it('sells the chosen item at the price text of the store', async () => {
    await renderShop(createShopPhone());
    await pressControl(/^Ad-free, 4,99 €/, 'radio');
    await pressControl('Buy Ad-free for 4,99 €');
    expect(screen.getByText('Yours since 10 March 2027')).toBeOnTheScreen();
  });

  it('does not select Premium for her after she buys Ad-free', async () => {
    await renderShop(createShopPhone());
    await pressControl(/^Ad-free/, 'radio');
    await pressControl('Buy Ad-free for 4,99 €');
    expect(screen.getByRole('radio', { name: /^Premium/ })).not.toBeChecked();
    expect(queryBuyButton()).toBeNull();
  });

  it('sells nothing while the prices load', async () => {
    const phone = createShopPhone();
    phone.billing.getProducts.mockReturnValue(new Promise(() => {}));
    await renderShop(phone);
    expect(screen.getByRole('button', { name: 'Loading prices' })).toBeBusy();
  });

  it('offers a retry when the store is unavailable', async () => {
    const phone = createShopPhone();
    phone.billing.getProducts.mockRejectedValueOnce(
      new Error('Store unreachable'),
    );
    await renderShop(phone);
    expect(queryBuyButton()).toBeNull();
    await pressControl('Try again');
    expect(queryBuyButton()).toBeEnabled();
  });

  it('disables buying and restoring while offline', async () => {
    const phone = createShopPhone();
    await renderShop(phone);
    act(() => phone.setOnline(false));
    await advanceTime();
    expect(queryBuyButton()).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Restore purchases' }),
    ).toBeDisabled();
  });

  it('sells nothing while Premium is being confirmed', async () => {
    const phone = createShopPhone();
    phone.api.deferNext(CLAIM_ROUTE);
    await renderShop(phone);
    await pressControl(BUY_PREMIUM);
    expect(screen.getByText('Confirming')).toBeOnTheScreen();
    expect(queryBuyButton()).toBeNull();
  });

  it('shows a payment that the server reports as pending', async () => {
    const phone = createShopPhone();
    phone.api.refuseNext(CLAIM_ROUTE, PURCHASE_PENDING);
    await renderShop(phone);
    await pressControl(BUY_PREMIUM);
    expect(screen.getByText('Waiting for payment')).toBeOnTheScreen();
  });

  it('shows Ad-free as included once she has Premium', async () => {
    await renderShop(createShopPhone({ products: ['premium'] }));
    expect(screen.getByText('Included in Premium')).toBeOnTheScreen();
    expect(queryBuyButton()).toBeNull();
  });

  it('tells an unverified member that approval is still open', async () => {
    await renderShop(
      createShopPhone({ me: { status: 'pending_verification' } }),
    );
    expect(screen.getByText(/isn’t approved yet/)).toBeOnTheScreen();
  });
});

describe('the entries to the Shop', () => {
  it('list the benefit that she came for first', async () => {
    await renderEntries(createShopPhone());
    await pressControl('Search up to 200 km away with Premium');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      /^Premium, 14,99 €, one-time. Search up to 200 km away/,
    );
  });

  it('return her to where she was once that benefit is hers', async () => {
    const { session } = await renderEntries(createShopPhone());
    await pressControl('Remove ads');
    await pressControl('Buy Ad-free for 4,99 €');
    expect(session.getCurrentRoute().name).toBe('Discover');
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  it('keep her in the Shop after a purchase without that benefit', async () => {
    const { session } = await renderEntries(createShopPhone());
    await pressControl('Search up to 200 km away with Premium');
    await pressControl(/^Ad-free/, 'radio');
    await pressControl('Buy Ad-free for 4,99 €');
    expect(session.getCurrentRoute().name).toBe('Shop');
  });
});

describe('without Billing', () => {
  const services = { billing: undefined };

  it('nothing invites her to buy', async () => {
    await renderEntries(createShopPhone({ services }));
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('the Shop says so and still shows what she owns', async () => {
    await renderShop(createShopPhone({ services, products: ['ad_free'] }));
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.getByText('Yours since 14 February 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Premium')).toBeNull();
  });
});

describe('the banner', () => {
  it('never renders for a buyer, also after an offline restart', async () => {
    const phone = createShopPhone({ products: ['ad_free'] });
    const { unmount } = await renderEntries(phone);
    unmount();
    phone.setOnline(false);
    await renderEntries(phone);
    expect(screen.getByText('You have Ad-free')).toBeOnTheScreen();
    expect(phone.services.AdSlot).not.toHaveBeenCalled();
  });

  it('is removed when the AdSlot has no ad', async () => {
    await renderEntries(createShopPhone());
    fireEvent(screen.getByTestId('ad-slot'), 'unavailable');
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  it('is absent without an AdSlot', async () => {
    await renderEntries(createShopPhone({ services: { AdSlot: undefined } }));
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });
});
