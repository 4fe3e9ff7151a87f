import { groupedBy } from '@storelog/domain/lists';
import { DAY } from '@storelog/domain/time';
import type { LoggedEntry, LogItem } from '@storelog/domain/wire/log';
import { owedBy, type Window } from '../owed';
import { hasStrayed, isAcceptedIn } from '../timeRules';
import { describe, UNHELD, type Work, type World } from '../world';
import { holds } from './compare';

function isMisjudged({ at, refusal }: LoggedEntry, window: Window | undefined, isVoid = false) {
  if (isVoid || refusal === 'wrong_clock') return isVoid !== (refusal === 'wrong_clock');
  if (!window || refusal === 'not_found' || refusal === 'not_scheduled') return false;
  return isAcceptedIn(window, at) === (refusal === 'outside_window');
}

/** Compares the log with what tablets confirmed. */
export function auditEntries(world: World, log: LogItem[]) {
  const broken: string[] = [];
  const owed = owedBy(world.stored.plan, world.clock.now);
  const entries = log.filter((item) => item.kind !== 'missed');
  const copies = groupedBy(entries, ({ submissionId }) => submissionId);

  function faultsOf(entry: LoggedEntry, work: Work) {
    const key = entry.submissionId;
    const arrival = world.stored.arrivals.get(key);
    const named = 'of' in entry ? copies.get(entry.of)?.[0] : undefined;
    const window =
      entry.kind === 'correction' ? named && { opensAt: named.at, closesAt: named.at + DAY } : owed.get(entry.recordId);
    return {
      Doubled: copies.get(key)!.length > 1,
      Altered: !holds(entry, work.entered),
      Misdated: entry.at !== arrival?.at || hasStrayed(world, key, work, entry.at),
      Misjudged: isMisjudged(entry, window, arrival?.isVoid),
      'Parted from what it names': 'of' in entry && named?.recordId !== entry.recordId,
    };
  }

  for (const [key, work] of world.work) {
    world.count(`entered: ${work.entered.noReading ? 'no reading' : work.entered.kind}`);
    const entry = copies.get(key)?.[0];
    const faults = entry ? faultsOf(entry, work) : { Lost: !world.gone.has(key) };
    if (!entry && world.gone.has(key)) world.count(UNHELD);
    for (const [fault, isFound] of Object.entries(faults)) if (isFound) broken.push(`${fault}: ${describe(key, work)}`);
  }
  for (const { recordId, submissionId } of entries) {
    if (!world.work.has(submissionId)) broken.push(`Never confirmed: ${recordId}`);
  }
  return broken;
}
