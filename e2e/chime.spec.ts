import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, openTab, row, shown, test, TODAY } from './fixtures';

const MUTE = 'Mute the chime until tomorrow';

/** Runs in the page. Counts the sounds that really began to play, through reloads too. */
function listen(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = async function () {
    await play.call(this);
    sessionStorage.chimes = Number(sessionStorage.chimes ?? 0) + 1;
  };
}

async function chimesOf(tablet: Page): Promise<(count: number) => Promise<void>> {
  await tablet.addInitScript(listen);
  await tablet.evaluate(listen);
  await expect(button(tablet, MUTE)).toBeVisible();
  const heard = () => tablet.evaluate(() => Number(sessionStorage.chimes ?? 0));
  return (count) => expect.poll(heard, { timeout: 20_000 }).toBe(count);
}

let logElsewhere: (time: string, valueC: number) => Promise<unknown>;

test.beforeEach(async ({ chain, fremantle, clock }) => {
  await clock.set('12:00');
  const unit = await chain.createUnit(fremantle.store.id, { name: 'Dairy', checkTimes: ['13:00', '15:00', '17:00'] });
  logElsewhere = (time, valueC) => {
    const signed = { submissionId: time, deviceId: 'other', staffName: 'Tom', loggedAt: clock.now() };
    const body = { status: 'done', valueC, correctiveAction: 'Closed the door', ...signed };
    return chain.call('PUT', `/checks/${unit.id}_${TODAY}_${time}`, { token: fremantle.token, body });
  };
});

test('a round, its last call and a recheck each chime once and show on any screen, and a finished round does not', async ({
  clock,
  openTablet,
}) => {
  const tablet = await openTablet({ viewport: { width: 390, height: 844 } });
  const expectChimes = await chimesOf(tablet);
  await openTab(tablet, 'Visitors');
  await expect(button(tablet, 'No checks due. Next: 13:00')).toBeVisible();
  const place = await button(tablet, 'Sign in').boundingBox();

  await clock.set('13:00');
  await expect(button(tablet, '1 check due. Until 14:00')).toBeVisible();
  await expectChimes(1);
  expect(await button(tablet, 'Sign in').boundingBox()).toEqual(place);

  await button(tablet, 'History').tap();
  await clock.set('13:50');
  await expect(shown(tablet, '1 check due. Closes in 10 min')).toBeVisible();
  await expectChimes(2);
  await logElsewhere('1300', 9);
  await button(tablet, 'Back').tap();
  await openTab(tablet, 'Cleaning');
  await clock.set('14:21');
  await expect(button(tablet, '1 recheck due. Dairy')).toBeVisible();
  await expectChimes(3);
  await expectAccessible(tablet);

  await clock.set('15:00');
  await expectChimes(4);
  await logElsewhere('1500', 3);
  await expect(row(tablet, 'No checks due')).toBeVisible();
  await clock.set('15:50');
  await expect(shown(tablet, '· 15:50')).toBeVisible();
  await clock.set('17:00');
  await row(tablet, '1 check due').tap();
  await expect(tablet.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Temperatures/);
  await expectChimes(5);
});

test('a mute outlasts a restart, can be lifted, and ends with the store’s day; the chime needs no connection', async ({
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  const expectChimes = await chimesOf(tablet);
  await button(tablet, MUTE).tap();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.context().setOffline(true);
  await expect(shown(tablet, 'Offline')).toBeVisible();
  await tablet.reload();
  await openTab(tablet, 'Cleaning');
  await clock.set('13:00');
  await expect(row(tablet, '1 check due')).toBeVisible();

  await button(tablet, 'Unmute the chime').tap();
  await button(tablet, MUTE).tap();
  await expectChimes(1);
  await clock.set('13:00', '2026-10-29');
  await expect(button(tablet, MUTE)).toBeVisible();
  await expectChimes(2);
});

test('a browser that nobody has tapped says that it is silent, and saves up no chime', async ({
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  const expectChimes = await chimesOf(tablet);
  await tablet.reload();
  await clock.set('13:00');
  await expect(tablet.getByRole('tab', { name: '1 due' })).toBeVisible();
  await expect(button(tablet, 'Unmute the chime')).toBeVisible();

  await openTab(tablet, 'Cleaning');
  await expect(button(tablet, MUTE)).toBeVisible();
  await clock.set('13:50');
  await expect(shown(tablet, 'Closes in 10 min')).toBeVisible();
  await expectChimes(1);
});
