import type { Page } from '@playwright/test';
import { button, expect, field, row, shown, test as base } from './fixtures';
import { choose, dropNextReply } from './officeActions';

/** Fremantle and Albany have a dairy fridge. Albany also has a drinks fridge and a freezer, and Sydney is closed. */
const test = base.extend<{ read: (path: string) => Promise<Record<string, unknown>[]> }>({
  read: [
    async ({ chain, fremantle }, use) => {
      await chain.createStore({ id: 'albany', name: 'Albany' });
      await chain.createStore({ id: 'sydney', name: 'Sydney', timeZone: 'Australia/Sydney', active: false });
      await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', checkTimes: ['09:00'] });
      await chain.createUnit('albany', { name: 'DAIRY FRIDGE', checkTimes: ['11:00'] });
      await chain.createUnit('albany', { name: 'Drinks', minC: 3, maxC: 8, checkTimes: ['12:00'] });
      await chain.createUnit('albany', { name: 'Ice', type: 'freezer', minC: -25, maxC: -15, checkTimes: ['13:00'] });
      await chain.createTask(fremantle.store.id, { name: 'Floors' });
      await chain.createTask('albany', { name: 'floors', frequency: 'weekly', weekday: 2 });
      await use(async (path) => {
        const ids = [fremantle.store.id, 'albany', 'sydney'];
        const answers = await Promise.all(ids.map((id) => chain.call('GET', `${path}?storeId=${id}`, chain.admin)));
        return answers.flatMap(({ body }) => body);
      });
    },
    { auto: true },
  ],
});

const rangesOf = (units) => units.map(({ minC, maxC, checkTimes }) => `${minC} to ${maxC} at ${checkTimes}`);

async function openDairyFridge(admin: Page) {
  for (const name of ['Fremantle', 'Units', 'Dairy fridge']) await row(admin, name).tap();
}

async function openChooser(admin: Page) {
  await button(admin, 'Set-up').tap();
  await row(admin, 'Change many stores').tap();
}

function tick(admin: Page, name: string) {
  return admin.getByRole('checkbox', { name }).tap();
}

test('one range for every fridge in the chain takes under 10 actions', async ({ openAdmin, read }) => {
  const admin = await openAdmin();
  const actions = [
    () => row(admin, 'Fremantle').tap(),
    () => row(admin, 'Units').tap(),
    () => row(admin, 'Dairy fridge').tap(),
    async () => {
      await expect(field(admin, 'Minimum °C')).toBeVisible();
      await expect(shown(admin, 'Apply to')).toBeHidden();
      await field(admin, 'Minimum °C').fill('1');
    },
    () => field(admin, 'Maximum °C').fill('4'),
    () => button(admin, 'All fridges').tap(),
    () => button(admin, 'Save').tap(),
    async () => {
      await expect(admin.getByRole('dialog')).toContainText(/Change 3 units in 2 stores\?.*1\.0\s°C.*4\.0\s°C/s);
      expect((await read('/units')).map(({ maxC }) => maxC)).toEqual([5, 5, 8, -15]);
      await button(admin, 'Change 3 units').tap();
    },
  ];
  for (const act of actions) await act();
  expect(actions.length).toBeLessThan(10);

  await expect(shown(admin, 'Changed 3 units')).toBeVisible();
  await expect(row(admin, 'Dairy fridge')).toContainText('1 to 4 °C');
  expect(rangesOf(await read('/units'))).toEqual([
    '1 to 4 at 09:00',
    '1 to 4 at 11:00',
    '1 to 4 at 12:00',
    '-25 to -15 at 13:00',
  ]);
});

test('a refusal names the unit and keeps the form, and a lost answer can be tried again', async ({
  openAdmin,
  read,
}) => {
  const admin = await openAdmin();
  await openDairyFridge(admin);
  await field(admin, 'Maximum °C').fill('2');
  await button(admin, 'All fridges').tap();
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('alert')).toContainText('Nothing was changed. Drinks at Albany (albany): Maximum must');
  await expect(field(admin, 'Maximum °C')).toHaveValue('2');

  await button(admin, 'Same name').tap();
  await button(admin, 'Save').tap();
  await expect(button(admin, 'Change 2 units')).toBeVisible();
  await dropNextReply(admin, '**/admin/units');
  await button(admin, 'Change 2 units').tap();
  await expect(admin.getByRole('alert')).toContainText('this may have been saved');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'Nothing to change. 2 units are like that already.')).toBeVisible();
  expect((await read('/units')).map(({ maxC }) => maxC)).toEqual([2, 2, 8, -15]);
});

test('a task’s new name reaches its namesakes and an open tablet', async ({ openAdmin, openTablet, read }) => {
  const tablet = await openTablet();
  await tablet.getByRole('tab', { name: 'Cleaning' }).tap();
  const admin = await openAdmin();
  for (const name of ['Fremantle', 'Cleaning tasks', 'Floors']) await row(admin, name).tap();
  await field(admin, 'Name').fill('Mop the floors');
  await button(admin, 'Same name').tap();
  await button(admin, 'Save').tap();
  await button(admin, 'Change 2 tasks').tap();

  await expect(shown(tablet, 'Mop the floors')).toBeVisible();
  const tasks = (await read('/tasks')).map(({ name, frequency }) => `${name}, ${frequency}`);
  expect(tasks).toEqual(['Mop the floors, daily', 'Mop the floors, weekly']);
});

test('a unit and a task are added to all stores, but for those that have one', async ({ openAdmin, read }) => {
  const admin = await openAdmin();
  await openChooser(admin);
  await tick(admin, 'Select all 3');
  await button(admin, 'Continue with 3 stores').tap();

  await row(admin, 'Add a unit').tap();
  await field(admin, 'Name').fill('ice');
  await field(admin, 'Check times').fill('9am, 3pm');
  await choose(admin, 'Type', 'Freezer');
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('dialog')).toContainText('since they have a unit named “ice”: Albany.');
  await button(admin, 'Add to 2 stores').tap();
  await expect(shown(admin, 'Added “ice” to 2 stores')).toBeVisible();
  const freezers = (await read('/units')).filter(({ type }) => type === 'freezer');
  expect(freezers.map(({ checkTimes }) => String(checkTimes))).toEqual(['09:00,15:00', '13:00', '09:00,15:00']);

  await row(admin, 'Add a cleaning task').tap();
  await field(admin, 'Name').fill('Drains');
  await field(admin, 'Method').fill('Flush them.');
  await button(admin, 'Save').tap();
  await button(admin, 'Add to 3 stores').tap();
  await expect(shown(admin, 'Added “Drains” to 3 stores')).toBeVisible();
  expect((await read('/tasks')).filter(({ name }) => name === 'Drains')).toHaveLength(3);
});

test('chosen stores get hours and closed dates, and are opened and closed', async ({ openAdmin, read, chain }) => {
  await chain.call('PATCH', '/admin/stores/albany', { ...chain.admin, body: { closedDates: ['2026-11-03'] } });
  const ofStores = async (key: string) => (await read('/store')).map((store) => store[key]);
  const admin = await openAdmin();
  async function confirm(action: string, done: string) {
    await button(admin, action).tap();
    await expect(admin.getByRole('dialog')).toBeHidden();
    await expect(shown(admin, done)).toBeVisible();
  }
  await openChooser(admin);
  await button(admin, 'Closed (1)').tap();
  await tick(admin, 'Select all 1');
  await button(admin, 'Closed (1)').tap();
  await field(admin, 'Search stores').fill('alb');
  await expect(admin.getByRole('checkbox', { name: 'Select all 1' })).toBeVisible();
  await tick(admin, 'Albany');
  await button(admin, 'Continue with 2 stores').tap();

  await row(admin, 'Set opening hours').tap();
  await field(admin, 'Usual hours').fill('7am-9pm');
  await button(admin, 'Save').tap();
  await confirm('Change 2 stores', 'Changed 2 stores');
  const week = Array(7).fill(['07:00', '21:00']);
  expect(await ofStores('openingHours')).toEqual([null, week, week]);

  await row(admin, 'Add or remove closed dates').tap();
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('alert')).toContainText('Choose a date');
  await field(admin, 'Date').fill('2026-12-25');
  await button(admin, 'Save').tap();
  await confirm('Change 2 stores', 'Changed 2 stores');
  expect(await ofStores('closedDates')).toEqual([[], ['2026-11-03', '2026-12-25'], ['2026-12-25']]);

  await row(admin, 'Add or remove closed dates').tap();
  await button(admin, 'Remove dates').tap();
  await field(admin, 'Date').fill('2026-11-03');
  await button(admin, 'Save').tap();
  await confirm('Change 1 store', 'Changed 1 store');
  expect(await ofStores('closedDates')).toEqual([[], ['2026-12-25'], ['2026-12-25']]);

  await row(admin, 'Open stores').tap();
  await confirm('Open 1 store', 'Opened 1 store');
  await row(admin, 'Close stores').tap();
  await confirm('Close 2 stores', 'Closed 2 stores');
  expect(await ofStores('active')).toEqual([true, false, false]);
});
