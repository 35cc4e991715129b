import { auditScreen, expect, test } from '../support/fixtures.js';
import {
  enterNameAndBirthDate,
  pressButton,
  signInByEmail,
} from '../support/signUp.js';

test('Age check', async ({ server, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const birthYear = server.clock.now().getUTCFullYear() - 17;
  const cityStep = page.getByRole('heading', { name: 'Where’s home?' });
  await signInByEmail(page, server.inbox, 'mia@example.com');

  await enterNameAndBirthDate(phone, 'Mia', `${birthYear}-01-01`);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText(
    'You must be 18 or older',
  );
  await auditScreen(page, 'onboarding-age-error');
  await expect(cityStep).toBeHidden();

  await enterNameAndBirthDate(phone, 'Mia', '1962-05-10');
  await pressButton(page, 'Continue');
  await expect(cityStep).toBeVisible();
});
