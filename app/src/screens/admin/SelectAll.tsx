import type { ReactElement } from 'react';
import { Checkbox } from '../../components/primitives/Checkbox';
import { Txt } from '../../components/primitives/Txt';

interface SelectAllProps {
  label: string;
  ticked: number;
  total: number;
  onPress: () => void;
}

/** The box that ticks a whole list, and shows whether none, some or all of it is ticked. */
export function SelectAll({ label, ticked, total, onPress }: SelectAllProps): ReactElement {
  return (
    <Checkbox
      label={label}
      checked={ticked > 0 && (ticked >= total || 'mixed')}
      onPress={onPress}
      className="max-w-full shrink"
    >
      <Txt variant="label" numberOfLines={2} className="shrink">
        {label}
      </Txt>
    </Checkbox>
  );
}
