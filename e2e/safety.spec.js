import { createMember } from '../server/test/support/memberFactories.js';
import { getTopCard } from './support/deck.js';
import { auditScreen, expect, test } from './support/fixtures.js';
import { fillField, pressButton } from './support/signUp.js';

test('she reports a profile, blocks her too, and later unblocks her', async ({
  server,
  openPhone,
}) => {
  await createMember(server.context, { firstName: 'Mia' });
  const { page } = await openPhone(await createMember(server.context));

  await getTopCard(page, 'Mia').click();
  await pressButton(page, 'Report or block');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await fillField(page, 'What happened? (optional)', 'She sells things.');
  await auditScreen(page, 'report');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  await auditScreen(page, 'report-sent');
  await pressButton(page, 'Block Mia too');

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'My reports');
  await expect(page.getByText('Waiting for review')).toBeVisible();
  await auditScreen(page, 'my-reports');
  await pressButton(page, 'Back');

  await pressButton(page, 'Blocked members');
  await expect(page.getByText(/^Blocked on/)).toBeVisible();
  await auditScreen(page, 'blocked-members');
  await pressButton(page, 'Unblock Mia');
  await pressButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(getTopCard(page, 'Mia')).toBeVisible();
});
