import { FEWEST_STROKES, type Stroke } from '@storelog/domain/signature';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { SignaturePad } from '../../components/forms/SignaturePad';
import { Txt } from '../../components/primitives/Txt';

interface SignatureStepProps {
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
  onClear: () => void;
}

function nextMove(drawn: number): string {
  if (drawn === 0) return 'Sign in the box with your finger.';
  if (drawn < FEWEST_STROKES) return 'Add one more stroke, such as a dot or an underline.';
  return 'When you have finished, tap Submit.';
}

/** Whatever changes size is below the pad, so that the pad never moves between strokes. */
export function SignatureStep({ strokes, onStroke, onClear }: SignatureStepProps): ReactElement {
  return (
    <View className="gap-4">
      <SignaturePad strokes={strokes} onStroke={onStroke} />
      <View className="flex-row items-center gap-4">
        <View className="flex-1" aria-live="polite">
          <Txt tone="muted">{nextMove(strokes.length)}</Txt>
        </View>
        <Button kind="plain" label="Clear" disabled={strokes.length === 0} onPress={onClear} />
      </View>
    </View>
  );
}
