import { takeServerTime } from '../../app/src/state/connection';
import { noticeDismissed } from '../../app/src/state/queue/notices';
import { selectNotices, selectSetup } from '../../app/src/state/selectors';
import type { Device } from '../device';
import type { Dice } from '../dice';
import type { World } from '../world';
import { clean } from './cleaning';
import { pickUp } from './hands';
import { correctReadings, doTheRound } from './readings';
import { comeAndGo } from './visitors';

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
  const hands = pickUp(world, device, setup, dice);
  for (const job of [doTheRound, correctReadings, clean, comeAndGo]) await job(hands);
  for (const { key, dismissable } of selectNotices(getState())) if (dismissable) dispatch(noticeDismissed(key));
}
