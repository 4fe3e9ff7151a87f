import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import browserRows from '../app/src/state/fixtures/browser-0.1.0.json';
import queueRows from '../app/src/state/fixtures/queue-0.1.0.json';
import { tokenFor } from '../server/testing/client';
import { startChain } from '../server/testing/harness';
import { test as base, expect, logReading, row, shown, TODAY, WEB_ROOT } from './fixtures';
import { storedText } from './storage';

// The rows are as release 0.1.0 stored them on this day, for the store in that release's database fixture.
const TUESDAY = '2026-10-27';
const PHONE = '0494 000 000';

const test = base.extend<{ webRoot: string }>({
  /** An earlier release without its screens: a page that its own service worker serves. */
  // eslint-disable-next-line no-empty-pattern
  webRoot: async ({}, use, testInfo) => {
    const folder = testInfo.outputPath('web');
    mkdirSync(folder);
    cpSync(path.join(WEB_ROOT, 'register-sw.js'), path.join(folder, 'register-sw.js'));
    writeFileSync(path.join(folder, 'index.html'), '<script src="/register-sw.js"></script>The earlier release');
    const swDest = path.join(folder, 'sw.js');
    await generateSW({ swDest, globDirectory: folder, inlineWorkboxRuntime: true, clientsClaim: true });
    await use(folder);
    rmSync(folder, { recursive: true });
  },

  chain: async ({ clock, webRoot }, use, testInfo) => {
    const file = testInfo.outputPath('storelog.db');
    cpSync(path.join(__dirname, '../server/database/fixtures/0.1.0.db'), file);
    const chain = await startChain({ now: clock.now, file, webRoot });
    await use(chain);
    await chain.close();
  },
});

test('a 0.1.0 tablet’s sign-in and waiting entries carry over when the service worker brings in this release', async ({
  chain,
  webRoot,
  openDevice,
}) => {
  const read = async (route) => (await chain.call('GET', route, chain.admin)).body;
  const token = await tokenFor(chain.inject, 'fremantle', 'store password');
  const rows = {
    ...browserRows,
    ...queueRows,
    'storelog.session': browserRows['storelog.session'].replace('TOKEN', token),
  };
  const tablet = await openDevice();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.evaluate((all) => void Object.assign(localStorage, all), rows);
  await expect(shown(tablet, 'The earlier release')).toBeVisible();

  cpSync(WEB_ROOT, webRoot, { recursive: true });
  // What the page does each hour.
  await tablet.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await expect(row(tablet, 'Dairy fridge')).toBeVisible({ timeout: 60_000 });

  const tuesday = () => read(`/day?storeId=fremantle&date=${TUESDAY}`);
  await expect.poll(tuesday, { timeout: 20_000 }).toMatchObject({
    checks: [{ valueC: 6.5, staffName: '美玲', correctiveAction: 'Closed the door' }, { status: 'missed' }],
    cleaning: [{ doneBy: 'Sam' }],
    // The database's own visitor came on Monday, and is still on site.
    visits: [{ name: 'Priya Nair', outAt: expect.any(Number) }],
  });
  await expect
    .poll(() => read(`/admin/set-aside?storeId=fremantle&date=${TUESDAY}`))
    .toMatchObject([{ reason: 'note_required', sent: { valueC: 9.5 } }]);
  expect((await read(`/admin/visits/${(await tuesday()).visits[0].id}`)).private.phone).toBe(PHONE);
  await expect.poll(() => storedText(tablet)).not.toContain(PHONE);

  await logReading(tablet, 'Dairy fridge', '4');
  await expect
    .poll(() => read(`/checks?storeId=fremantle&date=${TODAY}`))
    .toMatchObject([{ valueC: 4, deviceId: browserRows['storelog.device'] }]);
});
