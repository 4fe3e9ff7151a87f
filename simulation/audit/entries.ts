import { groupedBy } from '@storelog/domain/lists';
import type { LogItem } from '@storelog/domain/wire/log';
import { owedBy, type Window } from '../owed';
import { hasStrayed, SKEW } from '../timeRules';
import { UNHELD, type Key, type Work, type World } from '../world';
import { holds } from './compare';
import { replay } from './replay';

/** The only reasons for which the rules let an entry that was made in its window fail to count. */
function excuseFor(world: World, key: Key, { recordId, entered, unfinished }: Work, { opensAt, closesAt }: Window) {
  const arrival = world.stored.arrivals.get(key)!;
  if (arrival.isVoid) return 'void after --clock-is-right';
  const isInWindow = opensAt - SKEW <= arrival.at && arrival.at < closesAt + SKEW;
  if (!isInWindow && world.mistimed.has(key)) return 'timed by a wrong server clock';

  const { valueC, correctiveAction } = entered;
  if (valueC === undefined || correctiveAction) return undefined;
  if (unfinished) return 'corrective action never finished';
  const ranges = world.stored.plan.units.get(recordId.split('_')[0])!.filter(({ at }, index) => !index || at < opensAt);
  return ranges.some(({ minC, maxC }) => minC <= valueC && valueC <= maxC) ? undefined : 'its range lost in a restore';
}

/** Compares the log with what tablets confirmed, and with what the store owed. */
export function auditEntries(world: World, log: LogItem[]) {
  const broken: string[] = [];
  const owed = owedBy(world.stored.plan, world.clock.now);
  const { standing } = replay(log);
  const entries = log.filter((item) => item.kind !== 'missed');
  const copies = groupedBy(entries, ({ submissionId }) => submissionId);

  for (const [key, work] of world.work) {
    const { recordId, at, entered } = work;
    const what = `${recordId}, entered at ${new Date(at).toISOString()} as ${key}`;
    const [entry, ...others] = copies.get(key) ?? [];
    if (!entry) {
      if (world.gone.has(key)) world.count(UNHELD);
      else broken.push(`Lost: ${what}`);
      continue;
    }
    const arrival = world.stored.arrivals.get(key);
    const named = entry.kind === 'reading' ? { slotId: recordId } : { recordId };
    if (others.length > 0) broken.push(`Doubled: ${what}`);
    if (!holds(entry, { ...entered, ...named })) broken.push(`Altered: ${what}`);
    if (entry.at !== arrival?.at || hasStrayed(world, key, work, entry.at)) broken.push(`Misdated: ${what}`);
    if (!arrival?.isVoid !== (entry.refusal !== 'wrong_clock')) broken.push(`Wrongly void, or not void: ${what}`);

    const window = owed.get(recordId);
    if (!window || at < window.opensAt || at >= window.closesAt || standing.get(recordId)?.kind !== 'missed') continue;
    const excuse = arrival && excuseFor(world, key, work, window);
    if (excuse) world.count(`missed though on time: ${excuse}`);
    else broken.push(`Missed though on time: ${what}`);
  }
  for (const { recordId, submissionId } of entries) {
    if (!world.work.has(submissionId)) broken.push(`Never confirmed: ${recordId}`);
  }
  for (const id of owed.keys()) if (!standing.has(id)) broken.push(`Owed, without a record: ${id}`);
  for (const [id, { kind }] of standing) {
    if (kind === 'missed' && !owed.has(id)) broken.push(`Missed though not owed: ${id}`);
  }
  return broken;
}
