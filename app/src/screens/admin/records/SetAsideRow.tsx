import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseSlotId } from '@storelog/domain/schedule';
import type { Store } from '@storelog/domain/setup';
import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import { celsiusText } from '@storelog/domain/wording';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Txt } from '../../../components/Txt';
import { momentText } from './momentText';

const REASONS: Record<SetAsideEntry['reason'], string> = {
  already_logged: 'Already logged',
  outside_window: 'Outside its time',
  not_scheduled: 'Not scheduled',
  note_required: 'No corrective action',
};

interface SetAsideRowProps {
  entry: SetAsideEntry;
  store: Store;
}

export function SetAsideRow({ entry, store }: SetAsideRowProps): ReactElement {
  const check = entry.kind === 'check' ? entry : undefined;
  const [by, at] =
    entry.kind === 'check' ? [entry.sent.staffName, entry.sent.loggedAt] : [entry.sent.doneBy, entry.sent.doneAt];
  const checkTime = parseSlotId(entry.recordId)?.checkTime;
  return (
    <ListRow
      title={entry.subject}
      detail={`${checkTime ? `${checkTime} check · ` : ''}${by} · ${momentText(store, at + entry.clockCorrectionMs)}`}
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
        <Pill tone="fault" label={REASONS[entry.reason]} />
        {check?.outOfRange && <Pill tone="range" label="Out of range" />}
      </View>
    </ListRow>
  );
}
