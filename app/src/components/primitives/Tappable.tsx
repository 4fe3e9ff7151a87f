import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable, type PressableProps } from 'react-native';
import { allowSecondTap, refuseSecondTap } from '../../services/secondTaps';

interface TappableProps extends PressableProps {
  onPress: () => void;
  /** Every tap counts, however quick. Only for a control that stays where it is, as a key does. */
  repeats?: boolean;
  className?: string;
}

/** What every control is made of. A second tap on the same spot acts neither on it nor on whatever it brings there. */
export function Tappable({ onPress, repeats = false, ...rest }: TappableProps): ReactElement {
  function press(): void {
    if (repeats) allowSecondTap();
    else refuseSecondTap();
    onPress();
  }
  return <Pressable role="button" {...rest} onPress={press} />;
}
