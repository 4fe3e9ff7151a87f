import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { refuseSecondTap, touchBegan, touchEnded } from '../../services/secondTaps';
import { TapCover } from './TapCover';

/** Sees every touch first, and keeps the second taps. Touches follow React's tree, so those in a `Modal` come here too. */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY, timestamp } }) =>
        touchBegan({ x: pageX, y: pageY, at: timestamp })
      }
      onTouchEnd={({ nativeEvent }) => touchEnded(nativeEvent.timestamp)}
      onTouchCancel={({ nativeEvent }) => touchEnded(nativeEvent.timestamp)}
      // A field's keyboard pushes the form's buttons up under the finger.
      onFocus={refuseSecondTap}
    >
      {children}
      <TapCover />
    </View>
  );
}
