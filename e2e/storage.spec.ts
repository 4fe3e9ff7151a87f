import { rmSync } from 'node:fs';
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { recentPages } from '@storelog/domain/entries/pages';
import { test as base, button, expect, field, logReading, row, shown, signIn, tapKeys, TODAY } from './fixtures';
import { setSafeAreas } from './safeAreas';

const test = base.extend<{ startBrowser: () => Promise<Page> }>({
  /** Each call starts a Chromium of the test's own, on the same profile. */
  startBrowser: async ({ chain, clock, launchOptions }, use, testInfo) => {
    const profile = testInfo.outputPath('profile');
    let context: BrowserContext | undefined;
    await use(async () => {
      context = await chromium.launchPersistentContext(profile, launchOptions);
      await clock.attach(context);
      const [page] = context.pages();
      await setSafeAreas(page);
      await page.goto(chain.url);
      return page;
    });
    await context?.close();
    rmSync(profile, { recursive: true, maxRetries: 3 });
  },
});

/** Every process of that browser, since the one that holds its storage would otherwise finish writing. */
async function kill(page: Page) {
  const browser = await page.context().browser()!.newBrowserCDPSession();
  const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
  const closed = page.context().waitForEvent('close');
  // Playwright starts a browser as the leader of a process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await closed;
}

const doneChecks = async ({ chain, fremantle }) =>
  (await chain.call('GET', `/checks?date=${TODAY}`, { token: fremantle.token })).body
    .filter(({ status }) => status === 'done')
    .sort((a, b) => a.valueC - b.valueC);

test.beforeEach(async ({ chain, fremantle }) => {
  for (const name of ['Dairy fridge', 'Meat fridge']) {
    await chain.createUnit(fremantle.store.id, { name, minC: 0, maxC: 5, checkTimes: ['09:00'] });
  }
});

test('a browser that is killed a second after an offline Save starts signed in, and the reading arrives', async ({
  chain,
  fremantle,
  startBrowser,
}) => {
  let tablet = await startBrowser();
  await signIn(tablet, fremantle.store.id, fremantle.password);
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 30_000 });

  await chain.restart(async () => {
    await logReading(tablet, 'Dairy fridge', '3.5');
    await tablet.waitForTimeout(1000);
    await kill(tablet);

    tablet = await startBrowser();
    await expect(shown(tablet, '3.5 °C')).toBeVisible({ timeout: 20_000 });
    await logReading(tablet, 'Meat fridge', '9', 'Tom', 'Closed the door');
    await kill(tablet);
  });

  expect(await doneChecks({ chain, fremantle })).toEqual([]);
  await startBrowser();
  await expect
    .poll(() => doneChecks({ chain, fremantle }), { timeout: 20_000 })
    .toMatchObject([{ valueC: 3.5 }, { valueC: 9, correctiveAction: 'Closed the door' }]);
  const [first, second] = await doneChecks({ chain, fremantle });
  expect(second.deviceId).toBe(first.deviceId);
});

test('the page asks the browser never to clear its storage', async ({ page, chain }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.documentElement.dataset.asked = 'yes'));
  });
  await page.goto(chain.url);
  await expect(page.locator('html')).toHaveAttribute('data-asked', 'yes');
});

test('with localStorage full, cached days give way to a Save', async ({ chain, fremantle, openTablet }) => {
  const tablet = await openTablet();
  const countOf = (prefix) =>
    tablet.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)).length, prefix);
  await expect.poll(() => countOf('storelog.day.'), { timeout: 20_000 }).toBe(recentPages(TODAY).length);
  await tablet.context().setOffline(true);
  await tablet.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });

  await logReading(tablet, 'Dairy fridge', '3.5');
  expect(await countOf('storelog.queue.')).toBe(1);
  expect(await countOf(`storelog.day.${TODAY}`)).toBe(1);
  await tablet.context().setOffline(false);
  await expect.poll(() => doneChecks({ chain, fremantle }), { timeout: 15_000 }).toMatchObject([{ valueC: 3.5 }]);
});

test('a Save that IndexedDB refuses is not called saved, and can be tried again', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const tablet = await openTablet();
  await row(tablet, 'Dairy fridge').tap();
  await tapKeys(tablet, '3.5');
  await field(tablet, 'Staff name').fill('Priya');
  // The connection closes under each write, until the browser recovers.
  await tablet.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...parts) {
      if (parts[1] === 'readwrite' && !sessionStorage.recovered) this.close();
      return transaction.apply(this, parts);
    };
  });
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, /^Not saved/)).toBeVisible();
  expect(await doneChecks({ chain, fremantle })).toEqual([]);

  await tablet.evaluate(() => (sessionStorage.recovered = 'yes'));
  await button(tablet, 'Save').tap();
  await expect.poll(() => doneChecks({ chain, fremantle })).toMatchObject([{ valueC: 3.5 }]);
});
