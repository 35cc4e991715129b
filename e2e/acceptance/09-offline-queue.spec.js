import { createDirectChat } from '../../server/test/support/chatFactories.js';
import {
  getBubble,
  getStatus,
  openChat,
  sendText,
} from '../support/chatSteps.js';
import { auditScreen, expect, test } from '../support/fixtures.js';

const readStoredTexts = async ({ context }) => {
  const rows = await context.db.selectFrom('messages').select('text').execute();
  return rows.map(row => row.text);
};

async function queueMessageOffline(server, openPhone) {
  const { lena } = await createDirectChat(server.context);
  const phone = await openPhone(lena);
  await openChat(phone, 'Sofia');
  await expect(phone.page.getByText('Say hello to Sofia')).toBeVisible();
  await phone.goOffline();
  await sendText(phone, 'On my way');
  return phone;
}

test('Offline queue', async ({ server, openPhone }) => {
  const phone = await queueMessageOffline(server, openPhone);
  await expect(getStatus(phone, 'Sending')).toBeVisible();
  await auditScreen(phone.page, 'chat-offline');
  expect(await readStoredTexts(server)).toEqual([]);

  await phone.goOnline();

  await expect(getStatus(phone, 'Sent')).toBeVisible();
  await expect(getStatus(phone, 'Sending')).toBeHidden();
  expect(await readStoredTexts(server)).toEqual(['On my way']);
});

test('Offline queue, with a reload while offline', async ({
  server,
  openPhone,
}) => {
  const phone = await queueMessageOffline(server, openPhone);
  await expect(getStatus(phone, 'Sending')).toBeVisible();

  await phone.restart();
  await openChat(phone, 'Sofia');
  await expect(getStatus(phone, 'Sending')).toBeVisible();
  await phone.goOnline();

  await expect(getStatus(phone, 'Sent')).toBeVisible();
  await expect(getBubble(phone, 'On my way')).toHaveCount(1);
  expect(await readStoredTexts(server)).toEqual(['On my way']);
});
