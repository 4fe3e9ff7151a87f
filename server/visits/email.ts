import { storeTimeAt, type Store } from '@storelog/domain/setup';
import { cardStatus, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import { VISITOR_TYPE_NAMES } from '@storelog/domain/wording';
import type { EmailKind, Message } from '../mail/emails';
import { visitDetail } from './read';
import { noteEmailOutcome, VISIT_EMAIL } from './write';

/** Plain text, and of the private part only whether there is a card. */
function visitMessage(store: Store, visit: VisitPublic, details: VisitPrivate): Message {
  const lines = [
    `A visitor signed in at ${store.name}.`,
    '',
    `Name: ${visit.name}`,
    `Company: ${visit.company}`,
    `Type: ${VISITOR_TYPE_NAMES[visit.visitorType]}`,
    `Time: ${visit.localDate} ${storeTimeAt(store, visit.inAt)}`,
    `Card: ${cardStatus(details, visit.cardExpired)}`,
  ];
  return {
    to: store.notifyEmail,
    subject: `Visitor at ${store.name}: ${visit.name}${visit.cardExpired ? ' (expired card)' : ''}`,
    text: lines.join('\n'),
  };
}

export const visitEmails: EmailKind = {
  name: VISIT_EMAIL,
  async compose({ database, setups }, { about: id }) {
    const detail = await visitDetail(database.queries, id);
    const setup = await setups.current(database.queries, detail.public.storeId);
    return detail.private && visitMessage(setup!.store, detail.public, detail.private);
  },
  follow: (context, transaction, { storeId, about: id }, failure) =>
    noteEmailOutcome(context, transaction, { storeId: storeId!, id }, failure),
};
