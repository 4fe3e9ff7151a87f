import { groupedBy } from '@storelog/domain/lists';
import type { World } from '../world';

/** Only a restore can make the server forget that an unsafe run has had its email. */
export function auditAlerts({ chain, stored }: World) {
  const remembered = chain.mail.messages.filter((_, place) => !stored.forgottenEmails.has(place));
  const alerts = remembered.filter(({ messageId }) => /^<(unsafe|urgent)-/.test(messageId!));
  return [...groupedBy(alerts, ({ messageId }) => messageId).values()]
    .filter((copies) => copies.length > 1)
    .map(([{ subject }]) => `Alert repeated: ${subject}`);
}
