import { addDays } from '@storelog/domain/calendar';
import { DAY, localDateAt } from '@storelog/domain/time';
import { succeeded } from '../server/testing/client';
import { createDice, type Dice } from './dice';
import { serverTime, type World } from './world';

/** They include the hours that daylight saving skips and repeats, and a window that crosses midnight. */
export const CHECK_TIMES = ['00:00', '02:00', '02:30', '09:00', '13:00', '17:30', '23:30'];

/** Most ends fall on a check time, since both are included. */
const DAY_HOURS = [
  null,
  ['00:00', '23:59'],
  ['00:00', '17:30'],
  ['02:30', '23:30'],
  ['09:00', '13:00'],
  ['07:00', '21:00'],
];

/** Head office, which edits the store's set-up through the API and notes each edit in the plan. */
export function createOffice(world: World, dice: Dice) {
  const { chain, storeId } = world;
  const plan = () => world.stored.plan;
  const patch = (path: string, body: object) =>
    succeeded(chain.inject('PATCH', `/admin/${path}`, { token: chain.admin.token, body }));
  const someTimes = () => {
    const always = dice.pick(CHECK_TIMES);
    return CHECK_TIMES.filter((time) => time === always || dice.chance(0.7));
  };
  const someFrequency = () =>
    dice.chance(0.7) ? { frequency: 'daily' } : { frequency: 'weekly', weekday: dice.between(1, 7) };

  function note(edits: { at: number }[], change: object) {
    const last = edits.at(-1)!;
    edits.push({ ...last, ...change, at: Math.max(serverTime(world), last.at) });
  }

  async function addUnit() {
    const settings = { checkTimes: someTimes(), minC: 0, maxC: 5 };
    const { id } = await chain.createUnit(storeId, { name: `Fridge ${plan().units.size + 1}`, ...settings });
    plan().units.set(id, [{ at: serverTime(world), ...settings, archived: false }]);
  }

  async function addTask() {
    const settings = someFrequency();
    const { id } = await chain.createTask(storeId, { name: `Task ${plan().tasks.size + 1}`, ...settings });
    plan().tasks.set(id, [{ at: serverTime(world), ...settings, archived: false }]);
  }

  async function revise(list: 'units' | 'tasks', change: object) {
    const [id, edits] = dice.pick<[string, { at: number }[]]>([...plan()[list]]);
    await patch(`${list}/${id}`, change);
    note(edits, change);
  }

  async function setActive(active: boolean) {
    await patch(`stores/${storeId}`, { active });
    note(plan().store, { active });
  }

  const hoursDice = createDice(`${world.seed}/hours`);

  async function setHours() {
    world.count('opening hours changed');
    const openingHours = hoursDice.chance(0.4) ? null : Array.from({ length: 7 }, () => hoursDice.pick(DAY_HOURS));
    await patch(`stores/${storeId}`, { openingHours });
    note(plan().store, { openingHours });
  }

  /** It may be yesterday or today, which must change nothing that has fallen due. */
  async function toggleClosedDate() {
    const { closedDates } = plan().store.at(-1)!;
    const near = addDays(localDateAt(plan().timeZone, world.clock.now), hoursDice.between(-1, 1));
    const date = hoursDice.chance(0.5) ? (closedDates.at(-1) ?? near) : near;
    const isClosed = closedDates.includes(date);
    world.count(isClosed ? 'closed date removed' : 'closed date added');
    await patch(`stores/${storeId}`, { [isClosed ? 'removeClosedDates' : 'addClosedDates']: [date] });
    note(plan().store, {
      closedDates: isClosed ? closedDates.filter((other) => other !== date) : [...closedDates, date].sort(),
    });
  }

  const edits = [
    addUnit,
    addTask,
    () => revise('units', { checkTimes: someTimes() }),
    () => revise('units', { minC: dice.between(-2, 1), maxC: dice.between(3, 8) }),
    () => revise('units', { archived: dice.chance(0.5) }),
    () => revise('tasks', someFrequency()),
    () => revise('tasks', { archived: dice.chance(0.5) }),
  ];

  /** Chance alone would seldom leave an edit in the future. */
  async function editWhileFarAhead() {
    const [[id, unitEdits]] = plan().units;
    if (world.clock.serverLead < DAY || unitEdits.at(-1)!.at > world.clock.now) return;
    await patch(`units/${id}`, { name: `Dairy ${unitEdits.length}` });
    note(unitEdits, {});
  }

  async function meddle() {
    await editWhileFarAhead();
    if (dice.chance(0.12)) {
      world.count('set-up edit');
      await dice.pick(edits)();
    }
    if (hoursDice.chance(0.04)) await setHours();
    if (hoursDice.chance(0.06)) await toggleClosedDate();
    const { active } = plan().store.at(-1)!;
    if (dice.chance(active ? 0.004 : 0.15)) {
      if (active) world.count('store closure');
      await setActive(!active);
    }
    if (dice.chance(0.004)) {
      world.count('new password');
      world.stored.password = dice.uuid();
      await patch(`stores/${storeId}`, { password: world.stored.password });
    }
  }

  return { addUnit, addTask, meddle };
}
