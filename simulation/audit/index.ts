import type { Device } from '../device';
import type { World } from '../world';
import { auditAlerts } from './alerts';
import { auditEntries } from './entries';
import { leftInTheFuture } from './future';
import { auditMisses } from './misses';
import { auditPrivacy } from './privacy';
import { readLog } from './read';
import { auditRecords } from './records';
import { auditTablets } from './tablets';
import { auditVisits } from './visits';

/** Gives every promise that is broken at the end of a run, after those that were broken during it. */
export async function audit(world: World, devices: Device[]) {
  const log = await readLog(world);
  return [
    ...world.broken,
    ...auditEntries(world, log),
    ...auditMisses(world, log),
    ...(await auditVisits(world)),
    ...auditAlerts(world),
    ...(await auditRecords(world, log)),
    ...(await leftInTheFuture(world)),
    ...(await auditTablets(world, devices)),
    ...auditPrivacy(world, devices),
  ];
}
