import { countText } from '@storelog/domain/wording';
import { html } from 'hono/html';
import { UPGRADE_REVIEW } from '@storelog/domain/attention/reviews';
import type { Count, Counts } from '@storelog/domain/entries/counts';
import { checksOnTime, cleaningOnTime, shareText } from '@storelog/domain/shares';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import { LATE_SIGN } from './arrivals';
import { swatch } from './chartSvg';
import type { Findings } from './findings';
import type { Initials } from './initials';
import { joined, table, tableHead, typed, type Html } from './markup';
import { EXCURSION_SIGNS, MISSED } from './readingCell';
import { atEndOf, type Scope } from './scope';
import { safeRangesText } from './temperatures';

const UNIT_COLUMNS = {
  done: 'Checks taken',
  noReading: 'No reading',
  missed: 'Missed',
  outOfRange: 'Out of range',
  corrected: 'Corrected into range',
} satisfies Partial<Record<Count, string>>;

const NOTHING_OWED = '–';

function headlines({ counts, visits }: Findings, attention: AttentionItem[]): Html {
  const count = (name: Count): Html => html`<span data-count="${name}">${countText(counts[name])}</span>`;
  // No person looked at what an upgrade listed as past.
  const toReview = attention.filter(({ review }) => review?.by !== UPGRADE_REVIEW.by);
  const reviewed = toReview.filter(({ review }) => review).length;
  const expired = visits.filter(({ cardExpired }) => cardExpired).length;
  const figures = [
    {
      title: 'Checks on time',
      figure: shareText(checksOnTime(counts)) ?? NOTHING_OWED,
      detail: html`${count('done')} taken, ${count('noReading')} with no reading, ${count('missed')} missed`,
    },
    {
      title: 'Readings out of range',
      figure: count('outOfRange'),
      detail: html`${count('corrected')} more corrected into range. Entries set aside: ${count('setAside')}`,
    },
    {
      title: 'Cleaning done',
      figure: shareText(cleaningOnTime(counts)) ?? NOTHING_OWED,
      detail: html`${count('cleaningDone')} done, ${count('cleaningMissed')} missed`,
    },
    {
      title: 'Reviewed',
      figure: toReview.length > 0 ? `${reviewed} of ${toReview.length}` : NOTHING_OWED,
      detail: toReview.length > 0 ? 'exceptions that went to head office' : 'Nothing called for a review',
    },
    { title: 'Visits', figure: visits.length, detail: `${expired} with an expired card` },
  ];
  return html`<dl class="headlines">
    ${figures.map(
      ({ title, figure, detail }) =>
        html`<div>
          <dt>${title}</dt>
          <dd><b>${figure}</b> ${detail}</dd>
        </div>`,
    )}
  </dl>`;
}

function unitCounts(counts: Counts): Html[] {
  return (Object.keys(UNIT_COLUMNS) as Count[]).map(
    (name) => html`<td data-count="${name}">${countText(counts[name])}</td>`,
  );
}

function unitTable(scope: Scope, { units }: Findings): Html {
  const rows = scope.units
    .filter(({ id }) => units.has(id))
    .map((unit) => {
      const { name, archived } = atEndOf(scope, unit.history);
      const { counts } = units.get(unit.id)!;
      return html`<tr data-unit="${unit.id}">
        <th scope="row"><a href="#unit-${unit.id}">${typed(name)}</a>${archived && html` <i>no longer in use</i>`}</th>
        <td>${safeRangesText(scope, unit)}</td>
        <td>${shareText(checksOnTime(counts)) ?? NOTHING_OWED}</td>
        ${unitCounts(counts)}
      </tr>`;
    });
  const head = tableHead('Unit', 'Safe range', 'On time', ...Object.values(UNIT_COLUMNS));
  return html`<div id="units">${rows.length > 0 && table('listing counts', html`${head}${rows}`)}</div>`;
}

function key(initials: Initials): Html {
  const { too_warm, too_cold } = EXCURSION_SIGNS;
  const staff = [...initials].map(([name, short]) => html`<b>${typed(short)}</b> ${typed(name)}`);
  return html`<div class="key">
    <p>
      <b>Grids.</b> Each check must be taken within an hour of its time. A cell gives the reading, when it was taken and
      by whom. <mark>${too_warm}</mark> too warm, <mark>${too_cold}</mark> too cold, ${MISSED},
      <s>struck out</s> corrected, ${LATE_SIGN} reached head office over an hour later. A blank cell had no check due,
      or its hour is not over. <i>Extra</i> readings, such as rechecks, make up for no missed check. An entry is
      <i>set aside</i> if it came second or broke a rule: it is not the record, but an unsafe one still counts.
    </p>
    <p>
      <b>Charts.</b> The band between dashed lines is the safe range. ${swatch('unsafe')} out of range,
      ${swatch('missed')} missed, ${swatch('noReading')} no reading, ${swatch('outOfOrder')} out of order.
    </p>
    ${staff.length > 0 && html`<p><b>Staff.</b> ${joined(staff, ', ')}.</p>`}
  </div>`;
}

export function summary(scope: Scope, findings: Findings, attention: AttentionItem[], initials: Initials): Html {
  return html`<section id="summary" aria-label="Summary">${headlines(findings, attention)}</section>
    ${unitTable(scope, findings)} ${key(initials)}`;
}
