import { whenText } from '@storelog/domain/dateWording';
import { isLate, type CleaningLine } from '@storelog/domain/statuses';
import { WEEKDAYS } from '@storelog/domain/calendar';
import { owesCleaning } from '@storelog/domain/cleaning';
import { storeDateAt, type StoreTimeline } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { ReactElement } from 'react';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { hasStory, TaskStory } from './TaskStory';

interface CleaningRowProps {
  line: CleaningLine;
  store: StoreTimeline;
  /** Opens the task's sheet. A row that opens none tells the task's story itself. */
  onPress?: () => void;
  /** For head office: when the record arrived. */
  showArrival?: boolean;
}

const STATUS_LOOKS = {
  todo: { label: 'To do', tone: 'due', icon: 'radio-button-unchecked' },
  notDue: { label: 'Not due', tone: 'muted', icon: 'remove' },
  late: { label: 'Late', tone: 'fault', icon: 'schedule' },
  done: { label: 'Done', tone: 'done', icon: 'check' },
  missed: { label: 'Missed', tone: 'fault', icon: 'close' },
} as const;

/** Who did a task and when, or else the day that it is planned for. */
export function cleaningDetail(line: CleaningLine, store: StoreTimeline): string | undefined {
  const { taskPeriod, record } = line;
  if (record?.doneAt) return `${record.doneBy} ${whenText(store, record.doneAt, taskPeriod.periodKey)}`;
  return taskPeriod.weekday ? `Planned for ${WEEKDAYS[taskPeriod.weekday - 1]}` : undefined;
}

export function CleaningRow({ line, store, onPress, showArrival }: CleaningRowProps): ReactElement {
  const { taskPeriod, record, status, steps } = line;
  const { isTablet } = useWindowSize();
  const unsent = useIsUnsent(steps.find(({ receivedAt }) => receivedAt === null));
  const icon = taskPeriod.frequency === 'weekly' ? 'date-range' : 'cleaning-services';
  const today = storeDateAt(store, useNow(MINUTE));
  const isExcused = status === 'todo' && !owesCleaning(store, taskPeriod);
  const look = STATUS_LOOKS[isExcused ? 'notDue' : isLate(line, today) ? 'late' : status];
  const tellsStory = !onPress && hasStory(line);
  // It takes the detail's one line, so that the rows below stay where they are.
  const whyNot = onPress && line.reason && `Could not do: ${line.reason}`;
  const detail = whyNot || (tellsStory && status === 'done') ? undefined : cleaningDetail(line, store);
  return (
    <ListRow
      icon={isTablet ? icon : undefined}
      title={taskPeriod.taskName}
      detail={detail}
      onPress={onPress}
      accessibilityLabel={onPress && [taskPeriod.taskName, look.label, detail, whyNot].filter(Boolean).join(', ')}
      trailing={<Pill {...look} />}
    >
      {whyNot ? (
        <Txt tone="muted" numberOfLines={1}>
          {whyNot}
        </Txt>
      ) : null}
      {tellsStory && <TaskStory line={line} store={store} />}
      {unsent ? <Pill tone="waiting" icon="cloud-upload" label="Not sent yet" /> : null}
      {showArrival && status === 'done' && record?.receivedAt ? (
        <Txt variant="small" tone="muted">
          Received {whenText(store, record.receivedAt, taskPeriod.periodKey)}
          {record.wasMissed ? ', after it was marked missed' : ''}
          {record.clockCorrectionMs ? '. The tablet’s clock was wrong, so its time was corrected' : ''}
        </Txt>
      ) : null}
    </ListRow>
  );
}
