import { html } from 'hono/html';
import { addDays, daysBetween } from '@storelog/domain/calendar';
import { rangesBetween } from '@storelog/domain/chart/band';
import { isClosedAt } from '@storelog/domain/hours';
import { groupedBy } from '@storelog/domain/lists';
import type { Unit } from '@storelog/domain/setup';
import { unitChanges } from '@storelog/domain/setupChanges';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import { chartSvg } from './chartSvg';
import { changesText } from './dates';
import type { Initials } from './initials';
import { around, table, typed, type Html } from './markup';
import { readingMarkup, type ReadingCell } from './readingCell';
import { atEndOf, endOf, loggedDates, startOf, type Scope } from './scope';
import { CLOSED, daysOfWeek, gridHead, weekBlock } from './weeks';

/** Sorts after every check time. */
const OTHER = 'other';

/** Every range that the unit had within the report's dates. */
export function safeRangesText(scope: Scope, unit: Unit): string {
  return rangesBetween(unit, startOf(scope), endOf(scope)).map(rangeText).join(', then ');
}

/** Weeks run from the first date and not from Monday, so that only the last can be part empty. */
function* weeksOf(scope: Scope, cells: ReadingCell[], initials: Initials): Generator<Html> {
  const { from, to } = loggedDates(scope);
  const weekStartOf = (date: string): string => addDays(from, 7 * Math.floor(daysBetween(from, date) / 7));
  for (const [first, week] of groupedBy(cells, ({ localDate }) => weekStartOf(localDate))) {
    const dates = daysOfWeek(first);
    const byCheck = groupedBy(week, ({ checkTime }) => checkTime ?? OTHER);
    const rows = [...byCheck.keys()].sort().map((check) => {
      const byDate = groupedBy(byCheck.get(check)!, ({ localDate }) => localDate);
      const days = dates.map((date) => {
        const readings = byDate.get(date)?.map((cell) => readingMarkup(cell, initials));
        const isClosed = !readings && check !== OTHER && date <= to && isClosedAt(scope.store, date, check);
        return html`<td data-date="${date}">${isClosed ? CLOSED : readings}</td>`;
      });
      return html`<tr data-check="${check}">
        <th scope="row">${check === OTHER ? 'Extra' : check}</th>
        ${days}
      </tr>`;
    });
    yield weekBlock(first, scope, rows);
  }
}

export function unitSection(scope: Scope, unit: Unit, cells: ReadingCell[], initials: Initials): Iterable<Html> {
  const { name, type } = atEndOf(scope, unit.history);
  const ranges = safeRangesText(scope, unit);
  const changes = changesText(scope.store, unitChanges(scope.store, unit, scope));
  const head = gridHead(html`${typed(name)} <span>Readings in °C. Safe: ${ranges}</span>`);
  return around(
    (weeks) =>
      html`<section id="unit-${unit.id}" data-unit="${unit.id}">
        <header>
          <h3>${typed(name)} <span>${name !== UNIT_TYPE_NAMES[type] && UNIT_TYPE_NAMES[type]}</span></h3>
          ${changes && html`<p>${changes}</p>`}
          <div class="scrolls">
            ${chartSvg(scope, unit, cells, `Chart of the readings of ${name}, which the table below lists`)}
          </div>
        </header>
        ${table('grid', html`${head}${weeks}`)}
      </section>`,
    weeksOf(scope, cells, initials),
  );
}
