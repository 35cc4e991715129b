import {
  createCheer,
  spendCheers,
} from '../server/test/support/cheerFactories.js';
import {
  createMember,
  getViewer,
} from '../server/test/support/memberFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';
import {
  getAdBanner,
  getBuyButton,
  openShop,
  openTab,
} from './support/shop.js';

const listProducts = async (server, member) =>
  (await getViewer(server.context, member)).products;

async function buyFromShop(page, expectedHeading) {
  await expect(
    page.getByRole('heading', { name: expectedHeading }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Buy Premium for €14.99' }).click();
}

const UNPAID_OUTCOME_TOASTS = {
  cancelled: 'Purchase cancelled',
  failed: 'The purchase didn’t go through',
};

test('a cancelled or failed purchase shows a toast and changes nothing', async ({
  server,
  openPhone,
}) => {
  const lena = await createMember(server.context);
  const { page, deviceId } = await openPhone(lena);
  await openShop(page);

  for (const [nextOutcome, toast] of Object.entries(UNPAID_OUTCOME_TOASTS)) {
    server.standIns.purchases.store.updateSettings(deviceId, { nextOutcome });
    await getBuyButton(page).click();
    await expect(page.getByText(toast)).toBeVisible();
    expect(await listProducts(server, lena)).toEqual([]);
  }
});

test('a pending purchase unlocks by itself once it is paid', async ({
  server,
  openPhone,
}) => {
  const { store, completePayment } = server.standIns.purchases;
  const lena = await createMember(server.context);
  const { page, deviceId } = await openPhone(lena);
  store.updateSettings(deviceId, { nextOutcome: 'pending' });

  await openShop(page);
  const claimResponse = page.waitForResponse('**/entitlements');
  await getBuyButton(page).click();
  await claimResponse;
  await expect(page.getByText('Waiting for payment')).toBeVisible();
  await expect(getBuyButton(page)).toHaveCount(0);
  expect(await listProducts(server, lena)).toEqual([]);

  completePayment(store.listActivePurchases(deviceId)[0].storeTransactionId);
  await expect(page.getByText('It’s all yours')).toBeVisible();
  await auditScreen(page, 'shop-owned');
});

test('an app killed before it tells the server has the item at the next start', async ({
  server,
  openPhone,
}) => {
  const lena = await createMember(server.context);
  const phone = await openPhone(lena);
  const { page } = phone;
  await page.route('**/entitlements', () => {});

  await page.getByRole('button', { name: 'Remove ads' }).click();
  await getBuyButton(page).click();
  await expect(page.getByText('Confirming', { exact: true })).toBeVisible();
  await auditScreen(page, 'shop-confirming');

  // Loading any other document kills the app.
  const appUrl = page.url();
  await page.goto('/health');
  await page.unroute('**/entitlements');
  expect(await listProducts(server, lena)).toEqual([]);

  await page.goto(appUrl);
  await expect(page.getByText('Ad-free is yours')).toBeVisible();
  await expect(getAdBanner(page)).toHaveCount(0);
});

test('Premium, bought at the daily cap, lets her cheer on', async ({
  server,
  openPhone,
}) => {
  const lena = await createMember(server.context);
  await spendCheers(server.context, lena, 10);
  await createMember(server.context, { firstName: 'Mia' });
  const { page } = await openPhone(lena);

  await page.getByRole('button', { name: 'Cheer Mia' }).click();
  await page.getByRole('button', { name: 'Get unlimited cheers' }).click();
  await buyFromShop(page, 'Cheer without limits');

  await expect(
    page.getByText('Unlimited cheers', { exact: true }),
  ).toBeVisible();
  const cheerResponse = page.waitForResponse('**/cheers');
  await page.getByRole('button', { name: 'Cheer Mia' }).click();
  expect((await cheerResponse).ok()).toBe(true);
});

test('Premium, bought at the blurred cheers, shows the senders on both of her phones', async ({
  server,
  openPhone,
}) => {
  const lena = await createMember(server.context);
  const mia = await createMember(server.context, { firstName: 'Mia' });
  await createCheer(server.context, mia, lena);
  const phones = await Promise.all([openPhone(lena), openPhone(lena)]);
  for (const { page } of phones) {
    await openTab(page, 'Cheers');
    await expect(page.getByText('Someone new')).toBeVisible();
  }

  const buyingPage = phones[0].page;
  await auditScreen(buyingPage, 'cheers-locked');
  await buyingPage
    .getByRole('button', { name: 'See who cheered you with Premium' })
    .click();
  await buyFromShop(buyingPage, 'See who’s waving');

  for (const { page } of phones) {
    await expect(
      page.getByRole('button', { name: 'Cheer back to Mia' }),
    ).toBeVisible();
  }
});

test('Premium unlocks the radius until it is refunded', async ({
  server,
  openPhone,
}) => {
  const { store, refundPurchase } = server.standIns.purchases;
  const { page, deviceId } = await openPhone(
    await createMember(server.context),
  );
  const sheet = page.getByRole('dialog', { name: 'Search area' });

  await test.step('buying returns her to the sheet with the slider unlocked', async () => {
    await page.getByRole('button', { name: 'Search area' }).click();
    await sheet.getByRole('button', { name: 'with Premium' }).click();
    await buyFromShop(page, 'Look further afield');
    await sheet.getByRole('slider', { name: 'Radius' }).click();
    await sheet.getByRole('button', { name: 'Apply' }).click();
    await expect(page.getByText(/Munich · 10\d\skm/)).toBeVisible();
    await expect(getAdBanner(page)).toHaveCount(0);
  });

  await test.step('a refund locks it again without a restart', async () => {
    await refundPurchase(
      store.listActivePurchases(deviceId)[0].storeTransactionId,
    );
    await expect(page.getByText('Munich · 25 km')).toBeVisible();
    await expect(getAdBanner(page)).toBeVisible();
  });
});
