import assert from 'node:assert/strict';
import { addDays } from '@storelog/domain/calendar';
import type { NoReading } from '@storelog/domain/readings';
import { DAY, HOUR, localDateAt, MINUTE } from '@storelog/domain/time';
import { entryRequest, type Entry } from '@storelog/domain/wire/entries';
import { succeeded } from '../client';
import { PRIVATE_PART } from '../testStore';
import { datesUntil, periodsOf, slotsOf, toldOf, type Deed, type Diary, type Measured, type Unit } from './diary';
import { keyOf } from './items';
import { VALUES, type Does, type Step, type StepOf } from './steps';
import { arrive, LEEWAY } from './verdicts';
import { checkItems, listed } from './views/list';
import { VIEW_CHECKS } from './views';
import type { World } from './world';

/** A step's number is in each of its ids and texts, and in the milliseconds of its times, so that no two tie. */
type Player<Name extends Does> = (world: World, step: StepOf<Name>, turn: number) => Promise<unknown>;

const latest = <Each>(all: Each[], back: number): Each | undefined => all.at(-1 - (back % all.length));

function timeFor({ clock }: World, wanted: number, turn: number) {
  return Math.min(clock.now, Math.floor(wanted / MINUTE) * MINUTE + turn);
}

function measured(unit: Unit | undefined, found: string, noted: boolean, turn: number): Measured {
  const valueC = VALUES[found as keyof typeof VALUES]?.[unit?.isCold === false ? 1 : 0];
  const correctiveAction = noted && found !== 'safe' ? `Action ${turn}.` : null;
  return valueC ? { valueC, correctiveAction } : { valueC: null, noReading: found as NoReading, correctiveAction };
}

function entryFor(deed: Deed) {
  const { id, kind, at } = deed;
  const entry = { kind, at, submissionId: id, deviceId: 'tablet', staffName: `Staff ${id}.`, reason: `Reason ${id}.` };
  const { valueC, noReading, correctiveAction } = deed as Measured;
  return {
    ...entry,
    ...('valueC' in deed && { valueC, noReading, correctiveAction }),
    ...('unit' in deed && ('slot' in deed ? { slotId: deed.slot.id } : { unitId: deed.unit.id })),
    ...('period' in deed && { recordId: deed.period.id }),
    ...('of' in deed && { of: deed.of?.id ?? 'unknown' }),
  } as Entry;
}

async function enter({ chain, sent }: World, diary: Diary, deed: Deed) {
  const { method, url, data } = entryRequest(entryFor(deed));
  const send = async () => {
    const { status, body } = await chain.inject(method, url, { token: diary.token, body: data });
    assert.ok(status === 200 || body.setAside, `${url} answered ${status}: ${JSON.stringify(body)}`);
  };
  await send();
  sent.push(send);
  arrive(diary, deed);
}

function openedSlots({ clock }: World, diary: Diary, unit: Unit) {
  return datesUntil(diary, clock.now + DAY)
    .flatMap((date) => slotsOf(diary, unit, date))
    .filter(({ dueAt }) => dueAt - LEEWAY <= clock.now);
}

function taskPlayer(kind: 'cleaning' | 'could_not_do') {
  return (world: World, { store, task, back, minutesPastEnd }: StepOf<'clean' | 'cannot'>, turn: number) => {
    const diary = world.diaries[store];
    const period = latest(periodsOf(diary, diary.tasks[task], world.clock.now), back)!;
    const at = timeFor(world, period.endsAt + minutesPastEnd * MINUTE, turn);
    return enter(world, diary, { kind, id: `e${turn}`, at, period });
  };
}

async function editUnit(world: World, unit: Unit, change: object) {
  await succeeded(world.office('PATCH', `/admin/units/${unit.id}`, change));
  unit.history.push({ ...unit.history.at(-1)!, ...change, from: world.clock.now });
}

function dropErasedNotes({ diaries, reviews }: World) {
  for (const { id: storeId, visits } of diaries) {
    for (const { id, date, isErased } of visits)
      if (isErased) reviews.dropNote(keyOf('expired_card', storeId, date, id));
  }
}

const PLAYERS: { [Name in Does]: Player<Name> } = {
  check(world, { store, unit: position, back, minutesAfterDue, found, noted }, turn) {
    const diary = world.diaries[store];
    const unit = diary.units[position];
    const slot = latest(openedSlots(world, diary, unit), back)!;
    const at = timeFor(world, slot.dueAt + minutesAfterDue * MINUTE, turn);
    const what = measured(unit, found, noted, turn);
    return enter(world, diary, { kind: 'reading', id: `e${turn}`, at, slot, unit, ...what });
  },

  async day(world, { store, unit: position, back, found, noted }, turn) {
    const diary = world.diaries[store];
    const unit = diary.units[position];
    const slots = openedSlots(world, diary, unit);
    const date = addDays(slots.at(-1)!.date, -back);
    for (const [index, slot] of slots.filter((each) => each.date === date).entries()) {
      const [id, at] = [`e${turn}-${index}`, timeFor(world, slot.dueAt, turn)];
      await enter(world, diary, { kind: 'reading', id, at, slot, unit, ...measured(unit, found, noted, turn) });
    }
  },

  extra(world, { store, unit: position, minutesAgo, found, noted }, turn) {
    const diary = world.diaries[store];
    const unit = diary.units[position];
    const at = timeFor(world, world.clock.now - minutesAgo * MINUTE, turn);
    return enter(world, diary, { kind: 'extra', id: `e${turn}`, at, unit, ...measured(unit, found, noted, turn) });
  },

  async recheck(world, { store, unit: position, minutes, found, noted }, turn) {
    const diary = world.diaries[store];
    const unit = diary.units[position];
    const read = (id: string, what: Measured) =>
      enter(world, diary, { kind: 'extra', id, at: world.clock.now, unit, ...what });
    await read(`e${turn}-first`, measured(unit, 'far', true, turn));
    world.clock.now += minutes * MINUTE;
    await read(`e${turn}`, measured(unit, found, noted, turn));
  },

  correct(world, { store, back, value, noted, minutesAfter }, turn) {
    const diary = world.diaries[store];
    const of = latest(toldOf(diary, 'reading', 'extra'), back);
    const at = timeFor(world, (of?.at ?? world.clock.now) + minutesAfter * MINUTE, turn);
    const what = measured(of?.unit, value, noted, turn);
    return enter(world, diary, { kind: 'correction', id: `e${turn}`, at, of, ...what });
  },

  clean: taskPlayer('cleaning'),
  cannot: taskPlayer('could_not_do'),

  undo(world, { store, back, minutesAfter }, turn) {
    const diary = world.diaries[store];
    const of = latest(toldOf(diary, 'cleaning'), back);
    const at = timeFor(world, (of?.at ?? world.clock.now) + minutesAfter * MINUTE, turn);
    return enter(world, diary, { kind: 'undo', id: `e${turn}`, at, of });
  },

  resend: async ({ sent }, { back }) => latest(sent, back)?.(),

  markMissed(world, { store, unit, back }) {
    const diary = world.diaries[store];
    const slot = latest(openedSlots(world, diary, diary.units[unit]), back)!;
    const body = { status: 'missed', deviceId: 'tablet' };
    return world.chain.inject('PUT', `/checks/${slot.id}`, { token: diary.token, body });
  },

  async visit(world, { store, daysLeftOnCard, minutesAgo }, turn) {
    const { zone, token, visits } = world.diaries[store];
    const [id, name, inAt] = [`v${turn}`, `Visitor ${turn}.`, world.clock.now - minutesAgo * MINUTE];
    const date = localDateAt(zone, inAt);
    const body = {
      public: { id, name, company: 'Sparks Electrical', visitorType: 'contractor', inAt },
      private: { ...PRIVATE_PART, cardExpiry: addDays(date, daysLeftOnCard) },
    };
    const send = () => succeeded(world.chain.inject('POST', '/visits', { token, body }));
    await send();
    world.sent.push(send);
    visits.push({ id, name, date, isExpired: daysLeftOnCard < 0, isErased: false });
  },

  async erase(world, { back }) {
    const visit = latest(
      world.diaries.flatMap(({ visits }) => visits),
      back,
    );
    if (!visit) return;
    await succeeded(world.office('DELETE', `/admin/visits/${visit.id}/personal-data`));
    visit.isErased = true;
    dropErasedNotes(world);
  },

  async review(world, { which, noted }, turn) {
    const open = await listed(world, {});
    const chosen = { all: open, first: open.slice(0, 1), last: open.slice(-1) }[which];
    if (chosen.length === 0) return;
    const note = noted ? `Review ${turn}.` : null;
    const { status } = await world.office('POST', '/admin/reviews', { ids: chosen.map(({ id }) => id), note });
    const isAllowed = noted || chosen.every(({ kind }) => kind !== 'unsafe');
    assert.equal(status < 300, isAllowed, `A review answered ${status}`);
    for (const item of isAllowed ? world.items() : []) {
      if (chosen.some(({ key }) => key === item.key)) world.reviews.add(item, note);
    }
    dropErasedNotes(world);
  },

  editRange(world, { store, unit: position, widenBy }) {
    const unit = world.diaries[store].units[position];
    const [{ minC, maxC }] = unit.history;
    return editUnit(world, unit, unit.isCold ? { maxC: maxC + widenBy } : { minC: minC - widenBy });
  },

  archive(world, { store, unit: position }) {
    const unit = world.diaries[store].units[position];
    return editUnit(world, unit, { archived: !unit.history.at(-1)!.archived });
  },

  async wait({ clock, chain }, { minutes, thenSweep }) {
    clock.now += minutes * MINUTE;
    if (thenSweep) await chain.sweep();
  },

  look(world, { view, daysBack, days }) {
    const from = addDays(localDateAt(world.diaries[0].zone, world.clock.now), -daysBack);
    return VIEW_CHECKS[view](world, { from, to: addDays(from, days) });
  },
};

/** Time passes before each view but the first, so that none can lean on another's sweep. */
export async function checkEveryView(world: World) {
  for (const check of Object.values(VIEW_CHECKS)) {
    await check(world, world.allDates());
    world.clock.now += 7 * HOUR;
    world.reviews.follow(world.items());
  }
}

/** A list that `isWatched` is checked after every step, which also leaves no miss unswept. */
export async function play(world: World, series: Step[], isWatched: boolean) {
  for (const [index, step] of series.entries()) {
    world.clock.now++;
    await (PLAYERS[step.does] as Player<Does>)(world, step as never, index + 1);
    world.reviews.follow(world.items());
    if (isWatched) await checkItems(world, world.allDates());
  }
}
