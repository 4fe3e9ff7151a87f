import type { PadKey } from '@storelog/domain/keypad';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { NumberKey } from './NumberKey';

const DIGIT_ROWS: PadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SIDE_KEYS: PadKey[] = ['backspace', '-', '.'];

interface NumberPadProps {
  keySize: number;
  onKey: (key: PadKey) => void;
  /** Shares the last row with 0. */
  corner?: ReactNode;
}

export const NumberPad = memo(function NumberPad({ keySize, onKey, corner }: NumberPadProps): ReactElement {
  const drawKey = (key: PadKey): ReactElement => <NumberKey key={key} value={key} minHeight={keySize} onKey={onKey} />;
  return (
    <View className="grow flex-row gap-2">
      <View className="flex-[3] gap-2">
        {DIGIT_ROWS.map((row, index) => (
          <View key={row[0]} className="grow flex-row gap-2">
            {(corner ? [...row, SIDE_KEYS[index]] : row).map(drawKey)}
          </View>
        ))}
        <View className="grow flex-row gap-2">
          {drawKey('0')}
          {corner ? <View className="flex-1">{corner}</View> : null}
        </View>
      </View>
      {corner ? null : <View className="flex-1 gap-2">{SIDE_KEYS.map(drawKey)}</View>}
    </View>
  );
});
