import type { TestContext } from 'node:test';
import { addDays } from '@storelog/domain/calendar';
import { isOpen, slotsAround } from '@storelog/domain/schedule';
import { storeDateAt } from '@storelog/domain/setup';
import { seedDemo } from '../demo/seedDemo';
import { itemsOn } from '../entries/log';
import { succeeded, tokenFor } from './client';
import { startChain } from './harness';

const PASSWORD = 'demo password';

/** An empty server with a clock of its own. `start` does what a start of the demo does, at an instant. */
export async function demoChain(t: TestContext, timeZone: string, now: number) {
  const clock = { now };
  const chain = await startChain({ now: () => clock.now });
  t.after(() => chain.close());
  const { context } = chain.server();
  const { queries } = context.database;
  const settings = { timeZone, password: PASSWORD };
  const callAs = (token: string) => (method: string, path: string, body?: unknown) =>
    succeeded(chain.inject(method, path, { token, body }));
  const home = async () => (await context.setups.current(queries, 'demo'))!;

  return {
    clock,
    chain,
    context,
    settings,
    home,
    office: callAs(chain.admin.token),
    signInAtHome: async () => callAs(await tokenFor(chain.inject, 'demo', PASSWORD)),

    async start(at = clock.now) {
      clock.now = at;
      await seedDemo(context, settings);
    },

    /** The home store's checks that are open, and that nobody has done. */
    async due() {
      const { store, units } = await home();
      const today = storeDateAt(store, clock.now);
      const logged = await itemsOn(queries, store.id, [addDays(today, -1), today]);
      return slotsAround(store, units, today).filter(
        (slot) => isOpen(slot, clock.now) && !logged.some(({ recordId }) => recordId === slot.id),
      );
    },
  };
}
