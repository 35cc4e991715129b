import { createMember } from '../server/test/support/memberFactories.js';
import { auditScreen, expect, test as baseTest } from './support/fixtures.js';
import { fillField, pressButton } from './support/signUp.js';

const test = baseTest.extend({
  /** A verified member's phone on the Me tab. */
  async phone({ server, openPhone }, provide) {
    const phone = await openPhone(await createMember(server.context));
    await phone.page.getByRole('tab', { name: 'Me', exact: true }).click();
    await provide(phone);
  },
});

test('she edits her profile with a photo from the camera', async ({
  phone: { page },
}) => {
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add photo 2');
  await auditScreen(page, 'photo-source');
  await pressButton(page, 'Take a photo');
  await auditScreen(page, 'camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Photo 2');
  await pressButton(page, 'Make main photo');
  await fillField(page, 'About you', "<b>'; --");
  await auditScreen(page, 'edit-profile');
  await pressButton(page, 'Save');

  await expect(page.getByText('2 photos')).toBeVisible();
  await expect(page.getByText("<b>'; --")).toBeVisible();
  await auditScreen(page, 'me');
  await pressButton(page, /View your photos/);
  await expect(
    page.getByRole('dialog', { name: 'Photo 1 of 2' }),
  ).toBeVisible();
  await auditScreen(page, 'photo-viewer');
});

test('her support request reaches the operator', async ({
  server,
  phone: { page },
}) => {
  await pressButton(page, 'Contact support');
  await fillField(page, 'Subject', 'An idea');
  await fillField(page, 'Message', 'A book club, please.');
  await auditScreen(page, 'contact-support');
  await pressButton(page, 'Send message');

  const mail = await server.inbox.waitForMessage(
    server.context.config.OPERATOR_EMAIL,
  );
  expect(mail.text).toContain('A book club, please.');
});

test('she downloads her data', async ({ phone }) => {
  await pressButton(phone.page, 'Download my data');
  await expect.poll(phone.readSystemCalls).toHaveLength(1);

  const [{ value: url }] = await phone.readSystemCalls();
  const response = await fetch(url);
  expect(await response.text()).toContain('1994-06-15');
});

test('the rules and credits open from Me', async ({ phone: { page } }) => {
  await pressButton(page, 'Community rules');
  await expect(page.getByText('Strictly platonic')).toBeVisible();
  await auditScreen(page, 'community-rules');
  await pressButton(page, 'Back');

  await pressButton(page, 'About, privacy and terms');
  await expect(page.getByRole('link', { name: 'GeoNames' })).toBeVisible();
  await auditScreen(page, 'about');
});

test('signing out leaves nothing of hers on the phone', async ({
  phone: { page },
}) => {
  const readStorage = () =>
    page.evaluate(async () => {
      const { createStorage } = window.previewPhone.services;
      const readEntries = async storage =>
        storage.getMany(await storage.getAllKeys());
      return JSON.stringify(
        await Promise.all(
          ['member', 'cache'].map(name => readEntries(createStorage(name))),
        ),
      );
    });
  await expect.poll(readStorage).toContain('Lena');

  await pressButton(page, 'Sign out');
  await auditScreen(page, 'sign-out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');

  await expect(page.getByText('Join or sign in')).toBeVisible();
  expect(await readStorage()).not.toContain('Lena');
});
