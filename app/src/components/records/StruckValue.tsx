import { celsiusText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { Txt } from '../primitives/Txt';

interface StruckValueProps {
  valueC: number;
  variant: 'body' | 'row';
}

/** A value that a correction has replaced. */
export function StruckValue({ valueC, variant }: StruckValueProps): ReactElement {
  return (
    <Txt variant={variant} tone="hint" style={{ textDecorationLine: 'line-through' }}>
      {celsiusText(valueC)}
    </Txt>
  );
}
