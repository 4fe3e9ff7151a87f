import { groupedBy } from '../lists';
import { parseSlotId } from '../schedule';
import { storeZonesOn, type Store } from '../setup';
import type { VisitPublic } from '../visits';
import type { AttentionItem, AttentionKind, ItemOf } from '../wire/attention';
import { timesOf, type MissedCheck, type Trouble } from './trouble';

/** What an item shows that can change without its trouble changing. */
export interface Surroundings {
  store: Store;
  lastHeardAt: number | null;
  visits: Map<string, VisitPublic>;
}

type ReviewFields = keyof Pick<AttentionItem, 'id' | 'review' | 'earlierReviews' | 'mark'>;
type Shown = { [Kind in AttentionKind]: Omit<ItemOf<Kind>, ReviewFields> }[AttentionKind];

function unitsIn(checks: MissedCheck[]): ItemOf<'missed_checks'>['units'] {
  const slots = checks.map(({ recordId, unitName }) => ({ ...parseSlotId(recordId)!, unitName }));
  return [...groupedBy(slots, ({ unitId }) => unitId)].map(([unitId, own]) => ({
    unitId,
    unitName: own.at(-1)!.unitName,
    checkTimes: own.map(({ checkTime }) => checkTime),
  }));
}

/** An item as head office reads it, but for its reviews. */
export function shownTrouble(trouble: Trouble, { store, lastHeardAt, visits }: Surroundings, now: number): Shown {
  const { storeId, date } = trouble;
  const times = timesOf(trouble);
  const timeZone = storeZonesOn(store, date).at(-1)!;
  const item = { storeId, storeName: store.name, timeZone, date, at: times[0], count: times.length, urgent: false };
  switch (trouble.kind) {
    case 'unsafe': {
      const { kind, unit, readings, endedBy } = trouble;
      const urgency = trouble.urgency && trouble.urgency.from <= now ? trouble.urgency.why : null;
      return { kind, ...item, urgent: urgency !== null, unit, readings, endedBy, urgency };
    }
    case 'no_reading':
      return { kind: trouble.kind, ...item, unit: trouble.unit, readings: trouble.readings };
    case 'missed_checks':
      return { kind: trouble.kind, ...item, units: unitsIn(trouble.causes), lastHeardAt };
    case 'missed_cleaning':
      return { kind: trouble.kind, ...item, tasks: trouble.causes.map(({ at, ...task }) => task) };
    case 'set_aside':
      return { kind: trouble.kind, ...item, entries: trouble.causes };
    case 'expired_card': {
      const { id, name, company, visitorType, inAt, erased } = visits.get(trouble.visitId)!;
      return { kind: trouble.kind, ...item, visit: { id, name, company, visitorType, inAt, erased } };
    }
  }
}
