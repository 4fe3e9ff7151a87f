import { HOUR } from '@storelog/domain/time';
import { button, expect, field, openRecords, row, shown, signIn, test, TODAY } from './fixtures';
import { holdRequests, signOut, unlock, VISIT, visitAt } from './officeActions';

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
