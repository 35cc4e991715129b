export const getButton = ({ page }, name) =>
  page.getByRole('button', { name, exact: true });

export const getComposer = ({ page }) =>
  page.getByRole('textbox', { name: 'Message', exact: true });

/** A bubble's name is "sender: text, time"; an inbox row's has a comma before any colon. */
export const getBubbles = phone => getButton(phone, /^[^,]+: .*, \d\d:\d\d$/);

export const getBubble = (phone, text) =>
  getBubbles(phone).filter({
    has: phone.page.getByText(text, { exact: true }),
  });

export const getStatus = ({ page }, label) =>
  page.getByText(label, { exact: true });

export const openInbox = ({ page }) =>
  page.getByRole('tab', { name: 'Chats' }).click();

export async function openChat(phone, title) {
  await openInbox(phone);
  await getButton(phone, new RegExp(`^${title},`)).click();
}

export async function sendText(phone, text) {
  await getComposer(phone).fill(text);
  await getButton(phone, 'Send').click();
}

export async function attachPhoto(phone) {
  await getButton(phone, 'Photo').click();
  await getButton(phone, 'Choose from gallery').click();
  await phone.pickPhotos(1);
  await getButton(phone, 'Remove photo').waitFor();
}
