import type { ValuedEntry } from '@storelog/domain/entries/correction';
import { html } from 'hono/html';
import { allReviewsOf, UPGRADE_REVIEW } from '@storelog/domain/attention/reviews';
import { itemLine } from '@storelog/domain/attention/wording';
import { taskStepText } from '@storelog/domain/entries/taskSteps';
import { entryText } from '@storelog/domain/entries/wording';
import { groupedBy } from '@storelog/domain/lists';
import type { Store } from '@storelog/domain/setup';
import type { CleaningLine } from '@storelog/domain/statuses';
import type { AttentionItem, AttentionKind, ItemOf } from '@storelog/domain/wire/attention';
import { counted, rangeText } from '@storelog/domain/wording';
import { fullDate, moment } from './dates';
import type { Day } from './day';
import { around, joined, table, tableHead, typed, type Html } from './markup';
import { entryLine, entryNotes, unitStory } from './unitStory';

interface Exception {
  /** `reading` and `cleaning` are those that head office is not asked to review. */
  kind: AttentionKind | 'reading' | 'cleaning';
  unitId?: string;
  subject: Html | string;
  lines: Html[];
  item?: AttentionItem;
}

function itemsOf<Kind extends AttentionKind>(kind: Kind, items: AttentionItem[]): ItemOf<Kind>[] {
  return items.filter((item): item is ItemOf<Kind> => item.kind === kind);
}

function ofUnits(store: Store, { units, entries }: Day, items: AttentionItem[]): Exception[] {
  const valued = entries.filter((entry): entry is ValuedEntry => 'valueC' in entry);
  const byUnit = groupedBy(valued, ({ unit }) => unit?.unitId);
  return units.flatMap((day) => {
    const { unitId } = day;
    const own = byUnit.get(unitId) ?? [];
    const item = itemsOf('unsafe', items).find(({ unit }) => unit.unitId === unitId);
    const lines = unitStory(store, day, own, item?.endedBy);
    if (lines.length === 0) return [];
    const names = [...new Set(day.readings.map(({ unitName }) => unitName))].map(typed);
    const ranges = [...new Set(day.readings.map(rangeText))].join(', then ');
    const subject = html`${joined(names, ', then ')} <span>${ranges}</span>`;
    return { kind: item?.kind ?? 'reading', unitId, subject, lines, item };
  });
}

/** Units that missed the same checks share a line, so that a closed day does not take a page. */
function missedCheckLines({ units }: Day): Html[] {
  const misses = units.map(({ readings }) => readings.filter(({ kind }) => kind === 'missed'));
  const byTimes = groupedBy(
    misses.filter((missed) => missed.length > 0),
    (missed) => missed.map(({ checkTime }) => checkTime).join(', '),
  );
  return [...byTimes].map(([times, some]) => {
    const isEveryUnit = some.length === units.length && some.length > 1;
    const names = isEveryUnit ? [`all ${some.length} units`] : some.map(([{ unitName }]) => typed(unitName));
    return html`<p>${times}: ${joined(names, ', ')}</p>`;
  });
}

function taskLine(store: Store, date: string, { taskPeriod, steps }: CleaningLine): Html {
  const told = steps.map((step) => html`${moment(store, step.at, date)} ${typed(taskStepText(step, steps))}`);
  const name = html`${typed(taskPeriod.taskName)}${taskPeriod.frequency === 'weekly' && ' (weekly)'}`;
  return told.length > 0 ? html`${name}: ${joined(told, ' · ')}` : name;
}

function ofCleaning(store: Store, { date, cleaning }: Day, items: AttentionItem[]): Exception[] {
  const lineOf = (line: CleaningLine): Html => taskLine(store, date, line);
  const paragraph = (line: Html): Html => html`<p>${line}</p>`;
  // A week that runs past the report's last date is missed, if it is, after that date.
  const missed = cleaning.filter(({ status, taskPeriod }) => status === 'missed' && taskPeriod.lastDate === date);
  const unexplained = missed.filter(({ steps }) => steps.length === 0).map(lineOf);
  const lines = [
    ...(unexplained.length > 0 ? [joined(unexplained, ', ')] : []),
    ...missed.filter(({ steps }) => steps.length > 0).map(lineOf),
  ];
  const troubled = cleaning.filter(
    (line) => !missed.includes(line) && line.steps.some(({ kind }) => kind !== 'cleaning'),
  );
  return [
    {
      kind: 'missed_cleaning',
      subject: `${counted(missed.length, 'cleaning task')} missed`,
      lines: lines.map(paragraph),
      item: itemsOf('missed_cleaning', items)[0],
    },
    { kind: 'cleaning', subject: 'Cleaning', lines: troubled.map(lineOf).map(paragraph) },
  ];
}

/** A second reading of one check is told with its unit alone. */
function setAsideLines(store: Store, { date, entries }: Day): Html[] {
  return entries
    .filter(({ setAside, kind }) => setAside && !(setAside === 'already_logged' && kind === 'reading'))
    .map((entry) => entryLine(store, date, entry, html`${typed(entryText(entry))}${entryNotes(entry)}`));
}

function exceptionsOn(store: Store, day: Day, items: AttentionItem[]): Exception[] {
  const missed = day.units.reduce((sum, { counts }) => sum + counts.missed, 0);
  const inALine = (item: AttentionItem): Html[] => [html`<p>${typed(itemLine(item))}</p>`];
  return [
    ...ofUnits(store, day, items),
    ...itemsOf('no_reading', items).map((item): Exception => {
      return { kind: item.kind, unitId: item.unit.unitId, subject: 'No reading', lines: inALine(item), item };
    }),
    {
      kind: 'missed_checks',
      subject: `${counted(missed, 'check')} missed`,
      lines: missedCheckLines(day),
      item: itemsOf('missed_checks', items)[0],
    },
    ...ofCleaning(store, day, items),
    { kind: 'set_aside', subject: 'Set aside', lines: setAsideLines(store, day), item: itemsOf('set_aside', items)[0] },
    ...itemsOf('expired_card', items).map((item): Exception => {
      return { kind: item.kind, subject: 'Expired card', lines: inALine(item), item };
    }),
  ];
}

function reviewLines(store: Store, item: AttentionItem): Html[] {
  const reviews = allReviewsOf(item).map(({ by, at, note }) => {
    const signature = by !== UPGRADE_REVIEW.by && html`<span>${typed(by)}, ${moment(store, at)}</span>`;
    return html`<p class="review">${typed(note ?? 'Reviewed.')} ${signature}</p>`;
  });
  if (item.review) return reviews;
  return [...reviews, html`<p><i>${reviews.length > 0 ? 'More came since. ' : ''}Not reviewed yet.</i></p>`];
}

export function exceptionRows(store: Store, day: Day, items: AttentionItem[]): Html[] {
  return exceptionsOn(store, day, items)
    .filter(({ lines }) => lines.length > 0)
    .map(
      ({ kind, unitId, subject, lines, item }) =>
        html`<tr data-date="${day.date}" data-kind="${kind}" data-unit="${unitId}" data-item="${item?.id}">
          <th scope="row">${fullDate(day.date)}</th>
          <td>${subject}</td>
          <td>${lines}</td>
          <td>${item && reviewLines(store, item)}</td>
        </tr>`,
    );
}

export function exceptionList(rows: Html[]): Iterable<Html> {
  if (rows.length === 0) return [html`<p>There were none on these dates.</p>`];
  const head = tableHead('Date', 'About', 'What happened, and what was done', 'Head office’s review');
  return around((content) => table('listing exceptions', html`${head}${content}`), rows);
}
