import type { Slot } from '@storelog/domain/schedule';
import { storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { TimedRow } from './TimedRow';

interface MissedRowProps {
  /** The missed checks of one round. */
  slots: Slot[];
  store: StoreTimeline;
}

export function MissedRow({ slots, store }: MissedRowProps): ReactElement {
  const [{ unitName, checkTime, windowEndsAt }, ...others] = slots;
  return (
    <TimedRow
      time={storeTimeAt(store, windowEndsAt)}
      title={others.length === 0 ? unitName : counted(slots.length, 'unit')}
      outcome={<Pill tone="fault" icon="close" label={`Missed the ${checkTime} check`} />}
    >
      {others.length > 0 && <Txt tone="muted">{slots.map((slot) => slot.unitName).join(', ')}</Txt>}
    </TimedRow>
  );
}
