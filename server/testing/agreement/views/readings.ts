import assert from 'node:assert/strict';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import type { Unit } from '../diary';
import { isIn, type Dates, type Facts } from '../facts';
import type { World } from '../world';
import { sameRows } from './compare';

/** As the store's own tablet asks. */
async function checkUnit(world: World, { diary, readings, checks }: Facts, unit: Unit, dates: Dates) {
  const path = `/units/${unit.id}/readings`;
  const shown: UnitReading[] = await world.read(path, { ...dates, with: 'missed' }, diary.token);
  const isHere = (each: { unit: Unit; date: string }) => each.unit === unit && isIn(each.date, dates);
  const taken = readings.filter(isHere).map((each) => ({ ...each, ...each.range, submissionId: each.id }));
  const columns = ['submissionId', 'at', 'valueC', 'noReading', 'outOfRange', 'minC', 'maxC'] as const;
  const rowOf = (each: UnitReading | (typeof taken)[number]) => columns.map((column) => each[column]);
  sameRows(
    path,
    shown.map((each) => (each.kind === 'missed' ? [each.recordId] : rowOf(each))),
    [...taken.map(rowOf), ...checks.filter((check) => isHere(check) && check.isMissed).map(({ id }) => [id])],
  );
  assert.ok(
    shown.slice(1).every(({ at }, index) => at >= shown[index].at),
    `${path} is not in order of time`,
  );
}

export async function checkReadings(world: World, dates: Dates) {
  for (const facts of world.facts()) {
    for (const unit of facts.diary.units) await checkUnit(world, facts, unit, dates);
    // A reading that is listed apart from its check is the one most easily lost at the end of a range.
    for (const { first, unit, date } of facts.readings) {
      if (first.kind === 'reading' && first.slot.date !== date)
        await checkUnit(world, facts, unit, { from: date, to: date });
    }
  }
}
