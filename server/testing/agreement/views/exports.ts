import { parse } from 'csv-parse/sync';
import { NO_READING_NAMES, SET_ASIDE_REASONS } from '@storelog/domain/entries/wording';
import { visitorName } from '@storelog/domain/wording';
import { isIn, type Dates, type Facts } from '../facts';
import { isOutside } from '../verdicts';
import type { World } from '../world';
import { sameRows } from './compare';

const yesNo = (flag: boolean) => (flag ? 'Yes' : 'No');
const staff = (told?: { id: string }) => told && `Staff ${told.id}.`;

function entryRows({ entries }: Facts, dates: Dates) {
  return entries
    .filter(({ date }) => isIn(date, dates))
    .map((entry) => {
      const valueC = 'valueC' in entry ? entry.valueC : null;
      const outOfRange = valueC === null ? null : yesNo(entry.range !== undefined && isOutside(valueC, entry.range));
      return [SET_ASIDE_REASONS[entry.setAside as 'not_found'], entry.id, entry.date, valueC, outOfRange];
    });
}

/** For each file, the columns that are compared and the rows that they should have. */
const FILES: Record<string, [columns: string[], rowsOf: (facts: Facts, dates: Dates) => unknown[][]]> = {
  checks: [
    ['Date', 'Check time', 'Unit', 'Status', 'Staff name', 'Reading °C', 'No reading', 'Out of range'],
    ({ checks }, dates) =>
      checks
        .filter(({ date, reading, isMissed }) => isIn(date, dates) && (reading || isMissed))
        .map(({ date, time, unit, reading }) => {
          if (!reading) return [date, time, unit.name, 'Missed', null, null, null, null];
          const { recordedC, noReading, range } = reading;
          const found = noReading ? [NO_READING_NAMES[noReading], null] : [null, yesNo(isOutside(recordedC, range))];
          return [date, time, unit.name, 'Done', staff(reading), recordedC, ...found];
        }),
  ],
  cleaning: [
    ['Period', 'Task', 'Status', 'Done by', 'Reason'],
    ({ cleaning }, { from, to }) =>
      cleaning
        .filter(({ firstDate, lastDate }) => firstDate <= to && from <= lastDate)
        .map(({ key, task, done, excuse }) => [
          key,
          task.name,
          done ? 'Done' : 'Missed',
          staff(done),
          excuse && `Reason ${excuse.id}.`,
        ]),
  ],
  entries: [['Set aside', 'Entry ID', 'Date', 'Reading °C', 'Out of range'], entryRows],
  'set-aside': [
    ['Reason', 'Entry ID', 'Date', 'Reading °C', 'Out of range'],
    (facts, dates) => entryRows(facts, dates).filter(([reason]) => reason),
  ],
  visits: [
    ['Date', 'Name', 'Card expired'],
    ({ diary }, dates) =>
      diary.visits
        .filter(({ date }) => isIn(date, dates))
        .map(({ date, name, isErased, isExpired }) => [
          date,
          visitorName({ name, erased: isErased }),
          yesNo(isExpired),
        ]),
  ],
};

/** For the whole chain. */
export async function checkExports(world: World, dates: Dates) {
  for (const [name, [columns, rowsOf]] of Object.entries(FILES)) {
    const text = await world.read(`/admin/export/${name}.csv`, { ...dates });
    const rows = parse<Record<string, string>>(text, { bom: true, columns: true });
    sameRows(
      `${name}.csv`,
      rows.map((row) => ['Store ID', ...columns].map((column) => row[column])),
      world.facts().flatMap((facts) => rowsOf(facts, dates).map((cells) => [facts.diary.id, ...cells])),
    );
  }
}
