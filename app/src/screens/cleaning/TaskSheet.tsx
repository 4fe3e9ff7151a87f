import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { CleaningLine } from '@storelog/domain/statuses';
import type { StoreTimeline } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cleaningDetail } from '../../components/records/CleaningRow';
import { IconButton } from '../../components/primitives/IconButton';
import { Txt } from '../../components/primitives/Txt';
import { useBackStep } from '../../hooks/useBackStep';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import { refuseSecondTap } from '../../services/secondTaps';
import { COLOURS } from '../../theme/colours';
import { dayText } from '../../theme/format';
import { DURATIONS } from '../../theme/motion';
import { MAX_WIDTHS, RADII } from '../../theme/sizes';
import { MarkDoneForm } from './MarkDoneForm';

interface TaskSheetProps {
  line: CleaningLine;
  method: string;
  store: StoreTimeline;
  onDone: (message: string) => void;
  onClosed: () => void;
}

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      onPress={refuseSecondTap}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** Opens when mounted. A long method scrolls by itself, so Mark done stays in reach. */
export function TaskSheet({ line, method, store, onDone, onClosed }: TaskSheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const window = useWindowSize();
  const sideBySide = window.isTablet && window.isShort;
  const insets = useSafeAreaInsets();
  const { taskPeriod, status } = line;
  const detail = cleaningDetail(line, store);
  // A sheet that is open at midnight still belongs to the day before, though the list behind it has moved on.
  const forDay = useNow(5 * SECOND) < taskPeriod.endsAt ? '' : ` for ${dayText(taskPeriod.lastDate)}`;
  const close = (): void => sheet.current?.dismiss();

  useEffect(() => sheet.current?.present(), []);
  useBackStep(close);

  function finish(first: boolean): void {
    close();
    if (first) onDone(`${taskPeriod.taskName} marked done${forDay}`);
  }

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClosed}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Scrim}
      backgroundComponent={null}
      handleComponent={null}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      animationConfigs={{ duration: DURATIONS.sheet }}
      style={{
        marginHorizontal: Math.max(0, (window.width - MAX_WIDTHS.form) / 2),
        overflow: 'hidden',
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: COLOURS.card,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={taskPeriod.taskName}
          className="gap-4 p-6"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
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
                <MarkDoneForm taskPeriod={taskPeriod} onSaved={finish} />
              </View>
            )}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
