import { MINUTE, SECOND } from '@storelog/domain/time';
import { ApiFault } from '../app/src/services/api';
import { QUEUE_ROW } from '../app/src/state/queue/queueRows';
import { selectCanSync } from '../app/src/state/session/session';
import { signIn } from '../app/src/state/session/signIn';
import { fail, memoryDisk } from '../app/src/state/testing/memoryDisk';
import { steppedTablet, type SteppedTablet } from '../app/src/state/testing/steppedTablet';
import { createDice } from './dice';
import { createNetwork } from './network';
import type { World } from './world';

const MOST_DRIFT = 2 * MINUTE;

const isEntry = (row?: string) => row?.startsWith('{');

/** The real tablet code on a disk, a clock and a network that go wrong. */
export function createDevice(world: World, number: number) {
  const [dice, diskDice, wireDice, ids] = ['device', 'disk', 'wire', 'ids'].map((stream) =>
    createDice(`${world.seed}/${number}/${stream}`),
  );
  const disk = memoryDisk();
  const durable = memoryDisk();
  const secureStore = memoryDisk();
  const network = createNetwork(world, wireDice, kill);
  const deviceId = ids.uuid();
  let diskState: 'good' | 'flaky' | 'full' = 'good';
  let launch = { alive: false };
  let clockOffset = 0;
  let drift = 0;
  let committed: [string, string][] = [];
  const firstWrittenSinceCommit = new Map<string, string>();
  const deliveredSinceFlush = new Map<string, string>();

  const now = () => world.clock.now + clockOffset + drift;
  const device = {
    app: undefined as unknown as SteppedTablet,
    disk,
    durable,
    secureStore,
    now,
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
    firstWrittenSinceCommit.clear();
  }

  /** Whatever the old launch still had in hand reaches neither disk nor network. */
  async function restart() {
    kill();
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
  }

  async function givePassword() {
    if (selectCanSync(device.app.store.getState())) return;
    await device.app.store.dispatch(signIn({ login: world.storeId, password: world.password })).catch((error) => {
      if (!(error instanceof ApiFault)) throw error;
    });
    await device.app.wake();
  }

  /** Lets time do its harm. A clock drifts, and jumps with or without a restart. */
  async function misbehave() {
    if (dice.chance(network.state === 'good' ? 0.07 : network.state === 'offline' ? 0.2 : 0.3)) {
      network.state = network.state === 'good' ? dice.pick(['flaky', 'flaky', 'offline', 'login page']) : 'good';
      if (network.state !== 'good') world.count(`${network.state} spell`);
    }
    diskState = dice.chance(0.08) ? dice.pick(['flaky', 'flaky', 'full']) : 'good';
    drift = Math.max(-MOST_DRIFT, Math.min(MOST_DRIFT, drift + dice.between(-20, 20) * SECOND));
    if (dice.chance(clockOffset ? 0.2 : 0.015)) {
      clockOffset = clockOffset ? 0 : dice.pick([-1, 1]) * dice.pick([10, 25, 60, 180]) * MINUTE;
      if (clockOffset) world.count('wrong clock');
      if (dice.chance(0.5)) kill();
    }
    if (dice.chance(0.02)) kill();
    if (!launch.alive) {
      world.count('tablet restart');
      await restart();
    }
    if (dice.chance(0.3)) await givePassword();
  }

  /** Some seconds of the app's life. */
  async function run(ticks: number, woken: boolean) {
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
