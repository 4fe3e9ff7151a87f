import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  openRecords,
  row,
  shown,
  tapKeys,
  test,
  TODAY,
} from './fixtures';

const ORANGE = 'rgb(255, 160, 64)';
const FRIDGE = { name: 'Dairy fridge', type: 'fridge' as const, minC: 0, maxC: 5, checkTimes: ['09:00'] };

const readAsAdmin = async ({ chain, fremantle }, route) =>
  (await chain.call('GET', `${route}?storeId=${fremantle.store.id}&date=${TODAY}`, { token: chain.admin.token })).body;

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test.beforeEach(async ({ chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id, FRIDGE);
});

test('1. a check in its window is under Due now, and moves to Done once saved', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const tablet = await openTablet();
  await expect(heading(tablet, 'Due now')).toBeVisible();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await expect(heading(tablet, 'Done')).toBeHidden();
  await expectAccessible(tablet);

  await logReading(tablet, 'Dairy fridge', '4.0');

  await expect(heading(tablet, 'Done')).toBeVisible();
  await expect(shown(tablet, '4.0 °C')).toBeVisible();
  await expect(row(tablet, 'Dairy fridge')).toHaveCount(0);
  await expect
    .poll(() => readAsAdmin({ chain, fremantle }, '/checks'))
    .toMatchObject([{ status: 'done', valueC: 4, outOfRange: false, staffName: 'Priya' }]);
});

test('2. at 10:01 the 09:00 check shows Missed and cannot be tapped', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await clock.set('10:01');
  const tablet = await openTablet();

  await expect(heading(tablet, 'Missed')).toBeVisible();
  await expect(row(tablet, 'Dairy fridge')).toHaveCount(0);
  await shown(tablet, 'Dairy fridge').tap();
  await expect(button(tablet, 'Save')).toHaveCount(0);
  await expect
    .poll(() => readAsAdmin({ chain, fremantle }, '/checks'))
    .toMatchObject([{ status: 'missed', valueC: null }]);
});

test('3. a reading out of range turns orange as it is typed, and needs a corrective action', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const tablet = await openTablet();
  const figure = field(tablet, 'Reading');
  await row(tablet, 'Dairy fridge').tap();
  await tapKeys(tablet, '4');
  await expect(figure).not.toHaveCSS('color', ORANGE);
  await button(tablet, 'Backspace').tap();
  await tapKeys(tablet, '8');
  await expect(figure).toHaveCSS('color', ORANGE);
  await expectAccessible(tablet);

  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  await expect(field(tablet, 'Corrective action')).toBeVisible();
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, 'Corrective action is required')).toBeVisible();
  expect(await readAsAdmin({ chain, fremantle }, '/checks')).toEqual([]);

  await field(tablet, 'Corrective action').fill('Moved stock to the coolroom');
  await button(tablet, 'Save').tap();
  await expect(heading(tablet, 'Done')).toBeVisible();
  await expect(shown(tablet, '8.0 °C')).toHaveCSS('color', ORANGE);
  await expect
    .poll(() => readAsAdmin({ chain, fremantle }, '/checks'))
    .toMatchObject([{ valueC: 8, outOfRange: true, correctiveAction: 'Moved stock to the coolroom' }]);
});

test('4. a minus sign alone is refused with a message, and nothing typed is lost', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const tablet = await openTablet();
  await row(tablet, 'Dairy fridge').tap();
  await tapKeys(tablet, '-');
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();

  await expect(tablet.getByRole('alert').filter({ hasText: 'Reading is required' })).toBeVisible();
  await expect(field(tablet, 'Reading')).toContainText('−');
  await expect(field(tablet, 'Staff name')).toHaveValue('Priya');
  expect(await readAsAdmin({ chain, fremantle }, '/checks')).toEqual([]);
});

test('6. the second of two tablets is told who logged the check, and its reading is set aside', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const [first, second] = [await openTablet(), await openTablet()];
  await row(second, 'Dairy fridge').tap();
  await tapKeys(second, '2');
  await field(second, 'Staff name').fill('Tom');

  await logReading(first, 'Dairy fridge', '4.0', 'Priya');
  await expect.poll(() => readAsAdmin({ chain, fremantle }, '/checks')).toHaveLength(1);
  await button(second, 'Save').tap();

  await expect(shown(second, 'Already logged by Priya')).toBeVisible();
  await expect
    .poll(() => readAsAdmin({ chain, fremantle }, '/admin/set-aside'))
    .toMatchObject([{ reason: 'already_logged', sent: { valueC: 2, staffName: 'Tom' } }]);
  expect(await readAsAdmin({ chain, fremantle }, '/checks')).toMatchObject([{ valueC: 4, staffName: 'Priya' }]);
});

test('12. a reading logged offline shows at head office within 30 seconds of reconnecting', async ({
  chain,
  fremantle,
  openTablet,
  openAdmin,
}) => {
  const [tablet, admin] = [await openTablet(), await openAdmin()];
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Dairy fridge')).toBeVisible();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();

  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '3.5');
  await expect(shown(tablet, /offline/i)).toBeVisible();
  expect(await readAsAdmin({ chain, fremantle }, '/checks')).toEqual([]);
  await tablet.context().setOffline(false);

  await expect(shown(admin, '3.5 °C')).toBeVisible({ timeout: 30_000 });
  await expect(shown(tablet, /offline/i)).toBeHidden();
});

test('Save is refused once the window has closed, even if the pad was left open', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await row(tablet, 'Dairy fridge').tap();
  await tapKeys(tablet, '4');
  await field(tablet, 'Staff name').fill('Priya');
  await clock.set('10:01');
  await button(tablet, 'Save').tap();

  await expect(tablet.getByRole('alert').filter({ hasText: 'Too late' })).toBeVisible();
  expect(await readAsAdmin({ chain, fremantle }, '/checks')).not.toContainEqual(
    expect.objectContaining({ status: 'done' }),
  );
});

test('the next reading of a round takes three taps: the unit, a digit and Save', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, { ...FRIDGE, name: 'Meat fridge' });
  const tablet = await openTablet();
  await logReading(tablet, 'Dairy fridge', '4', 'Priya');

  await row(tablet, 'Meat fridge').tap();
  await button(tablet, '3').tap();
  await button(tablet, 'Save').tap();

  await expect(shown(tablet, 'Meat fridge')).toBeVisible();
  await expect
    .poll(() => readAsAdmin({ chain, fremantle }, '/checks'))
    .toContainEqual(expect.objectContaining({ unitName: 'Meat fridge', valueC: 3, staffName: 'Priya' }));
});

test('a 23:30 check that nobody logged shows under Missed the next morning', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, { ...FRIDGE, name: 'Night fridge', checkTimes: ['23:30'] });
  await clock.set('06:00', '2026-10-29');
  const tablet = await openTablet();
  await expect(heading(tablet, 'Missed')).toBeVisible();
  await expect(shown(tablet, '23:30 yesterday')).toBeVisible();
});
