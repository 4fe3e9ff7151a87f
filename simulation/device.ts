import { DAY, HOUR, MINUTE, SECOND } from '@storelog/domain/time';
import { ApiFault } from '../app/src/services/api';
import { QUEUE_ROW } from '../app/src/state/queue/queueRows';
import { selectCanSync } from '../app/src/state/session/session';
import { signIn } from '../app/src/state/session/signIn';
import { fail, memoryDisk } from '../app/src/state/testing/memoryDisk';
import { steppedTablet, type SteppedTablet } from '../app/src/state/testing/steppedTablet';
import { createDice } from './dice';
import { beingGivenBackBy, cachedBy } from './holdings';
import { createNetwork } from './network';
import type { Key, World } from './world';

const MOST_DRIFT = 2 * MINUTE;
const AFTER_A_FLAT_BATTERY = Date.parse('2020-01-01');
/** A real one lags by seconds. The app allows for a day. */
const LONGEST_LAG = 12 * HOUR;

const isEntry = (row?: string) => row?.startsWith('{');

/** The real tablet code on a disk, a clock and a network that go wrong. */
export function createDevice(world: World, number: number) {
  const [dice, diskDice, wireDice, ids] = ['device', 'disk', 'wire', 'ids'].map((stream) =>
    createDice(`${world.seed}/${number}/${stream}`),
  );
  const disk = memoryDisk();
  const durable = memoryDisk();
  const secureStore = memoryDisk();
  const network = createNetwork(world, wireDice, kill, (): Set<Key> => beingGivenBackBy(device));
  const deviceId = ids.uuid();
  let diskState: 'good' | 'flaky' | 'full' = 'good';
  let launch = { alive: false };
  let clockOffset = 0;
  let drift = 0;
  let committedAt = 0;
  let committed: [string, string][] = [];
  const firstWrittenSinceCommit = new Map<string, string>();
  const deliveredSinceFlush = new Map<string, string>();

  const now = () => world.clock.now + clockOffset + drift;
  const device = {
    app: undefined as unknown as SteppedTablet,
    id: deviceId,
    disk,
    durable,
    secureStore,
    isOnline: () => network.state === 'good' || network.state === 'flaky',
    newId,
    lastId: '',
    misbehave,
    run,
    recover,
  };

  for (const copy of [durable, disk]) {
    copy.before = (operation, key, value) => {
      const isQueue = operation === 'list' || key.startsWith(QUEUE_ROW);
      if (diskState === 'full' && operation === 'write') {
        if (isQueue && isEntry(value)) world.count('disk full');
        fail();
      }
      if (!isQueue) return;
      if (operation === 'remove' || (operation === 'write' && !isEntry(value))) return beforeRemoval(key);
      if (diskState === 'flaky' && diskDice.chance(0.2)) {
        world.count('disk error');
        fail();
      }
      if (copy === disk && value && !firstWrittenSinceCommit.has(key)) firstWrittenSinceCommit.set(key, value);
    };
  }

  /** How often a removal is tried depends on a real timer, so each row has its own dice. */
  function beforeRemoval(key: string) {
    if (diskState === 'flaky' && createDice(`${key}/${world.clock.now}`).chance(0.2)) fail();
    const row = durable.rows.get(key);
    // Taking back a held entry is the one removal that the app waits for.
    const isWithdrawal = key.slice(QUEUE_ROW.length) in device.app.store.getState().queue.held;
    if (isEntry(row) && !isWithdrawal) deliveredSinceFlush.set(key, row!);
  }

  function newId(): string {
    return (device.lastId = ids.uuid());
  }

  function kill() {
    launch.alive = false;
    device.app?.stop();
  }

  /** The spare copy goes back to its last commit, or to part of the way since, or is lost whole. */
  function loseWhatLags() {
    const fate = dice.pick(['behind', 'behind', 'stale', 'stale', 'lost']);
    world.count(`spare copy ${fate}`);
    disk.rows.clear();
    for (const [key, row] of fate === 'lost' ? [] : committed) disk.rows.set(key, row);
    for (const [key, row] of fate === 'stale' ? firstWrittenSinceCommit : []) disk.rows.set(key, row);
    // Delivered rows are removed on a real timer. So that a seed repeats, a kill beats it.
    for (const [key, row] of deliveredSinceFlush) durable.rows.set(key, row);
    deliveredSinceFlush.clear();
    commitSpare();
  }

  function commitSpare() {
    committed = [...disk.rows];
    committedAt = device.app?.now() ?? now();
    firstWrittenSinceCommit.clear();
  }

  function commitIfOverdue() {
    if (Math.abs(device.app.now() - committedAt) > LONGEST_LAG) commitSpare();
  }

  /** Whatever the old launch still had in hand reaches neither disk nor network. */
  async function restart() {
    kill();
    const cached = world.awaited.size > 0 ? cachedBy(device) : new Set<Key>();
    loseWhatLags();
    const own = (launch = { alive: true });
    const fenced = (storage: typeof disk) => ({
      getAllKeys: async () => (await storage.getAllKeys()).sort(),
      getItem: (key: string) => storage.getItem(key),
      setItem: async (key: string, value: string) => (own.alive ? storage.setItem(key, value) : fail()),
      removeItem: async (key: string) => (own.alive ? storage.removeItem(key) : fail()),
    });
    device.app = steppedTablet({
      disk: fenced(disk),
      copies: { durable: fenced(durable), spare: fenced(disk) },
      secureStore: fenced(secureStore),
      baseUrl: '',
      adapter: (config) => network.carry(config, () => own.alive),
      deviceId,
      now,
      uptime: () => world.clock.now,
      newId,
    });
    await device.app.ready;
    world.afterKill(cached);
  }

  async function givePassword() {
    if (selectCanSync(device.app.store.getState())) return;
    await device.app.store
      .dispatch(signIn({ login: world.storeId, password: world.stored.password }))
      .catch((error) => {
        if (!(error instanceof ApiFault)) throw error;
      });
    await device.app.wake();
  }

  function someClockError() {
    const fault = dice.pick(['out', 'out', 'a day ahead', 'reset to 2020']);
    world.count(`tablet clock ${fault}`);
    if (fault === 'out') return dice.pick([-1, 1]) * dice.pick([10, 25, 60, 180]) * MINUTE;
    return fault === 'a day ahead' ? DAY : AFTER_A_FLAT_BATTERY - world.clock.now;
  }

  /** Lets time do its harm. A clock drifts, and jumps with or without a restart. */
  async function misbehave() {
    if (dice.chance(network.state === 'good' ? 0.07 : network.state === 'offline' ? 0.2 : 0.3)) {
      network.state = network.state === 'good' ? dice.pick(['flaky', 'flaky', 'offline', 'login page']) : 'good';
      if (network.state !== 'good') world.count(`${network.state} spell`);
    }
    diskState = dice.chance(0.08) ? dice.pick(['flaky', 'flaky', 'full']) : 'good';
    drift = Math.max(-MOST_DRIFT, Math.min(MOST_DRIFT, drift + dice.between(-20, 20) * SECOND));
    if (dice.chance(clockOffset ? 0.25 : 0.02)) {
      clockOffset = clockOffset ? 0 : someClockError();
      if (dice.chance(0.5)) kill();
    }
    commitIfOverdue();
    if (dice.chance(0.02)) kill();
    if (!launch.alive) {
      world.count('tablet restart');
      await restart();
    }
    if (dice.chance(0.3)) await givePassword();
  }

  /** Some seconds of the app's life. */
  async function run(ticks: number, woken: boolean) {
    commitIfOverdue();
    if (woken) await device.app.wake();
    for (let tick = 0; tick < ticks && launch.alive; tick++) await device.app.tick();
    await network.landStragglers();
    if (!world.calm && dice.chance(0.01)) kill();
    await device.app.persistor.flush();
    if (launch.alive) {
      deliveredSinceFlush.clear();
      if (dice.chance(0.2)) commitSpare();
    } else {
      world.count('tablet restart');
      await restart();
    }
  }

  /** Ends every fault but the clock's, and starts the app only if it is not running. */
  async function recover() {
    network.state = 'good';
    diskState = 'good';
    if (!launch.alive) await restart();
    await device.app.wake();
    await givePassword();
    await run(1, true);
  }

  return device;
}

export type Device = ReturnType<typeof createDevice>;
