import { createHostedEvent } from '../../server/test/support/eventFactories.js';
import { createMember } from '../../server/test/support/memberFactories.js';
import { getVisibleText, openEvent } from '../support/eventSteps.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Event capacity', async ({ server: { context }, openPhone }) => {
  const [host, guest, third] = await Promise.all(
    ['Lena', 'Sofia', 'Mia'].map(firstName =>
      createMember(context, { firstName }),
    ),
  );
  const event = await createHostedEvent(context, host, {
    capacity: 2,
    guests: [guest],
  });
  const { page } = await openPhone(third);

  await openEvent(page, event.title);
  await page.getByRole('button', { name: 'Join' }).click();

  await expect(getVisibleText(page, 'This event is full.')).toBeVisible();
  await expect(getVisibleText(page, 'Full')).toBeVisible();
  await expect(getVisibleText(page, '2 of 2 going')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Group chat' })).toBeHidden();
  await auditScreen(page, 'event-full');
});
