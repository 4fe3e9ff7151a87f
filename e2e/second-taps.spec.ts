import type { Locator, Page } from '@playwright/test';
import {
  button,
  centreOf,
  doubleTapAt,
  doubleTapOn,
  expect,
  field,
  logReading,
  markDone,
  pauseAfterTap,
  row,
  shown,
  tapKeys,
  tapSpots,
  TODAY,
  type Spot,
} from './fixtures';
import { startSignIn, test, typeDetails } from './visitorFixtures';

const PHONE = { viewport: { width: 390, height: 844 } };

const boxesOf = (controls: Locator) =>
  controls.evaluateAll((all) => all.map((control) => control.getBoundingClientRect().toJSON() as DOMRect));

/** The middle of the largest area in which a control of one screen lies over a control of the next. */
function sharedSpot(before: DOMRect[], after: DOMRect[]): Spot {
  const overlaps = before.flatMap((a) =>
    after.map((b) => {
      const [left, right] = [Math.max(a.left, b.left), Math.min(a.right, b.right)];
      const [top, bottom] = [Math.max(a.top, b.top), Math.min(a.bottom, b.bottom)];
      return { x: (left + right) / 2, y: (top + bottom) / 2, size: Math.min(right - left, bottom - top) };
    }),
  );
  const [{ size, ...spot }] = overlaps.sort((a, b) => b.size - a.size);
  expect(size, 'the two controls overlap').toBeGreaterThan(12);
  return spot;
}

const fridges = (page: Page) => page.getByRole('button', { name: /^Fridge/ });

test.beforeEach(async ({ chain, fremantle }) => {
  for (let number = 1; number <= 9; number++) {
    await chain.createUnit(fremantle.store.id, { name: `Fridge ${number}`, maxC: 12, checkTimes: ['09:00'] });
    await chain.createTask(fremantle.store.id, { name: `Task ${number}`, frequency: 'daily' });
  }
});

test('a double or triple tap on a task does not mark it done in the remembered name', async ({ openTablet }) => {
  const tablet = await openTablet();
  await markDone(tablet, 'Task 1');
  await row(tablet, 'Task 2').tap();
  await centreOf(button(tablet, 'Mark done'));
  const markDoneBoxes = await boxesOf(button(tablet, 'Mark done'));

  for (const [taps, gapMs] of [
    [2, 400],
    [3, 300],
  ]) {
    await button(tablet, 'Close').tap();
    await expect(tablet.getByRole('dialog')).toHaveCount(0);
    const spot = sharedSpot(await boxesOf(row(tablet, 'Task')), markDoneBoxes);
    await tapSpots(tablet, Array(taps).fill(spot), gapMs);
    await pauseAfterTap(tablet);
    await expect(field(tablet, 'Staff name')).toHaveValue('Priya');
    await expect(shown(tablet, '1 of 9 done')).toBeVisible();
  }
});

test('on a phone, a double tap on a Due row types no digit, and one on Save opens no tab', async ({ openTablet }) => {
  const phone = await openTablet(PHONE);
  await expect(row(phone, 'Fridge 4')).toBeVisible();
  const rows = (await boxesOf(fridges(phone))).slice(0, 4);
  const cleaningTab = await boxesOf(phone.getByRole('tab', { name: 'Cleaning' }));
  await row(phone, 'Fridge 1').tap();
  await expect(button(phone, 'Save')).toBeVisible();
  const digits = await boxesOf(phone.getByRole('button', { name: /^[1-9]$/ }));
  await phone.reload();
  await centreOf(row(phone, 'Fridge 1'));

  await doubleTapAt(phone, sharedSpot(rows, digits));
  await tapKeys(phone, '2');
  await expect(field(phone, 'Reading')).toHaveText('2');

  await field(phone, 'Staff name').fill('Priya');
  await doubleTapAt(phone, sharedSpot(await boxesOf(button(phone, 'Save')), cleaningTab));
  await expect(phone.getByRole('tab', { selected: true })).toHaveAccessibleName('Temperatures, 8 due');
});

test('a double tap on a Due row does not enter the name field, nor one on Save open the next unit', async ({
  openTablet,
}) => {
  const tablet = await openTablet({ viewport: { width: 800, height: 900 } });
  await expect(fridges(tablet)).toHaveCount(9);
  const rows = await boxesOf(fridges(tablet));
  await row(tablet, 'Fridge 1').tap();
  await tapKeys(tablet, '2');
  await field(tablet, 'Staff name').fill('Priya');
  const name = await boxesOf(field(tablet, 'Staff name'));

  await doubleTapAt(tablet, sharedSpot(await boxesOf(button(tablet, 'Save')), rows));
  await expect(fridges(tablet)).toHaveCount(8);

  await pauseAfterTap(tablet);
  await doubleTapAt(tablet, sharedSpot(rows, name));
  await expect(field(tablet, 'Staff name')).toHaveValue('Priya');
  await expect(field(tablet, 'Staff name')).not.toBeFocused();
});

test('a double tap opens a list without choosing, chooses once, and skips no step', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await typeDetails(tablet);

  await doubleTapOn(field(tablet, 'Visitor type'));
  await doubleTapOn(tablet.getByLabel('Options').getByText('Auditor'));
  await expect(tablet.getByLabel('Options')).toBeHidden();
  await expect(field(tablet, 'Visitor type, Auditor')).toBeVisible();

  await doubleTapOn(button(tablet, 'Continue'));
  await pauseAfterTap(tablet);
  await expect(shown(tablet, 'Step 2 of 3')).toBeVisible();
});

test('a quick worker never waits: the unit, the same key again and again, and Save all count', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  const tablet = await openTablet();
  await logReading(tablet, 'Fridge 1', '3');
  const unit = await centreOf(row(tablet, 'Fridge 2'));
  await row(tablet, 'Fridge 2').tap();
  const one = await centreOf(button(tablet, '1'));
  const backspace = await centreOf(button(tablet, 'Backspace'));
  const save = await centreOf(button(tablet, 'Save'));
  await button(tablet, 'Back').tap();

  await tapSpots(tablet, [unit, one, one, one, backspace, backspace, one, save], 80);

  await expect
    .poll(async () => (await chain.call('GET', `/checks?date=${TODAY}`, { token: fremantle.token })).body)
    .toContainEqual(expect.objectContaining({ unitName: 'Fridge 2', valueC: 11 }));

  await button(tablet, 'History').tap();
  await tapSpots(tablet, Array(3).fill(await centreOf(button(tablet, 'Previous day'))), 80);
  await expect(field(tablet, 'Date')).toHaveValue('2026-10-25');
});

test('a key or a screen reader is never taken for a second tap', async ({ openTablet }) => {
  const tablet = await openTablet();
  await row(tablet, 'Fridge 1').tap();
  await tapKeys(tablet, '20');
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  const [chip, note] = [button(tablet, 'Closed the door'), field(tablet, 'Corrective action')];

  await doubleTapOn(chip, 50);
  await expect(note).toHaveValue('Closed the door');
  await chip.press('Enter');
  await expect(note).toHaveValue('');
  await chip.dispatchEvent('click');
  await expect(note).toHaveValue('Closed the door');
});
