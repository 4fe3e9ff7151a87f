import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { addDays } from './calendar';
import cases from './fixtures/due-times.json';
import { SEEDED } from './testing/samples';
import { instantOf, knownTimeZone, localDateAt, localTimeAt, MINUTE } from './time';

for (const deviceZone of ['UTC', 'Australia/Sydney', 'America/Los_Angeles']) {
  test(`due times and week keys hold on a device set to ${deviceZone}`, () => {
    const script = require.resolve('./testing/print-due-times.ts');
    const printed = execFileSync(process.execPath, [require.resolve('tsx/cli'), script], {
      env: { ...process.env, TZ: deviceZone },
      encoding: 'utf8',
    });
    assert.deepEqual(JSON.parse(printed), {
      deviceZone,
      dueAts: cases.map((row) => Date.parse(row.dueAt)),
      weekKeys: ['2026-W53', '2027-W01'],
    });
  });
}

test('a time falls due at the first minute at which the wall clock reads it or later', () => {
  const clockChanges = [
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
  ];
  fc.assert(
    fc.property(fc.constantFrom(...clockChanges), fc.integer({ min: -120, max: 240 }), ([zone, day], minutes) => {
      const date = addDays(day, minutes < 0 ? -1 : 0);
      const time = new Date(minutes * MINUTE).toISOString().slice(11, 16);
      const wallClock = (at) => `${localDateAt(zone, at)} ${localTimeAt(zone, at)}`;
      const dueAt = instantOf(zone, date, time);
      assert.ok(wallClock(dueAt) >= `${date} ${time}`);
      for (let back = 1; back <= 90; back++) assert.ok(wallClock(dueAt - back * MINUTE) < `${date} ${time}`);
    }),
    SEEDED,
  );
});

test('a zone is known by its name in any case, and never by a bare offset', () => {
  assert.equal(knownTimeZone('australia/perth'), 'Australia/Perth');
  for (const name of ['+08:00', 'Perth', '']) assert.equal(knownTimeZone(name), null);
});
