import type { Reading } from '@storelog/domain/entries/story';
import { subjectOf, valueText } from '@storelog/domain/entries/wording';
import { storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { valueTone } from '../../components/records/readingLook';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { useWindowSize } from '../../hooks/useWindowSize';
import { excursionMarks, ReadingRow } from './ReadingRow';

export interface DoneReading {
  reading: Reading;
  /** An unsafe reading of the same check that was set aside. */
  behind?: Reading;
  isRecheck: boolean;
  /** An entry of its story, such as a correction, that head office does not have yet. */
  queued?: LoggedEntry;
}

interface DoneRowProps extends DoneReading {
  store: StoreTimeline;
  onPress: () => void;
}

export function DoneRow({ reading, behind, isRecheck, queued, store, onPress }: DoneRowProps): ReactElement {
  const { entry, corrections } = reading;
  const unsent = useIsUnsent(queued);
  const { isTablet } = useWindowSize();
  const who = `${entry.staffName} at ${storeTimeAt(store, entry.at)}`;
  const detail = `${isRecheck ? 'Rechecked' : 'Logged'} by ${who}`;
  const marks = excursionMarks(reading);
  if (behind) marks.push({ tone: valueTone(behind), icon: 'warning', label: `Also ${valueText(behind)}` });
  if (entry.refusal) marks.push({ tone: 'fault', icon: 'block', label: 'Set aside' });
  if (unsent) marks.push({ tone: 'waiting', icon: 'cloud-upload', label: 'Not sent yet', isMinor: true });
  if (corrections.length > 0) marks.push({ tone: 'muted', icon: 'edit', label: 'Corrected', isMinor: true });
  // Only a check that is due has a name that starts with its unit's.
  const name = [`Done: ${subjectOf(entry)}`, valueText(reading), ...marks.map(({ label }) => label), detail].join(', ');
  return (
    <ReadingRow title={subjectOf(entry)} reading={reading} marks={marks} button={{ name, onPress }}>
      <Txt tone="muted">{isTablet ? detail : who}</Txt>
    </ReadingRow>
  );
}
