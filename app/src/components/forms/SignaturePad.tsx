import { isPen, touchLanded, touchMoved, type PadTouch } from '@storelog/domain/padTouches';
import { SIGNATURE_BOX, signaturePath, strokePath, type Point, type Stroke } from '@storelog/domain/signature';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { stopFlings } from '../../services/flings';
import { COLOURS } from '../../theme/colours';
import { SignatureImage } from './SignatureImage';

interface SignaturePadProps {
  strokes: readonly Stroke[];
  /** Must keep its identity, or a stroke under way is cut short. */
  onStroke: (stroke: Stroke) => void;
}

const LivePath = Animated.createAnimatedComponent(Path);

const { width, height } = SIGNATURE_BOX;
const BASELINE = { x1: width * 0.08, x2: width * 0.92, y1: height * 0.75, y2: height * 0.75 };

function inBox({ x, y }: { x: number; y: number }, padWidth: number): Point {
  'worklet';
  const scale = width / padWidth;
  return [Math.min(Math.max(x * scale, 0), width), Math.min(Math.max(y * scale, 0), height)];
}

/** The stroke under the finger is drawn on the UI thread. React hears of it only when the finger lifts. */
export function SignaturePad({ strokes, onStroke }: SignaturePadProps): ReactElement {
  const padWidth = useSharedValue<number>(width);
  const touches = useSharedValue<PadTouch[]>([]);
  // A finished stroke stays live until React has drawn it, so that it never blinks.
  const finished = useSharedValue('');
  const path = useMemo(() => signaturePath(strokes), [strokes]);

  useEffect(() => finished.set(''), [strokes, finished]);

  // The pan keeps the page from scrolling. Its own position is an average of all touches, so each is followed by its id.
  const pen = useMemo(() => {
    const lift = ({ changedTouches }: GestureTouchEvent, now: number): void => {
      'worklet';
      for (const { id } of changedTouches) {
        const lifted = touches.get().find((touch) => touch.id === id);
        touches.set(touches.get().filter((touch) => touch.id !== id));
        if (!lifted || !isPen(lifted, now)) continue;
        finished.set(finished.get() + strokePath(lifted.stroke));
        scheduleOnRN(onStroke, lifted.stroke);
      }
    };
    return (
      Gesture.Pan()
        .minDistance(0)
        .onTouchesDown(({ changedTouches }) => {
          for (const touch of changedTouches) {
            touches.set(touchLanded(touches.get(), touch.id, inBox(touch, padWidth.get()), Date.now()));
          }
        })
        .onTouchesMove(({ changedTouches }) => {
          for (const touch of changedTouches) {
            touches.set(touchMoved(touches.get(), touch.id, inBox(touch, padWidth.get())));
          }
        })
        .onTouchesUp((event) => lift(event, Date.now()))
        // A touch that the system took away keeps its line, but was no tap.
        .onTouchesCancelled((event) => lift(event, Infinity))
    );
  }, [finished, onStroke, padWidth, touches]);

  const liveProps = useAnimatedProps(() => {
    const pens = touches.get().filter((touch) => isPen(touch, Date.now()));
    return { d: finished.get() + pens.map((touch) => strokePath(touch.stroke)).join('') || 'M0 0' };
  });

  return (
    <GestureDetector gesture={pen}>
      <View
        ref={stopFlings}
        testID="signature-pad"
        collapsable={false}
        onLayout={(event) => padWidth.set(event.nativeEvent.layout.width)}
      >
        <View style={{ pointerEvents: 'none' }}>
          <SignatureImage path={path} label="Signature pad. Draw or tap at least twice.">
            <Line {...BASELINE} stroke={COLOURS.edge} strokeWidth={1} />
            <LivePath animatedProps={liveProps} />
          </SignatureImage>
        </View>
      </View>
    </GestureDetector>
  );
}
