import { startStack } from '../dev/server/startStack.js';
import { startFaultProxy } from '../server/test/operations/support/faultProxy.js';
import {
  createDirectChat,
  createMessage,
} from '../server/test/support/chatFactories.js';
import {
  getBubble,
  getStatus,
  openChat,
  sendText,
} from './support/chatSteps.js';
import { auditScreen, expect, test as base } from './support/fixtures.js';
import { startTestStack } from './support/startTestStack.js';

const RECOVERY_TIMEOUT_MS = 45_000;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async server({}, provide) {
    const stack = await startTestStack(async options => {
      const databaseProxy = await startFaultProxy(options.databaseUrl);
      return {
        ...(await startStack({ ...options, databaseUrl: databaseProxy.url })),
        databaseProxy,
      };
    });
    stack.context.log.level = 'silent';
    stack.app.log.level = 'silent';
    await provide(stack);
    await stack.close();
    await stack.databaseProxy.close();
  },
});

test('a phone shows Offline during a database outage, stays signed in and recovers', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { lena, sofia, conversationId } = await createDirectChat(
    server.context,
  );
  await createMessage(server.context, sofia, conversationId, 'Coffee today?');
  const phone = await openPhone(lena);
  const offlineBanner = phone.page
    .getByText('Offline', { exact: true })
    .filter({ visible: true })
    .first();
  await phone.page.getByRole('tab', { name: 'Chats' }).click();
  await expect(phone.page.getByText('Coffee today?')).toBeVisible();

  server.databaseProxy.cutConnections();
  await openChat(phone, 'Sofia');
  await expect(offlineBanner).toBeVisible();
  await sendText(phone, 'Yes please');
  await expect(getStatus(phone, 'Sending')).toBeVisible();
  await auditScreen(phone.page, 'database-outage');

  server.databaseProxy.restoreService();
  await expect(offlineBanner).toBeHidden({ timeout: RECOVERY_TIMEOUT_MS });
  await expect(getStatus(phone, 'Sent')).toBeVisible({
    timeout: RECOVERY_TIMEOUT_MS,
  });
  await expect(getBubble(phone, 'Coffee today?')).toBeVisible();
  await expect(getBubble(phone, 'Yes please')).toHaveCount(1);
});
