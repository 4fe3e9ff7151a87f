import type { PadKey } from '@storelog/domain/keypad';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tapFeedback } from '../../services/haptics';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';

/** The font's own point and minus are specks at arm's length, so they are drawn as heavy as a digit. */
const SIGNS: Partial<Record<PadKey, { name: string; face: ReactElement }>> = {
  '.': { name: 'Decimal point', face: <View className="h-3.5 w-3.5 rounded-full bg-ink" /> },
  '-': { name: 'Minus', face: <View className="h-1.5 w-8 rounded-full bg-ink" /> },
  backspace: { name: 'Backspace', face: <Icon name="backspace" size={32} tone="ink" /> },
};

interface NumberKeyProps {
  value: PadKey;
  minHeight: number;
  onKey: (key: PadKey) => void;
}

export const NumberKey = memo(function NumberKey({ value, minHeight, onKey }: NumberKeyProps): ReactElement {
  const sign = SIGNS[value];
  const press = (key: PadKey): void => {
    onKey(key);
    tapFeedback();
  };
  return (
    <Tappable
      repeats
      aria-label={sign?.name ?? value}
      onPress={() => press(value)}
      onLongPress={value === 'backspace' ? () => press('clear') : undefined}
      style={{ minHeight }}
      className={`flex-1 select-none items-center justify-center rounded-row active:bg-edge ${sign ? 'bg-selected' : 'bg-field'}`}
    >
      {sign?.face ?? (
        <Txt variant="title" maxFontSizeMultiplier={1.3}>
          {value}
        </Txt>
      )}
    </Tappable>
  );
});
