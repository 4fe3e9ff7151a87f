import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseSlotId } from '@storelog/domain/schedule';
import type { Store } from '@storelog/domain/setup';
import { enteredBy, type SetAsideEntry } from '@storelog/domain/wire/answers';
import { celsiusText, SET_ASIDE_REASONS } from '@storelog/domain/wording';
import { ListRow } from '../../../components/primitives/ListRow';
import { Pill } from '../../../components/primitives/Pill';
import { Txt } from '../../../components/primitives/Txt';
import { momentText } from '../../../theme/format';

interface SetAsideRowProps {
  entry: SetAsideEntry;
  store: Store;
}

export function SetAsideRow({ entry, store }: SetAsideRowProps): ReactElement {
  const check = entry.kind === 'check' ? entry : undefined;
  const { name, at } = enteredBy(entry);
  const checkTime = parseSlotId(entry.recordId)?.checkTime;
  return (
    <ListRow
      title={entry.subject}
      detail={`${checkTime ? `${checkTime} check · ` : ''}${name} · ${momentText(store, at)}`}
      trailing={
        check && (
          <Txt variant="row" tone={check.outOfRange ? 'range' : 'ink'}>
            {celsiusText(check.sent.valueC)}
          </Txt>
        )
      }
    >
      {entry.receivedAt !== null && (
        <Txt variant="small" tone="muted">
          Arrived {momentText(store, entry.receivedAt)}
        </Txt>
      )}
      {check?.sent.correctiveAction ? <Txt>Corrective action: {check.sent.correctiveAction}</Txt> : null}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Pill tone="fault" label={SET_ASIDE_REASONS[entry.reason]} />
        {check?.outOfRange && <Pill tone="range" label="Out of range" />}
      </View>
    </ListRow>
  );
}
