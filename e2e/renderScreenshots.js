/** Renders the README's strip of screens from the demo community. */
import path from 'node:path';
import sharp from 'sharp';
import { getBubbles, openInbox } from './support/chatSteps.js';
import { getTopCard } from './support/deck.js';
import { runInDemo } from './support/runInDemo.js';
import { openTab } from './support/shop.js';

const OUTPUT_FILE = path.join(import.meta.dirname, '../docs/screenshots.png');
const GAP_PIXELS = 20;

const captureScreens = async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.personas.free);
  const { page } = phone;
  const images = [];
  const captureWhenVisible = async locator => {
    await locator.first().waitFor();
    images.push(await phone.saveScreenshot());
  };

  await captureWhenVisible(getTopCard(page));
  await openTab(page, 'Suggestions');
  await captureWhenVisible(
    page.getByRole('button', { name: /^Cheer / }).nth(3),
  );
  await openTab(page, 'Events');
  await captureWhenVisible(page.getByText(/going/));
  await openInbox(phone);
  const agreedMeeting = page.getByText(/^With /);
  await captureWhenVisible(agreedMeeting);
  await agreedMeeting.first().click();
  await page.getByRole('button', { name: 'Open chat' }).click();
  await captureWhenVisible(getBubbles(phone));
  return images;
};

await sharp(await runInDemo(captureScreens), {
  join: { across: 5, shim: GAP_PIXELS, background: '#FFD6DE' },
})
  .png({ palette: true })
  .toFile(OUTPUT_FILE);
console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_FILE)}`);
