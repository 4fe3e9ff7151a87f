import type { Locator, Page } from '@playwright/test';
import {
  button,
  doubleTapOn,
  expect,
  expectAccessible,
  field,
  openRecords,
  pauseAfterTap,
  row,
  shown,
  test,
} from './fixtures';
import { choose, dropNextReply, memoryOf, pressBack, unlock } from './officeActions';
import { storedText } from './storage';
import { logTrouble, MONDAY } from './troubledChain';

const WARM_FRIDGE = 'Dairy fridge 9.1, then 11.4 °C · Moved stock · Mai';

const box = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });
const itemBoxes = (page: Page) => box(page, /^Select .* · /);
const topOf = async (target: Locator) => (await target.boundingBox())!.y;

test('Monday’s review of a weekend takes six clicks, and shows in Records', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const { listed } = await logTrouble({ chain, fremantle, clock }, { stores: 20, days: 2 });
  const admin = await openAdmin();
  await admin.evaluate('clicks = 0; addEventListener("click", () => clicks++, true)');
  await expect(row(admin, 'Urgent: Still unsafe')).toContainText(WARM_FRIDGE);
  await expect(row(admin, 'Store ranking')).toContainText('0%on time');
  await expect(row(admin, 'Needs attention')).toContainText(/81 open.*1 urgent: Fremantle/);
  await expectAccessible(admin);

  await row(admin, 'Needs attention').tap();
  await expect(itemBoxes(admin).first()).toHaveAccessibleName(`Select Fremantle · Mon 30 Nov: ${WARM_FRIDGE}`);
  await expectAccessible(admin);
  await row(admin, 'Review Fremantle').tap();
  await field(admin, 'Note').fill('Engineer booked for 10:00');
  await button(admin, 'Mark reviewed').tap();
  await box(admin, 'Select all 80').tap();
  await button(admin, 'Review selected').tap();
  await expect(admin.getByRole('dialog')).toContainText(/Missed checks: 40.*Missed cleaning: 40/);
  await field(admin, 'Note').fill('Closed for the long weekend');
  await button(admin, 'Mark reviewed').tap();
  await expect(shown(admin, 'Nothing needs attention')).toBeVisible();
  expect(await admin.evaluate('clicks')).toBe(6);
  expect([(await listed()).total, (await listed('state=reviewed')).total]).toEqual([0, 81]);

  await button(admin, 'Reviewed').tap();
  await expect(row(admin, 'Fremantle')).toContainText(
    /Reviewed by admin@example.com · Mon 30 Nov, 08:0\dEngineer booked for 10:00/,
  );
  await button(admin, 'Back').tap();
  await expect(row(admin, 'Needs attention')).toContainText('1 urgent, reviewed: Fremantle');
  await expect(row(admin, 'Urgent: Still unsafe')).toContainText(WARM_FRIDGE);
  await openRecords(admin, 'Fremantle');
  await expect(shown(admin, 'Engineer booked for 10:00')).toBeVisible();
});

test('the list is narrowed by kind, store and dates, and an item opens its day or unit', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const { listed } = await logTrouble({ chain, fremantle, clock }, { stores: 3, days: 2 });
  const admin = await openAdmin({ viewport: { width: 390, height: 844 } });
  await row(admin, 'Needs attention').tap();
  await row(admin, 'Fremantle').tap();
  await expect(admin.getByRole('heading', { name: 'Dairy fridge' })).toBeVisible();
  await button(admin, 'Back').tap();

  await box(admin, 'Select all 13').tap();
  await button(admin, 'Filter').tap();
  await choose(admin, 'Kind', 'Missed cleaning');
  await choose(admin, 'Store,', 'Store 2', 'STORE-2');
  await choose(admin, 'Dates', 'Yesterday');
  await button(admin, 'Show items').tap();
  await expect(box(admin, 'Select all 1')).not.toBeChecked();
  await row(admin, 'Store 2 · Sun 29 Nov: 1 cleaning task missed').tap();
  await expect(field(admin, 'Date')).toHaveValue('2026-11-29');
  await row(admin, 'Review 1 cleaning task missed').tap();
  await button(admin, 'Mark reviewed').tap();
  await expect(shown(admin, '1 of 1 reviewed')).toBeVisible();
  await button(admin, 'Back').tap();
  await button(admin, 'Clear filters').tap();
  await expect(box(admin, 'Select all 12')).toBeVisible();
  expect((await listed('state=reviewed')).items).toMatchObject([{ id: 'missed_cleaning.store-2.2026-11-29' }]);
});

test('changes show at once, move no row while some are ticked, and are not reviewed unseen', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const { measure, office, listed } = await logTrouble({ chain, fremantle, clock }, { stores: 2, days: 1 });
  const admin = await openAdmin();
  await row(admin, 'Needs attention').tap();
  await box(admin, 'Select all 5').tap();
  const last = box(admin, (await itemBoxes(admin).last().getAttribute('aria-label'))!);
  const top = await topOf(last);

  await office('POST', '/admin/reviews', { ids: [(await listed()).items[1].id] });
  await measure(8, await chain.createUnit(fremantle.store.id, { name: 'Cake fridge' }));
  await expect(shown(admin, 'No longer open')).toBeVisible();
  await expect(button(admin, '1 new')).toBeVisible();
  await expect(box(admin, '4 selected')).toBeChecked();
  expect(await topOf(last)).toBe(top);

  await button(admin, 'Review selected').tap();
  await button(admin, 'Mark reviewed').tap();
  await expect(shown(admin, 'An unsafe item needs a note')).toBeVisible();
  await field(admin, 'Note').fill('Rang the stores');
  await measure(13);
  await expect(shown(admin, 'so 1 item stays open')).toBeVisible();
  await expect(field(admin, 'Note')).toHaveValue('Rang the stores');
  await button(admin, 'Mark reviewed').tap();

  await expect(box(admin, 'Select all 2')).toBeVisible();
  await expect(row(admin, 'Fremantle · Mon 30 Nov: Dairy fridge')).toContainText(/Open again.*then 13.0\s°C/);
  await expect(row(admin, 'Fremantle · Mon 30 Nov: Cake fridge')).toBeVisible();
});

test('a note outlasts Back, a lost reply and the lock, and nothing that was read does', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  test.slow();
  const { listed } = await logTrouble({ chain, fremantle, clock }, { stores: 1, days: 1 });
  const admin = await openAdmin();
  await row(admin, 'Needs attention').tap();
  await doubleTapOn(box(admin, /^Select Fremantle/));
  await expect(box(admin, '1 selected')).toBeVisible();
  await button(admin, 'Review selected').tap();
  await field(admin, 'Note').fill('Engineer booked');
  await pressBack(admin);
  await button(admin, 'Keep editing').tap();

  expect(await storedText(admin)).not.toMatch(/Moved stock|Engineer booked/);
  await clock.set('08:20', MONDAY);
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  // The browser itself may hold the last element that was tapped, and all that it leads to, until another is.
  await field(admin, 'Password').tap();
  await expect.poll(async () => (await memoryOf(admin)).includes('Deli fridge'), { timeout: 90_000 }).toBe(false);
  await unlock(admin, chain.admin.password);

  await dropNextReply(admin, '**/admin/reviews');
  await button(admin, 'Mark reviewed').tap();
  await expect(admin.getByRole('dialog').getByRole('alert')).toContainText('No answer');
  await expect(field(admin, 'Note')).toHaveValue('Engineer booked');
  // The dialog changes height as the item leaves the list behind it, and its button moves.
  await expect(box(admin, 'Select all 2')).toBeVisible();
  await pauseAfterTap(admin);
  await doubleTapOn(button(admin, 'Mark reviewed'));
  await expect(admin.getByRole('dialog')).toBeHidden();
  expect((await listed('state=reviewed')).items).toMatchObject([
    { review: { note: 'Engineer booked' }, earlierReviews: [] },
  ]);

  await box(admin, 'Select all 2').tap();
  await pressBack(admin);
  await expect(box(admin, 'Select all 2')).toBeVisible();
  await pressBack(admin);
  await expect(button(admin, 'New store')).toBeVisible();
});

test('over a thousand items scroll to their end, and are reviewed as one', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  const { listed } = await logTrouble({ chain, fremantle, clock }, { stores: 18, days: 30 });
  const admin = await openAdmin();
  await row(admin, 'Needs attention').tap();
  await box(admin, 'Select all 1,081').tap();
  await box(admin, /^Select Fremantle/).tap();
  await expect(box(admin, '1,080 selected')).toBeVisible();

  await pauseAfterTap(admin);
  await admin.mouse.move(800, 500);
  await expect(async () => {
    await admin.mouse.wheel(0, 200_000);
    await expect(box(admin, /Sat 31 Oct/).first()).toBeChecked({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  expect(await itemBoxes(admin).count()).toBeLessThan(50);

  await button(admin, 'Review selected').tap();
  await button(admin, 'Mark reviewed').tap();
  await expect(row(admin, 'Fremantle')).toBeInViewport({ timeout: 30_000 });
  expect((await listed()).items).toMatchObject([{ kind: 'unsafe' }]);
});
