import { html } from 'hono/html';
import { closedDaysText, openingHoursText } from '@storelog/domain/hoursWording';
import { asAt, type StoreRevision } from '@storelog/domain/setup';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import { arrivalsSection } from './arrivals';
import { cleaningGrid } from './cleaning';
import { fullDate, moment, datesCovered } from './dates';
import { exceptionList } from './exceptions';
import type { Findings } from './findings';
import { initialsOf, type Initials } from './initials';
import { around, typed, type Html } from './markup';
import { endOf, loggedDates, startOf, type Scope } from './scope';
import { styleSheet } from './styles';
import { summary } from './summary';
import { unitSection } from './temperatures';
import { visitorList } from './visitors';

/** A saved copy has no headers, so the file itself says that it runs nothing and fetches nothing. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const PARTS = { exceptions: 'Exceptions', temperatures: 'Temperatures', cleaning: 'Cleaning', visitors: 'Visitors' };

/** The store's set-up as the dates began, and each edit during them. */
function revisionsIn(scope: Scope): StoreRevision[] {
  const { history } = scope.store;
  const start = startOf(scope);
  return [asAt(history, start), ...history.filter(({ from }) => start <= from && from < endOf(scope))];
}

function zonesText(scope: Scope): string {
  return [...new Set(revisionsIn(scope).map(({ timeZone }) => timeZone))].join(', then ');
}

/** What explains the checks and cleaning that were not owed. A store that was always open has none. */
function hoursNote(scope: Scope): Html | false {
  const revisions = revisionsIn(scope);
  const texts = revisions.map(({ openingHours }) => openingHoursText(openingHours));
  const hours = revisions.flatMap(({ from }, index) => {
    if (texts[index] === texts[index - 1]) return [];
    return index === 0 ? `${texts[index]}.` : `From ${moment(scope.store, from)}: ${texts[index]}.`;
  });
  const hasHours = revisions.some(({ openingHours }) => openingHours);
  const closed = closedDaysText(scope.store, loggedDates(scope), fullDate);
  if (!hasHours && !closed) return false;
  return html`<p class="note" id="hours">
    ${hasHours && html`<b>Opening hours.</b> ${hours.join(' ')}`} ${closed && html`<b>Closed:</b> ${closed}.`}
  </p>`;
}

function heading(scope: Scope): Html {
  const { store, from, now } = scope;
  const firstDate = loggedDates(scope).from;
  return html`<header id="top">
      <h1>${typed(store.name)}</h1>
      <p class="title"><b>Inspection report</b>, ${datesCovered(scope)}</p>
      <p class="note">
        All that head office held at ${moment(store, now)}. Times are on the store’s clock (${zonesText(scope)}).
        ${firstDate > from && `This store’s log begins on ${fullDate(firstDate)}.`}
      </p>
      ${hoursNote(scope)}
    </header>
    <nav>
      <a href="#top">Summary</a>${Object.entries(PARTS).map(([id, title]) => html`<a href="#${id}">${title}</a>`)}
    </nav>`;
}

function part(id: keyof typeof PARTS, content: Iterable<Html>): Iterable<Html> {
  return around(
    (inside) =>
      html`<section id="${id}">
        <h2>${PARTS[id]}</h2>
        ${inside}
      </section>`,
    content,
  );
}

function* unitSections(scope: Scope, { units }: Findings, initials: Initials): Generator<Html> {
  if (units.size === 0) yield html`<p>No checks were owed or taken on these dates.</p>`;
  for (const unit of scope.units) {
    if (units.has(unit.id)) yield* unitSection(scope, unit, units.get(unit.id)!.cells, initials);
  }
}

function* contentOf(scope: Scope, findings: Findings, attention: AttentionItem[]): Generator<Html> {
  const initials = initialsOf(findings.staffNames);
  yield heading(scope);
  yield summary(scope, findings, attention, initials);
  yield* part('exceptions', exceptionList(findings.exceptions));
  yield* arrivalsSection(findings.arrivals);
  yield* part('temperatures', unitSections(scope, findings, initials));
  yield* part('cleaning', cleaningGrid(scope, findings.cleaning, initials));
  yield* part('visitors', visitorList(scope.store, findings.visits));
  yield html`<p class="note">End of the report.</p>`;
}

/** The whole file, piece by piece. */
export function documentOf(scope: Scope, findings: Findings, attention: AttentionItem[]): Iterable<Html> {
  const { store, now } = scope;
  return around(
    (content) =>
      html`<!doctype html>
        <html lang="en">
          <head>
            <meta charset="utf-8" />
            <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>${store.name}: inspection report, ${datesCovered(scope)}</title>
            ${styleSheet(store.name, datesCovered(scope), moment(store, now))}
          </head>
          <body>
            <main>${content}</main>
          </body>
        </html>`,
    contentOf(scope, findings, attention),
  );
}
