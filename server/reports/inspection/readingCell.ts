import { html } from 'hono/html';
import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import { excursionOf, type Measured } from '@storelog/domain/readings';
import { storeTimeAt, type SafeRange, type Store } from '@storelog/domain/setup';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { withMinusSign } from '@storelog/domain/wording';
import { isLate, LATE_SIGN } from './arrivals';
import { signed, type Initials } from './initials';
import type { Html } from './markup';

/** What neither a chart nor a grid shows of a reading. */
export const UNSHOWN = {
  recordId: '',
  submissionId: null,
  receivedAt: null,
  unitName: '',
  correctiveAction: null,
  corrections: [],
};

/** A reading or a miss, kept small, since a year of hourly checks can have a third of a million. */
export interface ReadingCell extends Omit<UnitReading, keyof typeof UNSHOWN> {
  /** Null for a reading that is no check's record. */
  checkTime: string | null;
  /** What was first entered, if a correction changed it. */
  firstC: number | null;
  isLate: boolean;
}

export const EXCURSION_SIGNS = { too_warm: '▲', too_cold: '▼' } as const;

export function readingCellOf(reading: UnitReading): ReadingCell {
  const { kind, localDate, at, minC, maxC, valueC, noReading, outOfRange, staffName, setAside } = reading;
  const checkTime = setAside ? null : reading.checkTime;
  const enteredC = reading.corrections[0]?.fromC ?? valueC;
  const firstC = enteredC === valueC ? null : enteredC;
  return {
    kind,
    localDate,
    checkTime,
    at,
    minC,
    maxC,
    valueC,
    noReading,
    outOfRange,
    staffName,
    setAside,
    firstC,
    isLate: kind !== 'missed' && isLate(reading),
  };
}

export function figure(valueC: number): string {
  return withMinusSign(valueC.toFixed(1));
}

/** An unsafe value is boxed and has an arrow, so that it stands out of a photocopy. */
export function valueMarkup({ valueC, noReading }: Measured, range: SafeRange, degrees = ''): Html {
  const excursion = valueC === null ? null : excursionOf(valueC, range);
  const sign = excursion ? EXCURSION_SIGNS[excursion] : '';
  const text = noReading ? NO_READING_NAMES[noReading] : `${sign}${figure(valueC!)}${degrees}`;
  const data = html`<data value="${noReading ?? valueC}">${text}</data>`;
  return excursion || noReading === 'out_of_order' ? html`<mark>${data}</mark>` : data;
}

export const MISSED = html`<b>✕ Missed</b>`;

export function readingMarkup(cell: ReadingCell, store: Store, initials: Initials): Html {
  if (cell.kind === 'missed') return html`<p class="check missed">${MISSED}</p>`;
  const { firstC, setAside } = cell;
  const place = setAside ? 'setAside' : cell.kind === 'extra' ? 'extra' : 'check';
  const classes = [place, cell.outOfRange && 'unsafe', firstC !== null && 'corrected', cell.isLate && 'late'];
  const value = [firstC !== null && html`<s>${figure(firstC)}</s> `, valueMarkup(cell, cell)];
  const time = html`<time>${storeTimeAt(store, cell.at)}</time>${cell.isLate && LATE_SIGN}`;
  const who = [signed(cell.staffName!, initials), setAside && html` <i>set aside</i>`];
  return html`<p class="${classes.filter(Boolean).join(' ')}">${value} ${time} ${who}</p>`;
}
