import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Pill } from '../../components/primitives/Pill';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';

interface CheckedOutRowProps {
  name: string;
  onUndo?: () => void;
}

/** Undo is at the other end from where Check out was, so that a late second tap lands on nothing. */
export function CheckedOutRow({ name, onUndo }: CheckedOutRowProps): ReactElement {
  const { isTablet } = useWindowSize();
  return (
    <View className="min-h-20 grow flex-row items-center gap-4 rounded-row border border-divider px-4 py-3">
      {onUndo && <Button kind="plain" icon="undo" label="Undo" onPress={onUndo} />}
      <View role="status" className={`min-w-0 flex-1 ${isTablet ? 'flex-row items-center gap-4' : 'gap-1'}`}>
        <Txt variant="row" tone="muted" numberOfLines={1} className={isTablet ? 'flex-1' : ''}>
          {name}
        </Txt>
        <View>
          <Pill tone="done" icon="check" label="Checked out" />
        </View>
      </View>
    </View>
  );
}
