import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { useHardwareKeys } from './useHardwareKeys';

function KeyCatcher({ onKey }) {
  return <TextInput testID="keys" {...useHardwareKeys(onKey)} />;
}

/**
 * Plays the device's input. It holds its own text and reports all of it at each change. It takes the `value` prop only
 * if no key has come since, so a burst outruns it. Android has no key event for a hardware key.
 */
function keysHeard(keys, { burst }) {
  const heard = [];
  render(<KeyCatcher onKey={(key) => heard.push(key)} />);
  const input = screen.getByTestId('keys');
  let [left, right] = ['', ''];
  for (const key of keys) {
    const before = left + right;
    if (key === 'Enter') fireEvent(input, 'submitEditing');
    else if (key === 'ArrowLeft') [left, right] = [left.slice(0, -1), left.slice(-1) + right];
    else {
      if (Platform.OS === 'ios') fireEvent(input, 'keyPress', { nativeEvent: { key } });
      left = key === 'Backspace' ? left.slice(0, -1) : left + key;
    }
    if (left + right !== before) fireEvent.changeText(input, left + right);
    if (!burst && input.props.value !== undefined) [left, right] = [input.props.value, ''];
  }
  return heard;
}

describe.each([
  ['typed slowly', { burst: false }],
  ['sent in a burst', { burst: true }],
])('hardware keys %s', (_, pace) => {
  test.each(['4 . 5 Enter', '1 1', '- 1 1 . 1', '4 4 Backspace Backspace 4'])('%s: each is heard once', (keys) => {
    expect(keysHeard(keys.split(' '), pace).join(' ')).toBe(keys);
  });

  test('an arrow key repeats nothing', () => {
    expect(keysHeard(['1', '2', 'ArrowLeft', '.', '5'], pace)).toEqual(['1', '2', '.', '5']);
  });
});

test('a reading that arrives whole is heard key by key', () => {
  expect(keysHeard(['-', '18.5'], { burst: true })).toEqual([...'-18.5']);
});

test('a Backspace with nothing typed before it is heard, for digits that were tapped on the pad', () => {
  const onKey = jest.fn();
  render(<KeyCatcher onKey={onKey} />);
  fireEvent(screen.getByTestId('keys'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  expect(onKey.mock.calls).toEqual([['Backspace']]);
});
