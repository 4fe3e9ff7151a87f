/** Signatures are drawn, stored and shown in this box, whatever the size of the screen. */
export const SIGNATURE_BOX = { width: 600, height: 300 } as const;

export const FEWEST_STROKES = 2;

/** The pad's own ceiling, well inside the wire's, so that two weeks of visits fit in a tablet's storage. */
export const PAD_SIGNATURE_BYTES = 8 * 1024;

export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];

export function strokeCount(pathData: string): number {
  return pathData.split(/m/i).length - 1;
}

/** A curve through the midpoints of the samples. A single sample is a dot, which a round line cap makes visible. */
export function strokePath(stroke: Stroke): string {
  'worklet';
  let [x, y] = stroke[0].map(Math.round);
  let path = `M${x} ${y}`;
  for (let index = 1; index < stroke.length - 1; index++) {
    const [controlX, controlY] = stroke[index].map(Math.round);
    const endX = Math.round((controlX + stroke[index + 1][0]) / 2);
    const endY = Math.round((controlY + stroke[index + 1][1]) / 2);
    path += `q${controlX - x} ${controlY - y} ${endX - x} ${endY - y}`;
    x = endX;
    y = endY;
  }
  const [lastX, lastY] = stroke[stroke.length - 1].map(Math.round);
  return `${path}l${lastX - x} ${lastY - y}`;
}

/** Path data within the pad's ceiling. A busy signature loses samples evenly, and strokes only as a last resort. */
export function signaturePath(strokes: readonly Stroke[]): string {
  const path = strokes.map(strokePath).join('');
  if (path.length <= PAD_SIGNATURE_BYTES) return path;
  if (strokes.every((stroke) => stroke.length <= 2)) return path.slice(0, path.lastIndexOf('M', PAD_SIGNATURE_BYTES));
  return signaturePath(
    strokes.map((stroke) => stroke.filter((_, index) => index % 2 === 0 || index === stroke.length - 1)),
  );
}
