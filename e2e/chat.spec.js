import { markConversationRead } from '../server/src/features/chat/presence.js';
import {
  createDirectChat,
  createMessage,
  createMessages,
} from '../server/test/support/chatFactories.js';
import {
  attachPhoto,
  getBubble,
  getBubbles,
  getButton,
  getComposer,
  getStatus,
  openChat,
  openInbox,
  sendText,
} from './support/chatSteps.js';
import { waitForStableScreen } from './support/auditScreen.js';
import { auditScreen, expect, test } from './support/fixtures.js';

// The list recycles its cells, so the DOM's order is not the order on screen.
const readBubbleTexts = phone =>
  getBubbles(phone).evaluateAll(bubbles =>
    bubbles
      .sort(
        (first, second) =>
          first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map(bubble => bubble.innerText),
  );

async function createLongChat({ context }, { messageCount, readSeq }) {
  const chat = await createDirectChat(context);
  const { lena, sofia, conversationId } = chat;
  await createMessages(context, sofia, conversationId, messageCount);
  await markConversationRead(context, lena, { conversationId, seq: readSeq });
  return chat;
}

test('an opener arrives live, is read and gets an answer', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia } = await createDirectChat(server.context);
  const [lenaPhone, sofiaPhone] = await Promise.all([
    openPhone(lena),
    openPhone(sofia),
  ]);
  await openInbox(sofiaPhone);
  await expect(getButton(sofiaPhone, 'Lena, new friend')).toBeVisible();

  await openChat(lenaPhone, 'Sofia');
  await getButton(lenaPhone, 'Who makes the best coffee in town?').click();
  await auditScreen(lenaPhone.page, 'chat-openers');
  await getButton(lenaPhone, 'Send').click();
  await expect(getStatus(lenaPhone, 'Sent')).toBeVisible();
  await expect(
    sofiaPhone.page.getByRole('tab', { name: 'Chats, 1 new' }),
  ).toBeVisible();
  await auditScreen(sofiaPhone.page, 'chats');

  await getButton(sofiaPhone, /^Lena, 1 unread, Who makes/).click();
  await expect(getStatus(lenaPhone, 'Read')).toBeVisible();
  await getComposer(sofiaPhone).fill('The roastery!');
  await expect(lenaPhone.page.getByText('typing…')).toBeVisible();
  await getButton(sofiaPhone, 'Send').click();
  await expect(getBubble(lenaPhone, 'The roastery!')).toBeVisible();
});

test('ten queued messages, the third a photo, and one more keep their order on both phones', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia } = await createDirectChat(server.context);
  const phones = await Promise.all([openPhone(lena), openPhone(sofia)]);
  const [lenaPhone, sofiaPhone] = phones;
  const texts = Array.from(
    { length: 11 },
    (_value, index) => `Line ${index + 1}`,
  );
  await openChat(sofiaPhone, 'Lena');
  await openChat(lenaPhone, 'Sofia');

  await lenaPhone.goOffline();
  for (const text of texts.slice(0, 10)) {
    if (text === 'Line 3') {
      await attachPhoto(lenaPhone);
    }
    await sendText(lenaPhone, text);
  }
  await lenaPhone.goOnline();
  await sendText(lenaPhone, texts[10]);

  await expect(getStatus(lenaPhone, 'Sending')).toHaveCount(0);
  for (const phone of phones) {
    await phone.page.setViewportSize({ width: 390, height: 1400 });
    await expect.poll(() => readBubbleTexts(phone)).toEqual(texts);
  }
  await getBubble(sofiaPhone, 'Line 3').click();
  await expect(
    sofiaPhone.page.getByRole('img', { name: 'Photo' }),
  ).toBeVisible();
});

test('older messages load without moving the visible ones', async ({
  server,
  openPhone,
}) => {
  const { lena } = await createLongChat(server, {
    messageCount: 70,
    readSeq: 70,
  });
  const phone = await openPhone(lena);
  const { page } = phone;
  const olderPageRoute = new Promise(resolve => page.route(/cursor=/, resolve));
  await openChat(phone, 'Sofia');
  await getBubble(phone, 'Message 70').hover();
  await waitForStableScreen(page);
  await page.mouse.wheel(0, -5000);
  const oldestBubble = getBubble(phone, 'Message 21');
  await expect(oldestBubble).toBeInViewport();
  await waitForStableScreen(page);
  const boxBefore = await oldestBubble.boundingBox();

  await (await olderPageRoute).continue();

  await expect(getBubble(phone, 'Message 20')).toBeAttached();
  await waitForStableScreen(page);
  expect(await oldestBubble.boundingBox()).toEqual(boxBefore);
});

test('a chat opens at its first unread message and stays there until she jumps', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia, conversationId } = await createLongChat(server, {
    messageCount: 70,
    readSeq: 10,
  });
  const phone = await openPhone(lena);
  await openChat(phone, 'Sofia');
  await expect(phone.page.getByText('New messages')).toBeInViewport();
  await expect(getButton(phone, 'Jump to latest')).toBeVisible();

  await createMessage(server.context, sofia, conversationId, 'Still there?');
  await expect(getButton(phone, 'Jump to latest, 1 new')).toBeVisible();
  await expect(getBubble(phone, 'Message 11')).toBeInViewport();
  await getButton(phone, 'Jump to latest, 1 new').click();

  await expect(getBubble(phone, 'Still there?')).toBeInViewport();
});

test('catching up on many messages shows the first that she missed', async ({
  server,
  openPhone,
}) => {
  const { lena, sofia, conversationId } = await createLongChat(server, {
    messageCount: 1,
    readSeq: 1,
  });
  const phone = await openPhone(lena);
  await openChat(phone, 'Sofia');
  await expect(getBubble(phone, 'Message 1')).toBeVisible();
  await phone.goOffline();
  await createMessages(server.context, sofia, conversationId, 40);

  await phone.goOnline();

  await expect(getButton(phone, 'Jump to latest')).toBeVisible();
  await expect(phone.page.getByText('New messages')).toBeInViewport();
});
