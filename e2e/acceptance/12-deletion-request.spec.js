import { createMember } from '../../server/test/support/memberFactories.js';
import { getTopCard } from '../support/deck.js';
import { auditScreen, expect, test } from '../support/fixtures.js';
import { fillField, pressButton } from '../support/signUp.js';

test('Deletion request', async ({ server: { context }, openPhone }) => {
  const lena = await createMember(context, { firstName: 'Lena' });
  const sofia = await createMember(context, { firstName: 'Sofia' });
  const { page } = await openPhone(lena);
  const sofiaPhone = await openPhone(sofia);
  await expect(getTopCard(sofiaPhone.page, 'Lena')).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Delete my account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await auditScreen(page, 'delete-account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByText('Join or sign in')).toBeVisible();
  await sofiaPhone.restart();
  await expect(sofiaPhone.page.getByText('No more women nearby')).toBeVisible();
  await expect(getTopCard(sofiaPhone.page, 'Lena')).toBeHidden();
});
