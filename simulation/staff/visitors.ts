import { VISITOR_TYPES } from '@storelog/domain/visits';
import { checkOutVisitor, signInVisitor, undoCheckOut } from '../../app/src/state/entries/visits';
import { selectVisits } from '../../app/src/state/selectors';
import { checkOutKey, PRIVATE } from '../world';
import { REFUSED, type Hands } from './hands';

export async function comeAndGo({ world, dice, getState, moment, save }: Hands) {
  if (dice.chance(0.15)) {
    const serial = dice.between(100_000_000, 999_999_999);
    const details = {
      phone: `${PRIVATE.phone} ${serial}`,
      email: `v${serial}${PRIVATE.email}`,
      cardNumber: `${PRIVATE.card}${serial}`,
      cardExpiry: dice.pick(['2020-01-31', '2040-01-31']),
      signatureSvg: `${PRIVATE.signature}M9 9l${dice.between(1, 500)} 9`,
    };
    const name = `Visitor${dice.uuid().slice(0, 8)}`;
    const form = { ...details, name, company: 'Coldline', visitorType: dice.pick(VISITOR_TYPES) };
    const visit = await save(signInVisitor({ form, signatureSvg: details.signatureSvg }));
    if (visit !== REFUSED) world.visits.set(visit.id, { ...moment, name, details });
  }
  for (const visit of selectVisits(getState())) {
    if (visit.outAt !== null || !dice.chance(0.3)) continue;
    if ((await save(checkOutVisitor(visit))) === REFUSED) continue;
    const undone = dice.chance(0.2) && (await save(undoCheckOut(visit.id))) !== REFUSED;
    if (!undone) world.checkOuts.add(checkOutKey(visit.id));
  }
}
