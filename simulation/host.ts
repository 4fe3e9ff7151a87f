import { HOUR } from '@storelog/domain/time';
import { createBackups } from './backups';
import type { Device } from './device';
import { createDice } from './dice';
import { createServerClock } from './serverClock';
import { isBehindItsRecords } from './timeRules';
import type { World } from './world';

/** The machine that the server runs on, with its mail server. */
export function createHost(world: World, devices: Device[]) {
  const { seed, chain, clock } = world;
  const dice = createDice(`${seed}/host`);
  const backups = createBackups(world, devices, createDice(`${seed}/backups`));
  const serverClock = createServerClock(world, createDice(`${seed}/server clock`));
  let restartDue = false;
  let mailRefused = false;

  /** Lets time do its harm. Resolves true if the server is then answering. */
  async function misbehave() {
    if (dice.chance(0.01)) {
      world.count('server outage and restart');
      world.downUntil = clock.now + dice.pick([0, HOUR, 5 * HOUR, 30 * HOUR]);
      restartDue = true;
    }
    if (clock.now < world.downUntil) return false;
    if (dice.chance(mailRefused ? 0.3 : 0.02)) {
      mailRefused = !mailRefused;
      if (mailRefused) world.count('mail outage');
      chain.mail[mailRefused ? 'refuse' : 'accept']();
    }
    if (restartDue) await chain.restart().then(serverClock.look);
    restartDue = false;
    await serverClock.wander();
    await backups.attend();
    if (dice.chance(0.7)) await chain.sweep();
    if (isBehindItsRecords(world)) return false;
    // A sweep leaves emails under way, and a seed repeats only if nothing runs in the background.
    await chain.server().outbox.deliver();
    return true;
  }

  async function recover() {
    chain.mail.accept();
    await serverClock.mend();
  }

  return { misbehave, recover };
}
