import type { LogItem } from '@storelog/domain/wire/log';
import { owedBy, type Window } from '../owed';
import { isAcceptedIn } from '../timeRules';
import { describe, type Key, type Work, type World } from '../world';
import { replay } from './replay';

/** The only reasons for which the rules let an entry that was made in its window fail to count. */
function excuseFor(world: World, key: Key, { entered, unfinished }: Work, window: Window) {
  const arrival = world.stored.arrivals.get(key)!;
  if (arrival.isVoid) return 'void after --clock-is-right';
  if (world.mistimed.has(key) && !isAcceptedIn(window, arrival.at)) return 'timed by a wrong server clock';

  const { slotId, valueC, correctiveAction } = entered;
  if (typeof valueC !== 'number' || correctiveAction) return undefined;
  if (unfinished) return 'corrective action never finished';
  const edits = world.stored.plan.units.get(slotId!.split('_')[0])!;
  const ranges = edits.filter(({ at }, index) => index === 0 || at < window.opensAt);
  return ranges.some(({ minC, maxC }) => minC <= valueC && valueC <= maxC) ? undefined : 'its range lost in a restore';
}

/** All that was owed must have a record, and only what nobody did in time may be missed. */
export function auditMisses(world: World, log: LogItem[]) {
  const broken: string[] = [];
  const owed = owedBy(world.stored.plan, world.clock.now);
  const { records, undone } = replay(log);
  for (const [key, work] of world.work) {
    const { kind, slotId, recordId = slotId! } = work.entered;
    if ((kind !== 'reading' && kind !== 'cleaning') || undone.has(key) || !world.stored.arrivals.has(key)) continue;
    const window = owed.get(recordId);
    if (!window || work.at < window.opensAt || work.at >= window.closesAt || !records.get(recordId)?.isMissed) continue;
    const excuse = excuseFor(world, key, work, window);
    if (excuse) world.count(`missed though on time: ${excuse}`);
    else broken.push(`Missed though on time: ${describe(key, work)}`);
  }
  for (const id of owed.keys()) if (!records.has(id)) broken.push(`Owed, without a record: ${id}`);
  for (const [id, { isMissed }] of records) if (isMissed && !owed.has(id)) broken.push(`Missed though not owed: ${id}`);
  return broken;
}
