import { SECOND } from '@storelog/domain/time';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { useNow } from '../../hooks/useNow';

interface CountdownProps {
  until: number;
  variant: 'heading' | 'label';
}

/** A component of its own, so that each second redraws one line of text. */
export function Countdown({ until, variant }: CountdownProps): ReactElement {
  const seconds = Math.ceil((until - useNow(SECOND)) / SECOND);
  if (seconds <= 0)
    return (
      <Txt variant={variant} tone="fault">
        Time is up
      </Txt>
    );
  return <Txt variant={variant}>{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`}</Txt>;
}
