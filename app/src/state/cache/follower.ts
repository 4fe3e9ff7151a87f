import { STAMP_HOLD_SECONDS, type Stamps } from '@storelog/domain/wire/log';
import { connectionChanged } from '../connection';
import { selectCanSync } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppStore } from '../store';
import { refreshPages, refreshSetup } from './refresh';

// In ticks of a second, so that a change to the tablet's clock cannot stall them.
const RETRY_AFTER = 5;
const OVERDUE_AFTER = 4;

interface Follower {
  tick(): void;
  /** Drops the call that is under way, which may be hanging on a dead connection, and asks afresh. */
  restart(): void;
  stop(): void;
}

/**
 * Keeps the cache in step with the server, by one request that the server holds until the store's stamp changes.
 * `run` starts a piece of work, unless the tablet has stopped. `isBusy` says that a backlog has the connection.
 */
export function createFollower(
  { dispatch, getState }: AppStore,
  run: (work: () => Promise<unknown>) => void,
  isBusy: () => boolean,
): Follower {
  /** What the cache has caught up with. Without it the next request is not held, and so tests the connection. */
  let seen: Stamps | undefined;
  let setupStamp: string | undefined;
  let call: AbortController | undefined;
  let ticks = 0;
  let askAt = 0;
  let overdueAt = Infinity;

  async function catchUp(signal: AbortSignal): Promise<Stamps> {
    overdueAt = ticks + (seen ? STAMP_HOLD_SECONDS : 0) + OVERDUE_AFTER;
    const request = { url: '/stamps', params: { after: seen?.stamp }, held: seen !== undefined, signal };
    const stamps = (await dispatch(signedCall<Stamps | null>(request))) ?? seen!;
    overdueAt = Infinity;
    if (stamps.setup !== setupStamp) await dispatch(refreshSetup(signal));
    setupStamp = stamps.setup;
    await dispatch(refreshPages(stamps, signal));
    return stamps;
  }

  async function follow({ signal }: AbortController): Promise<void> {
    const askedAt = ticks;
    const stamps = await catchUp(signal).catch(() => undefined);
    if (signal.aborted) return;
    // A proxy may cut a held request, so only the failure of one that was not held says that the server is out of reach.
    const isOutOfReach = !stamps && !seen;
    const isNews = stamps && stamps.stamp !== seen?.stamp;
    askAt = isOutOfReach ? ticks + RETRY_AFTER : askedAt + (isNews ? 0 : 1);
    if (stamps || isOutOfReach) dispatch(connectionChanged({ inStep: !isOutOfReach }));
    // The set-up may be newer than its stamp, which a restore could bring back meanwhile.
    if (isOutOfReach) setupStamp = undefined;
    seen = stamps;
    stop();
    ask();
  }

  function ask(): void {
    if (call || ticks < askAt || !selectCanSync(getState()) || (seen && isBusy())) return;
    const controller = (call = new AbortController());
    run(() => follow(controller));
  }

  function stop(): void {
    call?.abort();
    call = undefined;
    overdueAt = Infinity;
  }

  return {
    stop,
    tick() {
      if (++ticks === overdueAt) dispatch(connectionChanged({ offline: true, inStep: false }));
      ask();
    },
    restart() {
      stop();
      seen = setupStamp = undefined;
      askAt = ticks;
      ask();
    },
  };
}
