import { FEWEST_STROKES, type Stroke } from '@storelog/domain/signature';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { SignaturePad } from '../../components/forms/SignaturePad';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';

interface SignatureStepProps {
  heading: ReactElement;
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
  onClear: () => void;
}

function nextMove(drawn: number): string {
  if (drawn === 0) return 'Sign in the box with your finger.';
  if (drawn < FEWEST_STROKES) return 'Add one more stroke, such as a dot or an underline.';
  return 'When you have finished, tap Submit.';
}

/** A touch on the pad cannot scroll the page. In a window lower than this, the words go beside it so that it all fits. */
const STACKED_HEIGHT = 720;

/** Whatever changes size is below or beside the pad, so that the pad never moves between strokes. */
export function SignatureStep({ heading, strokes, onStroke, onClear }: SignatureStepProps): ReactElement {
  const { width, height } = useWindowSize();
  const beside = width > height && height < STACKED_HEIGHT;
  return (
    <View className={beside ? 'flex-row gap-6' : 'gap-4'}>
      {!beside && heading}
      <View style={beside && { width: height, maxWidth: '64%' }}>
        <SignaturePad strokes={strokes} onStroke={onStroke} />
      </View>
      <View className={beside ? 'flex-1 gap-2' : 'flex-row items-center gap-4'}>
        {beside && heading}
        <View className={beside ? 'grow' : 'flex-1'} aria-live="polite">
          <Txt tone="muted">{nextMove(strokes.length)}</Txt>
        </View>
        <Button kind="plain" label="Clear" disabled={strokes.length === 0} onPress={onClear} />
      </View>
    </View>
  );
}
