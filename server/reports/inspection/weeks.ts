import { html } from 'hono/html';
import { addDays, datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { dayText } from '@storelog/domain/dateWording';
import type { Html } from './markup';

// Both grids are laid out as a calendar: a block for each week, with its seven days across. That holds any number of
// checks or tasks, and ones that come and go, on paper of one width.

export function daysOfWeek(first: string): string[] {
  return datesFrom(first, addDays(first, 6));
}

/** Stands in a cell that is empty because the store was closed. */
export const CLOSED = html`<i>Closed</i>`;

/** Repeated at the top of each page. */
export function gridHead(title: Html): Html {
  return html`<colgroup>
      <col />
      <col span="7" />
    </colgroup>
    <thead>
      <tr>
        <th colspan="8">${title}</th>
      </tr>
    </thead>`;
}

export function weekBlock(first: string, { from, to }: DateRange, rows: Html[]): Html {
  const days = daysOfWeek(first).map((date) =>
    from <= date && date <= to ? html`<th scope="col">${dayText(date)}</th>` : html`<td></td>`,
  );
  return html`<tbody>
    <tr class="days">
      <td>${(first < from ? from : first).slice(0, 4)}</td>
      ${days}
    </tr>
    ${rows}
  </tbody>`;
}
