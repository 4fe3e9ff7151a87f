import { SIGNATURE_BOX, signaturePath, strokePath, type Point, type Stroke } from '@storelog/domain/signature';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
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

/** Samples closer than this, in the box's units, are a finger's tremor. */
const SHORTEST_STEP = 2;

function inBox({ x, y }: { x: number; y: number }, padWidth: number): Point {
  'worklet';
  const scale = width / padWidth;
  return [Math.min(Math.max(x * scale, 0), width), Math.min(Math.max(y * scale, 0), height)];
}

/** The stroke under the finger is drawn on the UI thread. React hears of it only when the finger lifts. */
export function SignaturePad({ strokes, onStroke }: SignaturePadProps): ReactElement {
  const padWidth = useSharedValue<number>(width);
  const live = useSharedValue<Stroke>([]);
  const drawing = useSharedValue(false);
  const path = useMemo(() => signaturePath(strokes), [strokes]);

  // A finished stroke stays live until React has drawn it, so that it never blinks.
  useEffect(() => {
    if (!drawing.get()) live.set([]);
  }, [strokes, drawing, live]);

  const pen = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .maxPointers(1)
        .onBegin((touch) => {
          drawing.set(true);
          live.set([inBox(touch, padWidth.get())]);
        })
        .onUpdate((touch) => {
          const stroke = live.get();
          const [lastX, lastY] = stroke[stroke.length - 1];
          const point = inBox(touch, padWidth.get());
          if (Math.hypot(point[0] - lastX, point[1] - lastY) >= SHORTEST_STEP) live.set([...stroke, point]);
        })
        // Unlike onEnd, this also follows a touch that never moved: a dot.
        .onFinalize(() => {
          if (drawing.get()) scheduleOnRN(onStroke, live.get());
          drawing.set(false);
        }),
    [drawing, live, onStroke, padWidth],
  );

  const liveProps = useAnimatedProps(() => ({ d: live.get().length > 0 ? strokePath(live.get()) : 'M0 0' }));

  return (
    <GestureDetector gesture={pen}>
      <View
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
