import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useApp';
import { selectConnection } from '../../state/selectors';
import { Banner } from '../home/Banner';

export function ClockNotice(): ReactElement | null {
  const clockWrong = useAppSelector((state) => selectConnection(state).clockWrong);
  const text = 'This device’s clock differs. These screens go by the server’s time.';
  return clockWrong ? <Banner tone="muted" icon="schedule" text={text} /> : null;
}
