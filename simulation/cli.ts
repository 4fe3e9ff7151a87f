import { InvalidArgumentError, program } from 'commander';
import { simulate, type Tally } from './simulate';

function wholeNumber(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
  return Number(text);
}

program
  .name('npm run simulate --')
  .description('Simulates one store after another, each with the next seed, and checks every entry.')
  .option('--entries <count>', 'stop once this many entries have been checked', wholeNumber, 10_000)
  .option('--seed <seed>', 'the first seed', wholeNumber, 1)
  .option('--units <count>', 'units in each store', wholeNumber, 30)
  .option('--days <count>', 'days in each store’s run', wholeNumber, 14)
  .action(async ({ entries, seed: firstSeed, ...size }) => {
    const tally: Tally = { entries: 0 };
    let seed = firstSeed;
    for (; tally.entries < entries; seed++) {
      await simulate(seed, size, tally);
      console.log(`Seed ${seed} held: ${tally.entries} entries so far, ${Math.round(process.uptime())} s`);
    }
    console.table(Object.fromEntries(Object.entries(tally).sort()));
    console.log(`${tally.entries} entries, seeds ${firstSeed} to ${seed - 1}: none lost, none doubled.`);
  })
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
