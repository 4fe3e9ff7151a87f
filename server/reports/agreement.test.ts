import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '@storelog/domain/testing/samples';
import { checkEveryView, play } from '../testing/agreement/play';
import { anySeries } from '../testing/agreement/steps';
import { startWorlds } from '../testing/agreement/world';

const { AGREEMENT_SEED = SEEDED.seed, AGREEMENT_RUNS = 40 } = process.env;

test('the list, summary, unit readings, report and exports all give what any series of entries comes to', async (t) => {
  const worlds = await startWorlds();
  t.after(() => worlds.close());
  await fc.assert(
    fc.asyncProperty(anySeries, fc.boolean(), async (series, isWatched) => {
      const world = await worlds.afresh();
      await play(world, series, isWatched);
      await checkEveryView(world);
    }),
    { seed: Number(AGREEMENT_SEED), numRuns: Number(AGREEMENT_RUNS), includeErrorInReport: true },
  );
});
