import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  markDone,
  openTab,
  resize,
  row,
  shown,
  test,
  TODAY,
} from './fixtures';
import { logBadDay, logFullDay } from './loggedDays';
import { enterValue } from './padActions';
import { SCREEN_SIZES } from './reach';

const FRIDGE = { name: 'Dairy fridge', minC: 0, maxC: 5, checkTimes: ['09:00'] };

const ORANGE = 'rgb(255, 160, 64)';

const cells = (page: Page, name: string) => page.getByLabel(new RegExp(`^${name}, `)).filter({ visible: true });
const missed = (page: Page) => page.getByText('Missed', { exact: true }).filter({ visible: true });

async function openHistory(page: Page, tab: Parameters<typeof openTab>[1], date?: string) {
  await openTab(page, tab);
  await button(page, 'History').tap();
  if (date) await field(page, 'Date').fill(date);
}

test('5. a window that passed with the tablet off shows Missed, written by the server', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, FRIDGE);
  await clock.set('08:00', '2026-10-29');
  await chain.sweep();

  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  await button(tablet, 'Previous day').tap();

  await expect(field(tablet, 'Date')).toHaveValue(TODAY);
  await expect(shown(tablet, 'Dairy fridge')).toBeVisible();
  await expect(missed(tablet)).toHaveCount(1);
  const { body } = await chain.call('GET', `/checks?date=${TODAY}`, { token: fremantle.token });
  expect(body).toMatchObject([{ status: 'missed', deviceId: 'server' }]);
  await expectAccessible(tablet);
});

test('7. on Monday, a weekly task left undone shows Missed for the week before', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await chain.createTask(fremantle.store.id, { name: 'Degrease hood', frequency: 'weekly', weekday: 5 });
  await clock.set('08:00', '2026-11-02');
  await chain.sweep();

  const tablet = await openTablet();
  await openHistory(tablet, 'Cleaning');

  await expect(shown(tablet, 'Week ended Sun 1 Nov')).toBeVisible();
  await expect(missed(tablet)).toHaveCount(1);
  await expect(shown(tablet, 'To do')).toBeVisible();
  const { body } = await chain.call('GET', '/cleaning?period=2026-W44', { token: fremantle.token });
  expect(body).toMatchObject([{ status: 'missed', taskName: 'Degrease hood' }]);
  await expectAccessible(tablet);
});

test('a past day shows who logged what and when, with the unit and task as they were then', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const unit = await chain.createUnit(fremantle.store.id, FRIDGE);
  const task = await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
  const first = await openTablet();
  await logReading(first, 'Dairy fridge', '4');
  await markDone(first, 'Mop floors', 'Tom');
  const readDay = async () => (await chain.call('GET', `/day?date=${TODAY}`, { token: fremantle.token })).body;
  await expect.poll(readDay).toMatchObject({ checks: [{ valueC: 4 }], cleaning: [{ doneBy: 'Tom' }] });
  await clock.set('08:00', '2026-10-29');
  const { token } = chain.admin;
  await chain.call('PATCH', `/admin/units/${unit.id}`, { token, body: { name: 'Drinks fridge', maxC: 3 } });
  await chain.call('PATCH', `/admin/tasks/${task.id}`, { token, body: { name: 'Sweep', archived: true } });

  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  await expect(shown(tablet, 'Drinks fridge')).toBeVisible();
  await button(tablet, 'Wednesday 28 October 2026').tap();
  for (const text of ['Dairy fridge', '0 to 5 °C', '4.0 °C', /Priya at 09:3\d/])
    await expect(shown(tablet, text)).toBeVisible();

  await button(tablet, 'Back').tap();
  await openHistory(tablet, 'Cleaning', TODAY);
  for (const text of ['Mop floors', /Tom at 09:3\d/]) await expect(shown(tablet, text)).toBeVisible();
});

test('offline, a day that is not cached says so, is neither empty nor missed, and loads on reconnecting', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, FRIDGE);
  await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
  await clock.set('09:30', '2026-11-25');
  await chain.sweep();
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.context().setOffline(true);

  for (const tab of ['Visitors', 'Cleaning', 'Temperatures'] as const) {
    await openHistory(tablet, tab, TODAY);
    await expect(shown(tablet, 'This day is not on the tablet')).toBeVisible();
    await expect(missed(tablet)).toHaveCount(0);
    await expect(shown(tablet, 'on this day')).toBeHidden();
    if (tab !== 'Temperatures') await button(tablet, 'Back').tap();
  }

  await tablet.context().setOffline(false);
  await expect(missed(tablet)).toHaveCount(1, { timeout: 20_000 });
});

test('History opens on the store’s date, stops there, and keeps a typed day through clock ticks', async ({
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await openHistory(tablet, 'Visitors');
  await expect(field(tablet, 'Date')).toHaveValue(TODAY);
  await expect(button(tablet, 'Next day')).toBeDisabled();

  await field(tablet, 'Date').pressSequentially('05052025');
  await clock.set('09:45');

  await expect(button(tablet, 'Monday 5 May 2025, shown')).toBeVisible();
  await expect(shown(tablet, 'No visitors on this day')).toBeVisible();
  await button(tablet, 'Next day').tap();
  await expect(field(tablet, 'Date')).toHaveValue('2025-05-06');
});

test('8 units by 4 rounds fit a tablet with no scrolling, even under the offline notice', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logFullDay({ chain, fremantle, clock }, 8, ['10:00', '13:00', '16:00', '19:00']);
  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  await expect(cells(tablet, 'Fridge \\d, \\d+:00 check, 3.5 °C')).toHaveCount(32);
  await tablet.context().setOffline(true);
  await expect(shown(tablet, /only what this tablet knows/)).toBeVisible();
  for (const part of [field(tablet, 'Date'), ...(await cells(tablet, 'Fridge \\d').all())])
    await expect(part).toBeInViewport({ ratio: 0.99 });
});

test('40 units scroll under their rounds’ times, which go with the grid’s end', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logFullDay({ chain, fremantle, clock }, 40, ['10:00', '12:00', '14:00', '16:00', '18:00', '20:00']);
  for (let number = 1; number <= 12; number++) {
    const body = { kind: 'correction', of: 'gone', valueC: 3, reason: `Slip ${number} of 12`, staffName: 'Lee' };
    const signed = { submissionId: `entry-${number}`, deviceId: 'tablet', at: clock.now() };
    await chain.call('POST', '/entries', { token: fremantle.token, body: { ...body, ...signed } });
  }
  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  const heading = tablet.getByText('20:00 checks').last();
  const scrollTo = (target) =>
    expect(async () => {
      await tablet.mouse.wheel(0, 400);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });

  await cells(tablet, 'Fridge 3').first().hover();
  await scrollTo(cells(tablet, 'Fridge 30, 20:00 check'));
  await expect(field(tablet, 'Date')).not.toBeInViewport();
  await expect(heading).toBeInViewport();
  await expectAccessible(tablet);
  await scrollTo(shown(tablet, 'Slip 12 of 12'));
  await expect(heading).not.toBeInViewport();
});

test('a bad day shows every check and reading beside its unit, in order of time, at any size', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  const day = {
    'Dairy fridge': [
      '09:00 check, 9.0 °C, Too warm, by Priya at 09:31, action: Closed the door',
      'recheck, 7.5 °C, Too warm, by Tom at 10:02, action: Moved the stock',
      'recheck, 4.0 °C, by Tom at 10:35',
      '12:00 check, Missed',
      'extra reading, 3.5 °C, by Lee at 13:25',
      '15:00 check, Due now',
      '18:00 check, Later',
    ],
    'Ice cream freezer': [
      '09:00 check, −18.0 °C, by Priya at 09:33, corrected from 18.0 °C, action: Told the manager',
      '12:00 check, Defrosting, by Alexandria Papadopoulos-Whitlock at 12:10',
      '15:00 check, Due now',
      '18:00 check, Later',
    ],
    'Deli counter': [
      '09:00 check, 3.0 °C, by Priya at 09:34',
      'set aside, 6.5 °C, Too warm, by Lee at 09:35, action: Turned it down',
      '12:00 check, Missed',
      'set aside, 11.0 °C, Too warm, by Lee at 13:20, action: Threw out the ham',
      '15:00 check, Out of order, by Tom at 15:05, action: Called for repair',
      '18:00 check, Later',
    ],
    'Unknown unit': ['set aside, 2.0 °C, by Lee at 13:30'],
  };

  for (const { width } of SCREEN_SIZES.slice(0, 3)) {
    await resize(tablet, { width, height: 1600 });
    for (const [unit, names] of Object.entries(day)) {
      await expect
        .poll(() => cells(tablet, unit).evaluateAll((all) => all.map((cell) => cell.ariaLabel)))
        .toEqual(names.map((name) => `${unit}, ${name}`));
    }
    for (const value of ['9.0 °C', '7.5 °C', '6.5 °C', '11.0 °C'])
      await expect(cells(tablet, '.*').getByText(value)).toHaveCSS('color', ORANGE);
    const first = cells(tablet, 'Ice cream freezer').getByText('18.0 °C', { exact: true });
    await expect(first).toHaveCSS('text-decoration-line', 'line-through');
    await expectAccessible(tablet);
  }
});

test('the day’s exceptions and their actions can be read under the grid', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const tablet = await openTablet({ viewport: { width: 1280, height: 2400 } });
  await openHistory(tablet, 'Temperatures');
  for (const text of [
    'Action: Closed the door',
    'Corrected from 18.0 °C to −18.0 °C by Tom at 09:40: Typing mistake',
    'Set aside: Already logged',
    'Action: Moved the stock',
    'Missed the 12:00 check',
    'Dairy fridge, Deli counter',
    'Set aside: Outside its time',
    'Set aside: Unknown to head office',
    'Action: Called for repair',
  ])
    await expect(shown(tablet, text)).toBeVisible();
});

test('a cell opens its reading, and shows a correction that is made offline as not sent yet', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logFullDay({ chain, fremantle, clock }, 1, ['10:00']);
  const tablet = await openTablet();
  await openHistory(tablet, 'Temperatures');
  const cell = row(tablet, 'Fridge 1, 10:00 check');
  await cell.tap();
  await tablet.context().setOffline(true);
  await button(tablet, 'Correct').tap();
  await enterValue(tablet, '2', ['Typing mistake'], 'Tom');
  const name = 'Fridge 1, 10:00 check, 2.0 °C, by Priya at 10:00, corrected from 3.5 °C';
  await expect(cell).toHaveAccessibleName(`${name}, not sent yet`);
  await tablet.context().setOffline(false);
  await expect(cell).toHaveAccessibleName(name, { timeout: 20_000 });
});
