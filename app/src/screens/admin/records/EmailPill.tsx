import type { ReactElement } from 'react';
import type { VisitPublic } from '@storelog/domain/visits';
import { Pill } from '../../../components/primitives/Pill';

const EMAIL_PILLS = {
  pending: { tone: 'waiting', label: 'Email waiting' },
  sent: { tone: 'done', label: 'Email sent' },
  failed: { tone: 'fault', label: 'Email failed' },
} as const;

interface EmailPillProps {
  visit: VisitPublic;
}

export function EmailPill({ visit }: EmailPillProps): ReactElement {
  const cancelled = visit.erased && visit.emailStatus !== 'sent';
  return cancelled ? <Pill tone="muted" label="Email not sent" /> : <Pill {...EMAIL_PILLS[visit.emailStatus]} />;
}
