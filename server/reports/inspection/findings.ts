import { setImmediate as nextTurn } from 'node:timers/promises';
import { NO_COUNTS, totalOf, type Counts } from '@storelog/domain/entries/counts';
import { groupedBy } from '@storelog/domain/lists';
import type { VisitPublic } from '@storelog/domain/visits';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import type { Queries } from '../../database/tables';
import { Refusal } from '../../http/Refusal';
import { arrivalRows } from './arrivals';
import { taskCellOf, type TaskCell } from './cleaning';
import { daysOf } from './day';
import { exceptionRows } from './exceptions';
import type { Html } from './markup';
import { readingCellOf, type ReadingCell } from './readingCell';
import type { Scope } from './scope';

interface UnitFindings {
  counts: Counts;
  cells: ReadingCell[];
}

/** All that a report prints. It comes from one reading of the log, so the parts agree while entries go on arriving. */
export interface Findings {
  counts: Counts;
  /** By id, those that have a reading or a miss. */
  units: Map<string, UnitFindings>;
  exceptions: Html[];
  arrivals: Html[];
  cleaning: TaskCell[];
  visits: VisitPublic[];
  staffNames: Set<string>;
}

/** A day at a time, keeping only what is printed, so that a year neither fills the memory nor holds up other requests. */
export async function findingsOf(
  queries: Queries,
  scope: Scope,
  attention: AttentionItem[],
  readerGone: AbortSignal,
): Promise<Findings> {
  const attentionByDate = groupedBy(attention, ({ date }) => date);
  const findings: Findings = {
    counts: NO_COUNTS,
    units: new Map(),
    exceptions: [],
    arrivals: [],
    cleaning: [],
    visits: [],
    staffNames: new Set(),
  };
  for await (const day of daysOf(queries, scope)) {
    if (readerGone.aborted) throw new Refusal('unavailable', 'Nobody is waiting for this report.');
    for (const { unitId, readings, counts } of day.units) {
      const unit = findings.units.get(unitId) ?? { counts: NO_COUNTS, cells: [] };
      unit.counts = totalOf([unit.counts, counts]);
      unit.cells.push(...readings.map((reading) => readingCellOf(reading, scope.store)));
      findings.units.set(unitId, unit);
    }
    findings.counts = totalOf([findings.counts, day.otherCounts, ...day.units.map(({ counts }) => counts)]);
    findings.exceptions.push(...exceptionRows(scope.store, day, attentionByDate.get(day.date) ?? []));
    findings.arrivals.push(...arrivalRows(scope.store, day));
    findings.cleaning.push(...day.cleaning.map(taskCellOf));
    findings.visits.push(...day.visits);
    for (const { staffName } of day.entries) findings.staffNames.add(staffName);
    await nextTurn();
  }
  return findings;
}
