import { test as base, expect } from '@playwright/test';
import { SESSION_COOKIE_NAME } from '../../server/src/features/moderation/signInRoutes.js';
import { createModerator } from '../../server/test/support/moderationFactories.js';
import { launchPhone } from './launchPhone.js';
import { startTestStack } from './startTestStack.js';
import { watchProblems } from './watchProblems.js';

export { expect };
export { auditScreen } from './auditScreen.js';

export const test = base.extend({
  /** The real server on an empty database, with its inbox and stand-ins. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async server({}, provide) {
    const stack = await startTestStack();
    await provide(stack);
    await stack.close();
  },

  /** Opens a browser context. A page error or a request to another host fails the test. */
  async openContext({ browser, server }, provide) {
    const contexts = [];
    const problems = [];
    await provide(async options => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...options,
      });
      watchProblems(context, server.url, problem => problems.push(problem));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },

  /** `openPhone(member?, { screen, ...browser context options })` */
  async openPhone({ openContext, server }, provide) {
    await provide(async (member, { screen, ...options } = {}) =>
      launchPhone(await openContext(options), { server, member, screen }),
    );
  },

  /** Opens `pagePath` in a desktop browser of its own. */
  async openPage({ openContext }, provide) {
    await provide(async (pagePath, options) => {
      const context = await openContext(options);
      const page = await context.newPage();
      await page.goto(pagePath);
      return page;
    });
  },

  /** Opens a page of the console, such as 'reports', as a new moderator. */
  async openConsole({ openContext, server }, provide) {
    await provide(
      async (pageName = 'waiting', email = 'moderator@example.com') => {
        const { token } = await createModerator(server.context, { email });
        const context = await openContext();
        await context.addCookies([
          {
            name: SESSION_COOKIE_NAME,
            value: token,
            domain: 'localhost',
            path: '/moderation',
          },
        ]);
        const page = await context.newPage();
        await page.goto(`/console/#${pageName}`);
        return page;
      },
    );
  },
});
