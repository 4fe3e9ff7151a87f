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
/** Takes in the gap between the two keys above it, so that the columns line up. */
const TWO_KEYS_WIDE = 'grow-[2] basis-2';

interface NumberPadProps {
  keySize: number;
  onKey: (key: PadKey) => void;
  /** Stands left of 0, one key wide. */
  aside?: ReactNode;
  /** Stands right of 0, two keys wide. The side keys then join the rows above. */
  corner?: ReactNode;
}

export const NumberPad = memo(function NumberPad({ keySize, onKey, aside, corner }: NumberPadProps): ReactElement {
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
          {aside ? <View className="flex-1">{aside}</View> : null}
          <View className={`flex-row ${aside && corner ? 'flex-1' : TWO_KEYS_WIDE}`}>{drawKey('0')}</View>
          {corner ? <View className={TWO_KEYS_WIDE}>{corner}</View> : null}
        </View>
      </View>
      {corner ? null : <View className="flex-1 gap-2">{SIDE_KEYS.map(drawKey)}</View>}
    </View>
  );
});
