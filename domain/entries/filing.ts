import type { TaskPeriod } from '../cleaning';
import type { Slot } from '../schedule';
import { asAt, storeDateAt, type StoreTimeline, type Unit } from '../setup';
import type { Entry } from '../wire/entries';
import type { Filing, Verdict } from '../wire/log';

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

type Place = Omit<Verdict, 'refusal'>;

/** Starts the `recordId` of an entry that begins a story of its own. */
export const OWN_STORY = 'entry.';

/** For an entry that is about no slot or period, and so begins a story of its own. */
export function ownFiling({ submissionId, at }: Entry, store: StoreTimeline): Place {
  const localDate = storeDateAt(store, at);
  return { storeId: store.id, period: localDate, recordId: OWN_STORY + submissionId, localDate };
}

/** For an entry that joins another's story. */
export function filingBeside({ storeId, period, recordId, unit, slot, task, localDate }: Place): Place {
  return { storeId, period, recordId, unit, slot, task, localDate };
}

export function unitAsAt(unit: Unit, instant: number): NonNullable<Filing['unit']> {
  const { name, type, minC, maxC } = asAt(unit.history, instant);
  return { unitId: unit.id, unitName: name, unitType: type, minC, maxC };
}
