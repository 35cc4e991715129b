export const getAdBanner = page =>
  page.getByRole('complementary', { name: 'Advertisement' });

export const getBuyButton = page => page.getByRole('button', { name: /^Buy / });

export const openTab = (page, tabName) =>
  page.getByRole('tab', { name: new RegExp(`^${tabName}(,|$)`) }).click();

export async function openShop(page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Shop' }).click();
}

export const closeShop = page =>
  page.getByRole('button', { name: 'Back', exact: true }).click();
