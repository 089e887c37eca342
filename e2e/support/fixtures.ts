import { createRequire } from 'node:module';

import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import type { Account, DemoServer } from '../../app/test/support/demoServer';

// The app's folder is CommonJS.
const { DEMO_CODE, startDemoServer }: typeof import('../../app/test/support/demoServer') =
  createRequire(import.meta.url)('../../app/test/support/demoServer');

export { expect };

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };

interface Opening extends BrowserContextOptions {
  as?: Account;
  /** What follows `/app/`. */
  path?: string;
  language?: keyof typeof LOCALES;
  theme?: 'light' | 'dark';
}

interface Fixtures {
  /** Each call is another phone. Its page errors and requests to other hosts fail the test. */
  openApp: (opening?: Opening) => Promise<Page>;
}

interface WorkerFixtures {
  /** Files with the same options share a server. Set them with `test.use`. */
  serverOptions: Parameters<typeof startDemoServer>[0];
  server: DemoServer;
}

/** Runs on every load, but a reload must keep the tokens that the app has by then. */
function plantSession(session: string) {
  if (sessionStorage.getItem('planted')) return;
  sessionStorage.setItem('planted', 'yes');
  sessionStorage.setItem('session', session);
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverOptions: [{ cars: 300 }, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, use) => {
      const server = await startDemoServer(serverOptions);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async openApp({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async ({ as, path = '', language = 'en', theme = 'light', ...options } = {}) => {
      const context = await browser.newContext({
        locale: LOCALES[language],
        colorScheme: theme,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      context.on('weberror', thrown => problems.push(String(thrown.error().stack)));
      await context.route(
        url => url.origin !== server.url,
        route => {
          problems.push(`A request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );
      if (as) await page.addInitScript(plantSession, JSON.stringify(as.session));
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(problems).toEqual([]);
  },
});

export const LATER_CODE = /\/assets\/later-/;

/** Waits until the app has fetched the code that its first screen did not need. */
export async function hasAllCode(page: Page) {
  const fetched = () => performance.getEntriesByType('resource').map(({ name }) => name);
  await expect.poll(() => page.evaluate(fetched)).toContainEqual(expect.stringMatching(LATER_CODE));
}

/** Goes through the Sign-in screen, which must be showing in English. */
export async function signInWith(page: Page, phone: string) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  await page.getByRole('textbox', { name: 'SMS code' }).fill(DEMO_CODE);
}

/** WCAG 2.2 AA, as far as axe can tell. It looks again while something is still fading in. */
export async function expectAccessible(page: Page) {
  const axe = new AxeBuilder({ page }).withTags([
    'wcag2a',
    'wcag2aa',
    'wcag21a',
    'wcag21aa',
    'wcag22aa',
  ]);
  await expect
    .poll(async () => {
      const { violations } = await axe.analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    })
    .toEqual([]);
}
