import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fill, gone, layOut, pause, serveChain, tap, TODAY } from './testing/drive';

const PHONE = '0412 555 019';

const chain = serveChain();

async function atHeadOffice(route) {
  const headers = { authorization: `Bearer ${chain.adminToken}` };
  return (await axios.get(chain.url + route, { headers, params: { storeId: chain.storeId, date: TODAY } })).data;
}

/** Android opens a system dialog, and iOS shows wheels inside the app's own. */
async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => onValueChange({}, date));
    return tap(label);
  }
  await tap(label);
  fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, date);
  await tap('Use this date');
}

async function drawStroke(y) {
  const pad = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast(({ props }) => props.children.props.testID === 'signature-pad');
  // The library's own test helper sends no touch events.
  const { onTouchesDown, onTouchesMove, onTouchesUp } = pad.props.gesture.handlers;
  const steps = [onTouchesDown, onTouchesMove, onTouchesMove, onTouchesUp];
  await act(async () => steps.forEach((send, step) => send({ changedTouches: [{ id: 0, x: 40 + 60 * step, y }] })));
  await pause(50);
}

test('a reading, a cleaning task and a visit entered on the native screens reach head office', async () => {
  // The app reads the server's address as it loads.
  const App = require('./App').default;
  render(<App />);

  await fill('Store ID or email', chain.storeId);
  await fill('Password', chain.password);
  await tap('Sign in');

  await tap(/Dairy fridge/);
  for (const key of ['3', 'Decimal point', '5']) await tap(key);
  await fill('Staff name', 'Priya');
  await tap('Save');
  await screen.findByText(/Logged by Priya/);

  await tap(/Cleaning/, 'tab');
  await tap(/Sanitise slicer/);
  await screen.findByText('Unplug it first.');
  await layOut();
  await fill('Staff name', 'Tom');
  await tap('Mark done');
  await gone('Mark done');

  await tap(/Visitors/, 'tab');
  await tap('Sign in');
  await fill('Name', 'Dana Whitlock');
  await fill('Company', 'Coldline Refrigeration');
  await fill('Phone', PHONE);
  await fill('Email', 'dana@coldline.example');
  fireEvent.press(screen.getByLabelText('Visitor type'));
  fireEvent.press(await screen.findByText('Contractor'));
  await tap('Continue');
  await fill('Card number', 'WC-448210');
  await pickDate('Card expiry', new Date(2026, 9, 27, 12));
  await tap('Continue');
  await screen.findByTestId('signature-pad');
  await drawStroke(40);
  await drawStroke(90);
  await tap('Submit');
  await screen.findByText('Card expired');
  await tap('Done');
  await pause(1000); // Any sooner, the next tap would be taken for the second half of a double tap.
  await tap('Check out Dana Whitlock');
  await screen.findByText('No visitors on site');

  const deviceId = `${Platform.OS}-tablet`;
  const { visits } = await waitFor(async () => {
    const day = await atHeadOffice('/day');
    expect(day).toMatchObject({
      checks: [{ unitName: 'Dairy fridge', status: 'done', valueC: 3.5, staffName: 'Priya', deviceId }],
      cleaning: [{ taskName: 'Sanitise slicer', status: 'done', doneBy: 'Tom', deviceId }],
      visits: [{ name: 'Dana Whitlock', visitorType: 'contractor', cardExpired: true, outAt: expect.any(Number) }],
    });
    return day;
  });
  // The app's clock ticks on meanwhile, which React expects only inside `act` or `waitFor`.
  const detail = await waitFor(() => atHeadOffice(`/admin/visits/${visits[0].id}`));
  expect(detail.private).toMatchObject({
    phone: PHONE,
    cardExpiry: '2026-10-27',
    signatureSvg: expect.stringMatching(/^M.+M/),
  });
  await waitFor(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain(PHONE);
  });
});
