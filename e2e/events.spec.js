import { createDirectChat } from '../server/test/support/chatFactories.js';
import {
  buildEventInput,
  createHostedEvent,
} from '../server/test/support/eventFactories.js';
import { createMember } from '../server/test/support/memberFactories.js';
import {
  getVisibleText,
  openEvent,
  openEventsTab,
} from './support/eventSteps.js';
import { auditScreen, expect, test } from './support/fixtures.js';

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

test('a new event with a photo can be found with the filters', async ({
  server: { context },
  openPhone,
}) => {
  const lena = await createMember(context);
  const otherEvent = await createHostedEvent(context, lena);
  const phone = await openPhone(lena);
  const { page } = phone;

  await openEventsTab(page);
  await pressButton(page, 'Create event');
  await pressButton(page, 'Add a photo (optional)');
  await page.getByRole('button', { name: 'gallery' }).click();
  await phone.pickPhotos(1);
  await page.getByRole('textbox', { name: 'Title' }).fill('Evening run');
  await page.getByRole('radio', { name: 'Sports' }).click();
  await page.getByRole('textbox', { name: 'Place' }).fill('Westpark');
  await pressButton(page, 'Day');
  await phone.pickDateTime(buildEventInput(context).localStart.slice(0, 10));
  await pressButton(page, 'Time');
  await phone.pickDateTime('18:30');
  await auditScreen(page, 'event-form');
  await pressButton(page, 'Publish event');
  await expect(getVisibleText(page, 'Hosted by Lena')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Sports' }).click();
  await auditScreen(page, 'event-filters');
  await pressButton(page, 'Show events');

  const card = page.getByRole('button', { name: /^Evening run.*18:30/ });
  await expect(card.locator('img[src*="/card?"]')).toBeVisible();
  await expect(
    page.getByRole('button', { name: otherEvent.title }),
  ).toBeHidden();
});

test('an invited friend joins and writes in the group chat', async ({
  server: { context },
  openPhone,
}) => {
  const { lena, sofia } = await createDirectChat(context);
  const event = await createHostedEvent(context, lena);
  const [{ page: hostPage }, { page: guestPage }] = await Promise.all([
    openPhone(lena),
    openPhone(sofia),
  ]);

  await openEvent(hostPage, event.title);
  await pressButton(hostPage, 'Invite friends');
  await pressButton(hostPage, 'Invite Sofia');
  await expect(getVisibleText(hostPage, 'Invited')).toBeVisible();
  await auditScreen(hostPage, 'event-invite');
  await pressButton(hostPage, 'Back');

  await guestPage.getByRole('tab', { name: 'Events, 1 new' }).click();
  await expect(getVisibleText(guestPage, 'Invitations')).toBeVisible();
  await auditScreen(guestPage, 'events');
  await openEvent(guestPage, event.title);
  await pressButton(guestPage, 'Join');
  await pressButton(guestPage, 'Group chat');
  await guestPage
    .getByRole('textbox', { name: 'Message' })
    .fill('Count me in!');
  await pressButton(guestPage, 'Send');

  await expect(getVisibleText(hostPage, '2 going')).toBeVisible();
  await pressButton(hostPage, 'Group chat');
  await expect(getVisibleText(hostPage, 'Count me in!')).toBeVisible();
  await expect(getVisibleText(hostPage, 'Sofia')).toBeVisible();
});

test('a changed place reaches a guest on her open screen and by e-mail', async ({
  server: { context, inbox },
  openPhone,
}) => {
  const { lena, sofia } = await createDirectChat(context);
  const event = await createHostedEvent(context, lena, { guests: [sofia] });
  const phones = await Promise.all([openPhone(lena), openPhone(sofia)]);
  await Promise.all(phones.map(({ page }) => openEvent(page, event.title)));
  const [hostPage, guestPage] = phones.map(({ page }) => page);

  await pressButton(hostPage, 'Event options');
  await pressButton(hostPage, 'Edit event');
  await hostPage.getByRole('textbox', { name: 'Place' }).fill("<b>'; --");
  await pressButton(hostPage, 'Save changes');

  await expect(getVisibleText(guestPage, "<b>'; --")).toBeVisible();
  const mail = await inbox.waitForMessage(sofia.email);
  expect(mail.text).toContain("New place: <b>'; --, Munich");
});
