import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chimeAt } from './chime';
import { storeDateAt, storeTimeAt } from './setup';
import { perth, sampleStore, SEEDED } from './testing/samples';
import { HOUR, MINUTE } from './time';

const store = sampleStore();
const at = (time, date = '2027-01-15') => perth(`${date} ${time}`);
const check = (dueAt, loggedAt = Infinity) => ({ dueAt, windowEndsAt: dueAt + HOUR, loggedAt });
const recheck = (dueAt, loggedAt = Infinity) => ({ dueAt, windowEndsAt: Infinity, loggedAt });
const everyMinute = (from, to) => Array.from({ length: (to - from) / MINUTE + 1 }, (_, index) => from + index * MINUTE);
const isDueAt = (now) => (work) => work.dueAt <= now && now < Math.min(work.windowEndsAt, work.loggedAt);

/** Those of the times at which it sounds. The tablet restarts between each and the next. */
function chimes(times, { checks = [], rechecks = [], mutedOn = null }) {
  let disk = JSON.stringify({ heard: [], mutedOn });
  return times.filter((now) => {
    const unlogged = { checks: checks.filter(isDueAt(now)), rechecks: rechecks.filter(isDueAt(now)) };
    const { sounds, memory } = chimeAt(now, storeDateAt(store, now), unlogged, JSON.parse(disk));
    disk = JSON.stringify(memory);
    return sounds.length > 0;
  });
}

const chimeTimes = (times, day) => chimes(times, day).map((now) => storeTimeAt(store, now));
const morning = everyMinute(at('08:00'), at('12:00'));

test('a round chimes once as it falls due, and once more 10 minutes before it closes on an unlogged check', () => {
  const checks = [check(at('09:00'), at('09:05')), check(at('09:00')), check(at('09:00'))];
  assert.deepEqual(chimeTimes(morning, { checks }), ['09:00', '09:50']);
});

test('a finished round has no last call, and a recheck that was taken early no chime', () => {
  const rechecks = [recheck(at('09:35'), at('09:30')), recheck(at('10:00'))];
  assert.deepEqual(chimeTimes(morning, { checks: [check(at('09:00'), at('09:49'))], rechecks }), ['09:00', '10:00']);
});

test('a mute ends at the store’s midnight, and what it silenced is not made up for', () => {
  const night = everyMinute(at('23:00'), at('01:00', '2027-01-16'));
  assert.deepEqual(chimeTimes(night, { checks: [check(at('23:30'))], mutedOn: '2027-01-15' }), ['00:20']);
});

test('a clock that is put back a little repeats nothing, and one that ran far ahead silences nothing', () => {
  const day = { checks: [check(at('09:00')), check(at('13:00'))] };
  const times = ['09:01', '08:58', '09:00', '13:55', '09:10', '13:00', '13:50'].map((time) => at(time));
  assert.deepEqual(chimeTimes(times, day), ['09:01', '13:55', '13:00', '13:50']);
});

test('a recheck that waits through hundreds of rounds chimes once', () => {
  const checks = Array.from({ length: 300 }, (_, index) => check(at('09:00') + index * HOUR));
  const times = [at('08:30'), ...checks.flatMap(({ dueAt }) => [dueAt, dueAt + MINUTE])];
  assert.equal(chimes(times, { checks, rechecks: [recheck(at('08:30'))] }).length, 301);
});

const anyTime = fc.integer({ min: 0, max: 240 }).map((minutes) => morning[minutes]);
const anyWork = (make) =>
  fc.array(
    fc.tuple(anyTime, fc.option(anyTime, { nil: Infinity })).map((times) => make(...times)),
    { maxLength: 6 },
  );
const anyDay = fc.record({ checks: anyWork(check), rechecks: anyWork(recheck) });

/** Whether something that is unlogged at `now` fell due, or had its last call, since `since`. */
function hasNews({ checks, rechecks }, since, now) {
  const cameSince = (moment) => since < moment && moment <= now;
  return (
    [...checks, ...rechecks].filter(isDueAt(now)).some(({ dueAt }) => cameSince(dueAt)) ||
    checks.filter(isDueAt(now)).some(({ dueAt }) => cameSince(dueAt + 50 * MINUTE))
  );
}

test('however a tablet sleeps and restarts, it chimes exactly when unlogged work has a moment since it last looked', () => {
  const anyWaking = fc.oneof(fc.constant(morning), fc.subarray(morning), fc.subarray(morning, { maxLength: 8 }));
  fc.assert(
    fc.property(anyDay, anyWaking, (day, times) => {
      const expected = times.filter((now, index) => hasNews(day, times[index - 1] ?? 0, now));
      assert.deepEqual(chimes(times, day), expected);
    }),
    SEEDED,
  );
});

test('however the clock jumps, a jump brings one chime at most, only with work due, and none while muted', () => {
  fc.assert(
    fc.property(anyDay, fc.array(anyTime, { maxLength: 30 }), (day, jumps) => {
      const times = jumps.flatMap((now) => [now, now + 1, now + 2]);
      for (const now of chimes(times, day)) assert.ok(jumps.includes(now) && hasNews(day, 0, now));
      assert.deepEqual(chimes(times, { ...day, mutedOn: '2027-01-15' }), []);
    }),
    SEEDED,
  );
});
