import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useApp';
import { selectConnection } from '../../state/selectors';
import { selectCanSync } from '../../state/session/session';
import { Banner } from './Banner';

const OWN_KNOWLEDGE = 'Not connected. This is only what this tablet knows. Head office may have more.';

/** Shows while the tablet is out of touch, when other tablets may have logged what it shows as missed. */
export function OwnKnowledgeBanner(): ReactElement | null {
  const { offline, inStep } = useAppSelector(selectConnection);
  const canSync = useAppSelector(selectCanSync);
  return offline || !inStep || !canSync ? <Banner tone="waiting" icon="cloud-off" text={OWN_KNOWLEDGE} /> : null;
}
