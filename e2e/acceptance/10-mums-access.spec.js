import { createMember } from '../../server/test/support/memberFactories.js';
import { createMumThread } from '../../server/test/support/mumFactories.js';
import { openEventsTab } from '../support/eventSteps.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Mums access', async ({ server: { context }, openPhone }) => {
  const amira = await createMember(context, {
    firstName: 'Amira',
    isMum: true,
  });
  const thread = await createMumThread(context, amira);
  const { page } = await openPhone(await createMember(context));
  const entry = page.getByRole('button', { name: 'Mums corner' });

  await openEventsTab(page);
  await expect(page.getByText('No events here yet — create one')).toBeVisible();
  await expect(entry).toBeHidden();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('switch', { name: 'I am a mum' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await openEventsTab(page);
  await entry.click();

  await expect(page.getByRole('button', { name: thread.topic })).toBeVisible();
  await auditScreen(page, 'mums-corner');
});
