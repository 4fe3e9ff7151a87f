import { DAY, localDateAt, MINUTE } from '@storelog/domain/time';
import { unitAt, type Deed, type Diary, type Measured, type Period, type Range, type Told, type Unit } from './diary';

export const LEEWAY = 5 * MINUTE;

export function isOutside(valueC: number | null, { minC, maxC }: Range) {
  return valueC !== null && (valueC < minC || valueC > maxC);
}

function isInWindow(at: number, opensAt: number, closesAt: number) {
  return opensAt - LEEWAY <= at && at < closesAt + LEEWAY;
}

/** No series lasts 14 days, so any earlier range excuses the note. */
function lacksNote({ valueC, noReading, correctiveAction }: Measured, unit: Unit, instant: number) {
  const ranges = unit.history.slice(0, unit.history.indexOf(unitAt(unit, instant)) + 1);
  return !correctiveAction && (noReading === 'out_of_order' || ranges.every((range) => isOutside(valueC, range)));
}

function firstOf(refusals: Record<string, boolean>) {
  return Object.keys(refusals).find((refusal) => refusals[refusal]) ?? null;
}

function periodVerdict({ startsAt, endsAt }: Period, at: number, zone: string) {
  if (!isInWindow(at, startsAt, endsAt)) return { date: localDateAt(zone, at), refusal: 'outside_window' };
  return { date: localDateAt(zone, Math.min(Math.max(at, startsAt), endsAt - 1)), refusal: null };
}

function verdictOn(deed: Deed, zone: string): Pick<Told, 'date' | 'refusal' | 'range'> {
  const { at } = deed;
  const date = localDateAt(zone, at);
  switch (deed.kind) {
    case 'reading': {
      const { slot, unit } = deed;
      const { archived } = unitAt(unit, slot.dueAt);
      const refusal = firstOf({
        not_scheduled: archived,
        outside_window: !isInWindow(at, slot.dueAt, slot.endsAt),
        note_required: lacksNote(deed, unit, slot.dueAt),
      });
      const range = unitAt(unit, archived ? at : slot.dueAt);
      return { date: refusal && date < slot.date ? date : slot.date, refusal, range };
    }
    case 'extra': {
      const range = unitAt(deed.unit, at);
      const refusal = firstOf({ not_scheduled: range.archived, note_required: lacksNote(deed, deed.unit, at) });
      return { date, refusal, range };
    }
    case 'correction': {
      const { of } = deed;
      if (of?.kind !== 'reading' && of?.kind !== 'extra') return { date, refusal: 'not_found' };
      const isOfSlot = of.kind === 'reading' && of.refusal !== 'not_scheduled';
      const refusal = firstOf({
        not_scheduled: of.valueC === null,
        outside_window: !isInWindow(at, of.at, of.at + DAY),
        note_required: lacksNote(deed, of.unit, isOfSlot ? of.slot.dueAt : of.at),
      });
      return { date: of.date, refusal, range: of.range };
    }
    case 'undo':
      return deed.of?.kind === 'cleaning' ? periodVerdict(deed.of.period, at, zone) : { date, refusal: 'not_found' };
    default:
      return periodVerdict(deed.period, at, zone);
  }
}

/** An entry is judged once, as it arrives. */
export function arrive(diary: Diary, deed: Deed) {
  diary.told.push({ ...deed, ...verdictOn(deed, diary.zone) });
}
