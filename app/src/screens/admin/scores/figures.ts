import type { Counts } from '@storelog/domain/entries/counts';
import type { Measure } from '@storelog/domain/ranking';
import { checksOnTime, cleaningOnTime, shareText } from '@storelog/domain/shares';
import type { Progress } from '@storelog/domain/statuses';
import { counted, countText } from '@storelog/domain/wording';
import type { Colour } from '../../../theme/colours';

export type Order = Measure | 'name';

export const MEASURE_NAMES: Record<Measure, string> = {
  checks: 'Checks on time',
  unsafe: 'Out of range',
  corrected: 'Corrected into range',
  noReading: 'No readings',
  cleaning: 'Cleaning done',
};

export interface Figure {
  text: string;
  tone: Colour;
  /** What a share is made of. */
  detail?: string;
  isTrouble: boolean;
}

function shareFigure(progress: Progress, closed = false): Figure {
  const { done, total } = progress;
  const text = shareText(progress);
  if (text === null && closed) return { text: 'Closed', tone: 'hint', isTrouble: false };
  if (text === null) return { text: '–', tone: 'hint', detail: 'None to count', isTrouble: false };
  if (done === total) return { text, tone: 'ink', detail: counted(done, 'done', 'done'), isTrouble: false };
  return { text, tone: 'fault', detail: counted(total - done, 'missed', 'missed'), isTrouble: true };
}

function countFigure(count: number, tone: Colour): Figure {
  return { text: countText(count), tone: count > 0 ? tone : 'hint', isTrouble: count > 0 };
}

/** A store's counts, or the chain's, as they are shown. */
export function figuresOf(counts: Counts & { closed?: boolean }): Record<Measure, Figure> {
  return {
    checks: shareFigure(checksOnTime(counts), counts.closed),
    unsafe: countFigure(counts.outOfRange, 'range'),
    corrected: countFigure(counts.corrected, 'ink'),
    noReading: countFigure(counts.noReading, 'ink'),
    cleaning: shareFigure(cleaningOnTime(counts), counts.closed),
  };
}

/** "Checks on time: 75%, 3 missed" */
export function figureSentence(measure: Measure, { text, detail }: Figure): string {
  return `${MEASURE_NAMES[measure]}: ${detail ? `${text}, ${detail}` : text}`;
}
