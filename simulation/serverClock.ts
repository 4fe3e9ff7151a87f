import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { leftInTheFuture } from './audit/future';
import type { Dice } from './dice';
import { isBehindItsRecords, SKEW } from './timeRules';
import { serverTime, type World } from './world';

const JUMPS = [10 * MINUTE, 20 * MINUTE, 3 * HOUR, 8 * HOUR, DAY, 3 * DAY, 365 * DAY];

/** Lets the server see what its clock reads. If that has gone back, all that it wrote ahead must come back too. */
export async function lookAtClock(world: World) {
  const { chain, stored } = world;
  const now = serverTime(world);
  await chain.inject('GET', '/health');
  if (isBehindItsRecords(world)) return;
  const hasGoneBack = stored.clockReached > now + MINUTE;
  stored.clockReached = hasGoneBack ? now : Math.max(stored.clockReached, now);
  if (hasGoneBack) {
    world.count('server clock rewound');
    await chain.sweep();
    const { store, units, tasks } = stored.plan;
    for (const edit of [store, ...units.values(), ...tasks.values()].flat()) edit.at = Math.min(edit.at, now);
    world.broken.push(...(await leftInTheFuture(world)));
  }
  await chain.server().outbox.deliver();
}

async function sayClockIsRight(world: World) {
  const now = serverTime(world);
  world.count('--clock-is-right');
  await world.chain.restart(undefined, { clockIsRight: true });
  world.stored.lastArrivalAt = now;
  for (const arrival of world.stored.arrivals.values()) {
    if (arrival.receivedAt <= now) continue;
    arrival.receivedAt = now;
    arrival.isVoid ||= arrival.at > now + SKEW;
  }
}

/** A server clock that jumps either way for a while, with or without a restart, and an operator who mends it. */
export function createServerClock(world: World, dice: Dice) {
  const { chain, clock } = world;
  let wasBehind = false;

  async function look() {
    await lookAtClock(world);
    // Coming right starts a sweep, and a seed repeats only if nothing runs in the background.
    if (wasBehind) await chain.sweep().then(() => chain.server().outbox.deliver());
    wasBehind = isBehindItsRecords(world);
  }

  async function setLead(lead: number) {
    clock.serverLead = lead;
    const restarts = dice.chance(0.5);
    if (lead) world.count(`server clock ${lead > 0 ? 'ahead' : 'behind'}${restarts ? ', at a restart' : ''}`);
    if (restarts) await chain.restart();
    await look();
  }

  async function wander() {
    if (dice.chance(clock.serverLead ? 0.5 : 0.02)) {
      await setLead(clock.serverLead ? 0 : dice.pick([-1, 1]) * dice.pick(JUMPS));
      // Before anything can arrive.
      if (dice.chance(0.25)) await setLead(0);
    }
    if (!clock.serverLead && isBehindItsRecords(world) && dice.chance(0.5)) await sayClockIsRight(world);
    await look();
  }

  async function mend() {
    clock.serverLead = 0;
    if (isBehindItsRecords(world)) await sayClockIsRight(world);
    await look();
  }

  return { look, wander, mend };
}
