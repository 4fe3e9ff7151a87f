import { line } from 'd3-shape';

export interface Spot {
  x: number;
  y: number;
}

const lineThrough = line<Spot>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

/** SVG path data. */
export function pathThrough(spots: Spot[]): string {
  return lineThrough(spots) ?? '';
}

/** Each is relative path data around its centre. They differ in shape, so that none depends on its colour. */
const SHAPES = {
  safe: 'm-3,0a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z',
  unsafe: 'm0,-6.5l6.5,6.5l-6.5,6.5l-6.5,-6.5z',
  above: 'm0,-8l7,12h-14z',
  below: 'm0,8l-7,-12h14z',
  missed: 'm-4,-4l8,8m0,-8l-8,8',
  noReading: 'm-4,0a4,4 0 1 0 8,0a4,4 0 1 0 -8,0z',
  outOfOrder: 'm-5,-5h10v10h-10z',
};
export type Shape = keyof typeof SHAPES;

/**
 * One path for any number of marks, since a year has thousands. Of those within one square of `grain` points only the
 * first is drawn, as it covers the others.
 */
export function marksAt(shape: Shape, spots: Spot[], grain = 2): string {
  const bySquare = new Map<string, string>();
  for (const { x, y } of spots) {
    const square = `${Math.floor(x / grain)} ${Math.floor(y / grain)}`;
    if (!bySquare.has(square)) bySquare.set(square, `M${x.toFixed(1)},${y.toFixed(1)}${SHAPES[shape]}`);
  }
  return [...bySquare.values()].join('');
}
