import { html } from 'hono/html';
import type { Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { VISITOR_TYPE_NAMES, visitorName } from '@storelog/domain/wording';
import { fullDate, moment } from './dates';
import { around, table, tableHead, typed, type Html } from './markup';

function* rowsOf(store: Store, visits: VisitPublic[]): Generator<Html> {
  for (const visit of visits) {
    const { id, localDate, company, visitorType, inAt, outAt, cardExpired } = visit;
    yield html`<tr data-visit="${id}">
      <th scope="row">${fullDate(localDate)}</th>
      <td>${typed(visitorName(visit))}</td>
      <td>${typed(company)}</td>
      <td>${VISITOR_TYPE_NAMES[visitorType]} ${cardExpired && html`<mark>Card expired</mark>`}</td>
      <td>${moment(store, inAt, localDate)}</td>
      <td>${outAt === null ? 'Not checked out' : moment(store, outAt, localDate)}</td>
    </tr>`;
  }
}

/** Made from the public part alone, so it cannot hold contact details, a card's number or a signature. */
export function visitorList(store: Store, visits: VisitPublic[]): Iterable<Html> {
  if (visits.length === 0) return [html`<p>Nobody signed in on these dates.</p>`];
  const head = tableHead('Date', 'Visitor', 'Company', 'Type', 'In', 'Out');
  return around((rows) => table('listing', html`${head}${rows}`), rowsOf(store, visits));
}
