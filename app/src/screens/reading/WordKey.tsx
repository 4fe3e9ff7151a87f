import type { ReactElement } from 'react';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';

interface WordKeyProps {
  label: string;
  large: boolean;
  onPress: () => void;
}

/** A key that leaves the pad. It is only outlined, so that it is not taken for a digit. */
export function WordKey({ label, large, onPress }: WordKeyProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className={`grow select-none items-center justify-center rounded-row border border-edge active:bg-selected ${large ? 'px-3' : 'px-1'}`}
    >
      <Txt variant={large ? 'label' : 'small'} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
