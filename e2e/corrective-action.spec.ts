import type { Page } from '@playwright/test';
import { button, expect, field, logReading, perth, row, shown, tapKeys, test as base, TODAY } from './fixtures';
import { storedText } from './storage';

const test = base.extend<{ atHeadOffice: (route: string) => Promise<{ loggedAt: number }[]> }>({
  atHeadOffice: ({ chain, fremantle }, use) =>
    use(
      async (route) =>
        (await chain.call('GET', `${route}?storeId=${fremantle.store.id}&date=${TODAY}`, chain.admin)).body,
    ),
});

/** Ends on the corrective-action step. */
async function saveUnsafe(tablet: Page, keys: string) {
  await row(tablet, 'Dairy fridge').tap();
  await tapKeys(tablet, keys);
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  await expect(field(tablet, 'Corrective action')).toBeVisible();
}

async function saveAction(tablet: Page) {
  await button(tablet, 'Closed the door').tap();
  await button(tablet, 'Save').tap();
}

test.beforeEach(async ({ chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id, {
    name: 'Dairy fridge',
    type: 'fridge',
    minC: 0,
    maxC: 5,
    checkTimes: ['09:00'],
  });
});

test('a reload returns to the corrective action, with the value, the note and a countdown', async ({
  atHeadOffice,
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '9.5');
  await field(tablet, 'Corrective action').fill('It was ajar.');
  await expect.poll(() => storedText(tablet)).toContain('It was ajar.');
  await clock.set('10:02');
  await tablet.reload();

  await expect(field(tablet, 'Corrective action')).toHaveValue('It was ajar.');
  await expect(shown(tablet, '9.5 °C')).toBeVisible();
  await expect(shown(tablet, /^2:\d\d left$/)).toBeVisible();
  await saveAction(tablet);
  await expect(shown(tablet, 'Logged by Priya')).toBeVisible();
  await expect
    .poll(() => atHeadOffice('/checks'))
    .toMatchObject([{ status: 'done', valueC: 9.5, correctiveAction: 'It was ajar. Closed the door' }]);
  expect((await atHeadOffice('/checks'))[0].loggedAt).toBeLessThan(perth('10:00'));
  expect(await atHeadOffice('/admin/set-aside')).toEqual([]);
});

test('a changed reading takes the place of the first, after a reload too, and keeps the note', async ({
  atHeadOffice,
  openTablet,
}) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '95');
  await tablet.reload();
  await button(tablet, 'Told the manager').tap();
  await button(tablet, 'Change the reading').tap();
  await button(tablet, 'Backspace').tap();
  await button(tablet, 'Save').tap();
  await expect(field(tablet, 'Corrective action')).toHaveValue('Told the manager');
  await button(tablet, 'Save').tap();

  await expect.poll(() => atHeadOffice('/checks')).toMatchObject([{ valueC: 9, staffName: 'Priya' }]);
  expect(await storedText(tablet)).not.toContain('heldUntil');
});

test('a reading that is discarded in its window is gone, and the check is due again', async ({ openTablet }) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '9');
  expect(await storedText(tablet)).toContain('heldUntil');
  await button(tablet, 'Change the reading').tap();
  await button(tablet, 'Backspace').tap();
  await button(tablet, 'Back').tap();
  await button(tablet, 'Discard').tap();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  expect(await storedText(tablet)).not.toContain('heldUntil');
});

test('once the window has closed there is no way back to the pad, and leaving still sends the reading', async ({
  atHeadOffice,
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await clock.set('09:58');
  await saveUnsafe(tablet, '11');
  await clock.set('10:01');
  await expect(button(tablet, 'Change the reading')).toBeHidden();
  await tablet.goBack();
  await button(tablet, 'Keep editing').tap();
  await button(tablet, 'Back').tap();
  await button(tablet, 'Leave').tap();
  await expect(button(tablet, 'Save')).toHaveCount(0);

  await clock.set('10:05');
  await expect
    .poll(() => atHeadOffice('/admin/set-aside'))
    .toMatchObject([{ reason: 'note_required', sent: { valueC: 11 } }]);
});

test('a reading that is changed too late stands as it was saved', async ({ atHeadOffice, clock, openTablet }) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '11');
  await button(tablet, 'Change the reading').tap();
  await button(tablet, 'Backspace').tap();
  await clock.set('10:00');
  await button(tablet, 'Save').tap();

  await expect(shown(tablet, /cannot be changed/)).toBeVisible();
  await expect(shown(tablet, '11.0 °C')).toBeVisible();
  await saveAction(tablet);
  await expect.poll(() => atHeadOffice('/checks')).toMatchObject([{ status: 'done', valueC: 11 }]);
});

test('a corrective action that is finished too late reaches head office as a correction of its reading', async ({
  atHeadOffice,
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '11');
  await clock.set('10:06');
  await expect.poll(() => atHeadOffice('/admin/set-aside')).toHaveLength(1);
  await saveAction(tablet);

  await expect(shown(tablet, /^Too late/)).toBeVisible();
  await expect
    .poll(() => atHeadOffice('/entries'))
    .toMatchObject([
      { kind: 'reading', valueC: 11 },
      { kind: 'correction', valueC: 11, correctiveAction: 'Closed the door', setAside: null },
    ]);
});

test('an unsafe reading for a check that another tablet has logged is asked for its action, then told', async ({
  atHeadOffice,
  openTablet,
}) => {
  const [first, second] = [await openTablet(), await openTablet()];
  await row(second, 'Dairy fridge').tap();
  await tapKeys(second, '12');
  await field(second, 'Staff name').fill('Tom');
  await logReading(first, 'Dairy fridge', '4', 'Priya');
  await expect.poll(() => storedText(second), { timeout: 20_000 }).toContain('Priya');
  await button(second, 'Save').tap();
  await saveAction(second);

  await expect(second.getByRole('heading', { name: /^Already logged by Priya/ })).toBeVisible();
  await expect
    .poll(() => atHeadOffice('/admin/set-aside'))
    .toMatchObject([{ reason: 'already_logged', sent: { valueC: 12, correctiveAction: 'Closed the door' } }]);
});

test('the note’s error goes as soon as the note is given', async ({ openTablet }) => {
  const tablet = await openTablet();
  await saveUnsafe(tablet, '8');
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, 'Corrective action is required')).toBeVisible();
  await button(tablet, 'Closed the door').tap();
  await expect(shown(tablet, 'Corrective action is required')).toBeHidden();
});
