import AsyncStorage from '@react-native-async-storage/async-storage';
import { slotsOn } from '@storelog/domain/schedule';
import { instantOf } from '@storelog/domain/time';
import { configure, renderHook, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { useStore } from 'react-redux';
import { copies } from '../services/copies';
import { logReading } from '../state/entries/readings';
import { signInVisitor } from '../state/entries/visits';
import { selectSetup, selectWaitingCount } from '../state/selectors';
import { signIn } from '../state/session/signIn';

const TODAY = '2026-10-28';
const VISITOR = {
  name: 'Dana',
  company: 'Coldline',
  visitorType: 'supplier',
  phone: '0412 555 019',
  email: 'dana@coldline.example',
};

let server;
let chain;
let online = true;

configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
  const realNow = Date.now;
  const shiftMs = instantOf('Australia/Perth', TODAY, '09:30') - realNow();
  Date.now = () => realNow() + shiftMs;
  server = fork(path.join(__dirname, '../../testing/serve.ts'), [String(shiftMs)], { execArgv: ['--import', 'tsx'] });
  [chain] = await once(server, 'message');
  process.env.EXPO_PUBLIC_API_URL = chain.url;
  const send = axios.getAdapter('http');
  axios.defaults.adapter = (request) => (online ? send(request) : Promise.reject(new Error('Network Error')));
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

async function launch() {
  // The app reads the server's address as it loads.
  const { result, unmount } = renderHook(useStore, { wrapper: require('./TabletProvider').TabletProvider });
  await waitFor(() => expect(result.current).toBeTruthy());
  return { ...result.current, quit: unmount };
}

async function storedText() {
  const rows = [];
  for (const copy of Object.values(copies)) {
    for (const key of await copy.getAllKeys()) rows.push(await copy.getItem(key));
  }
  return rows.join();
}

test('the queue and the set-up survive AsyncStorage deleting its database', async () => {
  const before = await launch();
  await before.dispatch(signIn({ login: chain.storeId, password: chain.password }));
  await waitFor(async () => expect(await storedText()).toContain('Dairy fridge'));
  const { store, units } = selectSetup(before.getState());
  online = false;
  const [slot] = slotsOn(store, units, TODAY);
  await before.dispatch(
    logReading({ slot, valueC: 3.5, staffName: 'Priya', loggedAt: Date.now(), submissionId: 'first' }),
  );
  await before.dispatch(signInVisitor({ form: VISITOR, signatureSvg: 'M11 12l31 32M41 42l51 52' }));
  before.quit();

  await AsyncStorage.clear();
  const after = await launch();
  expect(selectWaitingCount(after.getState())).toBe(2);
  expect(selectSetup(after.getState()).units).toEqual(units);

  online = true;
  const asAdmin = {
    headers: { authorization: `Bearer ${chain.adminToken}` },
    params: { storeId: chain.storeId, date: TODAY },
  };
  await waitFor(async () =>
    expect((await axios.get(`${chain.url}/day`, asAdmin)).data).toMatchObject({
      checks: [{ valueC: 3.5 }],
      visits: [{ name: 'Dana' }],
    }),
  );
  await waitFor(async () => expect(await storedText()).not.toContain(VISITOR.phone));
});
