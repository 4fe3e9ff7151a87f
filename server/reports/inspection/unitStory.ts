import { readingIdOf, type ValuedEntry } from '@storelog/domain/entries/correction';
import { html } from 'hono/html';
import { readingsIn } from '@storelog/domain/entries/story';
import { isRecheck } from '@storelog/domain/entries/unitStates';
import { isUnsafe } from '@storelog/domain/entries/unsafeRuns';
import { checkTimeOf, REFUSALS, valueText } from '@storelog/domain/entries/wording';
import type { Store } from '@storelog/domain/setup';
import type { ItemReading } from '@storelog/domain/wire/attention';
import type { ListedEntry } from '@storelog/domain/wire/log';
import { isLate, LATE_SIGN } from './arrivals';
import { moment } from './dates';
import type { UnitDay } from './day';
import { joined, typed, type Html } from './markup';
import { valueMarkup } from './readingCell';

function rechecksIn({ items, itemsBefore, readings }: UnitDay): string[] {
  if (!readings.some(({ kind }) => kind === 'extra')) return [];
  const all = [itemsBefore, items].flatMap((ofDay) => readingsIn(ofDay));
  return all.filter((reading) => isRecheck(reading, all)).map(({ entry }) => entry.submissionId);
}

export function entryNotes(entry: ListedEntry): Html {
  const notes = [
    'reason' in entry && html`<i>Reason:</i> ${typed(entry.reason)}`,
    'valueC' in entry && entry.correctiveAction && html`<i>Action:</i> ${typed(entry.correctiveAction)}`,
    entry.setAside && html`<i>Set aside:</i> ${REFUSALS[entry.setAside]}`,
  ];
  return html`${notes.map((note) => note && html`<br />${note}`)}`;
}

/** One line of an exception, which starts with the entry's time. */
export function entryLine(store: Store, date: string, entry: ListedEntry, text: Html): Html {
  const time = html`<time>${moment(store, entry.at, date)}</time>${isLate(entry) && LATE_SIGN}`;
  return html`<p data-entry="${entry.submissionId}">${time} ${text}</p>`;
}

/**
 * What the grid cannot tell of a unit's day, entry by entry and as each was made: every reading that was unsafe, had
 * an action, was corrected or was set aside, and the rechecks. Empty for an ordinary day.
 */
export function unitStory(store: Store, day: UnitDay, entries: ValuedEntry[], endedBy?: ItemReading | null): Html[] {
  const isNotable = (entry: ValuedEntry): boolean =>
    entry.kind === 'correction' ||
    Boolean(entry.setAside || entry.correctiveAction) ||
    isUnsafe({ outOfRange: entry.outOfRange, noReading: entry.noReading ?? null });
  const rechecks = rechecksIn(day);
  const told = new Set([...entries.filter(isNotable).map(readingIdOf), ...rechecks]);
  const date = day.readings[0].localDate;

  function whatOf(entry: ValuedEntry): string {
    if (entry.kind === 'reading') return `${checkTimeOf(entry)} check`;
    if (entry.kind === 'extra') return rechecks.includes(entry.submissionId) ? 'recheck' : 'extra reading';
    const reading = entries.find(({ submissionId }) => submissionId === entry.of);
    return reading ? `correction of the reading at ${moment(store, reading.at, date)}` : 'correction';
  }

  const lines = entries
    .filter((entry) => told.has(readingIdOf(entry)))
    .sort((a, b) => a.at - b.at)
    .map((entry) => {
      const standing = day.readings.find(({ submissionId }) => submissionId === readingIdOf(entry));
      const isReplaced = standing !== undefined && standing.valueC !== entry.valueC;
      const value = isReplaced ? html`<s>${valueText(entry)}</s>` : valueMarkup(entry, entry.unit!, ' °C');
      const said = joined([value, whatOf(entry), typed(entry.staffName)], ' · ');
      return entryLine(store, date, entry, html`${said}${entryNotes(entry)}`);
    });
  if (!endedBy || told.has(endedBy.submissionId)) return lines;
  const ending = joined([moment(store, endedBy.at, date), valueText(endedBy), typed(endedBy.staffName)], ' · ');
  return [...lines, html`<p><i>${endedBy.noReading ? 'Then' : 'Back in range'}:</i> ${ending}</p>`];
}
