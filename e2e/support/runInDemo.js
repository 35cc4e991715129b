import { chromium } from '@playwright/test';
import { dropDemoPhotoStore } from '../../dev/demo/pictures/demoPhotos.js';
import { startDemoStack } from '../../dev/demo/startDemoStack.js';
import { saveScreenshot } from './auditScreen.js';
import { createLaunchOptions, REGIONAL_OPTIONS } from './chromium.js';
import buildPages from './globalSetup.js';
import { launchPhone } from './launchPhone.js';
import { startTestStack } from './startTestStack.js';
import { watchProblems } from './watchProblems.js';

const ACTION_TIMEOUT_MS = 15_000;

/**
 * Runs `script({ server, demo, openPhone, openContext })` against a throwaway
 * copy of the demo community, outside the test runner.
 */
export async function runInDemo(script) {
  await buildPages();
  const server = await startTestStack(startDemoStack);
  const browser = await chromium.launch(createLaunchOptions());

  async function openContext(options) {
    const context = await browser.newContext({
      ...REGIONAL_OPTIONS,
      baseURL: server.url,
      ...options,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    watchProblems(context, server.url, console.error);
    return context;
  }

  async function openPhone(member, { screen, ...options } = {}) {
    const phone = await launchPhone(await openContext(options), {
      server,
      member,
      screen,
    });
    return {
      ...phone,
      saveScreenshot: filePath => saveScreenshot(phone.page, filePath),
    };
  }

  try {
    return await script({ server, demo: server.demo, openPhone, openContext });
  } finally {
    await browser.close();
    await dropDemoPhotoStore(server.context.pool);
    await server.close();
  }
}
