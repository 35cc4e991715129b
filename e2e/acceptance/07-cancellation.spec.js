import { createHostedEvent } from '../../server/test/support/eventFactories.js';
import { createMember } from '../../server/test/support/memberFactories.js';
import { getVisibleText, openEvent } from '../support/eventSteps.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

test('Cancellation', async ({ server: { context }, openPhone }) => {
  const host = await createMember(context, { firstName: 'Lena' });
  const guest = await createMember(context, { firstName: 'Sofia' });
  const event = await createHostedEvent(context, host, { guests: [guest] });
  const [{ page }, guestPhone] = await Promise.all([
    openPhone(host),
    openPhone(guest),
  ]);
  await openEvent(guestPhone.page, event.title);
  await expect
    .poll(() =>
      context.db
        .selectFrom('pushTokens')
        .select('token')
        .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
        .where('sessions.accountId', '=', guest.id)
        .execute(),
    )
    .toHaveLength(1);

  await openEvent(page, event.title);
  await page.getByRole('button', { name: 'Event options' }).click();
  await page.getByRole('button', { name: 'Cancel event' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect.poll(guestPhone.readNotifications).toMatchObject([
    {
      title: event.title,
      body: expect.stringContaining('has been cancelled'),
    },
  ]);
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await expect(getVisibleText(guestPhone.page, 'Cancelled')).toBeVisible();
  await auditScreen(guestPhone.page, 'event-cancelled');
});
