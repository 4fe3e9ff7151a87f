import { html, raw } from 'hono/html';

/** Markup. Any plain string that goes into an `html` template is escaped. */
export type Html = ReturnType<typeof html>;

/** No text can hold this once it is escaped. */
const GAP = '<!--gap-->';

/** An element whose content comes piece by piece, so that a long table is never in memory whole. */
export function* around(frame: (content: Html) => Html, content: Iterable<Html>): Generator<Html> {
  const [start, end] = String(frame(raw(GAP))).split(GAP);
  yield raw(start);
  yield* content;
  yield raw(end);
}

/** What a person typed. Writing that runs right to left does not then reorder the figures beside it. */
export function typed(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}

export function joined(parts: (Html | string | false | null | undefined)[], separator: string): Html {
  return html`${parts.filter(Boolean).map((part, index) => [index > 0 && separator, part])}`;
}

export function tableHead(...titles: string[]): Html {
  return html`<thead>
    <tr>
      ${titles.map((title) => html`<th scope="col">${title}</th>`)}
    </tr>
  </thead>`;
}

/** On a narrow screen a table scrolls sideways by itself. */
export function table(kind: string, content: Html): Html {
  return html`<div class="scrolls">
    <table class="${kind}">
      ${content}
    </table>
  </div>`;
}
