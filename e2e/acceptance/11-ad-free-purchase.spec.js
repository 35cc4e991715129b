import { createMember } from '../../server/test/support/memberFactories.js';
import { auditScreen, expect, test } from '../support/fixtures.js';
import { closeShop, getAdBanner, openShop, openTab } from '../support/shop.js';

async function expectBannerCount(page, count) {
  for (const tabName of ['Discover', 'Events']) {
    await openTab(page, tabName);
    await expect(
      page.getByRole('heading', { name: tabName, exact: true }),
    ).toBeVisible();
    await expect(getAdBanner(page)).toHaveCount(count);
  }
}

test('Ad-free purchase', async ({ server, openPhone }) => {
  const { store } = server.standIns.purchases;
  const lena = await createMember(server.context);
  const phone = await openPhone(lena);
  const { page, deviceId } = phone;

  await test.step('buying Ad-free removes the banners', async () => {
    await expectBannerCount(page, 1);
    await page.getByRole('button', { name: 'Remove ads' }).click();
    const buyButton = page.getByRole('button', {
      name: 'Buy Ad-free for €4.99',
    });
    await expect(buyButton).toBeVisible();
    await auditScreen(page, 'shop');
    await buyButton.click();
    await expect(page.getByText('Ad-free is yours')).toBeVisible();
    await expectBannerCount(page, 0);
  });

  // Signing in alone would bring the item back. To show that Restore does, the
  // server's record is deleted and the store is unreachable during the start.
  await test.step('after a reinstall, Restore brings it back', async () => {
    store.updateSettings(deviceId, { isReachable: false });
    await server.context.db.deleteFrom('entitlements').execute();
    await phone.reinstall(lena);
    await expectBannerCount(page, 1);
    await openShop(page);
    store.updateSettings(deviceId, { isReachable: true });
    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expect(page.getByText('Your purchases are restored.')).toBeVisible();
    await closeShop(page);
    await expectBannerCount(page, 0);
  });
});
