import path from 'node:path';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { startChain } from '../server/testing/harness';
import { signIn } from './actions';
import { SharedClock } from './clock';
import { keepSafeAreas, setSafeAreas } from './safeAreas';

export * from './actions';
export * from './fingers';
export * from './safeAreas';
export { perth, TODAY } from './clock';
export { expect };

export const WEB_ROOT = path.resolve(process.env.WEB_ROOT ?? path.join(__dirname, '..', 'dist', 'web'));

type Chain = Awaited<ReturnType<typeof startChain>>;
type Opener = (options?: BrowserContextOptions) => Promise<Page>;

interface Fixtures {
  /** Starts at 09:30 on `TODAY` in Perth. */
  clock: SharedClock;
  /** A real server of the test's own, with its database and mail server. */
  chain: Chain;
  /** A store in Perth with no units or tasks, its password and a token. */
  fremantle: Awaited<ReturnType<Chain['createStore']>>;
  /** Each call is another device, with storage of its own. This one stops at Sign-in. */
  openDevice: Opener;
  openTablet: Opener;
  openAdmin: Opener;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern
  clock: ({}, use) => use(new SharedClock()),

  page: async ({ page }, use) => {
    await setSafeAreas(page);
    await use(page);
  },

  chain: async ({ clock }, use) => {
    const chain = await startChain({ now: clock.now, webRoot: WEB_ROOT });
    await use(chain);
    await chain.close();
  },

  fremantle: async ({ chain }, use) => use(await chain.createStore({ name: 'Fremantle', timeZone: 'Australia/Perth' })),

  openDevice: async ({ browser, chain, clock }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (fault) => uncaught.push(String(fault.error().stack)));
      await clock.attach(context);
      const page = await context.newPage();
      await setSafeAreas(page);
      keepSafeAreas(context);
      await page.goto(chain.url);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  openTablet: ({ openDevice, fremantle }, use) =>
    use(async (options) => {
      const page = await openDevice(options);
      await signIn(page, fremantle.store.id, fremantle.password);
      return page;
    }),

  openAdmin: ({ openDevice, chain }, use) =>
    use(async (options) => {
      const page = await openDevice(options);
      await signIn(page, chain.admin.login, chain.admin.password);
      return page;
    }),
});
