import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../components/primitives/Checkbox';
import { Tappable } from '../../components/primitives/Tappable';

interface TickRowProps {
  /** What a screen reader calls it, after "Select". */
  name: string;
  /** What it says for the rest of the row, if not the row's own words. */
  openLabel?: string;
  selected: boolean;
  onToggle: () => void;
  onOpen: () => void;
  minHeight?: number;
  action?: ReactNode;
  children: ReactNode;
}

/** A row whose box ticks it, and whose words open it. */
export function TickRow(props: TickRowProps): ReactElement {
  const { name, openLabel, selected, onToggle, onOpen, minHeight, action, children } = props;
  return (
    <View
      className={`flex-row rounded-row border ${selected ? 'border-edge bg-field' : 'border-divider bg-card'}`}
      style={{ minHeight }}
    >
      <Checkbox label={`Select ${name}`} checked={selected} onPress={onToggle} />
      <Tappable
        aria-label={openLabel}
        onPress={onOpen}
        className="min-w-0 flex-1 justify-center gap-1 pr-4 active:opacity-70"
      >
        {children}
      </Tappable>
      {action ? <View className="justify-center pr-4">{action}</View> : null}
    </View>
  );
}
