export const openEventsTab = page =>
  page.getByRole('tab', { name: /^Events/ }).click();

/** Opens the event named `title` from the Events tab. */
export async function openEvent(page, title) {
  await openEventsTab(page);
  await page.getByRole('button', { name: title }).first().click();
}

/** Screens below the top one stay in the page, so text is matched only where visible. */
export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
