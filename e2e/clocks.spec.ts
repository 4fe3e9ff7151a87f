import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@storelog/domain/time';
import { startChain } from '../server/testing/harness';
import {
  button,
  expect,
  expectAccessible,
  logReading,
  openRecords,
  perth,
  row,
  shown,
  signVisitorIn,
  test as base,
  TODAY,
  WEB_ROOT,
} from './fixtures';

const test = base.extend<{ serverClock: { error: number } }>({
  // eslint-disable-next-line no-empty-pattern
  serverClock: ({}, use) => use({ error: 0 }),
  chain: async ({ clock, serverClock }, use) => {
    const chain = await startChain({ now: () => clock.now() + serverClock.error, webRoot: WEB_ROOT });
    await use(chain);
    await chain.close();
  },
});

function shiftDeviceClock(page: Page, byMs: number): Promise<void> {
  return page.evaluate((shift) => {
    const { now } = Date;
    Date.now = () => now() + shift;
  }, byMs);
}

test('a tablet whose clock is hours out gives both times, and logs its checks by head office’s', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id);
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await shiftDeviceClock(tablet, -3 * HOUR);
  await expect(shown(tablet, /clock is wrong. It says 06:3\d. Head office says 09:3\d/)).toBeVisible();
  await expectAccessible(tablet);

  await button(tablet, 'Use head office’s time').tap();
  await expect(shown(tablet, 'clock is wrong')).toBeHidden();
  await logReading(tablet, 'Dairy fridge', '4');
  await expect
    .poll(async () => (await chain.call('GET', `/checks?date=${TODAY}`, fremantle)).body)
    .toMatchObject([{ status: 'done', clockCorrectionMs: 0 }]);

  await shiftDeviceClock(tablet, 3 * HOUR);
  await expect(shown(tablet, /Wed 28 Oct · 09:3\d/)).toBeVisible();
});

test('offline, a tablet that is reset to 2020 says so, and an expired card still shows as expired', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id);
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.context().setOffline(true);
  await shiftDeviceClock(tablet, perth('09:30', '2020-01-01') - perth('09:30'));
  await expect(shown(tablet, /clock is wrong. It says Wed 1 Jan 2020, 09:3\d/)).toBeVisible();
  await signVisitorIn(tablet, { cardExpiry: '2025-06-30' });
  await expect(shown(tablet, 'Card expired')).toBeVisible();
});

test('while the server’s clock is behind, staff keep logging and an admin sees the reason', async ({
  chain,
  fremantle,
  openTablet,
  openAdmin,
  serverClock,
}) => {
  await chain.createUnit(fremantle.store.id);
  const [tablet, admin] = [await openTablet(), await openAdmin()];
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await row(admin, 'Fremantle').tap();
  await expect(row(admin, 'Records')).toBeVisible();
  serverClock.error = -20 * MINUTE;
  await row(admin, 'Records').tap();
  await expect(shown(admin, /server’s clock says .* but its records go up to/)).toBeVisible();
  await logReading(tablet, 'Dairy fridge', '4');
  await expect(
    shown(tablet, 'Head office is not taking records just now. Keep logging. 1 record waiting'),
  ).toBeVisible();
  await expect(shown(tablet, 'clock is wrong')).toBeHidden();
  await expect(shown(admin, 'clock differs')).toBeHidden();

  serverClock.error = 0;
  await expect(shown(tablet, /not taking records|waiting to send/)).toBeHidden({ timeout: 20_000 });
  const { body } = await chain.call('GET', `/checks?date=${TODAY}`, fremantle);
  expect(body).toMatchObject([{ status: 'done', clockCorrectionMs: 0 }]);
});

test('an entry that --clock-is-right set aside shows in today’s records', async ({
  chain,
  clock,
  fremantle,
  openAdmin,
  serverClock,
}) => {
  const unit = await chain.createUnit(fremantle.store.id);
  serverClock.error = 48 * HOUR;
  const signed = { submissionId: 'ahead', deviceId: 'tablet', staffName: 'Sam', at: clock.now() + serverClock.error };
  const body = { kind: 'reading', slotId: `${unit.id}_2026-10-30_0900`, valueC: 4, ...signed };
  await chain.call('POST', '/entries', { token: fremantle.token, body });
  await chain.restart(() => (serverClock.error = 0), { clockIsRight: true });

  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Dated in the future')).toBeVisible();
});
