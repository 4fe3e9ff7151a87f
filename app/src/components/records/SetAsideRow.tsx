import { checkTimeOf, SET_ASIDE_REASONS, subjectOf, valueText } from '@storelog/domain/entries/wording';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { ListedEntry } from '@storelog/domain/wire/log';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { momentText } from '../../theme/format';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';

interface SetAsideRowProps {
  entry: ListedEntry;
  store: StoreTimeline;
  showArrival?: boolean;
}

export function SetAsideRow({ entry, store, showArrival }: SetAsideRowProps): ReactElement {
  const reading = 'valueC' in entry ? entry : undefined;
  const checkTime = checkTimeOf(entry);
  return (
    <ListRow
      title={subjectOf(entry)}
      detail={`${checkTime ? `${checkTime} check · ` : ''}${entry.staffName} · ${momentText(store, entry.at)}`}
      trailing={
        reading && (
          <Txt variant="heading" tone={entry.outOfRange ? 'range' : 'ink'}>
            {valueText(reading)}
          </Txt>
        )
      }
    >
      {showArrival && entry.receivedAt !== null && (
        <Txt variant="small" tone="muted">
          Arrived {momentText(store, entry.receivedAt)}
        </Txt>
      )}
      {reading?.correctiveAction ? <Txt>Corrective action: {reading.correctiveAction}</Txt> : null}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {entry.setAside && <Pill tone="fault" label={SET_ASIDE_REASONS[entry.setAside]} />}
        {entry.outOfRange && <Pill tone="range" label="Out of range" />}
      </View>
    </ListRow>
  );
}
