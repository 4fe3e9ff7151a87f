import { dayText } from '@storelog/domain/dateWording';
import type { CleaningLine } from '@storelog/domain/statuses';
import type { StoreTimeline } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { cleaningDetail } from '../../components/records/CleaningRow';
import { SheetHeading } from '../../components/primitives/SheetHeading';
import { SlidingSheet } from '../../components/primitives/SlidingSheet';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import { TaskForm } from './TaskForm';
import { TaskMethod } from './TaskMethod';
import type { Saved } from './useTaskForm';

interface TaskSheetProps {
  line: CleaningLine;
  method: string;
  store: StoreTimeline;
  /** `forDay` names the task's day, if that is over. */
  onSaved: (saved: Saved, forDay: string) => void;
  onClosed: () => void;
}

/** Opens when mounted. */
export function TaskSheet({ line, method, store, onSaved, onClosed }: TaskSheetProps): ReactElement {
  const window = useWindowSize();
  const sideBySide = window.isTablet && window.isShort;
  const [hasReason, setHasReason] = useState(false);
  const [asking, setAsking] = useState(false);
  const ask = (): void => setAsking(true);
  const { taskPeriod, status } = line;
  const detail = cleaningDetail(line, store);
  const standing = status === 'done' ? `Done by ${detail}` : (detail ?? FREQUENCY_NAMES[taskPeriod.frequency]);
  // A sheet that is open at midnight still belongs to the day before, though the list behind it has moved on.
  const forDay = useNow(5 * SECOND) < taskPeriod.endsAt ? '' : ` for ${dayText(taskPeriod.lastDate)}`;
  const about = <TaskMethod {...{ line, method, store }} maxHeight={window.height * (sideBySide ? 0.6 : 0.38)} />;

  return (
    <SlidingSheet label={taskPeriod.taskName} askFirst={hasReason ? ask : undefined} onClosed={onClosed}>
      {(close) => (
        <>
          <SheetHeading
            title={taskPeriod.taskName}
            detail={forDay ? `${standing},${forDay}` : standing}
            onClose={hasReason ? ask : close}
          />
          {status === 'missed' ? (
            about
          ) : (
            <TaskForm
              line={line}
              sideBySide={sideBySide}
              onReasonChange={setHasReason}
              onKeep={close}
              onSaved={(saved) => {
                setHasReason(false);
                close();
                onSaved(saved, forDay);
              }}
            >
              {about}
            </TaskForm>
          )}
          <DiscardDialog guard={{ asking, stay: () => setAsking(false), discard: onClosed }} />
        </>
      )}
    </SlidingSheet>
  );
}
