import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import type { LogItem } from '@storelog/domain/wire/log';
import type { World } from '../world';
import { differences } from './compare';
import { queriesOf, readEach } from './read';
import { line, replay } from './replay';

const COUNTS = ['done', 'missed', 'noReading', 'outOfRange', 'corrected', 'setAside'] as const;

function lineFor(record: TempCheck | CleaningRecord) {
  const { id, submissionId, wasMissed } = record;
  if (record.status === 'missed') return line(id, 'missed', 'reason' in record ? record.reason : null);
  if ('taskId' in record) return line(id, submissionId, wasMissed, record.doneBy, record.doneAt);
  const { staffName, loggedAt, valueC, noReading, correctiveAction, outOfRange } = record;
  const changes = record.corrections.map(({ fromC, toC }) => [fromC, toC]);
  return line(
    id,
    submissionId,
    wasMissed,
    staffName,
    loggedAt,
    valueC,
    noReading,
    correctiveAction,
    outOfRange,
    changes,
  );
}

/** Head office's records, set-aside lists and counts must be what the log gives. */
export async function auditRecords(world: World, log: LogItem[]) {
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
      [...replayed.records.values()].map((record) => record.line),
      records.map(lineFor),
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
