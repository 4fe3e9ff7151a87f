import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TapGuard } from './TapGuard';
import { Tappable } from './Tappable';

const erase = jest.fn();
const step = jest.fn();

function Screen() {
  const [asking, setAsking] = useState(false);
  return (
    <TapGuard>
      <Button label="Ask" onPress={() => setAsking(true)} />
      <Tappable aria-label="Step" repeats onPress={step} />
      <Dialog visible={asking} title="Sure?" onClose={() => setAsking(false)}>
        <Button label="Erase" onPress={erase} />
      </Dialog>
    </TapGuard>
  );
}

/** The test renderer has no touches. As on a device, this offers one to each ancestor before its target. */
function touch(name, afterMs, pageX = 100) {
  act(() => jest.advanceTimersByTime(afterMs));
  const event = { nativeEvent: { pageX, pageY: 100, timestamp: jest.now() } };
  const target = screen.getByRole('button', { name });
  const ancestors = [];
  for (let view = target.parent; view; view = view.parent)
    if (typeof view.type === 'string') ancestors.unshift(view.props);
  const root = ancestors.find((view) => view.onStartShouldSetResponderCapture);
  act(() => {
    if (!root.onStartShouldSetResponderCapture(event)) fireEvent.press(target);
    root.onTouchEnd(event);
  });
}

const coverInDialog = () =>
  within(screen.UNSAFE_getByType(Modal)).queryByTestId('tap-cover', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<Screen />);
});

afterEach(() => act(() => jest.runOnlyPendingTimers()));

test('a burst of taps does not reach the dialog that its first tap opened, and a tap after a pause does', () => {
  touch('Ask', 0);
  touch('Erase', 400, 120);
  touch('Erase', 400, 80);
  expect(erase).not.toHaveBeenCalled();
  touch('Erase', 500);
  expect(erase).toHaveBeenCalledTimes(1);
});

test('someone who keeps on tapping is not shut out for ever', () => {
  touch('Ask', 0);
  for (let tap = 0; tap < 4; tap++) touch('Erase', 300);
  expect(erase).not.toHaveBeenCalled();
  touch('Erase', 300);
  expect(erase).toHaveBeenCalledTimes(1);
});

test('a dialog is a window of its own, so the spot is covered there too, for half a second', () => {
  touch('Ask', 0);
  expect(coverInDialog()).toHaveStyle({ left: 68, top: 68, width: 64, height: 64 });
  act(() => jest.advanceTimersByTime(500));
  expect(coverInDialog()).toBeNull();
});

test('a tap somewhere else never waits, and neither does one on a control that repeats', () => {
  for (let tap = 0; tap < 3; tap++) touch('Step', 30);
  touch('Ask', 30);
  touch('Erase', 30, 140);
  expect(step).toHaveBeenCalledTimes(3);
  expect(erase).toHaveBeenCalledTimes(1);
});

test('a screen reader’s action has no touch, and is never held back', () => {
  touch('Ask', 0);
  fireEvent.press(screen.getByRole('button', { name: 'Erase' }));
  expect(erase).toHaveBeenCalledTimes(1);
});
