import { createMember } from '../server/test/support/memberFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';

async function signInByCode(page, inbox, address) {
  await page.getByRole('textbox').fill(address);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').fill(await inbox.waitForCode(address));
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a member deletes her account without the app', async ({
  server,
  openPage,
}) => {
  const lena = await createMember(server.context, { phone: '+4917612345678' });
  const page = await openPage('/delete-account');
  await page.getByRole('button', { name: 'Use my phone number' }).click();
  await auditScreen(page, 'deletion-page');
  await signInByCode(page, server.inbox, lena.phone);

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await auditScreen(page, 'deletion-page-confirm');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await auditScreen(page, 'deletion-page-done');
  expect(
    await server.context.db
      .selectFrom('deletionRequests')
      .select('memberId')
      .execute(),
  ).toEqual([{ memberId: lena.id }]);
});

test('the deletion page says when an address has no profile', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/delete-account');

  await signInByCode(page, server.inbox, 'nobody@example.com');

  await expect(
    page.getByText('There is no profile for this address'),
  ).toBeVisible();
});
