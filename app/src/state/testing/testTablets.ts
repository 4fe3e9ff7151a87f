import { taskPeriodOf, periodOf } from '@storelog/domain/cleaning';
import { slotsOn } from '@storelog/domain/schedule';
import { storeDateAt } from '@storelog/domain/setup';
import { instantOf } from '@storelog/domain/time';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';
import { startChain } from '../../../../server/testing/harness';
import { markDone } from '../entries/cleaning';
import { logReading } from '../entries/readings';
import { signInVisitor } from '../entries/visits';
import { selectSetup } from '../selectors';
import { signIn } from '../session/signIn';
import type { RootState } from '../store';
import { memoryDisk } from './memoryDisk';
import { steppedTablet, type SteppedTablet as Tablet } from './steppedTablet';

export const TODAY = '2026-11-04';
export const at = (time: string, date = TODAY) => instantOf('Australia/Perth', date, time);

export const VISITOR = {
  name: 'Priya Nair',
  company: 'Coldline',
  visitorType: 'contractor' as const,
  phone: '0494 000 000',
  email: 'priya@coldline.example',
  cardNumber: 'CARD-7731',
  cardExpiry: '2030-01-01',
};
export const SIGNATURE = 'M11 12l31 32M41 42l51 52';

type Request = InternalAxiosRequestConfig;
type Network = (request: Request, pass: () => Promise<AxiosResponse>) => Promise<Partial<AxiosResponse>>;

export const online: Network = (_, pass) => pass();
export const offline: Network = () => Promise.reject(new Error('Network Error'));

/** A store in Perth on the real server, at 09:30, with fridges and daily tasks. */
export async function startTestTablets(t: TestContext, { fridges = 5, tasks = 1, checkTimes = ['09:00'] } = {}) {
  const clock = { now: at('08:00'), serverError: 0 };
  const chain = await startChain({ now: () => clock.now + clock.serverError });
  const launches: Tablet[] = [];
  t.after(async () => {
    for (const launch of launches) launch.stop();
    await chain.close();
  });
  const { store, password } = await chain.createStore({ name: 'Fremantle', timeZone: 'Australia/Perth' });
  for (let number = 1; number <= fridges; number++) {
    await chain.createUnit(store.id, { name: `Fridge ${number}`, type: 'fridge', minC: 0, maxC: 5, checkTimes });
  }
  for (let count = 0; count < tasks; count++) {
    const name = count === 0 ? 'Sanitise slicer' : `Sanitise slicer ${count + 1}`;
    await chain.createTask(store.id, { name, method: 'Unplug it first.', frequency: 'daily' });
  }
  clock.now = at('09:30');

  const office = axios.create({ baseURL: chain.url, headers: { Authorization: `Bearer ${chain.admin.token}` } });
  // The chain's own call unlocks the token, should the clock have moved on.
  office.interceptors.request.use((request) => chain.inject('GET', '/admin/stores', chain.admin).then(() => request));
  const list = async (path: string, params: object) =>
    (await office.get(path, { params: { storeId: store.id, ...params } })).data;

  /** A device with nothing signed in. Its disk, clock and network outlast a restart. */
  async function newDevice(disk = memoryDisk(), secureStore = memoryDisk(), durable = memoryDisk()) {
    const deviceId = randomUUID();
    const now = () => clock.now + device.clockError;
    const setup = () => device.read(selectSetup)!;
    const today = () => storeDateAt(setup().store, now());
    const device = {
      /** Holds the cache and the spare copy. */
      disk,
      durable,
      secureStore,
      network: online,
      clockError: 0,
      writes: [] as Request[],
      app: undefined as unknown as Tablet,
      dispatch: undefined as unknown as Tablet['store']['dispatch'],
      read: <Value>(selector: (state: RootState) => Value) => selector(device.app.store.getState()),
      async restart() {
        device.app?.stop();
        const adapter = (request: Request) => {
          if (/^\/(checks\/|cleaning\/|visits$|visits\/.*\/checkout)/.test(request.url!)) device.writes.push(request);
          return device.network(request, () => axios.getAdapter('http')(request)) as Promise<AxiosResponse>;
        };
        device.app = steppedTablet({
          disk,
          copies: { durable, spare: disk },
          secureStore,
          baseUrl: chain.url,
          adapter,
          deviceId,
          now,
          uptime: () => clock.now,
          newId: randomUUID,
        });
        device.dispatch = device.app.store.dispatch;
        launches.push(device.app);
        await device.app.ready;
      },
      /** Runs that many ticks, and lets the disk catch up. The clock stands still. */
      async run(ticks = 1) {
        for (let tick = 0; tick < ticks; tick++) await device.app.tick();
        await device.app.persistor.flush();
      },
      async reconnect() {
        device.network = online;
        await device.app.wake();
        await device.app.persistor.flush();
      },
      slots: () => slotsOn(setup().store, setup().units, today()),
      reading: (index = 0, valueC = 4, staffName = 'Sam') => ({
        slot: device.slots()[index],
        valueC,
        staffName,
        loggedAt: now(),
        submissionId: randomUUID(),
      }),
      log: (index = 0, valueC = 4, staffName = 'Sam') =>
        device.dispatch(logReading(device.reading(index, valueC, staffName))),
      clean: (index = 0) =>
        device.dispatch(
          markDone({
            taskPeriod: taskPeriodOf(setup().tasks[index], periodOf(setup().store, 'daily', today())),
            doneBy: 'Sam',
          }),
        ),
      admit: (signatureSvg = SIGNATURE) => device.dispatch(signInVisitor({ form: VISITOR, signatureSvg })),
    };
    await device.restart();
    return device;
  }

  return {
    chain,
    clock,
    office,
    storeId: store.id,
    password,
    newDevice,
    async newTablet() {
      const device = await newDevice();
      await device.dispatch(signIn({ login: store.id, password }));
      await device.run();
      return device;
    },
    checks: (date = TODAY) => list('/checks', { date }),
    cleaning: (period = TODAY) => list('/cleaning', { period }),
    visits: (date = TODAY) => list('/visits', { date }),
    setAside: (date = TODAY) => list('/admin/set-aside', { date }),
  };
}
