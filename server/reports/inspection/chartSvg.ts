import { html } from 'hono/html';
import { chartOf } from '@storelog/domain/chart/chart';
import { marksAt, type Shape } from '@storelog/domain/chart/paths';
import type { DateRange } from '@storelog/domain/dateSpans';
import type { Unit } from '@storelog/domain/setup';
import type { Html } from './markup';
import type { ReadingCell } from './readingCell';
import { loggedDates, type Scope } from './scope';

const SIZE = { width: 1000, height: 190 };

/** A new store's few days fill the chart. `cells` is in order of date, and a wrong clock can put one outside those days. */
function chartDates(scope: Scope, cells: ReadingCell[]): DateRange {
  const { from, to } = loggedDates(scope);
  const [first, last] = [cells[0].localDate, cells.at(-1)!.localDate];
  return { from: first < from ? first : from, to: last > to ? last : to };
}

export function chartSvg(scope: Scope, unit: Unit, cells: ReadingCell[], label: string): Html {
  const { plot, valueTicks, dateTicks, band, limits, line, gaps, marks, wild } = chartOf({
    store: scope.store,
    unit,
    readings: [...cells].sort((a, b) => a.at - b.at),
    ...chartDates(scope, cells),
    ...SIZE,
  });
  const rules = [
    ...valueTicks.map(({ y }) => `M${plot.left},${y.toFixed(1)}H${plot.right}`),
    ...dateTicks.map(({ x }) => `M${x.toFixed(1)},${plot.top}V${plot.bottom}`),
  ].join('');
  const labels = [
    ...valueTicks.map(({ y, text }) => ({ x: plot.left - 8, y: y + 4, text, anchor: 'end' })),
    ...dateTicks.map(({ labelX, text }) => ({ x: labelX, y: SIZE.height - 4, text, anchor: 'middle' })),
    ...wild.map((value) => ({ ...value, y: value.y + 4 })),
  ];
  return html`<svg class="chart" viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${label}">
    ${Object.entries({ band, rules, limits, gaps, line, ...marks }).map(
      ([part, path]) => path && html`<path class="${part}" d="${path}" />`,
    )}
    ${labels.map(
      ({ x, y, text, anchor }) =>
        html`<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}">${text}</text>`,
    )}
  </svg>`;
}

/** A chart's mark, for the key. */
export function swatch(shape: Shape): Html {
  const path = html`<path class="${shape}" d="${marksAt(shape, [{ x: 0, y: 0 }])}" />`;
  return html`<svg class="swatch" viewBox="-8 -8 16 16" aria-hidden="true">${path}</svg>`;
}
