import { inspect } from 'node:util';
import { simulate, type Size, type Tally } from './simulate';

// A process that runs each seed that it is sent.

export type Outcome = { tally: Tally } | { failure: string };

process.on('message', ({ seed, size }: { seed: number; size: Size }) => {
  const tally: Tally = {};
  simulate(seed, size, tally).then(
    () => process.send!({ tally }),
    (error: unknown) => process.send!({ failure: inspect(error) }),
  );
});
process.on('disconnect', () => process.exit());
