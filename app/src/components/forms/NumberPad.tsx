import type { PadKey } from '@storelog/domain/keypad';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { tapFeedback } from '../../services/haptics';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';

const KEY_NAMES: Partial<Record<PadKey, string>> = { '.': 'Decimal point', '-': 'Minus', backspace: 'Backspace' };

const DIGIT_ROWS: PadKey[][] = [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9'], ['0']];
const SIDE_KEYS: PadKey[] = ['backspace', '-', '.'];

interface NumberPadProps {
  onKey: (key: PadKey) => void;
}

export const NumberPad = memo(function NumberPad({ onKey }: NumberPadProps): ReactElement {
  const minHeight = useWindowSize().isTablet ? 88 : 64;
  const press = (key: PadKey): void => {
    onKey(key);
    tapFeedback();
  };
  const drawKey = (key: PadKey): ReactElement => (
    <Tappable
      key={key}
      repeats
      aria-label={KEY_NAMES[key] ?? key}
      onPress={() => press(key)}
      onLongPress={key === 'backspace' ? () => press('clear') : undefined}
      style={{ minHeight }}
      className={`flex-1 select-none items-center justify-center rounded-row active:bg-edge ${KEY_NAMES[key] ? 'bg-selected' : 'bg-field'}`}
    >
      {key === 'backspace' ? (
        <Icon name="backspace" size={32} tone="ink" />
      ) : (
        <Txt variant="title" maxFontSizeMultiplier={1.3}>
          {key === '-' ? '−' : key}
        </Txt>
      )}
    </Tappable>
  );
  return (
    <View className="grow flex-row gap-2">
      <View className="flex-[3] gap-2">
        {DIGIT_ROWS.map((row) => (
          <View key={row[0]} className="grow flex-row gap-2">
            {row.map(drawKey)}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-2">{SIDE_KEYS.map(drawKey)}</View>
    </View>
  );
});
