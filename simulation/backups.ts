import { DAY, HOUR } from '@storelog/domain/time';
import type { Device } from './device';
import type { Dice } from './dice';
import { heldBy } from './holdings';
import { lookAtClock } from './serverClock';
import type { Key, Stored, World } from './world';

const KEPT_FOR = 4 * DAY;

interface Backup {
  at: number;
  putBack(): Promise<void>;
  stored: Stored;
  emailsSent: number;
}

/** An operator who backs the database up, and now and then restores any backup of the last few days. */
export function createBackups(world: World, devices: Device[], dice: Dice) {
  const { chain, clock, count } = world;
  let backups: Backup[] = [];
  let requestsUntilRestore = Infinity;

  async function backUp() {
    const stored = structuredClone(world.stored);
    backups = backups.filter(({ at }) => at > clock.now - KEPT_FOR);
    backups.push({ at: clock.now, putBack: await chain.backUp(), stored, emailsSent: chain.mail.messages.length });
  }

  function excuseUnheld(keys: Key[]) {
    const held = new Set(keys.length > 0 ? devices.flatMap(heldBy) : []);
    for (const key of keys) if (!held.has(key) && world.awaited.delete(key)) world.gone.add(key);
  }

  async function restore() {
    const backup = dice.pick(backups);
    count(`restore of a backup ${clock.now - backup.at < DAY ? 'hours' : 'days'} old`);
    if (devices.some((device) => !device.isOnline())) count('restore with a tablet offline');
    const everArrived = [...world.stored.arrivals.keys(), ...world.awaited, ...world.gone];
    const stored = (world.stored = structuredClone(backup.stored));
    for (let place = backup.emailsSent; place < chain.mail.messages.length; place++) stored.forgottenEmails.add(place);
    world.restores++;
    world.awaited = new Set(everArrived.filter((key) => !stored.arrivals.has(key)));
    world.gone.clear();
    excuseUnheld([...world.awaited]);
    await backup.putBack();
    await lookAtClock(world);
    requestsUntilRestore = dice.chance(0.35) ? dice.between(1, world.awaited.size + 40) : Infinity;
  }

  world.afterKill = (cached) => excuseUnheld([...world.awaited].filter((key) => cached.has(key)));
  world.afterRequest = async () => {
    if (world.calm || --requestsUntilRestore > 0) return;
    count('restore with a request in flight');
    if (world.awaited.size > 0) count('restore before the last was mended');
    await restore();
  };

  async function attend() {
    if (backups.length > 0 && dice.chance(0.015)) {
      if (dice.chance(0.5)) await restore();
      else requestsUntilRestore = dice.between(1, 40);
    }
    if (clock.now - (backups.at(-1)?.at ?? 0) > dice.between(6, 48) * HOUR) await backUp();
  }

  return { attend };
}
