import { STATUS_PENDING } from '@amikina/rules/profile';
import { requestDeletion } from '../server/src/features/account/deletion.js';
import { createSupportRequest } from '../server/src/features/account/support.js';
import {
  approveMember,
  suspendMember,
} from '../server/src/features/moderation/memberDecisions.js';
import {
  addModerator,
  removeModerator,
} from '../server/src/features/moderation/moderators.js';
import { blockMember } from '../server/src/features/safety/blocks.js';
import { createMember } from '../server/test/support/memberFactories.js';
import { reportMember } from '../server/test/support/moderationFactories.js';
import { auditScreen, expect, test } from './support/fixtures.js';

const MODERATOR = { email: 'ida@example.com' };

const createApplicant = ({ context }, firstName) =>
  createMember(context, { firstName, status: STATUS_PENDING });

test('a report leads through the console to the suspension notice, and back when it is lifted', async ({
  server,
  openPhone,
  openConsole,
}) => {
  const lena = await createMember(server.context, { firstName: 'Lena' });
  const vera = await createMember(server.context, { firstName: 'Vera' });
  await blockMember(server.context, lena.id, vera.id);
  const { page: reporterPage } = await openPhone(lena);
  const { page: reportedPage } = await openPhone(vera);

  await reporterPage.getByRole('tab', { name: 'Me', exact: true }).click();
  await reporterPage.getByRole('button', { name: 'Blocked members' }).click();
  await reporterPage.getByRole('button', { name: 'Report Vera' }).click();
  await reporterPage.getByRole('radio', { name: 'Spam' }).click();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('Report sent')).toBeVisible();

  const consolePage = await openConsole('reports');
  await expect(
    consolePage.getByRole('article', { name: 'Vera' }),
  ).toContainText('Reported by Lena Verified');
  await consolePage.getByRole('button', { name: 'Uphold and suspend' }).click();
  await consolePage
    .getByRole('textbox', { name: 'Reason' })
    .fill('No advertising.');
  await auditScreen(consolePage, 'console-suspend-dialog');
  await consolePage
    .getByRole('button', { name: 'Suspend', exact: true })
    .click();

  await expect(reportedPage.getByText('No advertising.')).toBeVisible();
  await expect(reportedPage.getByRole('tab')).toHaveCount(0);
  await auditScreen(reportedPage, 'suspension-notice');

  await consolePage.getByRole('link', { name: 'Suspended' }).click();
  await consolePage.getByRole('button', { name: 'Lift suspension' }).click();
  await expect(consolePage.getByText('Nobody is suspended.')).toBeVisible();

  // A restart, because the notice's own periodic check could remove its button first.
  await reportedPage.reload();
  await expect(
    reportedPage.getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
});

test('a moderator signs in and approves two members by keyboard', async ({
  server,
  openPage,
}) => {
  await addModerator(server.context, MODERATOR.email);
  await createApplicant(server, 'Nora');
  await createApplicant(server, 'Pia');
  const page = await openPage('/console');
  const { keyboard } = page;

  await expect(page.getByLabel('E-mail address')).toBeFocused();
  await auditScreen(page, 'console-sign-in');
  await keyboard.type(`${MODERATOR.email}\n`);
  await expect(page.getByLabel('Code')).toBeFocused();
  await auditScreen(page, 'console-code');
  await keyboard.type(`${await server.inbox.waitForCode(MODERATOR.email)}\n`);
  await expect(page.getByRole('article')).toHaveCount(2);

  for (const firstName of ['Nora', 'Pia']) {
    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await expect(page.getByRole('status')).toHaveText(
      `${firstName} is approved.`,
    );
  }
});

test('every console page is accessible and shows members’ text as typed', async ({
  server,
  openConsole,
}) => {
  const { context } = server;
  const text = "<b>'; --";
  const applicant = await createMember(context, {
    firstName: text,
    bio: text,
    status: STATUS_PENDING,
  });
  const member = await createMember(context, { firstName: text, bio: text });
  await reportMember(context, applicant, member, { note: text });
  await suspendMember(context, MODERATOR, {
    memberId: member.id,
    reason: text,
  });
  await createSupportRequest(context, applicant.id, {
    subject: text,
    body: text,
  });
  const deletedMember = await createMember(context);
  await requestDeletion(context, deletedMember.id);
  const page = await openConsole();

  for (const [name, expectedText] of [
    ['Waiting', text],
    ['Reports', text],
    ['Suspended', text],
    ['Support', text],
    ['Deletions', deletedMember.id],
    ['Decisions', text],
  ]) {
    const link = page.getByRole('navigation').getByRole('link', { name });
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(page.getByRole('main')).toContainText(expectedText);
    await expect(page.locator('b')).toHaveCount(0);
    await auditScreen(page, `console-${name.toLowerCase()}`);
  }
});

test('a second moderator is told that her decision came too late', async ({
  server,
  openConsole,
}) => {
  const nora = await createApplicant(server, 'Nora');
  const page = await openConsole();
  await page.getByRole('button', { name: 'Refuse…' }).click();
  await page.getByRole('button', { name: 'Unclear photos' }).click();
  await approveMember(server.context, MODERATOR, { memberId: nora.id });

  await page.getByRole('button', { name: 'Refuse', exact: true }).click();

  await expect(page.getByRole('status')).toContainText(
    'decided in the meantime',
  );
  await expect(page.getByText('Nobody is waiting.')).toBeVisible();
});

test('a reason that could not be sent stays in its field', async ({
  server,
  openConsole,
}) => {
  await createApplicant(server, 'Nora');
  const page = await openConsole();
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await page.getByRole('button', { name: 'Refuse…' }).click();
  await reasonField.fill('The photo shows a cat.');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Refuse', exact: true }).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Check your connection',
  );
  await expect(reasonField).toHaveValue('The photo shows a cat.');
});

test('a removed moderator is returned to the sign-in page', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole('waiting', MODERATOR.email);
  await expect(page.getByText('Nobody is waiting.')).toBeVisible();
  await removeModerator(server.context, MODERATOR.email);

  await page.getByRole('link', { name: 'Reports' }).click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('the pages allow only their own scripts and no framing', async ({
  server,
}) => {
  for (const url of ['/console/', '/delete-account']) {
    const { statusCode, headers } = await server.app.inject(url);

    expect(statusCode).toBe(200);
    expect(headers['content-security-policy']).toMatch(
      /^default-src 'self';.*frame-ancestors 'none'/,
    );
  }
});

test('a missing or malformed asset name is refused', async ({ server }) => {
  for (const name of ['missing.js', '..%2Findex.html', '%00', '%25', '']) {
    const { statusCode } = await server.app.inject(`/console/assets/${name}`);

    expect([400, 404], name).toContain(statusCode);
  }
});
