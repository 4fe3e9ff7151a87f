import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { datesFrom } from '@storelog/domain/calendar';
import {
  button,
  devToolsOf,
  expect,
  expectAccessible,
  field,
  flick,
  logReading,
  openRecords,
  pauseAfterTap,
  perth,
  resize,
  row,
  shown,
  signIn,
  tapSpots,
  test,
  TODAY,
} from './fixtures';
import { logBadDay } from './loggedDays';
import { unlock } from './officeActions';
import { storedText } from './storage';

const ORANGE = 'rgb(255, 160, 64)';

const chart = (page: Page) => page.getByRole('img', { name: /^Chart\./ });
const picked = (page: Page) => page.getByTestId('picked-reading');

async function openChart(tablet: Page, unit: string) {
  await button(tablet, 'History').tap();
  await row(tablet, `Chart of ${unit}`).tap();
}

function extraAt({ chain, fremantle }, unit, at: number, fields: object) {
  const entry = { kind: 'extra', submissionId: randomUUID(), deviceId: 'other', staffName: 'Mai', unitId: unit.id };
  return chain.call('POST', '/entries', { token: fremantle.token, body: { ...entry, at, ...fields } });
}

/** A fridge that is checked at 09:00 from 1 September, when it read 11.4. Every check is missed, and it is 09:30 today. */
async function oldFridge({ chain, clock }) {
  await clock.set('08:00', '2026-09-01');
  const store = await chain.createStore({ name: 'Albany' });
  const unit = await chain.createUnit(store.store.id, { checkTimes: ['09:00'] });
  await clock.set('09:30');
  const warm = { valueC: 11.4, correctiveAction: 'Moved stock' };
  await extraAt({ chain, fremantle: store }, unit, perth('12:00', '2026-09-01'), warm);
  await extraAt({ chain, fremantle: store }, unit, perth('13:00', '2026-09-01'), { valueC: 3 });
  await chain.sweep();
  return { ...store, unit };
}

test('a unit’s name opens its chart, which tells each reading by touch and by button, and follows new ones', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const tablet = await openTablet();
  await openChart(tablet, 'Deli counter');

  await expect(chart(tablet)).toHaveAccessibleName(
    'Chart. 3 readings. 2 out of range. 1 missed. 1 out of order. Lowest 3.0 °C, highest 11.0 °C.',
  );
  await expect(picked(tablet)).toContainText(/11.0\s°C.*Too warm · Set aside.*13:20 · Lee · Threw out the ham/);
  await expect(tablet.getByTestId('unsafe-marks')).toHaveCSS('fill', ORANGE);
  await expect(shown(tablet, 'Action: Called for repair')).toBeVisible();
  await expectAccessible(tablet);

  await button(tablet, 'Earlier reading').tap();
  await expect(picked(tablet)).toContainText('Missed');
  const dot = (await tablet.getByTestId('safe-marks').boundingBox())!;
  await tapSpots(tablet, [{ x: dot.x - 15, y: dot.y + 10 }]);
  await expect(picked(tablet)).toContainText(/3.0\s°C.*09:34 · Priya/);

  const { body: units } = await chain.call('GET', '/units', { token: fremantle.token });
  await extraAt({ chain, fremantle }, units[2], perth('15:20'), { valueC: 45, correctiveAction: 'Unplugged it' });
  await expect(chart(tablet)).toHaveAccessibleName(/4 readings. 3 out of range/);
  await expect(chart(tablet)).toContainText('45.0 °C');
  await expect(picked(tablet)).toContainText('3.0 °C');

  await tablet.goBack();
  await expect(shown(tablet, 'Temperature history')).toBeVisible();
});

test('a drag along the chart picks readings, and a drag up it scrolls the page', async ({
  chain,
  clock,
  openDevice,
}) => {
  const { store, password } = await oldFridge({ chain, clock });
  const tablet = await openDevice();
  await signIn(tablet, store.id, password);
  await resize(tablet, { width: 844, height: 560 });
  await openChart(tablet, 'Dairy fridge');
  await expect(picked(tablet)).toContainText('Tue 27 Oct');

  const { x, y, width } = (await chart(tablet).boundingBox())!;
  async function drag(from: { x: number; y: number }, by: { x: number; y: number }) {
    await pauseAfterTap(tablet);
    const devTools = await devToolsOf(tablet);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: from.x + (by.x * step) / 10, y: from.y + (by.y * step) / 10 }];
      await devTools.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await drag({ x: x + width / 2, y: y + 150 }, { x: 80 - width / 2, y: 20 });
  await expect(picked(tablet)).toContainText('Thu 22 Oct');
  await drag({ x: x + width / 2, y: y + 150 }, { x: 0, y: -200 });
  await expect.poll(async () => (await chart(tablet).boundingBox())!.y).toBeLessThan(y - 50);
  await expect(picked(tablet)).toContainText('Thu 22 Oct');
});

test('the first tap counts after a flick along the chart', async ({ chain, clock, openDevice }) => {
  const { store, password } = await oldFridge({ chain, clock });
  const tablet = await openDevice();
  await signIn(tablet, store.id, password);
  await openChart(tablet, 'Dairy fridge');
  await expect(picked(tablet)).toContainText('Tue 27 Oct');
  const { x, y, width } = (await chart(tablet).boundingBox())!;
  await flick(tablet, { x: x + width / 2, y: y + 150 }, { x: 80 - width / 2, y: 20 });
  await button(tablet, 'Back').tap();
  await expect(shown(tablet, 'Temperature history')).toBeVisible();
});

test('after a restart offline it shows the days that the tablet holds and its queue, then the rest on reconnecting', async ({
  chain,
  clock,
  openDevice,
}) => {
  const { store, password } = await oldFridge({ chain, clock });
  const tablet = await openDevice();
  await signIn(tablet, store.id, password);
  for (const date of datesFrom('2026-10-14', '2026-10-27')) {
    await expect.poll(() => storedText(tablet)).toContain(`${date}_0900`);
  }
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '4.5');
  await tablet.reload();

  await row(tablet, 'Done: Dairy fridge').tap();
  await button(tablet, 'See the chart').tap();
  await expect(picked(tablet)).toContainText('4.5 °C');
  await expect(shown(tablet, 'This is only what this tablet knows')).toBeVisible();
  await button(tablet, '3 months').tap();
  await expect(shown(tablet, 'This tablet holds only the days from Wed 14 Oct')).toBeVisible();
  await expect(chart(tablet)).toHaveAccessibleName('Chart. 1 reading. None out of range. 14 missed.');

  await tablet.context().setOffline(false);
  await expect(chart(tablet)).toHaveAccessibleName(/3 readings. 1 out of range. 57 missed/, { timeout: 20_000 });
  await expect(shown(tablet, 'This tablet holds only')).toBeHidden();
  await expect(shown(tablet, '56 times in a row, to Tue 27 Oct, 09:00')).toBeVisible();
});

test('head office opens an archived unit at the day in Records, sees its edits, follows it, and loses it at the lock', async ({
  chain,
  clock,
  openAdmin,
}) => {
  const albany = await oldFridge({ chain, clock });
  const admin = await openAdmin();
  await openRecords(admin, 'Albany');
  await field(admin, 'Date').fill('2026-09-01');
  await row(admin, 'Chart of Dairy fridge').tap();
  await expect(shown(admin, '29 Aug to 4 Sept 2026')).toBeVisible();
  await expect(picked(admin)).toContainText('11.4 °C');
  await expect(button(admin, 'Previous week')).toBeDisabled();
  await button(admin, 'Next week').tap();
  await expect(chart(admin)).toHaveAccessibleName('Chart. 0 readings. 7 missed.');

  await button(admin, 'Year').tap();
  await expect(chart(admin)).toHaveAccessibleName(/2 readings/);
  await extraAt({ chain, fremantle: albany }, albany.unit, perth('09:30', TODAY), { valueC: 2 });
  const body = { name: 'Fish fridge', maxC: 2, archived: true };
  await chain.call('PATCH', `/admin/units/${albany.unit.id}`, { token: chain.admin.token, body });
  await expect(chart(admin)).toHaveAccessibleName(/3 readings. 1 out of range/);
  await expect(shown(admin, 'Archived · Albany · Safe range 0 to 2 °C')).toBeVisible();
  await expect(shown(admin, 'renamed from “Dairy fridge”, safe range set to 0 to 2 °C (was 0 to 5 °C)')).toBeVisible();
  await expectAccessible(admin);

  await clock.set('09:55');
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  await expect(picked(admin)).toHaveCount(0);
  await unlock(admin, chain.admin.password);
  await expect(picked(admin)).toBeVisible();
});
