import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { guardedTouch, SECOND_TAP_REACH, watchGuardedTouch } from '../../services/secondTaps';

/**
 * An unseen patch over the spot where a second tap would land. Text fields and gestures take touches straight from the
 * system, so only a view in their way stops them. A native `Modal` is a window of its own, and needs its own cover.
 */
export function TapCover(): ReactElement | null {
  const touch = useSyncExternalStore(watchGuardedTouch, guardedTouch);
  if (!touch) return null;
  const place = { left: touch.x - SECOND_TAP_REACH, top: touch.y - SECOND_TAP_REACH };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View testID="tap-cover" style={[styles.cover, place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser's dialogs are at 9999.
  window: { zIndex: 10_000, overflow: 'hidden', pointerEvents: 'box-none' },
  // Android's gestures pass through a view that has no background at all.
  cover: { width: 2 * SECOND_TAP_REACH, height: 2 * SECOND_TAP_REACH, backgroundColor: '#00000001' },
});
