import type { CheckLine } from '@storelog/domain/statuses';
import { excursionOf } from '@storelog/domain/readings';
import type { StoreTimeline } from '@storelog/domain/setup';
import { celsiusText, rangeText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { useWindowSize } from '../../hooks/useWindowSize';

import { whenText } from '../../theme/format';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { EXCURSION_WORDS, UNIT_GLYPHS } from './readingLook';

export { EXCURSION_WORDS };

const STATUS_PILLS = {
  later: { tone: 'muted', icon: 'schedule', label: 'Later' },
  due: { tone: 'due', icon: 'schedule', label: 'Due now' },
  missed: { tone: 'fault', icon: 'close', label: 'Missed' },
  done: { tone: 'done', icon: 'check', label: 'Done' },
} as const;

interface CheckRowProps {
  line: CheckLine;
  store: StoreTimeline;
  onPress?: () => void;
  showArrival?: boolean;
}

export function CheckRow({ line, store, onPress, showArrival }: CheckRowProps): ReactElement {
  const { slot, status, record } = line;
  const { isTablet } = useWindowSize();
  const unsent = useIsUnsent(record);
  const when = (instant: number): string => whenText(store, instant, slot.localDate);
  const detail = `${slot.checkTime}${line.fromYesterday ? ' yesterday' : ''} · ${rangeText(slot)}`;
  const row = {
    icon: isTablet || onPress ? UNIT_GLYPHS[slot.unitType] : undefined,
    title: slot.unitName,
    detail,
    onPress,
  };

  if (!record || record.valueC === null || record.loggedAt === null) {
    return <ListRow {...row} trailing={!onPress && <Pill {...STATUS_PILLS[status]} />} />;
  }
  const excursion = excursionOf(record.valueC, slot);
  return (
    <ListRow
      {...row}
      trailing={
        <Txt variant="heading" tone={excursion ? 'range' : 'ink'}>
          {celsiusText(record.valueC)}
        </Txt>
      }
    >
      <Txt tone="muted">
        {`Logged by ${record.staffName} ${when(record.loggedAt)}`}
        {showArrival && record.receivedAt !== null ? ` · received ${when(record.receivedAt)}` : ''}
      </Txt>
      {record.correctiveAction ? <Txt>{`Action: ${record.correctiveAction}`}</Txt> : null}
      <View className="flex-row flex-wrap gap-2">
        <Pill {...STATUS_PILLS.done} />
        {excursion && <Pill tone="range" icon="warning" label={EXCURSION_WORDS[excursion]} />}
        {unsent && <Pill tone="waiting" icon="cloud-upload" label="Not sent yet" />}
        {showArrival && record.wasMissed && <Pill tone="muted" label="Replaced a missed record" />}
        {showArrival && record.clockCorrectionMs !== 0 && <Pill tone="muted" label="Tablet clock corrected" />}
      </View>
    </ListRow>
  );
}
