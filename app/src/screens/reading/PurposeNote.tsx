import type { Corrected } from '@storelog/domain/entries/correction';
import { KIND_NAMES, valueText } from '@storelog/domain/entries/wording';
import { celsiusText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { Countdown } from '../temperatures/Countdown';
import type { ReadingStart } from './useReadingStart';

/** The first value, and the present one if a correction has changed it. */
export function wasText(was: Corrected): string {
  const first = was.corrections.slice(0, 1).map(({ fromC }) => celsiusText(fromC));
  return `Was ${[...new Set([...first, valueText(was)])].join(', then ')}`;
}

interface PurposeNoteProps {
  entry: ReadingStart;
  /** Names the value that is being corrected, where the figure has no room for it. */
  withValue: boolean;
}

/** What the pad is open for. A check or a recheck shows no earlier value, so that nobody copies it. */
export function PurposeNote({ entry: { purpose, was, isRecheck }, withValue }: PurposeNoteProps): ReactElement {
  if ('slot' in purpose) return <Countdown until={purpose.slot.windowEndsAt} variant="label" />;
  if (was) return <Txt variant="label">{withValue ? wasText(was) : KIND_NAMES.correction}</Txt>;
  return <Txt variant="label">{isRecheck ? 'Recheck' : KIND_NAMES.extra}</Txt>;
}
