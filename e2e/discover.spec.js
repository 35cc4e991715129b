import { PREMIUM } from '@amikina/rules/perks';
import { createCheer } from '../server/test/support/cheerFactories.js';
import { TOWN_IDS } from '../server/test/support/discoverFactories.js';
import { createMember } from '../server/test/support/memberFactories.js';
import { getTopCard, swipeTopCard } from './support/deck.js';
import { auditScreen, expect, test } from './support/fixtures.js';

const EMPTY_TEXT =
  'No more women nearby — widen the radius or try another city.';

test('an empty stack can be left by undoing or by going to the nearest city', async ({
  server: { context },
  openPhone,
}) => {
  await createMember(context, { firstName: 'Mia' });
  await createMember(context, { firstName: 'Ada', cityId: TOWN_IDS.augsburg });
  const { page } = await openPhone(await createMember(context));

  await swipeTopCard(page, 'left');
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await page.getByRole('button', { name: 'Undo last skip' }).click();
  await expect(getTopCard(page, 'Mia')).toBeInViewport({ ratio: 0.99 });
  await auditScreen(page, 'discover-deck');

  await page.getByRole('button', { name: 'Skip Mia' }).click();
  await expect(page.getByText('more women within 60 km')).toBeVisible();
  await auditScreen(page, 'discover-empty');
  await page.getByRole('button', { name: 'Augsburg' }).click();
  await expect(getTopCard(page, 'Ada')).toBeVisible();
});

test('a cheer from the suggestions leaves the stack and is listed as sent', async ({
  server: { context },
  openPhone,
}) => {
  await createMember(context, { firstName: 'Mia' });
  const { page } = await openPhone(await createMember(context));
  await page.getByRole('tab', { name: 'Suggestions' }).click();
  await expect(page.getByText('Interests you share')).toBeVisible();

  await page.getByRole('button', { name: 'Cheer Mia' }).click();

  await expect(page.getByLabel('Cheer sent to Mia')).toBeVisible();
  await auditScreen(page, 'discover-suggestions');
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await page.getByRole('tab', { name: 'Cheers' }).click();
  await page.getByRole('tab', { name: 'Sent' }).click();
  await expect(page.getByRole('button', { name: /^Mia, / })).toBeVisible();
  await auditScreen(page, 'cheers-sent');
});

test('a cheer returned from her profile leads into the chat', async ({
  server: { context },
  openPhone,
}) => {
  const sofia = await createMember(context, { products: [PREMIUM] });
  const mia = await createMember(context, { firstName: 'Mia', photoCount: 2 });
  await createCheer(context, mia, sofia);
  const { page } = await openPhone(sofia);

  await getTopCard(page, 'Mia').click();
  await expect(page.getByText('Cheered you')).toBeVisible();
  await auditScreen(page, 'discover-profile');
  await page.getByRole('button', { name: 'See all photos' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Cheer Mia' }).click();
  await page.getByRole('button', { name: 'Say hello' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('cached members are read-only after an offline restart, until she is online', async ({
  server: { context },
  openPhone,
}) => {
  const lena = await createMember(context);
  const mia = await createMember(context, { firstName: 'Mia' });
  await createCheer(context, mia, lena);
  const phone = await openPhone(lena);
  const { page } = phone;
  const cheerButton = page.getByRole('button', { name: 'Cheer Mia' });
  const cheerBackButton = page.getByRole('button', { name: 'Cheer back' });
  const cheersTab = page.getByRole('tab', { name: 'Cheers, 1 new' });
  await expect(cheersTab).toBeVisible();
  await expect(cheerButton).toBeVisible();
  await page.getByRole('tab', { name: 'Suggestions' }).click();
  await expect(page.getByText('Interests you share')).toBeVisible();

  await phone.goOffline();
  await phone.restart();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await swipeTopCard(page, 'right');
  await expect(page.getByText('once you’re back online')).toBeVisible();
  await page.getByRole('button', { name: 'Open Mia’s profile' }).click();
  await expect(page.getByRole('heading', { name: 'You share' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Suggestions' }).click();
  await expect(cheerButton).toBeDisabled();
  await cheersTab.click();
  await expect(cheerBackButton).toBeDisabled();

  await phone.goOnline();
  await expect(cheerBackButton).toBeEnabled();
});

test('with Premium the radius slider widens the stack', async ({
  server: { context },
  openPhone,
}) => {
  await createMember(context, { firstName: 'Ada', cityId: TOWN_IDS.augsburg });
  const sofia = await createMember(context, { products: [PREMIUM] });
  const { page } = await openPhone(sofia);
  await page.getByRole('button', { name: 'Search area' }).click();
  const slider = page.getByRole('slider', { name: 'Radius' });

  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^10[05] km$/);
  await auditScreen(page, 'discover-search-area-premium');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getTopCard(page, 'Ada')).toContainText('56 km away');
});
