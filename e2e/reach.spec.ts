import {
  button,
  drawSignature,
  expect,
  field,
  logReading,
  markDone,
  perth,
  resize,
  row,
  shown,
  signIn,
  tapKeys,
  VISITOR,
} from './fixtures';
import { finishWith } from './padActions';
import { expectInReach, expectInReachAtEverySize, SCREEN_SIZES } from './reach';
import { test, typeDetails } from './visitorFixtures';

/** Gives a step of a tour: tap something, wait for the words of the screen that it opens, and check that screen. */
const tourOf = (page) => async (opener, words: string) => {
  await opener.tap();
  await expect(shown(page, words)).toBeVisible();
  await expectInReachAtEverySize(page, words);
};

test.beforeEach(async ({ chain, fremantle, office }) => {
  const { id } = fremantle.store;
  for (let number = 1; number <= 6; number++) {
    await chain.createUnit(id, { name: `Fridge ${number}`, checkTimes: ['09:00', '13:00'] });
    await chain.createTask(id, { name: `Task ${number}`, frequency: 'daily', method: 'Scrub and rinse.\n'.repeat(12) });
    await office.addVisit(number === 1 ? VISITOR.name : `Guest ${number}`, perth('09:00') + number);
  }
});

test.describe('at every size, each control is in reach and nothing covers it', () => {
  test('for staff', async ({ openDevice, fremantle }) => {
    const tablet = await openDevice();
    const visit = tourOf(tablet);
    await visit(button(tablet, 'Sign in'), 'is required');
    await signIn(tablet, fremantle.store.id, fremantle.password);

    for (const [index, size] of SCREEN_SIZES.entries()) {
      await resize(tablet, size);
      await logReading(tablet, `Fridge ${index + 1}`, '3', ['Priya', 'Tom', 'Alexandria', '美玲'][index]);
      await expect(shown(tablet, `Saved: Fridge ${index + 1}`)).toBeVisible();
      await expectInReach(tablet, 'Today with a toast');
    }
    await tablet.context().setOffline(true);
    await visit(row(tablet, 'Fridge 5'), 'Type the temperature');
    await tapKeys(tablet, '45');
    await visit(button(tablet, 'Back'), 'Leave without saving?');
    await button(tablet, 'Keep editing').tap();
    await visit(button(tablet, 'Save'), 'What did you do about it?');
    await button(tablet, 'Closed the door').tap();
    await visit(button(tablet, 'Save'), 'Offline');
    await visit(button(tablet, 'History'), 'Temperature history');
    await visit(button(tablet, 'Inspection report'), 'needs a connection');
    await button(tablet, 'Back').tap();
    await visit(row(tablet, 'Chart of Fridge 5'), '1 out of range');
    await button(tablet, 'Back').tap();
    await button(tablet, 'Back').tap();

    await visit(tablet.getByRole('tab', { name: 'Cleaning' }), 'Daily');
    await visit(row(tablet, 'Task 1'), 'Method');
    await button(tablet, 'Mark done').tap();
    await visit(button(tablet, 'History'), 'Cleaning history');
    await button(tablet, 'Back').tap();
    await visit(button(tablet, 'Sign out'), 'Sign out?');
  });

  test('for cleaning that is undone or cannot be done', async ({ openTablet }) => {
    const tablet = await openTablet();
    const visit = tourOf(tablet);
    for (const [index, size] of SCREEN_SIZES.entries()) {
      await resize(tablet, size);
      await markDone(tablet, `Task ${index + 1}`);
      // The list scrolls, so no row can be under Undo only if the whole list is below it.
      const undo = (await button(tablet, 'Undo').boundingBox())!;
      const listTop = await tablet.getByTestId('tasks').evaluate((list) => list.getBoundingClientRect().top);
      expect(undo.y + undo.height).toBeLessThanOrEqual(listTop);
      await expectInReach(tablet, 'Cleaning with Undo');
    }
    await visit(row(tablet, 'Task 1'), 'Keep as done');
    await button(tablet, 'Undo').tap();
    await expect(row(tablet, 'Task 1')).toContainText('To do');
    await visit(row(tablet, 'Task 1'), 'Undone by Priya');
    await button(tablet, 'Could not do').tap();
    await visit(button(tablet, 'Save'), 'Reason is required');
  });

  test('for no reading, a second unsafe one and a correction', async ({ openTablet }) => {
    const tablet = await openTablet();
    const visit = tourOf(tablet);
    await logReading(tablet, 'Fridge 1', '9', 'Priya', 'Closed the door');
    await row(tablet, 'Done: Fridge 1').tap();
    await visit(button(tablet, 'Correct'), 'Was 9.0 °C');
    await visit(button(tablet, 'Change action'), 'Why are you correcting it?');
    await finishWith(tablet, 'Told the manager', 'Did more about it', 'Save');
    await row(tablet, 'Recheck Fridge 1').tap();
    await visit(button(tablet, 'No reading'), 'Why is there no reading?');
    await visit(button(tablet, 'Out of order'), 'Moved the food');
    await button(tablet, 'Back').tap();
    await tapKeys(tablet, '45');
    await visit(button(tablet, 'Save'), 'Tell the manager now');
  });

  test('for a recheck and the sheets of Today', async ({ openTablet }) => {
    const tablet = await openTablet();
    const visit = tourOf(tablet);
    await logReading(tablet, 'Fridge 1', '9', 'Priya', 'Closed the door');
    await visit(row(tablet, 'Done: Fridge 1'), 'Action: Closed the door');
    await visit(button(tablet, 'Close'), 'Recheck Fridge 1');
    await visit(button(tablet, 'Extra reading'), 'It does not count as a check');
  });

  test('for visitors', async ({ openTablet }) => {
    const tablet = await openTablet();
    const visit = tourOf(tablet);
    await visit(tablet.getByRole('tab', { name: 'Visitors' }), 'On site');
    await button(tablet, 'Sign in').tap();
    await tablet.evaluate('clockChange.shiftMs += 70_000');
    await expect(shown(tablet, 'Are you still there?')).toBeVisible();
    await expectInReachAtEverySize(tablet, 'The idle warning');
    await button(tablet, 'I am still here').tap();

    await visit(button(tablet, 'Continue'), 'Name is required');
    await typeDetails(tablet);
    await visit(field(tablet, 'Visitor type'), 'Auditor');
    await shown(tablet, 'Auditor').tap();
    await visit(button(tablet, 'Continue'), 'Already signed in');
    await visit(button(tablet, 'Not me, sign in anyway'), 'Step 2 of 3');
    await field(tablet, 'Card number').fill(VISITOR.cardNumber);
    await field(tablet, 'Card expiry').fill('2026-01-31');
    await button(tablet, 'Continue').tap();
    await drawSignature(tablet);
    await expectInReachAtEverySize(tablet, 'The signature');
    await visit(button(tablet, 'Submit'), 'Card expired');
  });

  test('in Needs attention', async ({ openAdmin, clock }) => {
    await clock.set('09:30', '2026-10-30');
    const admin = await openAdmin();
    const visit = tourOf(admin);
    await visit(row(admin, 'Needs attention'), 'Select all');
    await admin.getByRole('checkbox', { name: 'Select all' }).tap();
    await visit(button(admin, 'Review selected'), 'Mark reviewed');
    await button(admin, 'Mark reviewed').tap();
    await visit(button(admin, 'Filter'), 'Any date');
    await visit(button(admin, 'Reviewed'), 'Reviewed by');
  });

  test('in changes to many', async ({ openAdmin }) => {
    const admin = await openAdmin();
    const visit = tourOf(admin);
    await button(admin, 'Set-up').tap();
    await visit(row(admin, 'Change many stores'), 'Choose stores');
    await admin.getByRole('checkbox', { name: 'Select all' }).tap();
    await visit(row(admin, 'Continue with'), 'Add a unit');
    await visit(row(admin, 'Add or remove closed dates'), 'Remove dates');
    await button(admin, 'Back').tap();
    await visit(row(admin, 'Set opening hours'), 'Usual hours');
    for (let steps = 4; steps > 0; steps--) await button(admin, 'Back').tap();

    for (const name of ['Fremantle', 'Units', 'Fridge 1']) await row(admin, name).tap();
    await field(admin, 'Maximum °C').fill('4');
    await visit(button(admin, 'All fridges'), 'Apply to');
    await visit(button(admin, 'Save'), 'Change 6 units');
  });

  test('in an import', async ({ openAdmin }) => {
    const admin = await openAdmin();
    const visit = tourOf(admin);
    await button(admin, 'Set-up').tap();
    await row(admin, 'Import stores').tap();
    await field(admin, 'Store list').fill('Name,Time zone,Email\nFremantle,Perth,f@chain.example\nCairns,AEST,');
    await visit(row(admin, 'Columns'), 'Headings');
    await visit(button(admin, 'Import 1 store'), '1 store imported');
    await visit(button(admin, 'Save passwords'), 'Open 1 store');
  });

  test('in Admins, Tablets and Changes', async ({ openAdmin }) => {
    const admin = await openAdmin();
    const visit = tourOf(admin);
    const back = () => button(admin, 'Back').tap();
    await button(admin, 'Set-up').tap();
    await visit(row(admin, 'Admins'), 'The last one cannot be removed');
    await visit(button(admin, 'New admin'), 'First password');
    await back();
    await back();
    await visit(row(admin, 'My password'), 'New password again');
    await back();
    await visit(row(admin, 'Changes'), ': added');
    await back();
    await back();
    await row(admin, 'Fremantle').tap();
    await visit(row(admin, 'Tablets'), 'To see a tablet’s code');
    await visit(row(admin, 'Sign out Tablet').first(), 'It keeps what it has not sent');
  });

  test('at head office', async ({ openAdmin }) => {
    const admin = await openAdmin();
    const visit = tourOf(admin);
    const back = async (steps = 1) => {
      while (steps--) await button(admin, 'Back').tap();
    };
    await expect(row(admin, 'Fremantle')).toBeVisible();
    await expectInReachAtEverySize(admin, 'Stores');
    await visit(button(admin, 'Set-up'), 'My emails');
    await visit(row(admin, 'Find a visitor'), 'Type a name, company');
    await field(admin, 'Name, company, phone or email').fill('guest');
    await visit(button(admin, 'Find'), 'Found 5 visits');
    await back();
    await visit(row(admin, 'My emails'), 'Time zone of the digest');
    await back(2);
    await visit(button(admin, 'New store'), 'Notification email');
    await field(admin, 'Time zone').tap();
    await field(admin, 'Search').fill('australia');
    await expectInReachAtEverySize(admin, 'Time zones');
    await admin.goBack();
    await back();

    await visit(row(admin, 'Store ranking'), 'Checks on time');
    await back();

    await visit(row(admin, 'Fremantle'), 'Set-up');
    await visit(row(admin, 'Inspection report'), 'Print');
    await visit(button(admin, 'Dates'), 'Show report');
    await button(admin, 'Cancel').tap();
    await back();
    await visit(row(admin, 'Export'), 'Every entry');
    await back();
    await visit(row(admin, 'Opening hours'), 'Days that differ');
    await back();
    await visit(row(admin, 'Closed dates'), 'Add to the list');
    await back();
    await visit(row(admin, 'Units'), 'New unit');
    await visit(button(admin, 'Archive Fridge 1'), 'Archive Fridge 1?');
    await button(admin, 'Cancel').tap();
    await visit(row(admin, 'Fridge 1'), 'Edit unit');
    await back(2);
    await visit(row(admin, 'Cleaning tasks'), 'New task');
    await visit(row(admin, 'Task 1'), 'Edit task');
    await back(2);
    await visit(row(admin, 'Records'), 'Timeline');
    await button(admin, 'Visits').tap();
    await visit(row(admin, VISITOR.name), 'Signature');
    await visit(button(admin, 'Erase personal data'), 'Erase for good');

    await admin.reload();
    await expect(shown(admin, 'Head office is locked')).toBeVisible();
    await expectInReachAtEverySize(admin, 'The lock');
  });
});
