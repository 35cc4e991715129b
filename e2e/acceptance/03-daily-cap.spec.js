import {
  countSentCheers,
  spendCheers,
} from '../../server/test/support/cheerFactories.js';
import { createMember } from '../../server/test/support/memberFactories.js';
import { getTopCard, swipeTopCard } from '../support/deck.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Daily cap', async ({ server: { context }, openPhone }) => {
  const lena = await createMember(context);
  await spendCheers(context, lena, 9);
  await createMember(context, { firstName: 'Mia' });
  await createMember(context, { firstName: 'Clara' });
  const { page } = await openPhone(lena, { timezoneId: 'Asia/Tokyo' });
  await expect(page.getByText('1 cheer left today')).toBeVisible();
  await swipeTopCard(page, 'right');
  await expect.poll(() => countSentCheers(context, lena)).toBe(10);

  await swipeTopCard(page, 'right');

  const sheet = page.getByRole('dialog', { name: 'Daily cheers used up' });
  await expect(sheet).toContainText('You get 10 new cheers at 09:00.');
  await auditScreen(page, 'cheers-daily-cap');
  await sheet.getByRole('button', { name: 'Got it' }).click();
  await expect(getTopCard(page, 'Mia')).toBeInViewport({ ratio: 0.99 });
  expect(await countSentCheers(context, lena)).toBe(10);
});
