import { html } from 'hono/html';
import { CHECK_WINDOW } from '@storelog/domain/schedule';
import type { Store } from '@storelog/domain/setup';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import { counted } from '@storelog/domain/wording';
import { fullDate, moment } from './dates';
import type { Day } from './day';
import { around, table, tableHead, type Html } from './markup';

export const LATE_SIGN = '†';

/** A time that a tablet claims while it is offline cannot be proven, so the report says which those are. */
export function isLate({ at, receivedAt }: Pick<LoggedEntry, 'at' | 'receivedAt'>): boolean {
  return receivedAt! - at > CHECK_WINDOW;
}

/** By the day and not by the entry, since an outage delays every entry alike. */
export function arrivalRows(store: Store, { date, entries }: Day): Html[] {
  function spanOf(instants: number[]): string {
    const ends = [Math.min(...instants), Math.max(...instants)].map((instant) => moment(store, instant, date));
    return [...new Set(ends)].join(' to ');
  }

  const reasons = {
    'sent over an hour later': entries.filter(isLate),
    'time put right, as the tablet’s clock was wrong': entries.filter(
      ({ clockCorrectionMs }) => clockCorrectionMs !== 0,
    ),
  };
  return Object.entries(reasons)
    .filter(([, some]) => some.length > 0)
    .map(
      ([reason, some]) =>
        html`<tr data-date="${date}">
          <th scope="row">${fullDate(date)}</th>
          <td>${counted(some.length, 'entry', 'entries')}: ${reason}</td>
          <td>${spanOf(some.map(({ at }) => at))}</td>
          <td>${spanOf(some.map(({ receivedAt }) => receivedAt!))}</td>
        </tr>`,
    );
}

export function arrivalsSection(rows: Html[]): Iterable<Html> {
  if (rows.length === 0) return [];
  const head = tableHead('Date', 'What happened', 'Logged', 'Reached head office');
  return around(
    (content) =>
      html`<section id="arrivals">
        <h2>Late arrivals and clocks</h2>
        <p>A tablet that is offline keeps its entries and sends them later. They count by when they were logged.</p>
        ${table('listing', html`${head}${content}`)}
      </section>`,
    rows,
  );
}
