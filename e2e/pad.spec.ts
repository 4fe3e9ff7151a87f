import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  row,
  shown,
  tapKeys,
  test as base,
  TODAY,
} from './fixtures';
import { enterNoReading, enterValue, finishWith, saveOnPad } from './padActions';
import { storedText } from './storage';

const test = base.extend<{ entries: () => Promise<{ at: number }[]> }>({
  entries: ({ chain, fremantle }, use) =>
    use(async () => (await chain.call('GET', `/entries?date=${TODAY}`, { token: fremantle.token })).body),
});

test.beforeEach(async ({ chain, fremantle }) => {
  const checkTimes = ['09:00'];
  for (const name of ['Milk', 'Meat']) await chain.createUnit(fremantle.store.id, { name, checkTimes });
  await chain.createUnit(fremantle.store.id, { name: 'Freezer', type: 'freezer', minC: -25, maxC: -15, checkTimes });
});

async function openCorrection(tablet, unit) {
  await row(tablet, `Done: ${unit}`).tap();
  await button(tablet, 'Correct').tap();
}

test('No reading needs a name, and takes four taps at most with its corrective action', async ({
  entries,
  openTablet,
}) => {
  const tablet = await openTablet();
  await row(tablet, 'Freezer').tap();
  await tapKeys(tablet, '7');
  await button(tablet, 'No reading').tap();
  await tablet.goBack();
  await expect(field(tablet, 'Reading')).toHaveText('7');
  await button(tablet, 'No reading').tap();
  await button(tablet, 'Defrosting').tap();
  await expect(shown(tablet, 'Staff name is required')).toBeVisible();
  await expectAccessible(tablet);
  await field(tablet, 'Staff name').fill('Priya');
  await finishWith(tablet, 'Defrosting');

  await row(tablet, 'Milk').tap();
  await finishWith(tablet, 'No reading', 'Out of order', 'Moved the food and told the manager');
  await expect.poll(entries).toMatchObject([
    { kind: 'reading', valueC: null, noReading: 'defrost', staffName: 'Priya', setAside: null },
    { noReading: 'out_of_order', correctiveAction: 'Moved the food and told the manager', setAside: null },
  ]);
});

test('a missed point or minus is mended in one tap, and a true 12 °C is not', async ({ entries, openTablet }) => {
  const tablet = await openTablet();
  for (const [unit, keys, meant] of [
    ['Milk', '45', '4.5'],
    ['Freezer', '18', '−18.0'],
  ]) {
    await row(tablet, unit).tap();
    await saveOnPad(tablet, keys);
    await finishWith(tablet, `Yes, use ${meant} °C`);
  }
  await expect.poll(entries).toMatchObject([{ valueC: 4.5 }, { valueC: -18, correctiveAction: null }]);
  expect(await storedText(tablet)).not.toContain('heldUntil');

  await row(tablet, 'Meat').tap();
  await saveOnPad(tablet, '12');
  await expect(field(tablet, 'Corrective action')).toBeVisible();
  await expect(shown(tablet, 'Did you mean')).toBeHidden();
  await expect(shown(tablet, 'Tell the manager now')).toBeHidden();
});

test('an unsafe recheck outlasts a restart, says to tell the manager, and Not in use ends the run', async ({
  entries,
  openTablet,
}) => {
  const tablet = await openTablet();
  await logReading(tablet, 'Milk', '9.4', 'Priya', 'Closed the door');
  await row(tablet, 'Recheck Milk').tap();
  await expect(button(tablet, 'Save')).toBeVisible();
  await expect(shown(tablet, '9.4')).toBeHidden();
  await saveOnPad(tablet, '8');
  await expect(field(tablet, 'Corrective action')).toBeVisible();
  await tablet.reload();

  await expect(shown(tablet, 'Tell the manager now')).toBeVisible();
  await expect(tablet.getByRole('button', { name: /^(Told|Closed) the/ })).toHaveText([/Told/, /Closed/]);
  await expectAccessible(tablet);
  await tablet.context().setOffline(true);
  await finishWith(tablet, 'Told the manager', 'Save');
  await row(tablet, 'Recheck Milk').tap();
  await enterNoReading(tablet, 'Not in use');
  await expect(row(tablet, 'Recheck Milk')).toHaveCount(0);
  await tablet.context().setOffline(false);
  await expect
    .poll(async () => (await entries()).sort((a, b) => a.at - b.at))
    .toMatchObject([
      { kind: 'reading', valueC: 9.4 },
      { kind: 'extra', valueC: 8, correctiveAction: 'Told the manager', setAside: null },
      { kind: 'extra', noReading: 'not_in_use', setAside: null },
    ]);
});

test('a correction needs a change and a reason, and one that is out of range an action of its own', async ({
  entries,
  openTablet,
}) => {
  const tablet = await openTablet();
  await logReading(tablet, 'Milk', '3');
  await openCorrection(tablet, 'Milk');
  await expect(shown(tablet, 'Was 3.0 °C')).toBeVisible();
  await saveOnPad(tablet, '3', 'Tom');
  await expect(shown(tablet, 'That is the same as before')).toBeVisible();
  await button(tablet, 'Backspace').tap();
  await saveOnPad(tablet, '8', 'Tom');
  await button(tablet, 'Wrong unit').tap();
  await expect.poll(() => storedText(tablet)).toContain('Wrong unit');
  await tablet.reload();
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, 'Corrective action is required')).toBeInViewport();
  await expectAccessible(tablet);
  await finishWith(tablet, 'Closed the door', 'Save');

  await openCorrection(tablet, 'Milk');
  await button(tablet, 'Change action').tap();
  await button(tablet, 'Called for repair').tap();
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, 'Reason is required')).toBeInViewport();
  await field(tablet, 'Reason').fill('The seal is torn');
  await finishWith(tablet, 'Save');

  await openCorrection(tablet, 'Milk');
  await enterValue(tablet, '0.8', ['Typing mistake']);
  await expect.poll(entries).toMatchObject([
    { kind: 'reading', valueC: 3 },
    { kind: 'correction', valueC: 8, reason: 'Wrong unit', staffName: 'Tom', setAside: null },
    { valueC: 8, reason: 'The seal is torn', correctiveAction: 'Closed the door. Called for repair' },
    { valueC: 0.8, reason: 'Typing mistake', correctiveAction: null, setAside: null },
  ]);
});
