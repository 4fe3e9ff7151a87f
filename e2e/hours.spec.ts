import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  markDone,
  openTab,
  row,
  shown,
  signVisitorIn,
  tapKeys,
  test,
} from './fixtures';
import { dropNextReply } from './officeActions';

const [THURSDAY, FRIDAY] = ['2026-10-29', '2026-10-30'];
const USUAL = ['07:00', '21:00'];

let edit, read;

test.beforeEach(async ({ chain, fremantle }) => {
  const { id } = fremantle.store;
  await chain.createUnit(id, { name: 'Dairy', checkTimes: ['09:00', '21:00', '23:00'] });
  await chain.createTask(id, { name: 'Slicer', frequency: 'daily' });
  edit = (body) => chain.call('PATCH', `/admin/stores/${id}`, { token: chain.admin.token, body });
  read = async (path) => (await chain.call('GET', path, { token: fremantle.token })).body;
});

test('head office types the usual hours and the days that differ, and the tablet follows', async ({
  clock,
  openAdmin,
  openTablet,
}) => {
  const [admin, tablet] = [await openAdmin(), await openTablet()];
  await expect(shown(tablet, '23:00')).toBeVisible();
  await row(admin, 'Fremantle').tap();
  await expect(row(admin, 'Opening hours')).toContainText('Always open');
  await row(admin, 'Opening hours').tap();

  await field(admin, 'Usual hours').fill('7am-1am');
  await field(admin, 'Sunday').fill('sometimes');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'It has to close after it opens')).toBeVisible();
  await expect(shown(admin, 'Write it like 7am-9pm')).toBeVisible();
  await field(admin, 'Usual hours').fill('7 to 9');
  await button(admin, '9pm').tap();
  await expect(shown(admin, 'Open 07:00 to 21:00')).toBeVisible();
  await field(admin, 'Saturday').fill('0800–17.30');
  await field(admin, 'Sunday').fill('Closed');
  await expectAccessible(admin);
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Opening hours')).toContainText('Mon–Fri 07:00 to 21:00, Sat 08:00 to 17:30, Sun closed');
  await expect(shown(tablet, '23:00')).toBeHidden();

  // The check at closing time keeps its whole hour.
  await clock.set('21:05');
  await expect(row(tablet, 'Dairy')).toContainText('21:00');
  await logReading(tablet, 'Dairy', '3');
  await expect(shown(tablet, 'Store closed')).toBeVisible();
  await openTab(tablet, 'Visitors');
  await expect(button(tablet, 'Store closed. Opens tomorrow at 07:00')).toBeVisible();
});

test('saved hours open as they were typed, and blank fields mean always open', async ({ openAdmin }) => {
  await edit({ openingHours: [null, ...Array(6).fill(USUAL)] });
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Opening hours').tap();
  await expect(field(admin, 'Usual hours')).toHaveValue('07:00-21:00');
  await expect(field(admin, 'Monday')).toHaveValue('Closed');
  for (const label of ['Usual hours', 'Monday']) await field(admin, label).fill('');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Opening hours')).toContainText('Always open');
});

test('closed dates are added singly or as a run, and removed, whatever another admin or a lost reply does', async ({
  openAdmin,
}) => {
  const admin = await openAdmin({ viewport: { width: 390, height: 844 } });
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Closed dates').tap();
  const add = async (first: string, last = '') => {
    await field(admin, 'Date').fill(first);
    await field(admin, 'Last day, if more than one').fill(last);
    await button(admin, 'Add to the list').tap();
  };
  await add('2026-10-01');
  await expect(shown(admin, 'That day has passed')).toBeVisible();
  await add('2026-12-25', '2028-12-27');
  await expect(shown(admin, 'at most 366 closed dates')).toBeVisible();
  await add('2026-12-25', '2026-12-27');
  await add('2026-11-03');
  await expectAccessible(admin);

  await edit({ addClosedDates: ['2027-01-26'] });
  await dropNextReply(admin, '**/admin/stores/*');
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('alert').filter({ visible: true })).toBeVisible();
  await button(admin, 'Remove Tue 3 Nov').tap();
  // One that is picked and not added counts too.
  await field(admin, 'Date').fill('2027-01-01');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Closed dates')).toContainText('Fri 25 Dec to Sun 27 Dec, Fri 1 Jan 2027 and 1 more');
  const { closedDates } = await read('/store');
  expect(closedDates).toEqual(['2026-12-25', '2026-12-26', '2026-12-27', '2027-01-01', '2027-01-26']);
});

test('offline on a closed date, the tablet says so, stays quiet, and takes every kind of record', async ({
  clock,
  openTablet,
  openAdmin,
}) => {
  await edit({ openingHours: Array(7).fill(USUAL), closedDates: [THURSDAY, FRIDAY] });
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy')).toBeVisible();
  await tablet.context().setOffline(true);
  await clock.set('09:10', THURSDAY);
  await expect(shown(tablet, 'Opens Sat 31 Oct at 07:00')).toBeVisible();
  await tablet.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => void (sessionStorage.chimed = 'yes');
  });

  await button(tablet, 'Extra reading').tap();
  await logReading(tablet, 'Dairy', '9', 'Priya', 'Moved the stock');
  await clock.set('09:41', THURSDAY);
  await openTab(tablet, 'Cleaning');
  await expect(button(tablet, '1 recheck due. Dairy')).toBeVisible();
  await expect(row(tablet, 'Slicer, Not due')).toBeVisible();
  await markDone(tablet, 'Slicer');
  await signVisitorIn(tablet);
  await button(tablet, 'Done').tap();
  await openTab(tablet, 'Temperatures');
  await row(tablet, 'Recheck').tap();
  await tapKeys(tablet, '3');
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  await button(tablet, 'History').tap();
  await expect(shown(tablet, 'Closed all day')).toBeVisible();
  expect(await tablet.evaluate(() => sessionStorage.chimed)).toBeUndefined();

  await tablet.context().setOffline(false);
  const admin = await openAdmin();
  await expect(row(admin, 'Fremantle')).toContainText('Closed today');
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Records').tap();
  await expect(shown(admin, 'Closed all day')).toBeVisible();
  await expect
    .poll(async () => (await read(`/entries?date=${THURSDAY}`)).map(({ kind, setAside }) => [kind, setAside]).sort())
    .toEqual([
      ['cleaning', null],
      ['extra', null],
      ['extra', null],
    ]);
  await expect.poll(async () => (await read(`/day?date=${THURSDAY}`)).visits).toHaveLength(1);
});

test('a reading that was queued before the tablet heard of the closure reaches head office, and leaves no miss', async ({
  clock,
  openTablet,
}) => {
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy')).toBeVisible();
  await tablet.context().setOffline(true);
  await edit({ closedDates: [THURSDAY] });
  await clock.set('09:10', THURSDAY);
  await expect(shown(tablet, '23:00 yesterday')).toBeVisible();
  await logReading(tablet, 'Dairy', '3');
  await clock.set('22:30', THURSDAY);
  await expect(shown(tablet, '21:00')).toBeVisible();

  await tablet.context().setOffline(false);
  await expect(shown(tablet, 'Head office has kept it')).toBeVisible();
  await expect(shown(tablet, 'Store closed')).toBeVisible();
  await expect(shown(tablet, '21:00')).toBeHidden();
  expect(await read(`/entries?date=${THURSDAY}`)).toMatchObject([{ valueC: 3, setAside: 'not_scheduled' }]);
  expect((await read(`/day?date=${THURSDAY}`)).checks).toEqual([]);
});
