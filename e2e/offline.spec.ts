import {
  button,
  expect,
  logReading,
  markDone,
  openRecords,
  openTab,
  row,
  shown,
  signVisitorIn,
  test,
  TODAY,
  VISITOR,
} from './fixtures';
import { storedText } from './storage';

test.beforeEach(async ({ chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', minC: 0, maxC: 5, checkTimes: ['09:00'] });
  await chain.createTask(fremantle.store.id, { name: 'Sanitise slicer', frequency: 'daily' });
});

test('a record of each kind made offline survives a reload and reaches head office', async ({
  chain,
  fremantle,
  openTablet,
  openAdmin,
}) => {
  const readDay = async () =>
    (await chain.call('GET', `/day?storeId=${fremantle.store.id}&date=${TODAY}`, { token: chain.admin.token })).body;
  const tablet = await openTablet();
  const stored = () => storedText(tablet);
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.context().setOffline(true);

  await logReading(tablet, 'Dairy fridge', '3.5', 'Priya');
  await markDone(tablet, 'Sanitise slicer', 'Tom');
  await signVisitorIn(tablet);
  await button(tablet, 'Done').tap();

  await tablet.reload();
  await expect(shown(tablet, /offline/i)).toBeVisible();
  await expect(shown(tablet, '3.5 °C')).toBeVisible();
  await openTab(tablet, 'Cleaning');
  await expect(row(tablet, 'Sanitise slicer')).toContainText('Tom');
  await openTab(tablet, 'Visitors');
  await expect(button(tablet, `Check out ${VISITOR.name}`)).toBeVisible();
  expect(await readDay()).toEqual({ checks: [], cleaning: [], visits: [] });
  expect(await stored()).toContain(VISITOR.phone);

  await tablet.context().setOffline(false);
  await expect.poll(readDay, { timeout: 15_000 }).toMatchObject({
    checks: [{ valueC: 3.5, staffName: 'Priya' }],
    cleaning: [{ status: 'done', doneBy: 'Tom' }],
    visits: [{ name: VISITOR.name }],
  });
  await expect.poll(stored).not.toContain(VISITOR.phone);

  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  for (const text of ['3.5 °C', /Tom/, VISITOR.name]) await expect(shown(admin, text)).toBeVisible();
});

test('a reading logged offline at 09:30 and delivered after the sweep at 11:00 ends as Done', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const readChecks = async () => (await chain.call('GET', `/checks?date=${TODAY}`, { token: fremantle.token })).body;
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '3.5');

  await clock.set('11:00');
  await chain.sweep();
  expect(await readChecks()).toMatchObject([{ status: 'missed', deviceId: 'server' }]);
  await tablet.context().setOffline(false);

  await expect.poll(readChecks, { timeout: 15_000 }).toMatchObject([{ status: 'done', valueC: 3.5, wasMissed: true }]);
});

test('scripts and fonts cross a store’s Wi-Fi compressed', async ({ page, chain }) => {
  const encodings = new Set();
  page.on('response', (response) => {
    if (/\.(js|css|ttf)$/.test(response.url())) encodings.add(response.headers()['content-encoding']);
  });
  await page.goto(chain.url);
  await expect(button(page, 'Sign in')).toBeVisible();
  expect([...encodings]).toEqual(['gzip']);
});
