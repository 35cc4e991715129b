import { createMember } from '../../server/test/support/memberFactories.js';
import { swipeTopCard } from '../support/deck.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Mutual cheer', async ({ server: { context }, openPhone }) => {
  const anna = await createMember(context, { firstName: 'Anna' });
  const bea = await createMember(context, { firstName: 'Bea' });
  const { page: annaPage } = await openPhone(anna);
  const { page: beaPage } = await openPhone(bea);

  await swipeTopCard(annaPage, 'right');
  await beaPage.getByRole('tab', { name: 'Cheers, 1 new' }).click();
  await expect(beaPage.getByText('Someone new')).toBeVisible();
  await auditScreen(beaPage, 'cheers-received-blurred');
  await beaPage.getByRole('button', { name: 'Cheer back' }).click();

  await expect(beaPage.getByText(/^Anna wants to get to know/)).toBeVisible();
  await expect(annaPage.getByText(/^Bea wants to get to know/)).toBeVisible();
  await auditScreen(beaPage, 'cheers-new-friend');
  for (const [page, friendName] of [
    [annaPage, 'Bea'],
    [beaPage, 'Anna'],
  ]) {
    await page.getByRole('button', { name: 'Keep browsing' }).click();
    await page.getByRole('tab', { name: 'Chats' }).click();
    await expect(page.getByRole('button', { name: friendName })).toBeVisible();
  }
});
