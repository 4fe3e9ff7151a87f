import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import cases from './fixtures/due-times.json';
import { slotsEndingBetween, slotsOn } from './schedule';
import { revised, storeDateAt, storeMidnight, storeTimeAt, storeZonesOn, withZoneOffsets } from './setup';
import { perth, sampleFridge, sampleStore, SEEDED } from './testing/samples';
import { DAY, HOUR, MINUTE, offsetsAround } from './time';

const NOW = perth('2027-03-01 09:30');

/** A store as sent by a server whose data gives `timeZone` the rules that ours gives `rulesOf`. */
function sentStore(timeZone, rulesOf, now = NOW) {
  return { ...sampleStore(timeZone), zoneOffsets: [{ timeZone, spans: offsetsAround(rulesOf, now).spans }] };
}

test("due times follow the server's offsets, not the device's, through every change of the clocks", () => {
  for (const { timeZone, localDate, checkTime, dueAt } of cases) {
    const store = sentStore('Asia/Tokyo', timeZone, Date.parse(dueAt) - 30 * DAY);
    assert.equal(slotsOn(store, [sampleFridge([checkTime])], localDate)[0].dueAt, Date.parse(dueAt));
  }
});

test('a tablet agrees with the server on the days that it caches and for 12 weeks offline', () => {
  const anyZone = fc.constantFrom('America/Vancouver', 'Africa/Casablanca', 'Australia/Lord_Howe', 'America/Santiago');
  const anyMinute = fc.integer({ min: (-28 * DAY) / MINUTE, max: (84 * DAY) / MINUTE });
  fc.assert(
    fc.property(anyZone, fc.nat(365), anyMinute, (zone, days, minutes) => {
      const sentAt = NOW + days * DAY;
      const at = sentAt + minutes * MINUTE;
      const seenBy = (store) => [
        storeDateAt(store, at),
        storeTimeAt(store, at),
        storeMidnight(store, storeDateAt(store, at)),
        slotsEndingBetween(store, [sampleFridge(['00:00', '02:30', '23:30'])], at - DAY, at),
      ];
      assert.deepEqual(seenBy(sentStore('Asia/Tokyo', zone, sentAt)), seenBy(sampleStore(zone)));
    }),
    SEEDED,
  );
});

test("outside the server's offsets, or with none, the device's own zone data is used", () => {
  const store = sentStore('Asia/Tokyo', 'Australia/Perth');
  const times = [-365, 0, 365].map((days) => storeTimeAt(store, NOW + days * DAY));
  assert.deepEqual(times, ['10:30', '09:30', '10:30']);
  assert.equal(storeTimeAt(sampleStore('Asia/Tokyo'), NOW), '10:30');
});

test('a zone that the device has never heard of works on any day', () => {
  const store = sentStore('Australia/Newer', 'Australia/Perth');
  for (const days of [-365, 0, 365]) assert.equal(storeTimeAt(store, NOW + days * DAY), '09:30');
});

test('a store is sent with the offsets of each zone that it has had, split where the clocks change', () => {
  const moved = sampleStore('Australia/Perth', [
    [NOW - DAY, { timeZone: 'Australia/Lord_Howe' }],
    [NOW, { active: false }],
  ]);
  const [before, after, ...others] = withZoneOffsets(moved, NOW).zoneOffsets;
  assert.deepEqual([before.timeZone, after.timeZone, others], ['Australia/Perth', 'Australia/Lord_Howe', []]);
  const [summer, winter] = after.spans;
  const changeAt = Date.parse('2027-04-04T02:00+11:00');
  assert.deepEqual(
    [summer.offsetMs, summer.until, winter.from, winter.offsetMs],
    [11 * HOUR, changeAt, changeAt, 10.5 * HOUR],
  );
});

test('an edit adds a revision only if a setting differs, however alike the two print', () => {
  const revisions = (first, second) => revised(revised([], { value: first }, 1), { value: second }, 2).length;
  assert.equal(revisions([['07:00', '21:00'], null], [['07:00', '21:00'], null]), 1);
  assert.equal(revisions({ opens: '07:00' }, { opens: '08:00' }), 2);
  assert.equal(revisions([], [null]), 2);
  assert.equal(revisions(null, 'null'), 2);
});

test('a date has the zone that the store had on it, and the day of a change has both', () => {
  const store = sampleStore('Australia/Perth', [
    [perth('2027-01-15 12:00'), { timeZone: 'Australia/Sydney' }],
    [perth('2027-01-16 12:00'), { active: false }],
  ]);
  assert.deepEqual(
    ['2027-01-14', '2027-01-15', '2027-01-16'].map((date) => storeZonesOn(store, date)),
    [['Australia/Perth'], ['Australia/Perth', 'Australia/Sydney'], ['Australia/Sydney']],
  );
});
