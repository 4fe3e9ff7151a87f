import { html } from 'hono/html';
import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import { memoise } from '@storelog/domain/memoise';
import { excursionOf, type Measured } from '@storelog/domain/readings';
import { storeTimeAt, type SafeRange, type Store } from '@storelog/domain/setup';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { degreesText } from '@storelog/domain/wording';
import { isLate, LATE_SIGN } from './arrivals';
import { signed, type Initials } from './initials';
import type { Html } from './markup';

const NO_CORRECTIONS: UnitReading['corrections'] = [];

/** A reading or a miss, kept small, since a year of hourly checks can have a third of a million. */
export interface ReadingCell extends UnitReading {
  /** Null for a reading that is no check's record. */
  checkTime: string | null;
  /** What was first entered, if a correction changed it. */
  firstC: number | null;
  /** On the store's clock. */
  time: string;
  isLate: boolean;
}

export const EXCURSION_SIGNS = { too_warm: '▲', too_cold: '▼' } as const;

export function readingCellOf(reading: UnitReading, store: Store): ReadingCell {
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
    time: storeTimeAt(store, at),
    isLate: kind !== 'missed' && isLate(reading),
    // Neither a chart nor a grid shows these.
    recordId: '',
    submissionId: null,
    receivedAt: null,
    unitName: '',
    correctiveAction: null,
    corrections: NO_CORRECTIONS,
  };
}

function dataMarkup(value: string | number, text: string): Html {
  return html`<data value="${value}">${text}</data>`;
}

/** An unsafe value is boxed and has an arrow, so that it stands out of a photocopy. */
export function valueMarkup({ valueC, noReading }: Measured, range: SafeRange, degrees = ''): Html {
  const excursion = valueC === null ? null : excursionOf(valueC, range);
  const sign = excursion ? EXCURSION_SIGNS[excursion] : '';
  const text = noReading ? NO_READING_NAMES[noReading] : `${sign}${degreesText(valueC!)}${degrees}`;
  const data = dataMarkup(noReading ?? valueC!, text);
  return excursion || noReading === 'out_of_order' ? html`<mark>${data}</mark>` : data;
}

export const MISSED = html`<b>✕ Missed</b>`;

// A grid has up to a third of a million cells, but few distinct values and times.
const safeMarkup = memoise((valueC: number) => dataMarkup(valueC, degreesText(valueC)));
const timeMarkup = memoise((time: string) => html`<time>${time}</time>`);

export function readingMarkup(cell: ReadingCell, initials: Initials): Html {
  if (cell.kind === 'missed') return html`<p class="check missed">${MISSED}</p>`;
  const { valueC, outOfRange, firstC, setAside, isLate: late } = cell;
  const place = setAside ? 'setAside' : cell.kind === 'extra' ? 'extra' : 'check';
  const classes = place + (outOfRange ? ' unsafe' : '') + (firstC === null ? '' : ' corrected') + (late ? ' late' : '');
  const first = firstC !== null && html`<s>${degreesText(firstC)}</s> `;
  const value = valueC === null || outOfRange ? valueMarkup(cell, cell) : safeMarkup(valueC);
  const [time, who] = [timeMarkup(cell.time), signed(cell.staffName!, initials)];
  const aside = setAside && html` <i>set aside</i>`;
  return html`<p class="${classes}">${first}${value} ${time}${late && LATE_SIGN} ${who}${aside}</p>`;
}
