import { createDice } from '../simulation/dice';
import { watchConfirmations, type Confirmed } from './confirmations';
import { expect, row, test, TODAY } from './fixtures';
import { hurriedHands, type Job } from './hurriedHands';

const SEED = process.env.TAPS_SEED ?? '1';
const GOALS: Record<Job, number> = { reading: 8, cleaning: 6, undo: 2, couldNotDo: 2, signIn: 4, checkOut: 3 };
/** Far more than any job takes, so only a screen that is stuck uses them up. */
const MOST_MOVES_FOR_A_JOB = 200;

function jobsLeft({ checks, cleaning, undone, reasons, visits }: Confirmed): Job[] {
  const checkOut = visits.filter(({ checkedOut }) => checkedOut).length;
  const done = {
    reading: checks.length,
    cleaning: cleaning.length,
    undo: undone,
    couldNotDo: reasons.length,
    signIn: visits.length,
    checkOut,
  };
  const share = (job: Job) => done[job] / GOALS[job];
  return (Object.keys(GOALS) as Job[])
    .filter((job) => share(job) < 1 && (job !== 'checkOut' || checkOut < visits.length))
    .filter((job) => job !== 'undo' || cleaning.length > 0)
    .sort((a, b) => share(a) - share(b));
}

const inOrder = (records: object[]) => records.map((record) => Object.values(record).join(' | ')).sort();

test(`after hurried and random taps, head office holds exactly what the screens confirmed (seed ${SEED})`, async ({
  chain,
  fremantle,
  openTablet,
}) => {
  test.slow();
  for (let number = 1; number <= 16; number++) {
    await chain.createUnit(fremantle.store.id, { name: `Fridge ${number}`, checkTimes: ['09:00'] });
    await chain.createTask(fremantle.store.id, { name: `Task ${number}`, frequency: 'daily' });
  }
  const tablet = await openTablet({ viewport: { width: 390, height: 844 } });
  await expect(row(tablet, 'Fridge 2')).toBeVisible();
  const confirmed = await watchConfirmations(tablet);
  const move = hurriedHands(tablet, createDice(`taps ${SEED}`));

  for (let job: Job; (job = jobsLeft(await confirmed())[0]);) {
    const before = JSON.stringify(await confirmed());
    for (let moves = 0; JSON.stringify(await confirmed()) === before; moves++) {
      if (moves > MOST_MOVES_FOR_A_JOB) throw new Error(`The tablet is stuck, with a ${job} to do`);
      await move(job);
    }
  }
  await tablet.context().setOffline(false);

  const read = async (route: string) =>
    (await chain.call('GET', `${route}?storeId=${fremantle.store.id}&date=${TODAY}`, { token: chain.admin.token }))
      .body;
  await expect(async () => {
    expect(await move('reading', true), 'no form is left open').toBe(true);
    const [screens, { cleaning, visits }] = [await confirmed(), await read('/day')];
    const entries = await read('/entries');
    const readings = entries.filter(({ unit }) => unit);
    expect(screens.crashed).toBe(false);
    expect(inOrder(readings.map((c) => [c.unit.unitName, c.valueC, c.staffName, c.correctiveAction]))).toEqual(
      inOrder(screens.checks),
    );
    expect(inOrder(cleaning.map((c) => [c.taskName, c.doneBy]))).toEqual(inOrder(screens.cleaning));
    const reasons = entries.filter(({ kind }) => kind === 'could_not_do');
    expect(inOrder(reasons.map((e) => [e.task.taskName, e.staffName, e.reason]))).toEqual(inOrder(screens.reasons));
    expect(entries.filter(({ kind }) => kind === 'undo')).toHaveLength(screens.undone);
    expect(inOrder(visits.map((v) => [v.name, v.outAt !== null]))).toEqual(inOrder(screens.visits));
  }).toPass({ timeout: 30_000, intervals: [250] });
  expect(await read('/admin/set-aside')).toEqual([]);
});
