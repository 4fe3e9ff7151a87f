import { act, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, layOut, serveChain, tap } from './testing/drive';

const chain = serveChain();

async function enter(keys: string[]) {
  for (const key of keys) await tap(key);
  await fill('Staff name', 'Priya');
  await tap('Save');
}

test('a unit’s chart is drawn on the native screens, and a drag along it picks a reading', async () => {
  // The app reads the server's address as it loads.
  const App = require('./App').default;
  render(<App />);
  await fill('Store ID or email', chain.storeId);
  await fill('Password', chain.password);
  await tap('Sign in');
  await tap(/Dairy fridge/);
  await enter(['9']);
  await tap('Closed the door');
  await tap('Save');
  await tap(/^Recheck Dairy fridge/);
  await enter(['3']);

  await tap(/^Done: Dairy fridge.*9\.0 °C/);
  await tap('See the chart');
  await tap('Year');
  await screen.findByRole('img', { name: 'Chart. 2 readings. 1 out of range. Lowest 3.0 °C, highest 9.0 °C.' });
  await layOut();
  expect(screen.getByTestId('picked-reading')).toHaveTextContent(/9.0 °CToo warm.*Closed the door/);
  expect(screen.getByTestId('unsafe-marks').props.d).toMatch(/^M[^M]+$/);

  const [, x, y] = /^M([\d.]+),([\d.]+)/.exec(screen.getByTestId('safe-marks').props.d)!.map(Number);
  await act(async () => fireGestureHandler(getByGestureTestId('chart-drag'), [{ state: State.ACTIVE, x, y }]));
  expect(screen.getByTestId('picked-reading')).toHaveTextContent(/^3.0 °C/);
  expect(screen.getByText('Action: Closed the door')).toBeOnTheScreen();
});
