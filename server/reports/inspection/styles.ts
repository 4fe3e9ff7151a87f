import { raw } from 'hono/html';
import type { Html } from './markup';

// Sizes are in em, from 9 points on paper and 16 pixels on a screen. No meaning rests on a background, which a browser
// leaves out of a print.

const LOOK = `
:root { color-scheme: only light; background: #fff; color: #000; -webkit-text-size-adjust: 100%; }
body { margin: 0; font: 9pt/1.3 Arial, Helvetica, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { font-size: 2.1em; line-height: 1.15; }
h2 { font-size: 1.45em; margin: 1em 0 0.35em; padding-bottom: 0.1em; border-bottom: 1.5pt solid; }
h3 { font-size: 1.2em; margin-top: 0.8em; }
h2, h3, h2 + p, section > header { break-after: avoid; }
h2 + p { margin-bottom: 0.4em; }
h3 span, .grid thead span { font-weight: normal; margin-left: 0.5em; }
h3 span { font-size: 0.83em; }
section > header, tr, .grid tbody, .key { break-inside: avoid; }
a { color: inherit; text-decoration: none; }
abbr { text-decoration: none; unicode-bidi: isolate; }
bdi { white-space: pre-line; }
mark { background: none; color: inherit; font-weight: bold; padding: 0 0.15em; border: 1pt solid; white-space: nowrap; }
data, s, .missed b, .key b { white-space: nowrap; }
s { text-decoration-thickness: 0.5pt; }
.title { font-size: 1.2em; }
.note, .key { font-size: 0.89em; }
.note, .key p { margin-top: 0.4em; }
.key mark { padding: 0 0.1em; }

.headlines { display: flex; flex-wrap: wrap; gap: 0.8em 1.2em; margin: 1em 0; padding-top: 0.7em; border-top: 1.5pt solid; }
.headlines div { flex: 1 1 7em; }
.headlines dt { white-space: nowrap; font-size: 0.95em; font-weight: bold; }
.headlines dd { font-size: 0.89em; }
.headlines dd b { display: block; font-size: 2.1em; line-height: 1.25; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { text-align: left; vertical-align: top; }
tbody th { font-weight: normal; }
.listing { font-size: 0.89em; }
.listing th, .listing td { padding: 0.2em 0.8em 0.2em 0; border-bottom: 0.5pt solid #999; }
.listing thead th { border-bottom: 1pt solid; vertical-align: bottom; overflow-wrap: normal; }
.listing td:not(:nth-child(2), :nth-child(3)) { overflow-wrap: normal; }
.listing:not(.counts) tbody th { width: 6.2em; white-space: nowrap; }
.counts tr > :nth-child(2) { width: 8em; }
.counts tr > :nth-child(n + 3) { width: 5.2em; padding: 0.2em 0 0.2em 0.8em; text-align: right; }
.exceptions { table-layout: fixed; }
.exceptions tr > :nth-child(1) { width: 6.2em; }
.exceptions tr > :nth-child(2) { width: 16.5%; }
.exceptions tr > :nth-child(n + 4):last-child { width: 32%; overflow-wrap: anywhere; }
.exceptions td span { display: block; font-size: 0.88em; }
.exceptions td:nth-child(3) p { padding-left: 2.8em; text-indent: -2.8em; }
.exceptions p + p { margin-top: 0.15em; }

.grid { table-layout: fixed; font-size: 0.78em; line-height: 1.1; }
.grid col:first-child { width: 3.2em; }
.grid.tasks col:first-child { width: 22%; }
.grid thead th { padding: 0.3em 0 0.15em; font-size: 1.1em; }
.grid tbody th, .grid td { padding: 0.06em 0.25em; border: 0.5pt solid #999; }
.grid .days > * { border-top: 1pt solid #000; background: #eee; print-color-adjust: exact; font-weight: bold; }
.grid data { font-weight: bold; }
.grid time { font-size: 0.9em; }

.chart { display: block; width: 100%; font-size: 13px; }
.swatch { width: 1.1em; vertical-align: middle; }
svg :is(.rules, .limits, .line, .gaps, .missed, .noReading) { fill: none; stroke: #000; stroke-width: 1.3; stroke-linejoin: round; }
svg .band { fill: #eee; }
svg .rules { stroke: #bbb; stroke-width: 0.5; }
svg .limits { stroke-dasharray: 7 4; stroke-width: 1; }
svg .gaps { stroke-dasharray: 1.5 3; }

nav { display: none; }
@media screen {
  body { max-width: 66em; margin: auto; padding: 1em; font-size: 16px; }
  a { text-decoration: underline; }
  nav { display: flex; gap: 0.5em; padding: 0.5em 0; overflow-x: auto; background: #fff; white-space: nowrap; }
  nav a { padding: 0.8em 1.1em; border: 1px solid; border-radius: 2em; text-decoration: none; }
  .headlines { margin-top: 0.3em; }
  #units tbody tr > * { vertical-align: middle; padding-block: 0; }
  .counts tbody th { min-width: 9em; }
  .counts a { display: inline-block; padding: 0.9em 0; }
  .scrolls { overflow-x: auto; }
  .listing { min-width: 46em; }
  .chart { min-width: 680px; }
  .grid { min-width: 680px; font-size: clamp(11px, 1.35vw, 14px); }
  .grid tbody th, .grid td { padding-block: 0.25em; }
  .grid col:first-child { width: 3.6em; }
  section[data-unit] { content-visibility: auto; contain-intrinsic-size: auto 120em; }
}
@media screen and (min-height: 550px) {
  :root { scroll-padding-top: 4em; }
  nav { position: sticky; top: 0; z-index: 1; }
}
@media screen and (max-width: 600px) {
  h1 { font-size: 1.6em; }
  .exceptions { min-width: 0; }
  .exceptions thead { display: none; }
  .exceptions :is(tbody, tr, th, td) { display: block; }
  .exceptions tr { padding: 0.5em 0; border-bottom: 1px solid #999; }
  #exceptions tr > * { width: auto; padding: 0.1em 0; border: 0; }
  .exceptions tr > :nth-child(2) { font-weight: bold; }
  .review::before { content: 'Head office: '; font-style: italic; }
}`;

/** Only letters and digits stand as they are, so no name can end the string or the style sheet. */
function cssString(text: string): string {
  return `"${text.replace(/[^a-z\d]/giu, (character) => `\\${character.codePointAt(0)!.toString(16)} `)}"`;
}

/** Each printed page carries the store and the dates at its head, and its number at its foot. */
export function styleSheet(storeName: string, dates: string, madeAt: string): Html {
  const font = 'font: 8pt Arial, Helvetica, sans-serif;';
  return raw(`<style>
@page {
  size: A4;
  margin: 15mm 11mm 14mm;
  @top-left { content: ${cssString(storeName)}; ${font} font-weight: bold; }
  @top-right { content: ${cssString(dates)}; ${font} }
  @bottom-left { content: ${cssString(`Inspection report, made ${madeAt}`)}; ${font} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${font} }
}${LOOK}
</style>`);
}
