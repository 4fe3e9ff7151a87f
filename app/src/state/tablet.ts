import { assertZoneSupport } from '@storelog/domain/time';
import type { AxiosAdapter } from 'axios';
import { persistStore, type Persistor } from 'redux-persist';
import { createApi, type Contact } from '../services/api';
import type { Copies, Disk, TextStore } from '../services/disk';
import { keptTwice } from '../services/keptTwice';
import { pagesFound } from './cache/cache';
import { createPageRows } from './cache/cacheRows';
import { createSender } from './queue/sender';
import { createClock } from './clock';
import { report } from './connection';
import { createFollower } from './cache/follower';
import { recoverDelivered } from './cache/recover';
import { sweepMissed } from './cache/sweep';
import { writesQueued, writesWithdrawn } from './queue/queue';
import { isHeld } from './queue/writes';
import { createQueueRows } from './queue/queueRows';
import { selectHeld, selectWaitingCount } from './selectors';
import { selectCanSync, selectSession, selectStoreId } from './session/session';
import { signedCall } from './session/signedCall';
import { createAppStore, type AppStore } from './store';

// In ticks.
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
  /** The device's clock. */
  now(): number;
  /** A clock that nobody can set, from any starting point. */
  uptime(): number;
  newId(): string;
  /** Stands in for the network. */
  adapter?: AxiosAdapter;
}

/** Nothing but `stop` may be called before `ready` has resolved. */
export interface Tablet {
  store: AppStore;
  persistor: Persistor;
  /** Resolves once stored state is back. */
  ready: Promise<void>;
  /** The time that staff see. */
  now(): number;
  /** To be called each second. The tablet has no timers of its own. */
  tick(): void;
  /** To be called when the network changes or the app returns to the foreground. */
  wake(): void;
  /** Resolves once the tablet has no work in hand, which is never while a request is held. */
  idle(): Promise<void>;
  stop(): void;
}

/** The app without its screens: state, queue, cache and sweep. */
export function createTablet(deps: TabletDeps): Tablet {
  const { disk, copies, secureStore, baseUrl, adapter, deviceId, uptime, newId } = deps;
  assertZoneSupport();
  const clock = createClock(deps.now, uptime, disk);
  const { now } = clock;
  const pageRows = createPageRows(disk);
  const rows = createQueueRows(copies, now, pageRows.dropOldest);
  const places = { secureStore, pageRows, disk: keptTwice(copies) };
  const store = createAppStore(places, {
    api: createApi({ baseUrl, adapter, onContact }),
    rows,
    deviceId,
    launchId: newId(),
    clock,
    now,
    uptime,
    newId,
    flush: () => persistor.flush(),
  });
  const sender = createSender(store, run);
  const follower = createFollower(store, run, sender.hasBacklog);
  const inHand = new Set<Promise<unknown>>();
  const running = new Set<() => Promise<unknown>>();
  let stopped = false;
  let ticks = 0;
  let waitingTicks = 0;
  let sweepDue = true;
  let emailsRetried = false;

  const persistor = persistStore(store);
  const ready = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve(clock.ready));
  }).then(() => {
    recoverDelivered(store, rows.takeDelivered());
    watchState();
  });

  function run(work: () => Promise<unknown>): void {
    if (stopped) return;
    const task: Promise<unknown> = work().finally(() => inHand.delete(task));
    inHand.add(task);
  }

  function runAlone(job: () => Promise<unknown>): void {
    if (running.has(job)) return;
    running.add(job);
    run(() => job().finally(() => running.delete(job)));
  }

  async function idle(): Promise<void> {
    while (inHand.size > 0) await Promise.all(inHand);
  }

  function onContact({ serverTime, ...reach }: Contact): void {
    if (serverTime) clock.hear(serverTime);
    void store.dispatch(report({ ...reach, ...clock.status() }));
  }

  async function scan(): Promise<void> {
    const { found, gone, unreadable } = await rows.scan();
    if (found.length > 0) store.dispatch(writesQueued(found));
    if (gone.length > 0) store.dispatch(writesWithdrawn(gone));
    recoverDelivered(store, rows.takeDelivered());
    await store.dispatch(report({ unreadable }));
    const pages = await pageRows.loadLate();
    if (pages) store.dispatch(pagesFound({ ...pages, storeId: selectStoreId(store.getState()) }));
  }

  function sweep(): Promise<void> {
    sweepDue = false;
    return store.dispatch(sweepMissed());
  }

  async function retryEmails(): Promise<void> {
    const call = store.dispatch(signedCall({ method: 'POST', url: '/visits/retry-emails' }));
    emailsRetried = await call.then(() => true).catch(() => false);
  }

  function wake(): void {
    sweepDue = true;
    sender.hurry();
    follower.restart();
    runAlone(scan);
  }

  function watchState(): void {
    let seen = store.getState();
    store.subscribe(() => {
      const before = seen;
      const state = (seen = store.getState());
      if (selectSession(state)?.token !== selectSession(before)?.token) wake();
      else if (before.connection.offline && !state.connection.offline) sender.hurry();
      else if (state.queue.writes !== before.queue.writes) {
        if (selectWaitingCount(state) > selectWaitingCount(before)) sender.hurry();
        else sender.send();
      }
    });
  }

  function tick(): void {
    waitingTicks = selectWaitingCount(store.getState()) > 0 ? waitingTicks + 1 : 0;
    void store.dispatch(report({ slow: waitingTicks >= SLOW_AFTER, ...clock.status() }));
    if (clock.wasSet()) follower.restart();
    sender.tick();
    follower.tick();
    const holdEnded = selectHeld(store.getState()).some((write) => !isHeld(write, now()));
    if (holdEnded || ticks % SCAN_EVERY === 0) runAlone(scan);
    if (ticks++ % SWEEP_EVERY === 0) sweepDue = true;
    // Only a tablet that is in step knows that nobody else has logged a check.
    if (!store.getState().connection.inStep || !selectCanSync(store.getState())) return;
    if (sweepDue) runAlone(sweep);
    if (!emailsRetried) runAlone(retryEmails);
  }

  function stop(): void {
    stopped = true;
    follower.stop();
  }

  return { store, persistor, ready, now, tick, wake, idle, stop };
}
