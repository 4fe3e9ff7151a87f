import type { Page } from '@playwright/test';
import { STAMP_HOLD_SECONDS } from '@storelog/domain/wire/log';
import { readingAt } from '../server/testing/testStore';
import { button, expect, field, openRecords, perth, row, shown, test, TODAY } from './fixtures';

const AFTER_A_HOLD = { timeout: (STAMP_HOLD_SECONDS + 10) * 1000 };
const isHeld = (url: URL) => url.searchParams.has('after');
const isLog = (url: URL) => url.pathname === '/log';

function watchCalls(page: Page) {
  const open = new Map<object, URL>();
  const reads: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() !== 'xhr') return;
    const url = new URL(request.url());
    open.set(request, url);
    if (!url.pathname.includes('stamp')) reads.push(url.pathname);
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  const openCalls = () => [...open.values()].map((url) => (isHeld(url) ? 'held ' : '') + url.pathname);
  return {
    openCalls,
    /** Waits until the page's only open call is one held on this path, and gives what it has read since last asked. */
    async readsUntilHeld(path = '/stamps') {
      await expect.poll(openCalls, AFTER_A_HOLD).toEqual([`held ${path}`]);
      return [...new Set(reads.splice(0))].sort();
    },
  };
}

function logReading({ chain, fremantle: { token } }, unit, staffName: string, date = TODAY) {
  const body = readingAt(perth('09:30', date), { staffName });
  return chain.call('PUT', `/checks/${unit.id}_${date}_0900`, { token, body });
}

test('the screen in front waits on one request, and reads only what has changed', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const unit = await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  const { readsUntilHeld } = watchCalls(admin);
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Dairy fridge')).toBeVisible();
  await readsUntilHeld();

  await logReading({ chain, fremantle }, unit, 'Noor');
  await expect(shown(admin, 'Noor')).toBeVisible();
  expect(await readsUntilHeld()).toEqual(['/admin/attention', '/entries', '/log']);
  await chain.createUnit(fremantle.store.id, { name: 'Deli fridge' });
  await expect(shown(admin, 'Deli fridge')).toBeVisible();
  expect(await readsUntilHeld()).toEqual(['/admin/attention', '/store', '/tasks', '/units']);

  await button(admin, 'Back').tap();
  await expect(row(admin, 'Edit store')).toBeVisible();
  await button(admin, 'Back').tap();
  await expect(row(admin, 'Fremantle')).toContainText('1 done');
  expect(await readsUntilHeld('/admin/stamp')).toEqual([
    '/admin/attention',
    '/admin/mail',
    '/admin/stores',
    '/admin/summary',
  ]);
});

test('an idle form asks again when its hold ends, reads nothing, and stops in the background', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  const { readsUntilHeld, openCalls } = watchCalls(admin);
  for (const name of ['Fremantle', 'Units']) await row(admin, name).tap();
  await button(admin, 'New unit').tap();
  await readsUntilHeld();
  const next = await admin.waitForRequest(() => true, AFTER_A_HOLD);
  expect([isHeld(new URL(next.url())), await readsUntilHeld()]).toEqual([true, []]);

  const setVisibility = (state: string) =>
    admin.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await expect.poll(openCalls).toEqual([]);
  await chain.createUnit(fremantle.store.id, { name: 'Deli fridge' });
  await setVisibility('visible');
  expect(await readsUntilHeld()).toContain('/units');
});

test('a day that is too old for a stamp of its own follows the store’s', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const unit = await chain.createUnit(fremantle.store.id);
  await clock.set('12:00', '2026-11-28');
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  const read = admin.waitForResponse((response) => response.url().includes(`period=${TODAY}`));
  await field(admin, 'Date').fill(TODAY);
  await read;
  await logReading({ chain, fremantle }, unit, 'Noor');
  await expect(shown(admin, 'Noor')).toBeVisible();
});

test('a change that comes while a read is on its way is not missed', async ({ openAdmin, chain, fremantle }) => {
  const unit = await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  const { readsUntilHeld } = watchCalls(admin);
  await row(admin, 'Fremantle').tap();
  await readsUntilHeld();
  await admin.context().route(
    (url) => url.searchParams.get('period') === TODAY,
    async (route) => {
      const response = await route.fetch();
      await Promise.all([admin.waitForResponse(/stamps/), logReading({ chain, fremantle }, unit, 'Noor')]);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await row(admin, 'Records').tap();
  await expect(shown(admin, 'Noor')).toBeVisible();
});

test('a proxy that cuts held requests shows no error, and a failed read is shown and retried', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const unit = await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  let cuts = 0;
  await admin.context().route(isHeld, (route) => (cuts++ % 2 ? route.abort() : route.fulfill({ status: 504 })));
  await admin.context().route(isLog, (route) => route.abort());
  await openRecords(admin, 'Fremantle');
  await expect(admin.getByRole('alert')).toBeVisible();
  await admin.context().unroute(isLog);
  await expect(shown(admin, 'Dairy fridge')).toBeVisible();

  for (let cut = 0; cut < 3; cut++) {
    await admin.waitForRequest((request) => isHeld(new URL(request.url())));
    expect(await admin.getByRole('alert').count()).toBe(0);
  }
  await logReading({ chain, fremantle }, unit, 'Noor');
  await expect(shown(admin, 'Noor')).toBeVisible();
});

test('the list moves on at midnight and when a tablet falls silent, with no record changing', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await logReading({ chain, fremantle }, await chain.createUnit(fremantle.store.id), 'Noor');
  await clock.set('23:56');
  await chain.call('GET', '/store', fremantle);
  const admin = await openAdmin();
  const { readsUntilHeld } = watchCalls(admin);
  await expect(row(admin, 'Fremantle')).toContainText(/heard just now.*1 done/);
  await readsUntilHeld('/admin/stamp');
  await clock.set('00:02', '2026-10-29');
  await chain.call('GET', '/store', fremantle);
  await expect(row(admin, 'Fremantle')).toContainText(/heard just now.*0 done/, AFTER_A_HOLD);
  await readsUntilHeld('/admin/stamp');
  await clock.set('00:08', '2026-10-29');
  await expect(row(admin, 'Fremantle')).toContainText(/heard \d minutes ago/, AFTER_A_HOLD);
});
