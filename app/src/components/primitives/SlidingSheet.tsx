import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockedContext } from '../../hooks/LockedContext';
import { useBackStep } from '../../hooks/useBackStep';
import { useWindowSize } from '../../hooks/useWindowSize';
import { DURATIONS } from '../../theme/motion';
import { MAX_WIDTHS } from '../../theme/sizes';
import { FocusKeeper } from './FocusKeeper';
import { Tappable } from './Tappable';

const UNANNOUNCED = { accessible: false, accessibilityRole: 'none', accessibilityLabel: null } as const;

/**
 * The library slides a clear pane that fills the window, and layout puts the card at its foot. Were it to follow the
 * card's height, its measures would lag behind a turn of the device, and could leave the card's top above the screen.
 */
const WHOLE_WINDOW = ['100%'];
const SLIDE = { duration: DURATIONS.sheet, easing: Easing.out(Easing.cubic) };

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNANNOUNCED}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
    />
  );
}

interface SlidingSheetProps {
  label: string;
  /** While it is given, Back, Escape and a tap outside call this and leave the sheet open. */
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

  // The portal is outside what head office's lock hides.
  if (useContext(LockedContext)) return null;
  return (
    <Portal>
      <BottomSheet
        {...UNANNOUNCED}
        ref={sheet}
        snapPoints={WHOLE_WINDOW}
        enableDynamicSizing={false}
        backdropComponent={Scrim}
        backgroundComponent={null}
        handleComponent={null}
        enableContentPanningGesture={false}
        // Otherwise the pane has a hem below the window, and a browser can scroll to it and lift the card.
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
      >
        <View className="flex-1 justify-end" style={{ paddingTop: insets.top }}>
          <Tappable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={askFirst ?? close} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0 rounded-t-sheet bg-card"
            style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_WIDTHS.form) / 2) }}
          >
            <FocusKeeper onEscape={askFirst ?? close}>
              <View
                role="dialog"
                aria-modal
                aria-label={label}
                className="gap-4 p-6"
                style={{ paddingBottom: insets.bottom + 24 }}
              >
                {children(close)}
              </View>
            </FocusKeeper>
          </ScrollView>
        </View>
      </BottomSheet>
    </Portal>
  );
}
