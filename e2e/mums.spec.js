import { createMember } from '../server/test/support/memberFactories.js';
import { getVisibleText, openEventsTab } from './support/eventSteps.js';
import { auditScreen, expect, test } from './support/fixtures.js';

test('a new topic and its reply show in the Mums corner', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(
    await createMember(server.context, { isMum: true }),
  );

  await openEventsTab(page);
  await page.getByRole('button', { name: 'Mums corner' }).click();
  await page.getByRole('button', { name: 'Start a topic' }).first().click();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Sleep tips');
  await page
    .getByRole('textbox', { name: 'Your post' })
    .fill('Anything at all?');
  await auditScreen(page, 'mums-new-topic');
  await page.getByRole('button', { name: 'Post' }).click();

  await page.getByRole('textbox', { name: 'Your reply' }).fill('Solved!');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(getVisibleText(page, '1 reply')).toBeVisible();
  await auditScreen(page, 'mums-thread');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Sleep tips, by Lena, 1 reply' }),
  ).toBeVisible();
});
