import { html } from 'hono/html';
import { mondayOf } from '@storelog/domain/calendar';
import { dayText } from '@storelog/domain/dateWording';
import { isClosedDay } from '@storelog/domain/hours';
import { groupedBy } from '@storelog/domain/lists';
import { storeDateAt, storeTimeAt, type Frequency } from '@storelog/domain/setup';
import { taskChanges } from '@storelog/domain/setupChanges';
import type { CleaningLine } from '@storelog/domain/statuses';
import { isLate, LATE_SIGN } from './arrivals';
import { changesText } from './dates';
import { signed, type Initials } from './initials';
import { around, table, typed, type Html } from './markup';
import { MISSED } from './readingCell';
import { atEndOf, loggedDates, type Scope } from './scope';
import { CLOSED, daysOfWeek, gridHead, weekBlock } from './weeks';

/** One task in one day or week. */
export interface TaskCell {
  id: string;
  taskId: string;
  taskName: string;
  frequency: Frequency;
  firstDate: string;
  status: CleaningLine['status'];
  done: { at: number; by: string; isLate: boolean } | null;
}

export function taskCellOf({ taskPeriod, status, record }: CleaningLine): TaskCell {
  const { id, taskId, taskName, frequency, firstDate } = taskPeriod;
  const at = record?.doneAt;
  const done = at ? { at, by: record.doneBy!, isLate: isLate({ at, receivedAt: record.receivedAt }) } : null;
  return { id, taskId, taskName, frequency, firstDate, status, done };
}

function emptyMarkup(scope: Scope, date: string): Html {
  const { from, to } = loggedDates(scope);
  return html`<td>${from <= date && date <= to && isClosedDay(scope.store, date) && CLOSED}</td>`;
}

function taskMarkup({ store }: Scope, cell: TaskCell, initials: Initials): Html {
  const { id, status, done, frequency } = cell;
  const isWeekly = frequency === 'weekly';
  const outcome = done
    ? [
        isWeekly && `${dayText(storeDateAt(store, done.at))} `,
        html`<time>${storeTimeAt(store, done.at)}</time>${done.isLate && LATE_SIGN} ${signed(done.by, initials)}`,
      ]
    : [status === 'missed' ? MISSED : 'Still to do'];
  const content = [isWeekly && html`<i>Weekly:</i> `, done && '✓ ', outcome];
  return html`<td data-record="${id}" class="${status}" colspan="${isWeekly ? 7 : 1}">${content}</td>`;
}

/** A task that was renamed within a week, or changed from daily to weekly, has a row for each. */
function* weeksOf(scope: Scope, cells: TaskCell[], initials: Initials): Generator<Html> {
  for (const [monday, week] of groupedBy(cells, ({ firstDate }) => mondayOf(firstDate))) {
    const byTask = groupedBy(week, ({ taskId, taskName, frequency }) => `${taskId} ${frequency} ${taskName}`);
    const rows = [...byTask.values()].map((ofTask) => {
      const dates = ofTask[0].frequency === 'weekly' ? [monday] : daysOfWeek(monday);
      const days = dates.map((date) => ofTask.find(({ firstDate }) => firstDate === date));
      return html`<tr>
        <th scope="row">${typed(ofTask[0].taskName)}</th>
        ${days.map((cell, day) => (cell ? taskMarkup(scope, cell, initials) : emptyMarkup(scope, dates[day])))}
      </tr>`;
    });
    yield weekBlock(monday, scope, rows);
  }
}

export function* cleaningGrid(scope: Scope, cells: TaskCell[], initials: Initials): Generator<Html> {
  if (cells.length === 0) return yield html`<p>No cleaning was owed or done on these dates.</p>`;
  const head = gridHead(
    html`Cleaning <span>When and by whom. A weekly task counts in the summary under its Sunday.</span>`,
  );
  yield* around((weeks) => table('grid tasks', html`${head}${weeks}`), weeksOf(scope, cells, initials));
  for (const task of scope.tasks) {
    const changes = changesText(scope.store, taskChanges(scope.store, task, scope));
    if (changes) yield html`<p class="note"><b>${typed(atEndOf(scope, task.history).name)}</b> ${changes}</p>`;
  }
}
