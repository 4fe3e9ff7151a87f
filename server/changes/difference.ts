import { isDeepStrictEqual } from 'node:util';
import { LOGGED, type Change, type ChangedFields, type ChangeKind } from '@storelog/domain/wire/changes';

export type Difference = Pick<Change, 'before' | 'after'>;

type FieldName = keyof ChangedFields;

function only(fields: ChangedFields, names: FieldName[]): ChangedFields {
  return Object.fromEntries(names.flatMap((name) => (fields[name] === undefined ? [] : [[name, fields[name]]])));
}

/** A store keeps up to a year of closed dates, and an edit touches a few. */
function withOwnDates(fields: ChangedFields, other: ChangedFields): ChangedFields {
  const others = new Set(other.closedDates);
  return { ...fields, closedDates: fields.closedDates?.filter((date) => !others.has(date)) ?? [] };
}

/** The logged fields that differ. Null if an edit left them all as they were. */
export function differenceOf(kind: ChangeKind, { before, after }: Difference): Difference | null {
  const names = Object.keys(LOGGED[kind].shape) as FieldName[];
  if (!before || !after || names.length === 0) {
    return { before: before && only(before, names), after: after && only(after, names) };
  }
  const [was, is] = [withOwnDates(before, after), withOwnDates(after, before)];
  const changed = names.filter((name) => !isDeepStrictEqual(was[name] ?? null, is[name] ?? null));
  return changed.length > 0 ? { before: only(was, changed), after: only(is, changed) } : null;
}

/** Each field that has one value wherever it is given, and all the closed dates. */
export function sharedFields(all: (ChangedFields | null)[]): ChangedFields | null {
  const given = all.filter((fields) => fields !== null);
  if (given.length === 0) return null;
  const shared: ChangedFields = Object.assign({}, ...given);
  for (const name of Object.keys(shared) as FieldName[]) {
    if (name === 'closedDates') shared[name] = [...new Set(given.flatMap((fields) => fields[name] ?? []))].sort();
    else if (given.some((fields) => name in fields && !isDeepStrictEqual(fields[name], shared[name]))) {
      delete shared[name];
    }
  }
  return shared;
}
