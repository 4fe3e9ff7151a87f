import type { LoggedEntry, LogItem, MissedMark } from '@storelog/domain/wire/log';

// What the log adds up to, worked out without the product's code.

type Logged<Kind> = Extract<LoggedEntry, { kind: Kind }>;

export const line = (...fields: unknown[]) => JSON.stringify(fields);

/** Of two with the same time, the later to arrive comes last. */
function inOrderOfTime<Item extends { at: number }>(items: Item[] = [], item: Item) {
  return [...items.filter(({ at }) => at <= item.at), item, ...items.filter(({ at }) => at > item.at)];
}

/** What later items say about earlier ones. */
function afterthoughtsIn(log: LogItem[]) {
  const marks = new Map<string, MissedMark>();
  const undone = new Set<string>();
  const corrections = new Map<string, Logged<'correction'>[]>();
  const reasons = new Map<string, Logged<'could_not_do'>[]>();
  for (const item of log) {
    if (item.kind === 'missed') marks.set(item.recordId, item);
    else if (item.refusal && item.refusal !== 'note_required') continue;
    else if (item.kind === 'undo') undone.add(item.of);
    else if (item.kind === 'correction') corrections.set(item.of, inOrderOfTime(corrections.get(item.of), item));
    else if (item.kind === 'could_not_do') reasons.set(item.recordId, inOrderOfTime(reasons.get(item.recordId), item));
  }
  return { marks, undone, corrections, reasons };
}

function measuredBy(reading: Logged<'reading' | 'extra'>, corrections: Logged<'correction'>[] = []) {
  const { unit } = reading;
  const steps = [reading, ...corrections];
  const unsafe = steps.map(({ valueC }) => !!unit && valueC !== null && (valueC < unit.minC || valueC > unit.maxC));
  const action = steps.findLast((step) => step.correctiveAction)?.correctiveAction;
  const changes = corrections.map(({ valueC }, index) => [steps[index].valueC, valueC]);
  return {
    fields: [steps.at(-1)!.valueC, reading.noReading, action, unsafe.at(-1), changes],
    count: unsafe.at(-1) ? 'outOfRange' : unsafe.includes(true) && 'corrected',
  };
}

/** Records by id, and a line for each set-aside entry and for each one that a day counts. */
export function replay(log: LogItem[]) {
  const { marks, undone, corrections, reasons } = afterthoughtsIn(log);
  const records = new Map<string, { isMissed: boolean; line: string }>();
  const setAside: string[] = [];
  const counted: string[] = [];
  for (const item of log) {
    if (item.kind === 'missed') continue;
    const { kind, recordId, submissionId, localDate } = item;
    // A correction that lacks its action changes the counts, but not the record.
    const changes = corrections.get(submissionId) ?? [];
    const allowed = changes.filter(({ refusal }) => !refusal);
    const [measured, counts] =
      kind === 'reading' || kind === 'extra' ? [measuredBy(item, allowed), measuredBy(item, changes)] : [];
    if (counts?.count) counted.push(line(localDate, counts.count));

    const competes = kind === 'reading' || kind === 'cleaning';
    const reason = competes && records.has(recordId) ? 'already_logged' : item.refusal;
    if (reason) {
      setAside.push(line(localDate, recordId, submissionId, reason));
      counted.push(line(localDate, 'setAside'));
    } else if (competes && !undone.has(submissionId)) {
      const fields = [submissionId, marks.has(recordId), item.staffName, item.at, ...(measured?.fields ?? [])];
      records.set(recordId, { isMissed: false, line: line(recordId, ...fields) });
      if (kind === 'reading') counted.push(line(item.period, item.noReading ? 'noReading' : 'done'));
    }
  }
  for (const [recordId, { slot, period }] of marks) {
    if (records.has(recordId)) continue;
    records.set(recordId, { isMissed: true, line: line(recordId, 'missed', reasons.get(recordId)?.at(-1)!.reason) });
    if (slot) counted.push(line(period, 'missed'));
  }
  return { records, setAside, counted, undone };
}
