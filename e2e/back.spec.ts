import { button, expect, field, logReading, openTab, row, shown, signVisitorIn, tapKeys, VISITOR } from './fixtures';
import { pressBack } from './officeActions';
import { reachSignature, test } from './visitorFixtures';

test.beforeEach(async ({ chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id, { name: 'Milk', checkTimes: ['09:00'] });
  await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
});

test('Back goes from the corrective action to the pad, and asks before it discards the reading', async ({
  openTablet,
}) => {
  const tablet = await openTablet();
  await row(tablet, 'Milk').tap();
  await tapKeys(tablet, '9');
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  await expect(field(tablet, 'Corrective action')).toBeVisible();

  await tablet.goBack();
  await expect(field(tablet, 'Reading')).toHaveText('9');
  await tablet.goBack();
  await expect(button(tablet, 'Discard')).toBeVisible();
  await tablet.goBack();
  await expect(button(tablet, 'Discard')).toBeHidden();
  await expect(field(tablet, 'Reading')).toHaveText('9');
  await tablet.goBack();
  await button(tablet, 'Discard').tap();
  await expect(row(tablet, 'Milk')).toBeVisible();
});

test('Back walks the visitor form one step at a time, closing an open list first', async ({ openTablet }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  for (const step of [2, 1]) {
    await tablet.goBack();
    await expect(shown(tablet, `Step ${step} of 3`)).toBeVisible();
  }
  await tablet.getByLabel('Visitor type').tap();
  await expect(tablet.getByLabel('Options')).toBeVisible();
  await tablet.goBack();
  await expect(tablet.getByRole('dialog')).toHaveCount(0);

  await tablet.goBack();
  await button(tablet, 'Keep editing').tap();
  await expect(field(tablet, 'Name')).toHaveValue(VISITOR.name);
  await button(tablet, 'Cancel').tap();
  await button(tablet, 'Discard').tap();
  await expect(shown(tablet, 'No visitors on site')).toBeVisible();
});

test('Back closes a sheet, a dialog or History, and never takes a store’s tablet out of the app', async ({
  openTablet,
}) => {
  const tablet = await openTablet();
  await expect(row(tablet, 'Milk')).toBeVisible();
  await tablet.reload();
  await openTab(tablet, 'Cleaning');
  for (const [opener, opened] of [
    [row(tablet, 'Mop floors'), button(tablet, 'Mark done')],
    [button(tablet, 'Sign out'), field(tablet, 'Password')],
    [button(tablet, 'History'), field(tablet, 'Date')],
  ]) {
    await opener.tap();
    await expect(opened).toBeVisible();
    await tablet.goBack();
    await expect(opened).toBeHidden();
    await expect(row(tablet, 'Mop floors')).toBeVisible();
  }
  for (let press = 0; press < 6; press++) {
    await tablet.goBack();
    await expect(row(tablet, 'Milk')).toBeVisible();
  }
});

test('Forward reopens neither a saved reading nor a visitor’s form', async ({ openTablet }) => {
  const tablet = await openTablet();
  await logReading(tablet, 'Milk', '3');
  await tablet.goForward();
  await signVisitorIn(tablet);
  await tablet.goBack();
  await tablet.goForward();
  await button(tablet, `Check out ${VISITOR.name}`).tap();
  await expect(field(tablet, 'Phone')).toHaveCount(0);
});

test('at head office Forward reopens no saved form, and Back leaves the app only from its first screen', async ({
  openAdmin,
}) => {
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Units').tap();
  await row(admin, 'Milk').tap();
  await field(admin, 'Name').fill('Cream');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Cream')).toBeVisible();

  await admin.goForward();
  await expect(row(admin, 'Cream')).toBeVisible();
  await pressBack(admin);
  await expect(row(admin, 'Records')).toBeVisible();
  await pressBack(admin);
  await expect(button(admin, 'New store')).toBeVisible();
  await admin.goBack();
  await expect(admin).toHaveURL('about:blank');
});
