import type { Reading } from '@storelog/domain/entries/story';
import type { Slot } from '@storelog/domain/schedule';
import { storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { excursionMarks, ReadingRow } from './ReadingRow';

export interface MissedCheck {
  slot: Slot;
  /** An unsafe reading of that check that was set aside. */
  behind: Reading | undefined;
}

interface MissedRowProps extends MissedCheck {
  store: StoreTimeline;
}

export function MissedRow({ slot, behind, store }: MissedRowProps): ReactElement {
  return (
    <ReadingRow title={slot.unitName} reading={behind} marks={excursionMarks(behind)}>
      <Txt tone="fault">
        {behind
          ? `Set aside: ${behind.entry.staffName} at ${storeTimeAt(store, behind.entry.at)}`
          : `Time ran out at ${storeTimeAt(store, slot.windowEndsAt)}`}
      </Txt>
    </ReadingRow>
  );
}
