import {
  createDirectChat,
  createMessage,
} from '../server/test/support/chatFactories.js';
import { createSuggestion } from '../server/test/support/meetingFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';

const openRegisteredPhone = async ({ server, openPhone }, member) => {
  const phone = await openPhone(member);
  await expect
    .poll(() =>
      server.context.db.selectFrom('pushTokens').select('token').execute(),
    )
    .toHaveLength(1);
  return phone;
};

const toggleSetting = async (page, name) => {
  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'PATCH',
  );
  await page.getByRole('switch', { name }).click();
  await response;
};

test('a message is notified without its text, and a tap opens the chat', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia, conversationId } = await createDirectChat(
    server.context,
  );
  const phone = await openRegisteredPhone({ server, openPhone }, lena);

  await createMessage(server.context, sofia, conversationId, 'See you at ten');
  await expect
    .poll(phone.readNotifications)
    .toMatchObject([{ title: 'Sofia', body: 'New message' }]);

  await phone.pressNotification(`conversation:${conversationId}`);
  await expect(phone.page.getByText('See you at ten')).toBeVisible();
});

test('the server honours the settings under Me', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia, conversationId } = await createDirectChat(
    server.context,
  );
  const phone = await openRegisteredPhone({ server, openPhone }, lena);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await toggleSetting(page, 'Messages');
  await toggleSetting(page, 'Show previews');
  await auditScreen(page, 'notification-settings');

  await createMessage(server.context, sofia, conversationId, 'Muted message');
  await createSuggestion(server.context, sofia, conversationId);
  await expect
    .poll(phone.readNotifications)
    .toMatchObject([{ body: 'Suggested a meeting: Café Luitpold' }]);
});
