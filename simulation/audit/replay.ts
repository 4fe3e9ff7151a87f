import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import type { LogItem } from '@storelog/domain/wire/log';
import type { World } from '../world';
import { differences } from './compare';
import { queriesOf, readEach } from './read';

const COUNTS = ['done', 'missed', 'outOfRange', 'setAside'] as const;

const line = (...fields: unknown[]) => JSON.stringify(fields);

function isUnsafe(item: LogItem) {
  return item.kind === 'reading' && !!item.unit && (item.valueC < item.unit.minC || item.valueC > item.unit.maxC);
}

/** One pass over the log in order of arrival, without the product's code. */
export function replay(log: LogItem[]) {
  const standing = new Map<string, LogItem>();
  const marked = new Set<string>();
  const setAside: string[] = [];
  const counted: string[] = [];
  for (const item of log) {
    const { recordId } = item;
    if (item.kind === 'missed') {
      marked.add(recordId);
      if (!standing.has(recordId)) standing.set(recordId, item);
      continue;
    }
    const isSecond = (standing.get(recordId)?.kind ?? 'missed') !== 'missed';
    const reason = isSecond ? 'already_logged' : item.refusal;
    if (isUnsafe(item)) counted.push(line(item.localDate, 'outOfRange'));
    if (reason) {
      setAside.push(line(item.localDate, recordId, item.submissionId, reason));
      counted.push(line(item.localDate, 'setAside'));
    } else standing.set(recordId, item);
  }
  for (const { kind, slot, period } of standing.values()) {
    if (slot) counted.push(line(period, kind === 'missed' ? 'missed' : 'done'));
  }
  return { standing, marked, setAside, counted };
}

function replayedRecord(item: LogItem, wasMarked: boolean) {
  if (item.kind === 'missed') return line(item.recordId, 'missed');
  const measured = item.kind === 'reading' ? [item.valueC, item.correctiveAction, isUnsafe(item)] : [];
  return line(item.recordId, item.submissionId, wasMarked, item.staffName, item.at, ...measured);
}

function servedRecord(record: TempCheck | CleaningRecord) {
  if (record.status === 'missed') return line(record.id, 'missed');
  const entered =
    'unitId' in record
      ? [record.staffName, record.loggedAt, record.valueC, record.correctiveAction, record.outOfRange]
      : [record.doneBy, record.doneAt];
  return line(record.id, record.submissionId, record.wasMissed, ...entered);
}

/** Head office's records, set-aside lists and counts must be what the log gives. */
export async function auditReplay(world: World, log: LogItem[]) {
  const pages = await queriesOf(world).selectFrom('pages').selectAll().execute();
  const periods = log.flatMap((item) => (item.kind === 'missed' ? item.period : [item.period, item.localDate]));
  const dates = periods.filter((period) => !period.includes('W'));
  const records = [
    ...(await readEach<TempCheck>(world, '/checks?date', dates)),
    ...(await readEach<CleaningRecord>(world, '/cleaning?period', periods)),
  ];
  const setAside = await readEach<SetAsideEntry>(world, '/admin/set-aside?date', dates);
  for (const { reason } of setAside) world.count(`set aside: ${reason}`);
  for (const { status, wasMissed, clockCorrectionMs } of records) {
    if (status === 'missed') world.count('missed record');
    if (wasMissed) world.count('missed record replaced');
    if (clockCorrectionMs) world.count('time corrected');
  }

  const replayed = replay(log);
  const wrong = {
    Records: differences(
      [...replayed.standing].map(([id, item]) => replayedRecord(item, replayed.marked.has(id))),
      records.map(servedRecord),
    ),
    'Set-aside lists': differences(
      replayed.setAside,
      setAside.map(({ localDate, recordId, sent, reason }) => line(localDate, recordId, sent.submissionId, reason)),
    ),
    Counts: differences(
      replayed.counted,
      pages.flatMap((page) => COUNTS.flatMap((count) => Array(page[count]).fill(line(page.period, count)))),
    ),
  };
  return Object.entries(wrong).flatMap(([part, all]) => all.map((one) => `${part} differ from the log: ${one}`));
}
