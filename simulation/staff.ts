import { cleaningDateAt, taskPeriodOf, isOwed, periodOf } from '@storelog/domain/cleaning';
import { isOutOfRange } from '@storelog/domain/readings';
import { isOpen, slotsAround, type Slot } from '@storelog/domain/schedule';
import { storeDateAt } from '@storelog/domain/setup';
import { VISITOR_TYPES } from '@storelog/domain/visits';
import { takeServerTime } from '../app/src/state/connection';
import { markDone } from '../app/src/state/entries/cleaning';
import * as entries from '../app/src/state/entries/readings';
import { noticeDismissed } from '../app/src/state/queue/notices';
import { checkOutVisitor, signInVisitor, undoCheckOut } from '../app/src/state/entries/visits';
import { selectNotices, selectSetup, selectVisits } from '../app/src/state/selectors';
import { selectChecks, selectCleaning } from '../app/src/state/testing/steppedTablet';
import type { AppThunk } from '../app/src/state/store';
import type { Device } from './device';
import type { Dice } from './dice';
import { agree } from './timeRules';
import { checkOutKey, PRIVATE, type World } from './world';

const NAMES = ['Sam', 'Zoë', 'Minh Anh', '美咲', "O'Neil"];
const REFUSED = Symbol('refused');

/** Somebody may notice the banner about the clock, and tap its button. */
export async function glanceAtClock(world: World, device: Device, dice: Dice) {
  if (!device.app.store.getState().connection.clockWrong || !dice.chance(0.3)) return;
  world.count('head office’s time used');
  await device.app.store.dispatch(takeServerTime());
  await device.run(1, false);
}

/** People use one tablet for a moment, going by what it shows. Whatever it confirms is noted. */
export async function attend(world: World, device: Device, dice: Dice) {
  const { dispatch, getState } = device.app.store;
  const setup = selectSetup(getState());
  if (!setup) return;
  const { store, units, tasks } = setup;
  const { now } = device.app;
  const moment = { at: world.clock.now, wasClockRight: agree(now(), world.clock.now) };

  const save = <Result>(thunk: AppThunk<Result>) =>
    dispatch(thunk).catch((error: Error): typeof REFUSED => {
      if (!/storage/.test(error.message)) throw error;
      return REFUSED;
    });

  async function takeReading(slot: Slot) {
    const valueC = dice.chance(0.06) ? slot.maxC + dice.between(1, 90) / 10 : dice.between(slot.minC, slot.maxC);
    const entered = { valueC: Number(valueC.toFixed(1)), staffName: dice.pick(NAMES), correctiveAction: null };
    const input = { ...entered, slot, loggedAt: now(), submissionId: device.newId() };
    const note = (more = {}) => world.work.set(input.submissionId, { recordId: slot.id, ...moment, entered, ...more });
    if (!isOutOfRange(input.valueC, slot)) {
      if ((await save(entries.logReading(input))) !== REFUSED) note();
      return;
    }
    if ((await save(entries.holdReading(input))) === REFUSED) return;
    note({ unfinished: true });
    const correctiveAction = 'Moved the stock';
    if (dice.chance(0.8)) {
      const saved = await save(entries.logReading({ ...input, correctiveAction }));
      if (saved !== REFUSED) note({ entered: { ...entered, correctiveAction } });
    } else if (dice.chance(0.5) && (await save(entries.withdrawReading(input))) !== REFUSED) {
      world.work.delete(input.submissionId);
    }
  }

  const checks = selectChecks(getState());
  const diligence = dice.pick([0.7, 0.95, 1, 1]);
  for (const slot of slotsAround(store, units, storeDateAt(store, now()))) {
    if (isOpen(slot, now()) && dice.chance(checks.has(slot.id) ? 0.01 : diligence)) await takeReading(slot);
  }

  const cleaning = selectCleaning(getState());
  for (const task of tasks) {
    const period = periodOf(store, task.frequency, cleaningDateAt(store, now()));
    const taskPeriod = taskPeriodOf(task, period);
    if (!isOwed(store, task, period) || cleaning.has(taskPeriod.id)) continue;
    if (!dice.chance(task.frequency === 'daily' ? 0.08 : 0.01)) continue;
    const doneBy = dice.pick(NAMES);
    // The tablet makes this submission id itself, as the next of its ids.
    const saving = save(markDone({ taskPeriod, doneBy }));
    const submissionId = device.lastId;
    if ((await saving) !== REFUSED)
      world.work.set(submissionId, { recordId: taskPeriod.id, ...moment, entered: { staffName: doneBy } });
  }

  if (dice.chance(0.15)) {
    const serial = dice.between(100_000_000, 999_999_999);
    const details = {
      phone: `${PRIVATE.phone} ${serial}`,
      email: `v${serial}${PRIVATE.email}`,
      cardNumber: `${PRIVATE.card}${serial}`,
      cardExpiry: dice.pick(['2020-01-31', '2040-01-31']),
      signatureSvg: `${PRIVATE.signature}M9 9l${dice.between(1, 500)} 9`,
    };
    const name = `Visitor${dice.uuid().slice(0, 8)}`;
    const form = { ...details, name, company: 'Coldline', visitorType: dice.pick(VISITOR_TYPES) };
    const visit = await save(signInVisitor({ form, signatureSvg: details.signatureSvg }));
    if (visit !== REFUSED) world.visits.set(visit.id, { ...moment, name, details });
  }
  for (const visit of selectVisits(getState())) {
    if (visit.outAt !== null || !dice.chance(0.3)) continue;
    if ((await save(checkOutVisitor(visit))) === REFUSED) continue;
    const undone = dice.chance(0.2) && (await save(undoCheckOut(visit.id))) !== REFUSED;
    if (!undone) world.checkOuts.add(checkOutKey(visit.id));
  }
  for (const { key, dismissable } of selectNotices(getState())) if (dismissable) dispatch(noticeDismissed(key));
}
