import { isReading } from '@storelog/domain/entries/correction';
import { isOutOfRange, NO_READINGS } from '@storelog/domain/readings';
import { isOpen, slotsAround, type Slot } from '@storelog/domain/schedule';
import { storeDateAt, type SafeRange } from '@storelog/domain/setup';
import { HOUR } from '@storelog/domain/time';
import { holdReading, logReading, withdrawReading } from '../../app/src/state/entries/readings';
import { selectAllItems, selectChecks } from '../../app/src/state/testing/steppedTablet';
import type { Dice } from '../dice';
import { REFUSED, type Hands } from './hands';

const ACTION = 'Moved the stock';

function someValue(dice: Dice, range: SafeRange, oddsOfUnsafe: number) {
  const tenths = dice.chance(oddsOfUnsafe)
    ? range.maxC * 10 + dice.between(1, 90)
    : dice.between(range.minC, range.maxC) * 10;
  return { valueC: tenths / 10, correctiveAction: isOutOfRange(tenths / 10, range) ? ACTION : null };
}

function noValue(dice: Dice) {
  const noReading = dice.pick(NO_READINGS);
  return { valueC: null, noReading, correctiveAction: noReading === 'out_of_order' ? ACTION : null };
}

async function takeReading({ world, device, dice, now, moment, someone, save }: Hands, slot: Slot) {
  const { valueC, correctiveAction } = someValue(dice, slot, 0.06);
  const typed = { valueC, staffName: someone(), correctiveAction: null };
  const input = { ...typed, slot, loggedAt: now(), submissionId: device.newId() };
  const entered = { kind: 'reading' as const, slotId: slot.id, ...typed };
  const note = (more = {}) => world.work.set(input.submissionId, { ...moment, entered, ...more });
  if (!correctiveAction) {
    if ((await save(logReading(input))) !== REFUSED) note();
    return;
  }
  if ((await save(holdReading(input))) === REFUSED) return;
  note({ unfinished: true });
  if (dice.chance(0.8)) {
    const saved = await save(logReading({ ...input, correctiveAction }));
    if (saved !== REFUSED) note({ entered: { ...entered, correctiveAction } });
  } else if (dice.chance(0.5) && (await save(withdrawReading(input))) !== REFUSED) {
    world.work.delete(input.submissionId);
  }
}

export async function doTheRound(hands: Hands) {
  const { setup, dice, now, getState, make } = hands;
  const checks = selectChecks(getState());
  const diligence = dice.pick([0.7, 0.95, 1, 1]);
  for (const slot of slotsAround(setup.store, setup.units, storeDateAt(setup.store, now()))) {
    if (!isOpen(slot, now()) || !dice.chance(checks.has(slot.id) ? 0.01 : diligence)) continue;
    if (dice.chance(0.04)) await make({ kind: 'reading', slotId: slot.id, ...noValue(dice) });
    else await takeReading(hands, slot);
  }
  while (dice.chance(0.25)) {
    const unit = dice.pick(setup.units);
    const measured = dice.chance(0.2) ? noValue(dice) : someValue(dice, unit, 0.3);
    if (!unit.archived) await make({ kind: 'extra', unitId: unit.id, ...measured });
  }
}

/** Some corrections come too late. Many are of the same few readings, so that tablets' corrections cross. */
export async function correctReadings({ dice, now, getState, make }: Hands) {
  while (dice.chance(0.3)) {
    const recent = selectAllItems(getState())
      .filter(isReading)
      .filter(({ at, valueC, unit }) => unit && valueC !== null && at <= now() && now() < at + 27 * HOUR)
      .sort((a, b) => (a.submissionId < b.submissionId ? -1 : 1));
    if (recent.length === 0) return;
    const reading = dice.chance(0.6) ? recent[0] : dice.pick(recent);
    await make({ kind: 'correction', reason: 'Misread', ...someValue(dice, reading.unit!, 0.3) }, reading);
  }
}
