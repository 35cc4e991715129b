import { createMember } from '../server/test/support/memberFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';
import { confirmRules, fillField, pressButton } from './support/signUp.js';

const PHONE_NUMBER = '+4917612345678';

test('a member signs in by text message and stays signed in', async ({
  server,
  openPhone,
}) => {
  await createMember(server.context, { phone: PHONE_NUMBER });
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByRole('heading', { name: 'Amikina' })).toBeVisible();
  await auditScreen(page, 'welcome');
  await pressButton(page, 'Join or sign in');
  await confirmRules(page);
  await auditScreen(page, 'rules');
  await pressButton(page, 'Continue with e-mail');
  await auditScreen(page, 'sign-in-email');
  await pressButton(page, 'Back');

  await pressButton(page, 'Use phone number');
  await fillField(page, 'Mobile number', '0176');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('alert')).toContainText('Enter a mobile number');
  await auditScreen(page, 'sign-in-phone');
  await fillField(page, 'Mobile number', '0176 12345678');
  await pressButton(page, 'Send me a code');
  const code = await server.inbox.waitForCode(PHONE_NUMBER);
  await expect(page.getByText('Enter your code')).toBeVisible();
  await auditScreen(page, 'sign-in-code');
  await fillField(page, 'Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await phone.restart();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});
