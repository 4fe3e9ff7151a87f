import { firstDateOf } from '@storelog/domain/entries/pages';
import type { Page, Stamps } from '@storelog/domain/wire/log';
import { isDeepStrictEqual } from 'node:util';
import type { Device } from '../device';
import type { World } from '../world';
import { read } from './read';

/** Every tablet must have emptied its queue, and have the same days as the server and the hours that head office set. */
export async function auditTablets(world: World, devices: Device[]) {
  const broken: string[] = [];
  const stamps: Stamps = await read(world, `/stamps?storeId=${world.storeId}`);
  const served = new Map<string, Page>();
  for (const period of Object.keys(stamps.pages)) {
    served.set(period, await read(world, `/log?period=${period}&storeId=${world.storeId}`));
  }
  const today = [...served.keys()].map(firstDateOf).sort().at(-1)!;

  for (const [index, { app, disk, durable }] of devices.entries()) {
    const { queue, pages, setup } = app.store.getState();
    const [held, planned] = [setup.current?.store, world.stored.plan.store.at(-1)].map((store) => [
      store?.openingHours,
      store?.closedDates,
    ]);
    if (!isDeepStrictEqual(held, planned)) broken.push(`Stale hours: on tablet ${index + 1}`);
    const waiting = Math.max(disk.queueKeys().length, durable.queueKeys().length, Object.keys(queue.writes).length);
    if (waiting > 0) broken.push(`Queue not empty: tablet ${index + 1} has ${waiting}`);
    for (const [period, { items, visits }] of served) {
      const cached = pages.byPeriod[period];
      const isSame = isDeepStrictEqual([cached?.items, cached?.visits], [items, visits]);
      if (!isSame) broken.push(`Stale cache: ${period} on tablet ${index + 1}`);
    }
    for (const [period, { items }] of Object.entries(pages.byPeriod)) {
      const isAhead = firstDateOf(period) > today && items.some(({ kind }) => kind === 'missed');
      if (isAhead) broken.push(`Left in the future: marks for ${period} on tablet ${index + 1}`);
    }
  }
  return broken;
}
