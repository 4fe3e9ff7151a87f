import './release';
import { groupedBy } from '@storelog/domain/lists';
import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { startChain } from '../server/testing/harness';
import { audit } from './audit';
import { createDevice } from './device';
import { createDice } from './dice';
import { createHost } from './host';
import { CHECK_TIMES, createOffice } from './office';
import { wallMarks, type Plan } from './owed';
import { attend, glanceAtClock } from './staff';
import { serverTime, type World } from './world';

/** A run is centred on one of these days: a daylight-saving change, or the turn of an ISO year with 53 weeks. */
const SEASONS = [
  ['Australia/Sydney', '2026-10-04'],
  ['Australia/Adelaide', '2027-04-04'],
  ['America/Santiago', '2026-09-06'],
  ['Europe/London', '2026-10-25'],
  ['America/New_York', '2027-03-14'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Perth', '2027-01-01'],
];

const TABLETS = 3;
const TASKS = 10;

export interface Size {
  units: number;
  days: number;
}

export type Tally = Record<string, number>;

async function live(world: World, { units, days }: Size) {
  const { seed, chain, clock } = world;
  const dice = createDice(`${seed}/world`);
  const staffDice = createDice(`${seed}/staff`);
  const office = createOffice(world, createDice(`${seed}/office`));
  for (let unit = 0; unit < units; unit++) await office.addUnit();
  for (let task = 0; task < TASKS; task++) await office.addTask();
  const devices = Array.from({ length: TABLETS }, (_, number) => createDevice(world, number));
  const host = createHost(world, devices);
  for (const device of devices) await device.recover();

  // People come by around each round, sometimes early or late, and at other moments too.
  const moments = wallMarks(world.stored.plan.timeZone, clock.now + HOUR, clock.now + days * DAY)
    .filter(({ time }) => CHECK_TIMES.includes(time) || dice.chance(0.05))
    .map(({ instant }) => instant + dice.between(-MINUTE, 61 * MINUTE))
    .sort((a, b) => a - b);

  for (const moment of moments) {
    clock.now = moment;
    if (await host.misbehave()) await office.meddle();
    const busiest = dice.pick(devices);
    for (const device of devices) {
      await device.misbehave();
      const attended = device === busiest || dice.chance(0.25);
      if (attended && dice.chance(0.25)) await device.run(0, true);
      if (attended) await glanceAtClock(world, device, staffDice);
      if (attended) await attend(world, device, staffDice);
      await device.run(dice.between(1, 3), false);
    }
  }

  // The faults end, every held reading's time runs out, and the day that a fast tablet logged for comes.
  world.calm = true;
  clock.now = Math.max(clock.now, world.downUntil) + 26 * HOUR;
  await host.recover();
  for (const device of devices) await device.recover();
  await chain.sweep();
  for (const device of devices) await device.run(15, false);
  await chain.sendMail();
  for (const device of devices) await device.run(2, false);
  for (const { app } of devices) app.stop();
  return audit(world, devices);
}

/** One store's run. Adds what happened to `tally`, and throws, naming the seed, if a promise was broken. */
export async function simulate(seed: number, size: Size, tally: Tally) {
  const { units, days } = size;
  const [timeZone, day] = SEASONS[seed % SEASONS.length];
  const startsAt = Date.parse(day) - (days / 2) * DAY + createDice(`${seed}/start`).between(0, DAY);
  const clock = { now: startsAt, serverLead: 0 };
  const chain = await startChain({ now: () => serverTime({ clock }), trueNow: () => clock.now });
  const count = (event: string, times = 1) => void (tally[event] = (tally[event] ?? 0) + times);
  try {
    const { store, password } = await chain.createStore({ timeZone });
    const plan: Plan = {
      timeZone,
      store: [{ at: clock.now, active: true, openingHours: null, closedDates: [] }],
      units: new Map(),
      tasks: new Map(),
    };
    const world: World = {
      seed,
      clock,
      chain,
      storeId: store.id,
      stored: {
        plan,
        password,
        arrivals: new Map(),
        lastArrivalAt: startsAt,
        clockReached: startsAt,
        forgottenEmails: new Set(),
      },
      downUntil: 0,
      calm: false,
      restores: 0,
      work: new Map(),
      visits: new Map(),
      checkOuts: new Set(),
      firstPlaces: new Map(),
      mistimed: new Set(),
      awaited: new Set(),
      gone: new Set(),
      afterRequest: async () => {},
      afterKill: () => {},
      broken: [],
      count,
    };
    const broken = await live(world, size);
    const examples = [...groupedBy(broken, (line) => line.split(':')[0]).values()].flatMap((kind) => kind.slice(0, 3));
    if (broken.length > 0) throw new Error(`${broken.length} broken promises\n${examples.join('\n')}`);
    count('entries', world.work.size + world.visits.size);
    count('visits', world.visits.size);
  } catch (cause) {
    const replay = `npm run simulate -- --entries 1 --seed ${seed} --units ${units} --days ${days}`;
    throw new Error(`Seed ${seed} failed. Replay it with: ${replay}`, { cause });
  } finally {
    await chain.close();
  }
}
