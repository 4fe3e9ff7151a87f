import { html } from 'hono/html';
import { typed, type Html } from './markup';

/** A grid's cell has room for this many letters beside its value and time. */
const LONGEST_WHOLE_NAME = 6;
const MOST_INITIALS = 3;

const LETTERS = new Intl.Segmenter();

function lettersOf(text: string): string[] {
  return Array.from(LETTERS.segment(text), ({ segment }) => segment);
}

function shortened(name: string): string {
  const words = name.split(/[\s-]+/).filter(Boolean);
  if (words.length < 2)
    return `${lettersOf(name)
      .slice(0, LONGEST_WHOLE_NAME - 1)
      .join('')}.`;
  return words
    .slice(0, MOST_INITIALS)
    .map((word) => lettersOf(word)[0].toUpperCase())
    .join('');
}

/** By name, for each name that is too long for a grid. No two are alike, and none is somebody's whole name. */
export type Initials = Map<string, string>;

export function initialsOf(names: Set<string>): Initials {
  const taken = new Set(names);
  const initials: Initials = new Map();
  for (const name of [...names].sort()) {
    if (lettersOf(name).length <= LONGEST_WHOLE_NAME) continue;
    let short = shortened(name);
    for (let number = 2; taken.has(short); number++) short = `${shortened(name)}${number}`;
    taken.add(short);
    initials.set(name, short);
  }
  return initials;
}

export function signed(name: string, initials: Initials): Html {
  const short = initials.get(name);
  return short ? html`<abbr title="${name}">${short}</abbr>` : typed(name);
}
