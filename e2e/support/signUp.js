export const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const confirmRules = async page => {
  await page.getByRole('checkbox', { name: 'I am a woman' }).click();
  await page
    .getByRole('checkbox', { name: 'I accept the community rules' })
    .click();
};

/** Goes from the welcome slides through the mailed code. */
export const signInByEmail = async (page, inbox, email) => {
  await pressButton(page, 'Join or sign in');
  await confirmRules(page);
  await pressButton(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send me a code');
  await fillField(page, 'Sign-in code', await inbox.waitForCode(email));
};

export const enterNameAndBirthDate = async (phone, firstName, birthDate) => {
  await fillField(phone.page, 'First name', firstName);
  await pressButton(phone.page, /^Date of birth/);
  await phone.pickDateTime(birthDate);
};
