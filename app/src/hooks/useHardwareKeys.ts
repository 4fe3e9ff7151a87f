import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

/** The keys that turn one text into another, wherever the caret was. */
function keysBetween(before: string, after: string): string[] {
  const removed = [...before];
  const added = [...after];
  for (const end of [0, -1]) {
    while (removed.length > 0 && removed.at(end) === added.at(end)) {
      removed.splice(end, 1);
      added.splice(end, 1);
    }
  }
  return [...removed.map(() => 'Backspace'), ...added];
}

/**
 * A device reports a hardware keyboard only to a focused input, so this gives the props for an unseen one. It is never
 * emptied: the device would do that late, and a new key could not be told from one that was still there.
 */
export function useHardwareKeys(onKey: (keyName: string) => void): TextInputProps | null {
  const held = useRef('');
  return {
    autoFocus: true,
    showSoftInputOnFocus: false,
    caretHidden: true,
    // The system's corrections and smart dashes would look like keys.
    autoCorrect: false,
    autoComplete: 'off',
    keyboardType: 'ascii-capable',
    submitBehavior: 'submit',
    onChangeText(text) {
      const keys = keysBetween(held.current, text);
      held.current = text;
      for (const key of keys) onKey(key);
    },
    // In an empty input, Backspace changes no text.
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Backspace' && held.current === '' && onKey('Backspace'),
    onSubmitEditing: () => onKey('Enter'),
  };
}
