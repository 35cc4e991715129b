import { getBubble, sendText } from './support/chatSteps.js';
import { getTopCard, swipeTopCard } from './support/deck.js';
import { auditScreen, expect, test } from './support/fixtures.js';
import {
  enterNameAndBirthDate,
  fillField,
  pressButton,
  signInByEmail,
} from './support/signUp.js';

const BIRTH_DATE = '1997-03-15';

/** `onStep(name)` is called with each completed step still on screen. */
const completeOnboarding = async (phone, firstName, onStep) => {
  const { page } = phone;
  await enterNameAndBirthDate(phone, firstName, BIRTH_DATE);
  await pressButton(page, 'Continue');

  await fillField(page, 'Search for a city', 'München');
  await page.getByRole('radio', { name: /^Munich, Bavaria/ }).click();
  await onStep?.('onboarding-city');
  await pressButton(page, 'Continue with Munich');

  await page.getByRole('checkbox', { name: 'Hiking' }).click();
  await onStep?.('onboarding-interests');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add photo 1');
  await pressButton(page, 'Choose from gallery');
  await phone.pickPhotos(1);
  await expect(
    page.getByRole('button', { name: 'Photo 1', exact: true }),
  ).toBeVisible();
  await fillField(page, 'About you', 'New in town.');
  await onStep?.('onboarding-photos');
  await pressButton(page, 'Continue');

  await expect(page.getByText('Don’t miss a hello')).toBeVisible();
  await onStep?.('onboarding-notifications');
  await pressButton(page, 'Not now');
};

test('two new women sign up, are approved, cheer each other and chat', async ({
  server,
  openPhone,
  openConsole,
}) => {
  const anna = await openPhone(undefined, { timezoneId: 'Europe/Berlin' });
  const zoe = await openPhone(undefined, { timezoneId: 'America/Los_Angeles' });
  const getVerificationBanner = ({ page }) =>
    page.getByText(/checking your profile/);

  await test.step('sign up', async () => {
    await signInByEmail(anna.page, server.inbox, 'anna@example.com');
    await completeOnboarding(anna, 'Anna', name =>
      auditScreen(anna.page, name),
    );
    await signInByEmail(zoe.page, server.inbox, 'zoe@example.com');
    await completeOnboarding(zoe, 'Zoë');
    await expect(getVerificationBanner(anna)).toBeVisible();
    await expect(getVerificationBanner(zoe)).toBeVisible();
  });

  await test.step('both time zones store the same birth date', async () => {
    const members = await server.context.db
      .selectFrom('members')
      .select('birthDate')
      .execute();
    expect(members).toEqual([
      { birthDate: BIRTH_DATE },
      { birthDate: BIRTH_DATE },
    ]);
  });

  await test.step('a moderator approves them', async () => {
    const consolePage = await openConsole('waiting');
    await pressButton(
      consolePage.getByRole('article', { name: 'Zoë' }),
      /^Approve/,
    );
    await expect(getVerificationBanner(zoe)).toBeHidden();
    await pressButton(
      consolePage.getByRole('article', { name: 'Anna' }),
      /^Approve/,
    );
    await expect(getVerificationBanner(anna)).toBeHidden();
  });

  await test.step('Anna swipes and Zoë cheers back', async () => {
    await expect(getTopCard(anna.page, 'Zoë')).toBeVisible();
    await swipeTopCard(anna.page, 'right');
    await zoe.page.getByRole('tab', { name: 'Cheers, 1 new' }).click();
    await pressButton(zoe.page, /^Cheer back/);
  });

  await test.step('a message arrives live', async () => {
    await pressButton(anna.page, 'Say hello');
    await pressButton(zoe.page, 'Say hello');
    await sendText(zoe, 'Hike on Sunday?');
    await expect(getBubble(anna, 'Hike on Sunday?')).toBeVisible();
  });
});
