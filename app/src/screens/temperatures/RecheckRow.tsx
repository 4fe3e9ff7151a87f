import { whenText } from '@storelog/domain/dateWording';
import { isUnsafe, type Recheck } from '@storelog/domain/entries/unsafeRuns';
import { valueText } from '@storelog/domain/entries/wording';
import type { Slot } from '@storelog/domain/schedule';
import type { StoreTimeline } from '@storelog/domain/setup';
import { MINUTE, SECOND } from '@storelog/domain/time';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { valueTone } from '../../components/records/readingLook';
import { useNow } from '../../hooks/useNow';
import { excursionMarks, ReadingRow } from './ReadingRow';

export interface RecheckToDo {
  recheck: Recheck;
  /** The unit's due check, which the same reading serves. */
  check: Slot | undefined;
  today: string;
}

interface RecheckRowProps extends RecheckToDo {
  store: StoreTimeline;
  onPress: () => void;
}

export function RecheckRow({ recheck, check, today, store, onPress }: RecheckRowProps): ReactElement {
  const { unit, run, dueAt } = recheck;
  const waitMs = dueAt - useNow(SECOND);
  const isDue = waitMs <= 0;
  // With seconds, "14:53" would read as a time of day. The clock is up to a second behind, which must not make it 31.
  const minutes = Math.max(1, Math.ceil((waitMs - SECOND) / MINUTE));
  const unsafe = run.filter(isUnsafe).at(-1)!;
  const title = `Recheck ${unit.name}`;
  const marks = excursionMarks(unsafe, ` ${whenText(store, unsafe.entry.at, today)}`);
  const alsoCheck = check && `Counts as the ${check.checkTime} check too`;
  const due = isDue ? 'due now' : `due ${whenText(store, dueAt, today)}`;
  const name = [title, valueText(unsafe), marks[0]?.label, due, alsoCheck].filter(Boolean).join(', ');
  return (
    <ReadingRow
      title={title}
      reading={unsafe}
      marks={marks}
      note={alsoCheck}
      edge={valueTone(unsafe)}
      button={{ name, onPress }}
    >
      <Txt variant="row" tone={isDue ? 'due' : 'muted'} className="py-0.5">
        {isDue ? 'Due now' : `Due in ${minutes} min`}
      </Txt>
    </ReadingRow>
  );
}
