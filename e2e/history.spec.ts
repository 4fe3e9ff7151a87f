import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  markDone,
  openTab,
  row,
  shown,
  test,
  TODAY,
} from './fixtures';

const FRIDGE = { name: 'Dairy fridge', minC: 0, maxC: 5, checkTimes: ['09:00'] };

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
