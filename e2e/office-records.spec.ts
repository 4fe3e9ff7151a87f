import { readFile } from 'node:fs/promises';
import { HOUR } from '@storelog/domain/time';
import { button, expect, expectAccessible, field, openRecords, row, shown, signIn, test, TODAY } from './fixtures';
import { logBadDay, logFullDay } from './loggedDays';
import { holdRequests, signOut, timedRows, unlock, VISIT, visitAt } from './officeActions';

const TALL = { viewport: { width: 1280, height: 2400 } };

test('an erasure cannot be cancelled once sent, and reaches another admin’s open visit', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await chain.call('POST', '/visits', { token: fremantle.token, body: visitAt(clock.now()) });
  const [eraser, other] = [await openAdmin(), await openAdmin()];
  for (const admin of [eraser, other]) {
    await openRecords(admin, 'Fremantle');
    await row(admin, VISIT.public.name).tap();
    await expect(shown(admin, VISIT.private.phone)).toBeVisible();
  }
  const release = await holdRequests(eraser, '**/personal-data');
  await button(eraser, 'Erase personal data').tap();
  await button(eraser, 'Erase for good').tap();
  await expect.soft(button(eraser, 'Cancel')).toBeDisabled();
  await eraser.keyboard.press('Escape');
  await eraser.goBack();
  await expect.soft(eraser.getByRole('dialog')).toBeVisible();
  release();

  for (const admin of [other, eraser]) {
    await expect(shown(admin, 'has been erased')).toBeVisible();
    await expect(admin.getByText(new RegExp(`${VISIT.public.name}|${VISIT.private.phone}`))).toHaveCount(0);
  }
});

test('a visit shows its year and its card’s status', async ({ openAdmin, chain, fremantle, clock }) => {
  await chain.call('POST', '/visits', { token: fremantle.token, body: visitAt(clock.now()) });
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await row(admin, VISIT.public.name).tap();
  await expect(shown(admin, /28 October 2026, 09:3\d/)).toBeVisible();
  await expect(shown(admin, /^Incomplete$/)).toBeVisible();
});

test('a day is headed by the zone that the store had on it', async ({ openAdmin, chain, fremantle, clock }) => {
  await clock.set('12:00', '2026-10-29');
  const body = { timeZone: 'Australia/Sydney' };
  await chain.call('PATCH', `/admin/stores/${fremantle.store.id}`, { token: chain.admin.token, body });
  await clock.set('12:00', '2026-10-30');
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Fremantle · Australia/Sydney time')).toBeVisible();
  await field(admin, 'Date').fill('2026-10-29');
  await expect(shown(admin, 'Fremantle · Australia/Perth, then Australia/Sydney time')).toBeVisible();
  await field(admin, 'Date').fill(TODAY);
  await expect(shown(admin, 'Fremantle · Australia/Perth time')).toBeVisible();
});

test('head office goes by the server’s clock, and says when the device’s differs', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  await chain.createUnit(fremantle.store.id, { checkTimes: ['09:00', '15:00'] });
  await chain.call('GET', '/store', fremantle);
  const admin = await openAdmin();
  await expect(row(admin, 'Fremantle')).toBeVisible();
  await expect(shown(admin, 'clock differs')).toBeHidden();
  await admin.evaluate((fast) => {
    const { now } = Date;
    Date.now = () => now() + fast;
  }, 13 * HOUR);
  await unlock(admin, chain.admin.password);
  await expect(row(admin, 'Fremantle')).not.toContainText('No contact');
  await openRecords(admin, 'Fremantle');
  await expect(admin.getByText(/^(Due now|Later|Missed)$/)).toHaveText(['Due now', 'Later']);
  await expect(shown(admin, 'clock differs')).toBeVisible();
});

test('on a phone held sideways, the header of Records scrolls away', async ({ openAdmin, chain, fremantle }) => {
  for (let unit = 1; unit <= 8; unit++) await chain.createUnit(fremantle.store.id, { name: `Fridge ${unit}` });
  const admin = await openAdmin({ viewport: { width: 844, height: 390 } });
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, '09:00 checks')).toBeVisible();
  await button(admin, 'Previous day').hover();
  await expect(async () => {
    await admin.mouse.wheel(0, 400);
    for (const unit of [7, 8]) await expect(shown(admin, `Fridge ${unit}`)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
  await expect(button(admin, 'Previous day')).not.toBeInViewport();
});

test('Trouble has every reading that was ever unsafe, and all that was missed or set aside', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const admin = await openAdmin(TALL);
  await openRecords(admin, 'Fremantle');
  await button(admin, 'Trouble (9)').tap();
  await expect
    .poll(() => timedRows(admin))
    .toEqual([
      '09:31 Dairy fridge 9.0 °C Too warm',
      '09:33 Ice cream freezer −18.0 °C 18.0 °C',
      '09:35 Deli counter 6.5 °C Too warm Set aside: Already logged',
      '10:02 Dairy fridge 7.5 °C Too warm',
      '13:00 2 units Missed the 12:00 check',
      '13:20 Deli counter 11.0 °C Too warm Set aside: Outside its time',
      '13:30 Unknown unit 2.0 °C Set aside: Unknown to head office',
      '15:05 Deli counter Out of order',
    ]);
});

test('Timeline tells the whole day in order, with each entry as it was made', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const admin = await openAdmin(TALL);
  await openRecords(admin, 'Fremantle');
  await button(admin, 'Timeline').tap();
  await expect
    .poll(() => timedRows(admin))
    .toEqual([
      '09:31 Dairy fridge 9.0 °C Too warm',
      '09:33 Ice cream freezer 18.0 °C Too warm',
      '09:34 Deli counter 3.0 °C',
      '09:35 Deli counter 6.5 °C Too warm Set aside: Already logged',
      '09:40 Ice cream freezer −18.0 °C',
      '10:02 Dairy fridge 7.5 °C Too warm',
      '10:35 Dairy fridge 4.0 °C',
      '11:00 Mop floors Done',
      '11:05 Mop floors Undone',
      '11:30 Slicer Could not do',
      '12:10 Ice cream freezer Defrosting',
      '13:00 2 units Missed the 12:00 check',
      '13:20 Deli counter 11.0 °C Too warm Set aside: Outside its time',
      '13:25 Dairy fridge 3.5 °C',
      '13:30 Unknown unit 2.0 °C Set aside: Unknown to head office',
      '15:05 Deli counter Out of order',
    ]);
  for (const text of ['Correction · 09:00 check · Tom · arrived at 09:40', 'Recheck · Tom', 'Reason: No hot water'])
    await expect(shown(admin, text)).toBeVisible();
  await expectAccessible(admin);
});

test('Records fits 8 units by 4 rounds, and a cell’s story has no Correct and goes at the lock', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await logFullDay({ chain, fremantle, clock }, 8, ['10:00', '13:00', '16:00', '19:00']);
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  const last = row(admin, 'Fridge 8, 19:00 check');
  await expect(last).toBeInViewport({ ratio: 0.99 });
  await last.tap();
  await expect(admin.getByRole('dialog')).toContainText('Arrived at 19:00');
  await expect(button(admin, 'Correct')).toBeHidden();
  await clock.set('22:30');
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  await expect(admin.getByText('Fridge 8')).toHaveCount(0);
});

test('an export to the end of this month stops at today', async ({ openAdmin, fremantle }) => {
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Export').tap();
  await field(admin, 'From').fill('2026-10-01');
  await field(admin, 'To').fill('2026-10-31');
  const downloading = admin.waitForEvent('download');
  await button(admin, 'Export checks').tap();
  expect((await downloading).suggestedFilename()).toBe(`${fremantle.store.id}-checks-2026-10-01-to-${TODAY}.csv`);
});

test('the export of every entry has what the others leave out', async ({ openAdmin, chain, fremantle, clock }) => {
  await logBadDay({ chain, fremantle, clock });
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Export').tap();
  const downloading = admin.waitForEvent('download');
  await button(admin, 'Export every entry').tap();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  for (const cell of [',7.5,', ',Extra reading,', ',Undo,']) expect(csv).toContain(cell);
});

test('a failed refresh keeps the records on screen, and mends itself', async ({ openAdmin, chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Dairy fridge')).toBeVisible();
  await admin.context().setOffline(true);
  await expect(admin.getByRole('alert')).toBeVisible();
  await expect(shown(admin, 'Dairy fridge')).toBeVisible();
  await admin.context().setOffline(false);
  await expect(admin.getByRole('alert')).toBeHidden();
});

test('a tablet loads none of head office’s client', async ({ openDevice, chain, fremantle }) => {
  const page = await openDevice({ serviceWorkers: 'block' });
  const hasClient = () =>
    page.evaluate(async () => {
      const scripts = performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js'));
      const sources = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
      return sources.some((source) => source.includes('invalidationBehavior'));
    });
  await signIn(page, fremantle.store.id, fremantle.password);
  await expect(shown(page, 'No units set up')).toBeVisible();
  expect(await hasClient()).toBe(false);
  await signOut(page, fremantle.password);
  await signIn(page, chain.admin.login, chain.admin.password);
  await expect(row(page, 'Fremantle')).toBeVisible();
  expect(await hasClient()).toBe(true);
});
