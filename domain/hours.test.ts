import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, datesFrom } from './calendar';
import { isOwed, periodOf } from './cleaning';
import { closureAt, isClosedDay, isClosedNow } from './hours';
import { closedDaysText, openingHoursText } from './hoursWording';
import { slotsOn } from './schedule';
import { editedStore } from './storeEdits';
import { perth, sampleFridge, sampleStore, sampleTask } from './testing/samples';
import { hoursAsTyped, splitHours, unclearTimeIn } from './typedHours';
import { dayHoursRule } from './wire/hours';

const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = datesFrom('2027-01-15', '2027-01-18');
const at = (time, date = FRIDAY) => perth(`${date} ${time}`);
const openingHours = [...Array(6).fill(['07:00', '21:00']), null];
const storeWith = (first, edits = [], madeAt?) => sampleStore('Australia/Perth', edits, first, madeAt);

const fridge = sampleFridge(['06:59', '07:00', '13:00', '21:00', '21:01']);
const timesOn = (store, date) => slotsOn(store, [fridge], date).map(({ checkTime }) => checkTime);

/** Whether that date's daily and weekly tasks are owed. */
function cleaningOn(store, date) {
  return [sampleTask(null), sampleTask(1)].map((task) => isOwed(store, task, periodOf(store, task.frequency, date)));
}

test('a check is owed within its date’s hours, both ends included, unless the date is closed', () => {
  const store = storeWith({ openingHours, closedDates: [SATURDAY] });
  assert.deepEqual(
    [FRIDAY, SATURDAY, SUNDAY].map((date) => timesOn(store, date)),
    [['07:00', '13:00', '21:00'], [], []],
  );
});

test('closing today, or a day that has passed, and opening it again, changes only the checks to come', () => {
  const store = storeWith({}, [
    [at('07:30'), { closedDates: ['2027-01-14', FRIDAY] }],
    [at('13:30'), { removeClosedDates: [FRIDAY] }],
  ]);
  assert.deepEqual(timesOn(store, FRIDAY), ['06:59', '07:00', '21:00', '21:01']);
  assert.deepEqual(timesOn(store, '2027-01-14'), fridge.checkTimes);
  assert.deepEqual([isClosedDay(store, '2027-01-14'), isClosedDay(store, FRIDAY)], [false, true]);
});

test('closing at night excuses neither that day’s cleaning nor that week’s, however it is done', () => {
  for (const closing of [
    { active: false },
    { closedDates: [FRIDAY, SATURDAY] },
    { openingHours: Array(7).fill(null) },
  ]) {
    const store = storeWith({}, [[at('22:00'), closing]]);
    assert.deepEqual(cleaningOn(store, FRIDAY), [true, true]);
    assert.deepEqual(cleaningOn(store, SATURDAY), [false, true]);
  }
});

test('opening at night owes nothing for that day or week', () => {
  const store = storeWith({ active: false }, [[at('22:00', SUNDAY), { active: true }]]);
  assert.deepEqual(cleaningOn(store, SUNDAY), [false, false]);
  assert.deepEqual(cleaningOn(store, MONDAY), [true, true]);
});

test('a store that was made after noon counts as it was made, and the days before it count for nothing', () => {
  assert.deepEqual(cleaningOn(storeWith({}, [], at('15:00', SUNDAY)), SUNDAY), [true, true]);
  const closedOnSundays = storeWith({ openingHours }, [], at('15:00', SUNDAY));
  assert.deepEqual(cleaningOn(closedOnSundays, SUNDAY), [false, false]);
  assert.equal(isClosedDay(closedOnSundays, addDays(SUNDAY, -7)), false);
});

test('a closed store knows when it next opens', () => {
  const store = storeWith({ openingHours, closedDates: [SATURDAY] });
  assert.deepEqual(
    ['06:59', '07:00', '21:00', '21:01'].map((time) => isClosedNow(store, at(time))),
    [true, false, false, true],
  );
  assert.deepEqual(closureAt(store, at('06:00'))!.until, { date: FRIDAY, time: '07:00' });
  assert.deepEqual(closureAt(store, at('21:01'))!.until, { date: MONDAY, time: '07:00' });
  assert.equal(closureAt(storeWith({ active: false }), at('06:00'))!.until, null);
  assert.equal(closureAt(storeWith({ openingHours: Array(7).fill(null) }), at('06:00'))!.until, null);
});

test('twenty years of monthly closures stay small, and none is forgotten when the list is full', () => {
  let store = storeWith({ openingHours });
  const firsts = Array.from({ length: 240 }, (_, month) => addDays(MONDAY, month * 28));
  for (const first of firsts) {
    store = editedStore(store, { addClosedDates: [first, addDays(first, 1)] }, at('09:00', addDays(first, -3)));
  }
  assert.equal(store.closedDates!.length, 366);
  assert.ok(firsts.every((first) => isClosedDay(store, first) && !isClosedDay(store, addDays(first, 2))));
  assert.ok(JSON.stringify(store).length < 80_000);
});

test('hours are read as people type them', () => {
  const read = (text) => dayHoursRule.parse(splitHours(text));
  for (const text of [
    '7am-9pm',
    '7 AM to 9 p.m.',
    '0700–2100',
    '7.00 - 21.00',
    '7 21',
    'from 7 till 9pm',
    '７：００～２１：００',
  ])
    assert.deepEqual(read(text), ['07:00', '21:00'], text);
  for (const text of ['24 hours', '24h', 'Open all day', '00:00-24:00', '0000-0000', 'midnight to midnight'])
    assert.deepEqual(read(text), ['00:00', '23:59'], text);
  assert.deepEqual(read('12 noon-12am'), ['12:00', '23:59']);
  assert.equal(read(' CLOSED '), null);
  assert.equal(splitHours('9-12, 14-18'), undefined);
  assert.throws(() => read('7am-1am'), /past midnight/);
  assert.throws(() => read('7am-25'), /“25” is not a time/);
});

test('a time that could be am or pm is asked about, and saved hours never are', () => {
  assert.deepEqual(
    ['6-22', '7-9', '9-10:30', '9-12', '7-21', '06:00-09:00'].map((text) => unclearTimeIn(splitHours(text)!)),
    [0, 1, 1, 1, -1, -1],
  );
  for (const closes of ['09:00', '10:30', '12:00', '21:00', '23:59']) {
    const times = splitHours(hoursAsTyped(['05:00', closes]))!;
    assert.deepEqual([unclearTimeIn(times), dayHoursRule.parse(times)], [-1, ['05:00', closes]]);
  }
});

test('hours and closed days are told in few words', () => {
  assert.equal(openingHoursText(openingHours), 'Mon–Sat 07:00 to 21:00, Sun closed');
  assert.equal(openingHoursText(Array(7).fill(['06:00', '23:59'])), 'Every day 06:00 to midnight');
  const store = storeWith({ openingHours, closedDates: [SATURDAY, MONDAY, '2027-01-26'] });
  assert.equal(
    closedDaysText(store, { from: '2027-01-01', to: '2027-01-31' }, String),
    'Sundays, 2027-01-16 to 2027-01-18, 2027-01-26',
  );
});
