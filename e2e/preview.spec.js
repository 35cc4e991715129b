import { PERSONAS } from '../dev/demo/personas.js';
import { createMember } from '../server/test/support/memberFactories.js';
import { expect, test } from './support/fixtures.js';

test('the panel signs one phone in with the mailed code and leaves the other signed out', async ({
  server,
  openPage,
}) => {
  await createMember(server.context, { email: PERSONAS.free.email });
  const page = await openPage('/');

  await page.getByRole('button', { name: 'Lena Free member' }).click();
  await expect(
    page
      .getByTitle('Phone 1')
      .contentFrame()
      .getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
  await page.getByLabel('Second phone').check();
  await expect(page.getByRole('region', { name: 'Device' })).toBeVisible();

  expect(
    await page.evaluate(() =>
      window.frames[1].previewPhone.services.tokenVault.readTokens(),
    ),
  ).toBeNull();
});

test('the offline switch closes the socket and holds across a restart', async ({
  server,
  openPhone,
}) => {
  const countSockets = () => server.context.io.of('/').sockets.size;
  const phone = await openPhone(await createMember(server.context));
  await expect.poll(countSockets).toBe(1);

  await phone.goOffline();
  await expect.poll(countSockets).toBe(0);
  await phone.restart();
  await expect(phone.page.getByText('Offline').first()).toBeVisible();
  expect(countSockets()).toBe(0);

  await phone.goOnline();
  await expect.poll(countSockets).toBe(1);
});

test('a code sent by SMS reaches the inbox', async ({ server, request }) => {
  const phone = '+4917612345678';
  await request.post(`${server.url}/auth/request`, { data: { phone } });
  const code = await server.inbox.waitForCode(phone);

  await expect(
    await request.post(`${server.url}/auth/verify`, { data: { phone, code } }),
  ).toBeOK();
});
