import { BLOCKED } from '@amikina/rules/refusals';
import {
  createDirectChat,
  createMessage,
} from '../../server/test/support/chatFactories.js';
import { createMember } from '../../server/test/support/memberFactories.js';
import { openChat, sendText } from '../support/chatSteps.js';
import { getTopCard } from '../support/deck.js';
import { auditScreen, expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/signUp.js';

const confirmBlock = async page => {
  await pressButton(page.getByRole('dialog'), 'Block');
  await pressButton(page.getByRole('alertdialog'), 'Block');
  await expect(page.getByText('Sofia is blocked')).toBeVisible();
};

test.describe('Blocking', () => {
  test('the blocked member’s card never appears again', async ({
    server,
    openPhone,
  }) => {
    await createMember(server.context, { firstName: 'Sofia' });
    const lena = await createMember(server.context);
    const phone = await openPhone(lena);
    const { page } = phone;

    await getTopCard(page, 'Sofia').click();
    await pressButton(page, 'Report or block');
    await auditScreen(page, 'member-menu');
    await confirmBlock(page);
    await expect(page.getByText('No more women nearby')).toBeVisible();

    await phone.reinstall(lena);
    await expect(page.getByText('No more women nearby')).toBeVisible();
    await expect(getTopCard(page, 'Sofia')).toBeHidden();
  });

  test('the blocked member cannot send messages', async ({
    server: { context },
    openPhone,
  }) => {
    const { lena, sofia, conversationId } = await createDirectChat(context);
    await createMessage(context, sofia, conversationId, 'Hello');
    const lenaPhone = await openPhone(lena);
    const lenaPage = lenaPhone.page;
    const sofiaPhone = await openPhone(sofia);
    const sofiaPage = sofiaPhone.page;
    await openChat(sofiaPhone, 'Lena');
    // Offline she has not heard of the block, so her message reaches the server.
    await sofiaPhone.goOffline();

    await openChat(lenaPhone, 'Sofia');
    await pressButton(lenaPage, 'Chat options');
    await confirmBlock(lenaPage);
    await sendText(sofiaPhone, 'Are you there?');
    await sofiaPhone.goOnline();

    await expect(sofiaPage.getByText(BLOCKED.message).first()).toBeVisible();
    await expect(
      sofiaPage.getByRole('button', { name: /^Delete/ }),
    ).toBeVisible();
    await expect(
      sofiaPage.getByRole('textbox', { name: 'Message' }),
    ).toBeHidden();
    await expect(
      lenaPage.getByText('Send a cheer to start a conversation'),
    ).toBeVisible();
    expect(
      await context.db.selectFrom('messages').select('text').execute(),
    ).toEqual([{ text: 'Hello' }]);
  });
});
