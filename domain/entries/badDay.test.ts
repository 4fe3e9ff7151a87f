import assert from 'node:assert/strict';
import { test } from 'node:test';
import { perth, sampleCleaning, sampleFridge, sampleReading, sampleSetup } from '../testing/samples';
import { DAY, MINUTE } from '../time';
import { countedIn } from './counts';
import { checkOf, cleaningOf, countedReadingsIn, entriesIn } from './story';
import { rechecksOf } from './unsafeRuns';
import { asQueued } from './verdict';

const at = (time) => perth(`2027-01-15 ${time}`);
const setup = sampleSetup();
const ACTION = { correctiveAction: 'Moved the stock' };

const reading = (valueC, time, more = {}) => asQueued(sampleReading(valueC, at(time), more), setup);
const extra = (valueC, time, more = {}) => reading(valueC, time, { kind: 'extra', unitId: 'dairy', ...more });
const none = (noReading, time) => extra(null, time, { noReading, ...ACTION });
const done = (time) => asQueued(sampleCleaning('2027-01-15', at(time)), setup);

function about(named, kind, instant, more = {}) {
  const { submissionId, deviceId } = sampleReading(0, instant);
  return asQueued(
    { kind, submissionId, deviceId, staffName: 'Lee', at: instant, of: named.submissionId, ...more },
    setup,
    named,
  );
}

const correction = (named, valueC, instant, more = {}) =>
  about(named, 'correction', instant, { valueC, correctiveAction: null, reason: 'Typing mistake', ...more });

test('of the No readings, only out of order needs a corrective action', () => {
  const refusals = ['defrost', 'not_in_use', 'out_of_order'].map(
    (noReading) => reading(null, '09:30', { noReading }).refusal,
  );
  assert.deepEqual(refusals, [null, null, 'note_required']);
  const check = checkOf([reading(null, '09:30', { noReading: 'defrost' })]);
  assert.deepEqual([check.status, check.valueC, check.noReading, check.outOfRange], ['done', null, 'defrost', false]);
});

test('an extra reading is allowed at any time for a unit in use, and makes no record', () => {
  assert.deepEqual(
    [extra(4, '03:00').refusal, extra(9, '03:00').refusal, checkOf([extra(4, '09:30')])],
    [null, 'note_required', undefined],
  );
  const archived = sampleSetup([sampleFridge(['09:00'], [[at('02:00'), { archived: true }]])]);
  assert.equal(asQueued(extra(4, '03:00'), archived).refusal, 'not_scheduled');
});

test('the latest correction by its own time gives the value, and who took the reading and when stay', () => {
  const first = reading(45, '09:10', ACTION);
  const story = [first, correction(first, 4.4, at('12:00')), correction(first, 4.5, at('09:20'))];
  const { valueC, outOfRange, staffName, loggedAt, corrections } = checkOf(story);
  assert.deepEqual([valueC, outOfRange, staffName, loggedAt], [4.4, false, 'Mei', at('09:10')]);
  assert.deepEqual(corrections, [
    { fromC: 45, toC: 4.5, reason: 'Typing mistake', staffName: 'Lee', at: at('09:20') },
    { fromC: 4.5, toC: 4.4, reason: 'Typing mistake', staffName: 'Lee', at: at('12:00') },
  ]);
  assert.deepEqual(
    countedIn(story).map(([, count]) => count),
    ['done', 'corrected'],
  );
});

test('a correction is for a value, within 24 hours, and needs its own action if it is out of range', () => {
  const first = reading(9, '09:10', ACTION);
  const refusals = [
    correction(first, 4, first.at + DAY),
    correction(first, 4, first.at + DAY + 5 * MINUTE),
    correction(first, 8, at('09:20')),
    correction(reading(null, '09:10', { noReading: 'defrost' }), 4, at('09:20')),
    correction(correction(first, 4, at('09:15')), 3, at('09:20')),
    correction(done('09:10'), 4, at('09:20')),
  ].map(({ refusal }) => refusal);
  assert.deepEqual(refusals, [
    null,
    'outside_window',
    'note_required',
    'not_scheduled',
    'not_scheduled',
    'not_scheduled',
  ]);
  assert.equal(checkOf([first, correction(first, 8, at('09:20'))]).valueC, 9);
});

test('a corrected reading that was set aside stays set aside', () => {
  const late = reading(9, '11:00', ACTION);
  const story = [late, correction(late, 4, at('11:05'))];
  assert.deepEqual(
    [checkOf(story), entriesIn(story).map(({ setAside }) => setAside)],
    [undefined, ['outside_window', null]],
  );
});

test('an undone task is to do again, and can be undone only inside its period', () => {
  const [first, again] = [done('09:00'), done('15:00')];
  const undo = about(first, 'undo', at('09:01'));
  assert.equal(cleaningOf([first, undo]), undefined);
  assert.equal(cleaningOf([first, undo, again]).doneAt, at('15:00'));
  assert.equal(cleaningOf([first, again, undo]).doneAt, at('15:00'), 'the second entry steps forward');
  assert.equal(cleaningOf([first, about(first, 'undo', at('09:00') + DAY)]).doneAt, at('09:00'));
});

test('a unit needs a recheck from an unsafe reading until a safe one, or until it is out of use', () => {
  const dueAfter = (...items) => rechecksOf(setup.units, countedReadingsIn(items)).map(({ dueAt }) => dueAt);
  const warm = reading(9, '09:10', ACTION);
  assert.deepEqual(dueAfter(warm), [at('09:40')]);
  assert.deepEqual(dueAfter(extra(11, '09:45', ACTION), warm), [at('10:15')]);
  assert.deepEqual(dueAfter(warm, none('defrost', '09:30')), [at('10:00')]);
  assert.deepEqual(dueAfter(extra(4, '09:05'), reading(9, '09:10')), [at('09:40')], 'though it was set aside');
  assert.deepEqual(dueAfter(none('out_of_order', '09:00'), warm), [at('09:40')]);
  for (const ending of [
    extra(4, '09:30'),
    none('not_in_use', '09:30'),
    none('out_of_order', '09:30'),
    correction(warm, 4, at('11:00')),
  ]) {
    assert.deepEqual(dueAfter(warm, ending), []);
  }
  assert.deepEqual(dueAfter(none('defrost', '09:30')), []);
});

test('a correction to an unsafe value that never got its action leaves the record, but counts and needs a recheck', () => {
  const first = reading(4, '09:10');
  const story = [first, correction(first, 11, at('09:20'))];
  const outcome = (items) => [
    checkOf(items).valueC,
    countedIn(items).map(([, count]) => count),
    rechecksOf(setup.units, countedReadingsIn(items)).map(({ run }) => run[0].valueC),
  ];
  assert.deepEqual(outcome(story), [4, ['done', 'outOfRange', 'setAside'], [11]]);
  const mended = [...story, correction(first, 1.1, at('10:00'))];
  assert.deepEqual(outcome(mended), [1.1, ['done', 'corrected', 'setAside'], []]);
});
