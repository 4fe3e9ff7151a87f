import { randomUUID } from 'node:crypto';
import { addDays } from '@storelog/domain/calendar';

export const MONDAY = '2026-11-30';

/**
 * `Store 1` and on have each missed their check and their cleaning on the last few days, which makes two items a store
 * a day. Fremantle's Dairy fridge has been warm since 07:00. It ends at 08:00 on Monday.
 */
export async function logTrouble({ chain, fremantle, clock }, { stores, days }: { stores: number; days: number }) {
  await clock.set('00:30', addDays(MONDAY, -days));
  for (let number = 1; number <= stores; number++) {
    const { store } = await chain.createStore({ id: `store-${number}`, name: `Store ${number}` });
    await chain.createUnit(store.id, { name: 'Deli fridge' });
    await chain.createTask(store.id);
  }
  await clock.set('07:00', MONDAY);
  const dairy = await chain.createUnit(fremantle.store.id);

  function measure(valueC: number, unit = dairy) {
    const entry = { kind: 'extra', unitId: unit.id, valueC, correctiveAction: 'Moved stock', staffName: 'Mai' };
    const body = { submissionId: randomUUID(), deviceId: 'tablet', at: Math.floor(clock.now()), ...entry };
    return chain.call('POST', '/entries', { token: fremantle.token, body });
  }
  const office = (method: string, path: string, body?: object) =>
    chain.call(method, path, { token: chain.admin.token, body });

  await measure(9.1);
  await clock.set('07:30', MONDAY);
  await measure(11.4);
  await clock.set('08:00', MONDAY);
  await chain.sweep();
  return { measure, office, listed: async (query = '') => (await office('GET', `/admin/attention?${query}`)).body };
}
