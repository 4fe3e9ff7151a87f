import type { TaskPeriod } from '../cleaning';
import type { Slot } from '../schedule';
import { asAt, type Unit } from '../setup';
import type { Filing } from '../wire/log';

export function slotFiling({ id, storeId, localDate, checkTime, dueAt, windowEndsAt, ...unit }: Slot): Filing {
  const { unitId, unitName, unitType, minC, maxC } = unit;
  const slot = { checkTime, dueAt, windowEndsAt };
  return { storeId, period: localDate, recordId: id, unit: { unitId, unitName, unitType, minC, maxC }, slot };
}

export function slotIn({ recordId, storeId, period, unit, slot }: Filing): Slot | undefined {
  return unit && slot && Object.assign({ id: recordId, storeId, localDate: period }, unit, slot);
}

export function taskFiling({ id, storeId, periodKey, taskId, taskName, frequency }: TaskPeriod): Filing {
  return { storeId, period: periodKey, recordId: id, task: { taskId, taskName, frequency } };
}

export function unitAsAt(unit: Unit, instant: number): NonNullable<Filing['unit']> {
  const { name, type, minC, maxC } = asAt(unit.history, instant);
  return { unitId: unit.id, unitName: name, unitType: type, minC, maxC };
}
