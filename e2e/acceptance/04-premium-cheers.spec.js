import { PREMIUM } from '@amikina/rules/perks';
import { countSentCheers } from '../../server/test/support/cheerFactories.js';
import { createMember } from '../../server/test/support/memberFactories.js';
import { getTopCard, swipeTopCard } from '../support/deck.js';
import { expect, test } from '../support/fixtures.js';

const FIRST_NAMES = 'Ada Bea Cleo Dana Eva Fay Gia Hana Ida Jo Kim'.split(' ');

test('Premium cheers', async ({ server: { context }, openPhone }) => {
  const sofia = await createMember(context, { products: [PREMIUM] });
  for (const firstName of FIRST_NAMES.toReversed()) {
    await createMember(context, { firstName, photoCount: 0 });
  }
  const { page } = await openPhone(sofia, { reducedMotion: 'reduce' });

  for (const firstName of FIRST_NAMES) {
    await expect(getTopCard(page, firstName)).toBeVisible();
    await swipeTopCard(page, 'right');
  }

  await expect.poll(() => countSentCheers(context, sofia)).toBe(11);
});
