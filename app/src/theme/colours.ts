/** Each accent has one meaning. `range` is for a reading that is out of range, and nothing else. */
export const COLOURS = {
  page: '#111318',
  card: '#1d2024',
  field: '#282a2f',
  selected: '#33353a',
  ink: '#e2e2e9',
  muted: '#c4c6d0',
  hint: '#9aa0aa',
  divider: '#2b2d35',
  edge: '#8e9099',
  action: '#ffffff',
  onaction: '#0f1117',
  due: '#a0cafd',
  done: '#b5e3c4',
  waiting: '#d0bcff',
  fault: '#ffb4ab',
  range: '#ffa040',
} as const;

export type Colour = keyof typeof COLOURS;

/** The accent at 10%, as the ground of a pill or banner. */
export function tint(colour: Colour): string {
  return `${COLOURS[colour]}1a`;
}
