import ICAL from 'ical.js';
import { createDirectChat } from '../server/test/support/chatFactories.js';
import {
  buildFutureTime,
  createAgreedMeeting,
} from '../server/test/support/meetingFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';

const PLACE = `Luitpold <b>'; --, back room`;

const getButton = (scope, name) => scope.getByRole('button', { name });

const openChat = async ({ page }, name) => {
  await page.getByRole('tab', { name: 'Chats' }).click();
  await getButton(page, name).click();
};

const downloadCalendarEvent = async phone => {
  await getButton(phone.page, 'Add to calendar').first().click();
  await expect.poll(phone.readSystemCalls).toHaveLength(1);
  const [{ value: url }] = await phone.readSystemCalls();
  const file = await (await phone.page.request.get(url)).text();
  return new ICAL.Event(
    ICAL.Component.fromString(file).getFirstSubcomponent('vevent'),
  );
};

const toBerlinTime = date =>
  date
    .toLocaleString('sv', { timeZone: 'Europe/Berlin' })
    .slice(0, 16)
    .replace(' ', 'T');

test('two phones go from a suggestion through a counter-suggestion to a meeting and its cancellation', async ({
  server,
  openPhone,
}) => {
  const chat = await createDirectChat(server.context);
  const [lena, sofia] = await Promise.all([
    openPhone(chat.lena),
    openPhone(chat.sofia),
  ]);
  const counterTime = buildFutureTime(server.context, 9, '16:45');

  await test.step('Lena suggests two quick times', async () => {
    const { page } = lena;
    await openChat(lena, 'Sofia');
    await getButton(page, 'Suggest meeting').click();
    await page.getByRole('checkbox', { name: 'Café' }).click();
    await page.getByLabel('Which café?').fill(PLACE);
    await page.getByRole('checkbox', { name: 'morning' }).first().click();
    await page.getByRole('checkbox', { name: 'afternoon' }).last().click();
    await auditScreen(page, 'meeting-sheet');
    await getButton(page, 'Send suggestion').click();
    await expect(page.getByText('Waiting for Sofia')).toBeVisible();
  });

  await test.step('Sofia suggests another time', async () => {
    const { page } = sofia;
    await openChat(sofia, 'Lena');
    await expect(getButton(page, /^Accept/)).toHaveCount(2);
    await expect(page.getByText(/Meet in public/)).toBeVisible();
    await auditScreen(page, 'meeting-suggested');
    await getButton(page, 'Suggest another time').click();
    const [date, time] = counterTime.split('T');
    await getButton(page, /^Day 1/).click();
    await sofia.pickDateTime(date);
    await getButton(page, /^Time 1/).click();
    await sofia.pickDateTime(time);
    await getButton(page, 'Send suggestion').click();
    await expect(lena.page.getByText('Replaced')).toBeVisible();
  });

  await test.step('Lena accepts, and both phones pin it and set reminders', async () => {
    await getButton(lena.page, /^Accept .*16:45/).click();
    for (const phone of [lena, sofia]) {
      await expect(phone.page.getByText('It’s a plan!')).toBeVisible();
      await expect(
        getButton(phone.page, /^Meeting with .*16:45/),
      ).toBeVisible();
      await expect.poll(phone.readScheduledNotifications).toHaveLength(2);
    }
    await auditScreen(lena.page, 'meeting-agreed');
  });

  await test.step('the calendar file holds the agreed time and place', async () => {
    const event = await downloadCalendarEvent(lena);
    expect(event.summary).toBe('Meeting Sofia');
    expect(event.location).toBe(`${PLACE} (café)`);
    expect(toBerlinTime(event.startDate.toJSDate())).toBe(counterTime);
  });

  await test.step('Sofia cancels', async () => {
    await getButton(sofia.page, 'Cancel meeting').click();
    await getButton(
      sofia.page.getByRole('alertdialog'),
      'Cancel meeting',
    ).click();
    for (const phone of [lena, sofia]) {
      await expect(
        phone.page.getByText('Cancelled', { exact: true }),
      ).toBeVisible();
      await expect(getButton(phone.page, /^Meeting with/)).toBeHidden();
      await expect.poll(phone.readScheduledNotifications).toHaveLength(0);
    }
    const mail = await server.inbox.waitForMessage(chat.lena.email);
    expect(mail.subject).toBe('Your meeting with Sofia is cancelled');
  });
});

test('an agreed meeting is listed in Chats and can be shared while offline', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia, conversationId } = await createDirectChat(
    server.context,
  );
  await createAgreedMeeting(server.context, {
    proposer: sofia,
    invitee: lena,
    conversationId,
  });
  const phone = await openPhone(lena);
  const meetingTile = getButton(phone.page, /^Meeting with Sofia/);
  await phone.page.getByRole('tab', { name: 'Chats' }).click();
  await expect(meetingTile).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await phone.page.getByRole('tab', { name: 'Chats' }).click();
  await meetingTile.click();
  await auditScreen(phone.page, 'meeting-detail');
  await getButton(phone.page, 'Tell someone where I’ll be').click();
  await expect
    .poll(phone.readSystemCalls)
    .toMatchObject([
      { value: expect.stringContaining('Where: Café Luitpold') },
    ]);
});

test('a suggestion made offline survives a restart and is sent on reconnecting', async ({
  server,
  openPhone,
}) => {
  const { lena } = await createDirectChat(server.context);
  const phone = await openPhone(lena);
  const { page } = phone;
  await openChat(phone, 'Sofia');
  await getButton(page, 'Suggest meeting').click();
  await phone.goOffline();
  await page.getByLabel('Place').fill('Westpark');
  await page.getByRole('checkbox', { name: 'Tomorrow evening' }).click();
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByText('Your suggestion')).toBeVisible();

  await phone.restart();
  await openChat(phone, 'Sofia');
  await expect(page.getByText('Your suggestion')).toBeVisible();
  await phone.goOnline();
  await expect(page.getByText('Waiting for Sofia')).toBeVisible();
});
