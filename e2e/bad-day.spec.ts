import {
  button,
  expect,
  expectAccessible,
  field,
  markDone,
  openRecords,
  openTab,
  row,
  shown,
  test,
  TODAY,
} from './fixtures';
import { timedRows } from './officeActions';
import { enterNoReading, enterValue, finishWith, saveOnPad } from './padActions';

test('two tablets live a bad day offline, and head office ends with the whole story in order', async ({
  chain,
  fremantle,
  clock,
  openTablet,
  openAdmin,
}) => {
  test.slow();
  const { id } = fremantle.store;
  const checkTimes = ['09:00', '12:00'];
  for (const name of ['Dairy fridge', 'Deli counter']) await chain.createUnit(id, { name, checkTimes });
  await chain.createUnit(id, { name: 'Freezer', type: 'freezer', minC: -25, maxC: -15, checkTimes });
  for (const name of ['Mop floors', 'Slicer']) await chain.createTask(id, { name, frequency: 'daily' });
  const entries = async () => (await chain.call('GET', `/entries?date=${TODAY}`, { token: fremantle.token })).body;

  const [front, back] = [await openTablet(), await openTablet({ viewport: { width: 800, height: 1280 } })];
  for (const tablet of [front, back]) {
    await expect(row(tablet, 'Freezer')).toBeVisible();
    await tablet.waitForFunction(() => navigator.serviceWorker.controller);
    await tablet.context().setOffline(true);
  }

  await test.step('the morning round: a warm fridge, a mistyped value and a defrost', async () => {
    await clock.set('09:32');
    await row(front, 'Dairy fridge').tap();
    await enterValue(front, '9', ['Closed the door'], 'Priya');
    await clock.set('09:36');
    await row(back, 'Deli counter').tap();
    await enterValue(back, '8', ['Closed the door'], 'Tom');
    await clock.set('09:40');
    await row(back, 'Freezer').tap();
    await enterNoReading(back, 'Defrosting', 'Tom');

    await clock.set('09:50');
    await expect(row(back, 'Recheck Deli counter')).toBeVisible();
    await row(back, 'Done: Deli counter').tap();
    await button(back, 'Correct').tap();
    await enterValue(back, '0.8', ['Typing mistake'], 'Tom');
    await expect(row(back, 'Done: Deli counter')).toContainText('0.8 °C');
    await expect(row(back, 'Recheck')).toHaveCount(0);
  });

  await test.step('the warm fridge is rechecked twice, across a restart', async () => {
    await clock.set('10:10');
    await row(front, 'Recheck Dairy fridge').tap();
    await saveOnPad(front, '7.5', 'Priya');
    await expect(shown(front, 'Tell the manager now')).toBeVisible();
    await finishWith(front, 'Told the manager', 'Save');
    await front.reload();
    await clock.set('10:40');
    await row(front, 'Recheck Dairy fridge').tap();
    await enterValue(front, '4', [], 'Priya');
    await expect(row(front, 'Recheck')).toHaveCount(0);
  });

  await test.step('the wrong task is undone, and another cannot be done', async () => {
    await clock.set('11:00');
    await markDone(back, 'Mop floors', 'Tom');
    await clock.set('11:10');
    await row(back, 'Mop floors').tap();
    await field(back, 'Staff name').fill('Tom');
    await back.getByRole('dialog').getByRole('button', { name: 'Undo' }).tap();
    await expect(row(back, 'Mop floors')).toContainText('To do');

    await clock.set('11:30');
    await openTab(front, 'Cleaning');
    await row(front, 'Slicer').tap();
    await button(front, 'Could not do').tap();
    await field(front, 'Staff name').fill('Priya');
    await finishWith(front, 'No hot water', 'Save');
  });

  await test.step('the noon round is missed, and a reading is taken late', async () => {
    await clock.set('13:20');
    await back.reload();
    await expect(shown(back, /^Missed/)).toBeVisible();
    await expect(row(back, 'Freezer')).toHaveCount(0);
    await button(back, 'Extra reading').tap();
    await row(back, 'Freezer').tap();
    await enterValue(back, '-18', [], 'Lee');
    await chain.sweep();
    expect(await entries()).toEqual([]);
  });

  await test.step('the Wi-Fi comes back, for the tablet with the last entry first', async () => {
    await clock.set('14:00');
    await back.context().setOffline(false);
    await expect.poll(entries, { timeout: 30_000 }).toHaveLength(6);
    await front.context().setOffline(false);
    await expect.poll(entries, { timeout: 30_000 }).toHaveLength(10);
    expect((await entries()).filter((entry) => entry.setAside)).toEqual([]);
  });

  const admin = await openAdmin({ viewport: { width: 1280, height: 2000 } });
  await openRecords(admin, 'Fremantle');

  await test.step('both tablets and head office show the same grid', async () => {
    for (const tablet of [front, back]) {
      await openTab(tablet, 'Temperatures');
      await button(tablet, 'History').tap();
    }
    for (const page of [admin, front, back]) {
      const cells = page.getByLabel(/^(Dairy fridge|Deli counter|Freezer), /).filter({ visible: true });
      await expect
        .poll(() => cells.evaluateAll((all) => all.map((cell) => cell.ariaLabel!.replace(/ at \d\d:\d\d/, ''))))
        .toEqual([
          'Dairy fridge, 09:00 check, 9.0 °C, Too warm, by Priya, action: Closed the door',
          'Dairy fridge, recheck, 7.5 °C, Too warm, by Priya, action: Told the manager',
          'Dairy fridge, recheck, 4.0 °C, by Priya',
          'Dairy fridge, 12:00 check, Missed',
          'Deli counter, 09:00 check, 0.8 °C, by Tom, corrected from 8.0 °C, action: Closed the door',
          'Deli counter, 12:00 check, Missed',
          'Freezer, 09:00 check, Defrosting, by Tom',
          'Freezer, 12:00 check, Missed',
          'Freezer, extra reading, −18.0 °C, by Lee',
        ]);
    }
  });

  await button(admin, 'Timeline').tap();
  // Each step starts on a round time, and a slow machine may take it into the next minute.
  const toTenMinutes = (line: string) => line.replace(/^(\d\d:\d)\d/, '$1_');
  await expect
    .poll(async () => (await timedRows(admin)).map(toTenMinutes))
    .toEqual([
      '09:3_ Dairy fridge 9.0 °C Too warm',
      '09:3_ Deli counter 8.0 °C Too warm',
      '09:4_ Freezer Defrosting',
      '09:5_ Deli counter 0.8 °C',
      '10:1_ Dairy fridge 7.5 °C Too warm',
      '10:4_ Dairy fridge 4.0 °C',
      '11:0_ Mop floors Done',
      '11:1_ Mop floors Undone',
      '11:3_ Slicer Could not do',
      '13:0_ 3 units Missed the 12:00 check',
      '13:2_ Freezer −18.0 °C',
    ]);
  await expectAccessible(admin);
});
