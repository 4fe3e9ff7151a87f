import type { StoreSetup } from '@storelog/domain/setup';
import type { Entry } from '@storelog/domain/wire/entries';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import { enter } from '../../app/src/state/entries/enter';
import type { AppThunk } from '../../app/src/state/store';
import type { Device } from '../device';
import type { Dice } from '../dice';
import { agree } from '../timeRules';
import type { Entered, World } from '../world';

const NAMES = ['Sam', 'Zoë', 'Minh Anh', '美咲', "O'Neil"];

export const REFUSED = Symbol('refused');

/** A tablet in people's hands, for one moment. */
export function pickUp(world: World, device: Device, setup: StoreSetup, dice: Dice) {
  const { now, store } = device.app;
  const moment = { at: world.clock.now, wasClockRight: agree(now(), world.clock.now) };
  const someone = () => dice.pick(NAMES);

  const save = <Result>(thunk: AppThunk<Result>) =>
    store.dispatch(thunk).catch((error: Error): typeof REFUSED => {
      if (!/storage/.test(error.message)) throw error;
      return REFUSED;
    });

  /** Makes an entry of any kind, and notes it if the tablet confirms it. */
  async function make(typed: Entered, named?: LoggedEntry) {
    const entered = { ...typed, staffName: someone(), ...(named && { of: named.submissionId }) };
    const entry = { ...entered, submissionId: device.newId(), deviceId: device.id, at: now() } as Entry;
    if ((await save(enter(entry, named))) !== REFUSED) world.work.set(entry.submissionId, { ...moment, entered });
  }

  return { world, device, setup, dice, now, getState: store.getState, moment, someone, save, make };
}

export type Hands = ReturnType<typeof pickUp>;
