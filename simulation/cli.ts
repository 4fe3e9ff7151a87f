import { InvalidArgumentError, program } from 'commander';
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import type { Size, Tally } from './simulate';
import type { Outcome } from './worker';
import { UNHELD } from './world';

function wholeNumber(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
  return Number(text);
}

/** Each seed's outcome, in order, so that the result does not depend on how many processes share the work. */
async function* outcomes(firstSeed: number, size: Size, jobs: number): AsyncGenerator<[number, Outcome]> {
  const workers = Array.from({ length: jobs }, () => fork(require.resolve('./worker')));
  const begin = (seed: number) =>
    new Promise<Outcome>((resolve) => {
      const worker = workers[seed % jobs].removeAllListeners('close');
      worker.once('message', resolve).once('close', () => resolve({ failure: `Seed ${seed} ended its process.` }));
      worker.send({ seed, size });
    });
  const running = workers.map((_, index) => begin(firstSeed + index));
  try {
    for (let seed = firstSeed; ; seed++) {
      yield [seed, await running.shift()!];
      running.push(begin(seed + jobs));
    }
  } finally {
    for (const worker of workers) worker.kill();
  }
}

program
  .name('npm run simulate --')
  .description('Simulates one store after another, each with the next seed, and checks every entry.')
  .option('--entries <count>', 'stop once this many entries have been checked', wholeNumber, 10_000)
  .option('--seed <seed>', 'the first seed', wholeNumber, 1)
  .option('--units <count>', 'units in each store', wholeNumber, 30)
  .option('--days <count>', 'days in each store’s run', wholeNumber, 14)
  .option('--jobs <count>', 'seeds to run at once', wholeNumber, availableParallelism())
  .action(async ({ entries, seed: firstSeed, jobs, ...size }) => {
    const tally: Tally = { entries: 0, [UNHELD]: 0 };
    for await (const [seed, outcome] of outcomes(firstSeed, size, Math.min(jobs, entries))) {
      if ('failure' in outcome) throw outcome.failure;
      for (const [event, times] of Object.entries(outcome.tally)) tally[event] = (tally[event] ?? 0) + times;
      console.log(`Seed ${seed} held: ${tally.entries} entries so far, ${Math.round(process.uptime())} s`);
      if (tally.entries < entries) continue;
      console.table(Object.fromEntries(Object.entries(tally).sort()));
      const lost = tally[UNHELD] ? `none lost but ${tally[UNHELD]} that no tablet held at a restore` : 'none lost';
      return console.log(`${tally.entries} entries, seeds ${firstSeed} to ${seed}: ${lost}, none doubled.`);
    }
  })
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
