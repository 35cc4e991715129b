import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_POINTS = 44;
// A switch is left out, because its whole row toggles it.
const CONTROL_SELECTOR =
  '#root :is([role=button], [role=tab], [role=checkbox], [role=radio], [role=link]):not([aria-hidden=true] *)';
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 90;

let screenshotCount = 0;

/**
 * Waits until no element has changed for `STABLE_FRAME_COUNT` frames, because
 * axe misjudges the contrast of text that is fading in. A spinner never stops,
 * so the wait ends after `MAX_FRAME_COUNT` frames.
 */
export function waitForStableScreen(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedCount = 0;
      const observer = new MutationObserver(() => (unchangedCount = 0));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      for (
        let count = 0;
        count < maxFrameCount && unchangedCount < stableFrameCount;
        count++
      ) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(({ playState }) => playState === 'running');
        unchangedCount = isAnimating ? 0 : unchangedCount + 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Returns the screen as a PNG once its visible images have loaded, and saves it to `filePath` if given. */
export async function saveScreenshot(page, filePath) {
  await waitForStableScreen(page);
  await page.waitForFunction(() =>
    [...document.images].every(
      image =>
        image.complete ||
        !image.checkVisibility() ||
        image.x >= innerWidth ||
        image.y >= innerHeight,
    ),
  );
  await waitForStableScreen(page);
  return page.screenshot({ path: filePath });
}

const listSmallTargets = page =>
  page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              control.checkVisibility() &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TARGET_POINTS,
    );

/**
 * Fails on any serious or critical axe finding and, in the app, on a control
 * that is too small. With SCREENSHOT_DIR set, it first
 * saves the screen there as `name`.png.
 */
export async function auditScreen(page, name) {
  await waitForStableScreen(page);
  if (process.env.SCREENSHOT_DIR) {
    const fileName =
      name ?? `${test.info().title.replace(/\W+/g, '-')}-${++screenshotCount}`;
    await saveScreenshot(
      page,
      path.join(process.env.SCREENSHOT_DIR, `${fileName}.png`),
    );
  }

  // Legacy mode runs in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => ({
        rule: id,
        html: node.html,
        summary: node.failureSummary,
      })),
    );
  expect(findings, 'serious or critical axe findings').toEqual([]);
  if (page.url().includes('/phone.html')) {
    expect(await listSmallTargets(page), 'small touch targets').toEqual([]);
  }
}
