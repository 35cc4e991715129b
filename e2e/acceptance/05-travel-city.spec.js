import { TOWN_IDS } from '../../server/test/support/discoverFactories.js';
import {
  CITY_IDS,
  createMember,
} from '../../server/test/support/memberFactories.js';
import { getTopCard, swipeTopCard } from '../support/deck.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Travel city', async ({ server: { context }, openPhone }) => {
  const lena = await createMember(context);
  await createMember(context, { firstName: 'Mia' });
  await createMember(context, { firstName: 'Bea', cityId: TOWN_IDS.baden });
  await createMember(context, { firstName: 'Vroni', cityId: CITY_IDS.vienna });
  const { page } = await openPhone(lena);
  await expect(page.getByText('Home · Munich · 25 km')).toBeVisible();

  await page.getByRole('button', { name: 'Search area' }).click();
  await page.getByRole('button', { name: 'City, Munich' }).click();
  await page
    .getByRole('dialog', { name: 'City' })
    .locator('input')
    .fill('Wien');
  await page
    .getByRole('radio', { name: /^Vienna/ })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: 'City, Vienna' }),
  ).toBeVisible();
  await auditScreen(page, 'discover-search-area');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Visiting Vienna · 25 km')).toBeVisible();
  await expect(getTopCard(page, 'Vroni')).toContainText('Vienna');
  await swipeTopCard(page, 'left');
  await expect(getTopCard(page, 'Bea')).toContainText('Baden');

  await page.getByRole('button', { name: 'Back home' }).click();
  await expect(getTopCard(page, 'Mia')).toContainText('Munich');
});
