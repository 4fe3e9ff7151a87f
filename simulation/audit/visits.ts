import { groupedBy } from '@storelog/domain/lists';
import type { VisitPublic } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import { hasStrayed } from '../timeRules';
import { checkOutKey, UNHELD, type Visit, type World } from '../world';
import { holds } from './compare';
import { read, readEach, readTable } from './read';

/** What a wrong server clock has timed is checked only for being left in the future. */
function isMisdated(world: World, entered: Visit, { id, inAt, outAt }: VisitPublic) {
  const { stored, mistimed } = world;
  if (mistimed.has(id)) return false;
  if (inAt !== stored.arrivals.get(id)?.at || hasStrayed(world, id, entered, inAt)) return true;
  const left = stored.arrivals.get(checkOutKey(id));
  return left !== undefined && !mistimed.has(checkOutKey(id)) && outAt !== Math.max(left.at, inAt);
}

function faultsOf(world: World, entered: Visit, { public: visit, private: details }: VisitDetail) {
  const out = checkOutKey(visit.id);
  const emails = world.chain.mail.messages.flatMap(({ subject }, place) =>
    subject?.includes(entered.name) ? place : [],
  );
  const remembered = emails.filter((place) => !world.stored.forgottenEmails.has(place));
  if (visit.restored) world.count('visit restored');
  if (emails.length > 1) world.count('email repeated after a restore');
  if (world.gone.has(out)) world.count(`check-out ${UNHELD}`);
  return {
    Altered:
      visit.name !== entered.name ||
      visit.cardExpired !== entered.details.cardExpiry! < visit.localDate ||
      (visit.restored ? details !== null || world.restores === 0 : !holds(details ?? {}, entered.details)),
    Misdated: isMisdated(world, entered, visit),
    'Wrong check-out': (world.checkOuts.has(out) && !world.gone.has(out)) !== (visit.outAt !== null),
    'Wrong number of emails': remembered.length !== (visit.restored ? 0 : 1),
  };
}

/** Compares head office's visits and the mailbox with what tablets confirmed. */
export async function auditVisits(world: World) {
  const broken: string[] = [];
  const dates = (await readTable<VisitPublic>(world, 'visits')).map(({ localDate }) => localDate);
  const listed = groupedBy(await readEach<VisitPublic>(world, '/visits?date', dates), ({ id }) => id);
  for (const [id, entered] of world.visits) {
    const copies = listed.get(id)?.length ?? 0;
    if (copies === 1) {
      const faults = faultsOf(world, entered, await read(world, `/admin/visits/${id}`));
      for (const [fault, isFound] of Object.entries(faults)) if (isFound) broken.push(`${fault}: visit ${id}`);
    } else if (copies === 0 && world.gone.has(id)) world.count(UNHELD);
    else broken.push(`${copies ? 'Doubled' : 'Lost'}: visit ${id}`);
  }
  for (const id of listed.keys()) if (!world.visits.has(id)) broken.push(`Never confirmed: visit ${id}`);
  return broken;
}
