import { readFile } from 'node:fs/promises';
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
  signVisitorIn,
  test,
  TODAY,
  VISITOR,
} from './fixtures';
import { choose, fillStore } from './officeActions';

/** From a store's page, and back to it. */
async function addFridge(page: Page, name: string) {
  await row(page, 'Units').tap();
  await button(page, 'New unit').tap();
  await field(page, 'Name').fill(name);
  await field(page, 'Check times').fill('9am');
  await button(page, 'Save').tap();
  await expect(row(page, name)).toBeVisible();
  await button(page, 'Back').tap();
}

test('a store is set up through the screens and copied to a closed one in another zone', async ({ openAdmin }) => {
  const admin = await openAdmin();
  await fillStore(admin, 'Subiaco', 'Perth');
  await button(admin, 'Save').tap();

  await row(admin, 'Units').tap();
  await button(admin, 'New unit').tap();
  await field(admin, 'Name').fill('Ice cream');
  await choose(admin, 'Type', 'Freezer');
  await expect(field(admin, 'Minimum °C')).toHaveValue('-25');
  await field(admin, 'Maximum °C').fill('−17,5');
  await field(admin, 'Check times').fill('9am, 0900');
  await button(admin, 'Save').tap();
  await expect(shown(admin, '09:00 is given twice')).toBeVisible();
  await field(admin, 'Check times').fill('5 pm, 9.00');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Ice cream')).toContainText('Freezer · −25 to −17.5 °C · 09:00, 17:00');
  await button(admin, 'Back').tap();

  await row(admin, 'Cleaning tasks').tap();
  await button(admin, 'New task').tap();
  await field(admin, 'Name').fill('Drains');
  await field(admin, 'Method').fill('Lift the grate\nScrub');
  await choose(admin, 'Frequency', 'Weekly');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'A weekly task needs a weekday')).toBeVisible();
  await choose(admin, 'Weekday', 'Friday');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Drains')).toContainText('Weekly · Friday');
  await button(admin, 'Back').tap();
  await button(admin, 'Back').tap();

  await fillStore(admin, 'Newtown', 'Sydney');
  await choose(admin, 'Copy units and tasks from', 'Subiaco');
  await choose(admin, 'Status', 'Closed for now');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Units')).toContainText('1 unit');
  await expect(row(admin, 'Cleaning tasks')).toContainText('1 task');
  await expect(row(admin, 'Edit store')).toContainText('Australia/Sydney');
  await row(admin, 'Reopen store').tap();
  await admin.getByRole('dialog').getByRole('button', { name: 'Reopen store' }).tap();
  await expect(row(admin, 'Close store')).toBeVisible();
  await expectAccessible(admin);

  await row(admin, 'Units').tap();
  await button(admin, 'Archive Ice cream').tap();
  await button(admin, 'Archive').tap();
  await expect(button(admin, 'Restore Ice cream')).toBeVisible();
  await button(admin, 'Back').tap();
  await button(admin, 'Back').tap();
  await field(admin, 'Search stores').fill(' NEWT');
  await expect(row(admin, 'Newtown')).toBeVisible();
  await expect(row(admin, 'Subiaco')).toBeHidden();
});

test('a refused save keeps what was typed and names the cause', async ({ openAdmin, fremantle }) => {
  const admin = await openAdmin();
  await fillStore(admin, 'Subiaco', 'Perth');
  await field(admin, 'Store ID').fill(fremantle.store.id);
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'Another store already has the ID')).toBeVisible();
  await expect(field(admin, 'Name')).toHaveValue('Subiaco');
  await field(admin, 'Store ID').fill(' SUBI-1 ');
  await button(admin, 'Save').tap();
  await expect(admin.getByTestId('store-id')).toHaveText('subi-1');
});

test('a blank password is unchanged, and a new one signs tablets out after a warning', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const tabletStatus = async () =>
    (await fetch(`${chain.url}/store`, { headers: { authorization: `Bearer ${fremantle.token}` } })).status;
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Edit store').tap();
  await field(admin, 'Notification email').fill('new@chain.example');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Edit store')).toContainText('new@chain.example');
  expect(await tabletStatus()).toBe(200);

  await row(admin, 'Edit store').tap();
  await field(admin, 'Store password').fill('another password');
  await button(admin, 'Save').tap();
  await button(admin, 'Change password').tap();
  await expect(row(admin, 'Edit store')).toBeVisible();
  expect(await tabletStatus()).toBe(401);
});

test('an out-of-range reading is found from the store list, and exported', async ({
  openAdmin,
  openTablet,
  fremantle,
}) => {
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await addFridge(admin, 'Dairy');
  await logReading(await openTablet(), 'Dairy', '8.5', '美玲', '=Moved the stock');
  await row(admin, 'Records').tap();
  await button(admin, 'Trouble (1)').tap();
  await expect(shown(admin, '=Moved the stock')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Back').tap();

  await row(admin, 'Export').tap();
  const downloading = admin.waitForEvent('download');
  await button(admin, 'Export checks').tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toContain(`${fremantle.store.id}-checks-`);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\ufeff[^\ufeff]/);
  for (const cell of [',8.5,', '美玲', "'=Moved the stock"]) expect(csv).toContain(cell);

  await button(admin, 'Back').tap();
  await button(admin, 'Back').tap();
  await expect(row(admin, 'Needs attention')).toContainText('1 open');
  await expect(row(admin, 'Fremantle')).toContainText('1 out of range');
  await expectAccessible(admin);
});

test('erasing a visitor removes the personal data and keeps the visit', async ({ openAdmin, openTablet }) => {
  await signVisitorIn(await openTablet());
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await row(admin, VISITOR.name).tap();
  await expect(shown(admin, VISITOR.email)).toBeVisible();
  await expectAccessible(admin);
  expect(await admin.evaluate(() => JSON.stringify(localStorage))).not.toContain(VISITOR.name);

  await button(admin, 'Erase personal data').tap();
  await button(admin, 'Erase for good').tap();
  await expect(shown(admin, 'has been erased')).toBeVisible();
  await expect(admin.getByText(VISITOR.email)).toHaveCount(0);
  await button(admin, 'Back').tap();
  await expect(row(admin, 'Erased visitor')).toBeVisible();
});

test('head office locks after 15 idle minutes and on reopening, and keeps a half-filled form', async ({
  openAdmin,
  chain,
  clock,
}) => {
  const admin = await openAdmin();
  await button(admin, 'New store').tap();
  await field(admin, 'Name').fill('Subiaco');
  await clock.set('09:47');
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  await expect(field(admin, 'Name')).toBeHidden();
  await field(admin, 'Password').fill(chain.admin.password);
  await button(admin, 'Unlock').tap();
  await expect(field(admin, 'Name')).toHaveValue('Subiaco');

  await admin.reload();
  await field(admin, 'Password').fill('not the password');
  await button(admin, 'Unlock').tap();
  await expect(admin.getByRole('alert')).toContainText(/password/i);
  await expect(button(admin, 'New store')).toBeHidden();
});

test('changing check times and closing the store leave the morning as it was', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await chain.createUnit(fremantle.store.id, { checkTimes: ['09:00', '15:00'] });
  await clock.set('12:00');
  const admin = await openAdmin({ viewport: { width: 390, height: 844 } });
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Units').tap();
  await row(admin, 'Dairy fridge').tap();
  await field(admin, 'Check times').fill('8am 4pm');
  await button(admin, 'Back').tap();
  await admin.getByRole('dialog').getByRole('button', { name: /^Keep/ }).tap();
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Dairy fridge')).toContainText('08:00, 16:00');
  await button(admin, 'Back').tap();
  await row(admin, 'Records').tap();
  const cells = admin.getByLabel(/^Dairy fridge, \d\d:\d\d check/).filter({ visible: true });
  const checks = () => cells.evaluateAll((all) => all.map((cell) => cell.ariaLabel));
  await expect.poll(checks).toEqual(['Dairy fridge, 09:00 check, Missed', 'Dairy fridge, 16:00 check, Later']);
  await button(admin, 'Back').tap();

  await row(admin, 'Close store').tap();
  await admin.getByRole('dialog').getByRole('button', { name: 'Close store' }).tap();
  await expect(row(admin, 'Reopen store')).toBeVisible();
  await row(admin, 'Records').tap();
  await expect.poll(checks).toEqual(['Dairy fridge, 09:00 check, Missed']);
});

test('an open list or dialog does not stay above the lock', async ({ openAdmin, chain, clock }) => {
  const admin = await openAdmin();
  await button(admin, 'New store').tap();
  await field(admin, 'Name').fill('Subiaco');
  await field(admin, 'Time zone').tap();
  await expect(admin.getByLabel('Options')).toBeVisible();
  await clock.set('09:47');
  await expect(admin.getByLabel('Options')).toBeHidden();
  await field(admin, 'Password').fill(chain.admin.password);
  await button(admin, 'Unlock').tap();

  await button(admin, 'Back').tap();
  await expect(button(admin, 'Discard')).toBeVisible();
  await clock.set('10:05');
  await expect(button(admin, 'Discard')).toBeHidden();
  await button(admin, 'Sign out').tap();
  await expect(shown(admin, 'Sign out?')).toBeVisible();
});

test('an edit leaves alone what another admin has changed since the form was opened', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const unit = await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Units').tap();
  await row(admin, 'Dairy fridge').tap();
  await chain.call('PATCH', `/admin/units/${unit.id}`, { token: chain.admin.token, body: { checkTimes: ['14:00'] } });
  await choose(admin, 'Type', 'Freezer');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Dairy fridge')).toContainText('Freezer · −25 to −15 °C · 14:00');
});

test('the browser’s Back button goes back a screen, and asks before it discards typed input', async ({
  openAdmin,
  fremantle,
}) => {
  const admin = await openAdmin();
  await row(admin, fremantle.store.name).tap();
  await row(admin, 'Units').tap();
  await button(admin, 'New unit').tap();
  await field(admin, 'Name').fill('Dairy');
  await admin.goBack();
  await button(admin, 'Keep editing').tap();
  await expect(field(admin, 'Name')).toHaveValue('Dairy');
  await admin.goBack();
  await button(admin, 'Discard').tap();
  await expect(button(admin, 'New unit')).toBeVisible();
  await admin.goBack();
  await expect(row(admin, 'Records')).toBeVisible();
  await admin.goBack();
  await expect(button(admin, 'New store')).toBeVisible();
});

test('Records narrows a long day to what needs attention, or to one log', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const send = (method: string, path: string, body: object) =>
    chain.call(method, path, { token: fremantle.token, body });
  for (let number = 1; number <= 40; number++) {
    const unit = await chain.createUnit(fremantle.store.id, { name: `Fridge ${number}` });
    const reading = { valueC: number === 33 ? 9 : 3, correctiveAction: 'Shut the door', staffName: 'Ann' };
    const arrival = { status: 'done', submissionId: unit.id, loggedAt: clock.now(), deviceId: 'tablet' };
    if (number !== 37) await send('PUT', `/checks/${unit.id}_${TODAY}_0900`, { ...reading, ...arrival });
  }
  await chain.createTask(fremantle.store.id);
  await clock.set('10:30');

  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  const names = admin.getByText(/^(Fridge \d+|Benches)$/).filter({ visible: true });
  await button(admin, 'Trouble (2)').tap();
  await expect(names).toHaveText(['Fridge 33', 'Fridge 37']);
  await expect(shown(admin, 'Daily cleaning')).toBeHidden();
  await button(admin, 'Cleaning').tap();
  await expect(names).toHaveText(['Benches']);
  await button(admin, 'Visits').tap();
  await expect(shown(admin, 'No visitors on this day')).toBeVisible();
});
