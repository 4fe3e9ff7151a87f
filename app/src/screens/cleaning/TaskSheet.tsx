import type { CleaningLine } from '@storelog/domain/statuses';
import type { StoreTimeline } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cleaningDetail } from '../../components/records/CleaningRow';
import { IconButton } from '../../components/primitives/IconButton';
import { SlidingSheet } from '../../components/primitives/SlidingSheet';
import { Txt } from '../../components/primitives/Txt';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import { dayText } from '../../theme/format';
import { MarkDoneForm } from './MarkDoneForm';

interface TaskSheetProps {
  line: CleaningLine;
  method: string;
  store: StoreTimeline;
  onDone: (message: string) => void;
  onClosed: () => void;
}

/** Opens when mounted. A long method scrolls by itself, so Mark done stays in reach. */
export function TaskSheet({ line, method, store, onDone, onClosed }: TaskSheetProps): ReactElement {
  const window = useWindowSize();
  const sideBySide = window.isTablet && window.isShort;
  const { taskPeriod, status } = line;
  const detail = cleaningDetail(line, store);
  // A sheet that is open at midnight still belongs to the day before, though the list behind it has moved on.
  const forDay = useNow(5 * SECOND) < taskPeriod.endsAt ? '' : ` for ${dayText(taskPeriod.lastDate)}`;

  return (
    <SlidingSheet label={taskPeriod.taskName} onClosed={onClosed}>
      {(close) => (
        <>
          <View className="flex-row items-start gap-2">
            <View className="flex-1 gap-1">
              <Txt variant="heading" role="heading">
                {taskPeriod.taskName}
              </Txt>
              <Txt tone={status === 'done' ? 'done' : 'muted'}>
                {status === 'done' ? `Done by ${detail}` : (detail ?? FREQUENCY_NAMES[taskPeriod.frequency])}
                {forDay && `,${forDay}`}
              </Txt>
            </View>
            <IconButton icon="close" label="Close" onPress={close} />
          </View>
          <View className={sideBySide ? 'flex-row items-start gap-4' : 'gap-4'}>
            <ScrollView
              tabIndex={0}
              nestedScrollEnabled
              persistentScrollbar
              className={`rounded-row bg-page ${sideBySide ? 'flex-1' : 'grow-0'}`}
              contentContainerClassName="gap-2 p-4"
              style={{ maxHeight: window.height * (status === 'todo' && !sideBySide ? 0.38 : 0.6) }}
            >
              <Txt variant="label" tone="muted">
                Method
              </Txt>
              <Txt style={{ fontSize: 18, lineHeight: 28 }}>{method}</Txt>
            </ScrollView>
            {status === 'todo' && (
              <View className={sideBySide ? 'flex-1' : ''}>
                <MarkDoneForm
                  taskPeriod={taskPeriod}
                  onSaved={(first) => {
                    close();
                    if (first) onDone(`${taskPeriod.taskName} marked done${forDay}`);
                  }}
                />
              </View>
            )}
          </View>
        </>
      )}
    </SlidingSheet>
  );
}
