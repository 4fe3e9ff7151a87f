import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { fill, gone, serveChain, tap } from './testing/drive';

const chain = serveChain();

async function call(method, url, token?, data?) {
  return (await axios({ method, url: chain.url + url, data, headers: token && { authorization: `Bearer ${token}` } }))
    .data;
}

async function logWarmFridge() {
  const { token } = await call('POST', '/auth/login', undefined, { login: chain.storeId, password: chain.password });
  const [unit] = await call('GET', '/units', token);
  const reading = { kind: 'extra', unitId: unit.id, valueC: 9.1, correctiveAction: 'Moved stock', staffName: 'Mai' };
  await call('POST', '/entries', token, { ...reading, submissionId: randomUUID(), deviceId: 'tablet', at: Date.now() });
}

test('an admin on the native screens finds an unsafe reading, reviews it, and sees the review in Records', async () => {
  await logWarmFridge();
  // The app reads the server's address as it loads.
  const App = require('./App').default;
  render(<App />);
  await fill('Store ID or email', chain.adminLogin);
  await fill('Password', chain.adminPassword);
  await tap('Sign in');

  await tap(/^Needs attention. 1 open/);
  await screen.findByText('Dairy fridge 9.1 °C · Moved stock · Mai');
  await tap('Select all 1', 'checkbox');
  await tap('Review selected');
  await tap('Mark reviewed');
  await screen.findByText('An unsafe item needs a note');
  await fill('Note', 'Engineer booked');
  await tap('Mark reviewed');
  await screen.findByText('Nothing needs attention');

  await tap('Filter');
  await tap('Reviewed');
  await tap('Show items');
  await gone('Show items');
  await screen.findByText(/^Reviewed by admin@example.com/);
  await tap('Back');
  await tap(/^Fremantle/);
  await tap(/^Records/);
  await screen.findByText('Engineer booked');

  await waitFor(async () => {
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).not.toMatch(/Moved stock|Engineer booked/);
  });
});
