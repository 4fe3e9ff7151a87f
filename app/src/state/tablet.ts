import { isClockWrong } from '@storelog/domain/acceptance';
import { assertZoneSupport } from '@storelog/domain/time';
import type { AxiosAdapter } from 'axios';
import { persistStore, type Persistor } from 'redux-persist';
import { createApi } from '../services/api';
import type { Copies, Disk, TextStore } from '../services/disk';
import { keptTwice } from '../services/keptTwice';
import { createDayRows } from './cache/cacheRows';
import { createSender } from './queue/sender';
import { connectionChanged, type ConnectionStatus } from './connection';
import { createPoller } from './cache/poller';
import { entriesQueued, entriesWithdrawn } from './queue/queue';
import { isHeld } from './queue/queueEntry';
import { createQueueRows } from './queue/queueRows';
import { selectHeld, selectWaitingCount } from './selectors';
import { selectSession } from './session/session';
import { createAppStore, type AppStore } from './store';
import { sweepMissed } from './queue/sweep';

// In ticks.
const POLL_EVERY = 5;
const SCAN_EVERY = 5;
const SWEEP_EVERY = 60;
const SLOW_AFTER = 3;

export interface TabletDeps {
  /** For the cache. */
  disk: Disk;
  copies: Copies;
  secureStore: TextStore;
  baseUrl: string;
  deviceId: string;
  now(): number;
  /** A clock that nobody can set, from any starting point. */
  uptime(): number;
  newId(): string;
  /** Stands in for the network. */
  adapter?: AxiosAdapter;
}

/** `tick` and `wake` resolve once the tablet has no work in hand. Nobody has to wait for that. */
export interface Tablet {
  store: AppStore;
  persistor: Persistor;
  /** Resolves once stored state is back. */
  ready: Promise<void>;
  /** To be called each second. The tablet has no timers of its own. */
  tick(): Promise<void>;
  /** To be called when the network changes or the app returns to the foreground. */
  wake(): Promise<void>;
  stop(): void;
}

/** The app without its screens: state, queue, polling and sweep. */
export function createTablet({
  disk,
  copies,
  secureStore,
  baseUrl,
  adapter,
  deviceId,
  now,
  uptime,
  newId,
}: TabletDeps): Tablet {
  assertZoneSupport();
  const dayRows = createDayRows(disk);
  const rows = createQueueRows(copies, now, dayRows.dropOldest);
  const places = { secureStore, dayRows, disk: keptTwice(copies) };
  const store = createAppStore(places, {
    api: createApi({ baseUrl, adapter, onContact }),
    rows,
    deviceId,
    launchId: newId(),
    now,
    uptime,
    serverNow: () => serverClockBase + uptime(),
    newId,
    flush: () => persistor.flush(),
    revisions: new Map(),
  });
  const sender = createSender(store, run);
  const poller = createPoller(store, now);
  const inHand = new Set<Promise<unknown>>();
  const busy = { poll: 0, scan: 0, sweep: 0 };
  let serverClockBase = now() - uptime();
  let stopped = false;
  let ticks = 0;
  let waitingTicks = 0;
  let sweepDue = true;

  const persistor = persistStore(store);
  const ready = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  }).then(watchState);

  function run(work: () => Promise<unknown>): void {
    if (stopped) return;
    const task: Promise<unknown> = work().finally(() => inHand.delete(task));
    inHand.add(task);
  }

  /** `limit` is how many of its kind may be under way, this one included. */
  function runJob(job: keyof typeof busy, work: () => Promise<unknown>, limit = 1): void {
    if (busy[job] >= limit) return;
    busy[job]++;
    run(() => work().finally(() => busy[job]--));
  }

  async function idle(): Promise<void> {
    while (inHand.size > 0) await Promise.all(inHand);
  }

  function report(status: Partial<ConnectionStatus>): void {
    const { connection } = store.getState();
    const changed = Object.entries(status).some(
      ([field, value]) => connection[field as keyof ConnectionStatus] !== value,
    );
    if (changed) store.dispatch(connectionChanged(status));
  }

  function onContact(serverTime: number | null): void {
    if (serverTime !== null) serverClockBase = serverTime - uptime();
    report(serverTime === null ? { offline: true } : { offline: false, clockWrong: isClockWrong(serverTime - now()) });
  }

  async function scan(): Promise<void> {
    const { found, gone, unreadable } = await rows.scan();
    if (found.length > 0) store.dispatch(entriesQueued(found));
    if (gone.length > 0) store.dispatch(entriesWithdrawn(gone));
    report({ unreadable });
  }

  /** The sweep follows a poll, failed or not, so that it does not mark what another tablet has logged. */
  async function pollThenSweep(): Promise<void> {
    await poller.poll();
    if (!sweepDue) return;
    sweepDue = false;
    runJob('sweep', () => store.dispatch(sweepMissed()));
  }

  function catchUp(): void {
    sweepDue = true;
    poller.expireSetup();
    sender.hurry();
    runJob('scan', scan);
    // A poll from before may be hanging on a dead connection, so this one does not wait for it.
    runJob('poll', pollThenSweep, 2);
  }

  function watchState(): void {
    let seen = store.getState();
    store.subscribe(() => {
      const before = seen;
      const state = (seen = store.getState());
      if (selectSession(state)?.token !== selectSession(before)?.token) {
        poller.expireAll();
        catchUp();
      } else if (before.connection.offline && !state.connection.offline) {
        poller.expireAll();
        sender.hurry();
      } else if (state.queue.entries !== before.queue.entries) {
        if (selectWaitingCount(state) > selectWaitingCount(before)) sender.hurry();
        else sender.send();
      }
    });
  }

  return {
    store,
    persistor,
    ready,
    async tick() {
      await ready;
      waitingTicks = selectWaitingCount(store.getState()) > 0 ? waitingTicks + 1 : 0;
      report({ slow: waitingTicks >= SLOW_AFTER });
      if (ticks % SWEEP_EVERY === 0) sweepDue = true;
      sender.tick();
      const holdEnded = selectHeld(store.getState()).some((entry) => !isHeld(entry, now()));
      if (holdEnded || ticks % SCAN_EVERY === 0) runJob('scan', scan);
      if (ticks % POLL_EVERY === 0) runJob('poll', pollThenSweep);
      ticks++;
      await idle();
    },
    async wake() {
      await ready;
      catchUp();
      await idle();
    },
    stop() {
      stopped = true;
    },
  };
}
