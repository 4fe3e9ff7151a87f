import { DAY, localDateAt } from '@storelog/domain/time';
import { succeeded } from '../client';
import { startChain, type Chain } from '../harness';
import type { Diary, Task, Unit } from './diary';
import { factsOf } from './facts';
import { itemsOf, Reviews } from './items';

/** A Friday. The week ends with the stores 13 hours apart, on the day that New York's clocks go back. */
const CREATED_AT = Date.parse('2026-10-30T14:20Z');
const FIRST_STEP_AT = Date.parse('2026-10-31T15:20Z');

const STORES = [
  { name: 'Fremantle', timeZone: 'Australia/Perth' },
  { name: 'Brooklyn', timeZone: 'America/New_York' },
];
const UNITS = [
  { name: 'Dairy fridge', type: 'fridge', minC: 0, maxC: 5, checkTimes: ['09:00', '23:30'] },
  { name: 'Pie warmer', type: 'hot_cabinet', minC: 60, maxC: 120, checkTimes: ['00:00', '12:00', '22:30'] },
];
const TASKS = [
  { name: 'Benches', frequency: 'daily' },
  { name: 'Filters', frequency: 'weekly', weekday: 5 },
] as const;

async function setUpStore(chain: Chain, settings: (typeof STORES)[number]): Promise<Diary> {
  const { store, token } = await chain.createStore(settings);
  const [units, tasks]: [Unit[], Task[]] = [[], []];
  for (const unit of UNITS) {
    const { name, type, minC, maxC, checkTimes } = unit;
    const { id } = await chain.createUnit(store.id, unit);
    const history = [{ from: CREATED_AT, minC, maxC, archived: false }];
    units.push({ id, name, isCold: type === 'fridge', checkTimes, history });
  }
  for (const task of TASKS) tasks.push({ id: (await chain.createTask(store.id, task)).id, ...task });
  return { id: store.id, token, zone: store.timeZone, createdAt: CREATED_AT, units, tasks, told: [], visits: [] };
}

/** The real server, beside the diaries of what it was sent. */
export class World {
  readonly reviews = new Reviews();
  /** Every write so far, to be made again. */
  readonly sent: (() => Promise<unknown>)[] = [];

  constructor(
    readonly chain: Chain,
    readonly clock: { now: number },
    readonly diaries: Diary[],
  ) {}

  facts() {
    return this.diaries.map((diary) => factsOf(diary, this.clock.now));
  }

  items() {
    return this.facts().flatMap(itemsOf);
  }

  /** Dates that hold all that has happened, in either zone. */
  allDates() {
    return { from: localDateAt('UTC', CREATED_AT - 2 * DAY), to: localDateAt('UTC', this.clock.now + 8 * DAY) };
  }

  office(method: string, path: string, body?: unknown) {
    return this.chain.inject(method, path, { token: this.chain.admin.token, body });
  }

  read(path: string, query: Record<string, string>, token = this.chain.admin.token) {
    return succeeded(this.chain.inject('GET', `${path}?${new URLSearchParams(query)}`, { token }));
  }
}

/** Two stores with nothing entered. `afresh` puts the database back to that, which is far quicker than a new one. */
export async function startWorlds() {
  const clock = { now: CREATED_AT };
  const chain = await startChain({ now: () => clock.now, mail: undefined });
  const diaries = [await setUpStore(chain, STORES[0]), await setUpStore(chain, STORES[1])];
  const restore = await chain.backUp();
  return {
    close: chain.close,
    async afresh() {
      clock.now = CREATED_AT;
      await restore();
      clock.now = FIRST_STEP_AT;
      return new World(chain, clock, structuredClone(diaries));
    },
  };
}
