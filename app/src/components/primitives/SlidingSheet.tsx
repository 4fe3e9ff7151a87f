import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockedContext } from '../../hooks/LockedContext';
import { useBackStep } from '../../hooks/useBackStep';
import { useWindowSize } from '../../hooks/useWindowSize';
import { refuseSecondTap } from '../../services/secondTaps';
import { COLOURS } from '../../theme/colours';
import { DURATIONS } from '../../theme/motion';
import { MAX_WIDTHS, RADII } from '../../theme/sizes';

const UNANNOUNCED = { accessible: false, accessibilityRole: 'none', accessibilityLabel: null } as const;

/** The library takes a position of 0 for none, so turning the device would leave a sheet that fills it off the screen. */
const GAP_ABOVE = 4;

interface SlidingSheetProps {
  label: string;
  /** While it is given, Back and a tap outside call this and leave the sheet open. It must keep its identity. */
  askFirst?: () => void;
  /** Called once it has slid away. */
  onClosed: () => void;
  children: (close: () => void) => ReactNode;
}

/**
 * Opens when mounted, and is gone when unmounted. The library's own modal goes only when its slide reports the end,
 * which never comes if the window changes size on the way. Its scrim then blocks the app for good.
 */
export function SlidingSheet({ label, askFirst, onClosed, children }: SlidingSheetProps): ReactElement | null {
  const sheet = useRef<BottomSheet>(null);
  const { width } = useWindowSize();
  const insets = useSafeAreaInsets();
  // Measured, so that it changes after the library's own measure does. The other order can strand the sheet too high.
  const [room, setRoom] = useState<number>();
  const [closing, setClosing] = useState(false);
  const close = (): void => setClosing(true);
  const finish = useEffectEvent(onClosed);
  useBackStep(askFirst ?? close);

  useEffect(() => {
    if (!closing) return;
    sheet.current?.forceClose();
    const sliding = setTimeout(() => finish(), DURATIONS.sheet);
    return () => clearTimeout(sliding);
  }, [closing]);

  const drawScrim = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        {...UNANNOUNCED}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={askFirst ? 0 : 'close'}
        onPress={() => {
          refuseSecondTap();
          if (askFirst) askFirst();
          else setClosing(true);
        }}
      />
    ),
    [askFirst],
  );

  // The portal is outside what head office's lock hides.
  if (useContext(LockedContext)) return null;
  return (
    <Portal>
      <View
        style={{ position: 'absolute', top: insets.top + GAP_ABOVE, bottom: 0 }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      />
      <BottomSheet
        {...UNANNOUNCED}
        ref={sheet}
        backdropComponent={drawScrim}
        backgroundComponent={null}
        handleComponent={null}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={room}
        animationConfigs={{ duration: DURATIONS.sheet }}
        style={{
          marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_WIDTHS.form) / 2),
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
            aria-label={label}
            className="gap-4 p-6"
            style={{ paddingBottom: insets.bottom + 24 }}
          >
            {children(close)}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}
