import type { TextInputProps } from 'react-native';

/** A device reports a hardware keyboard only to a focused input, so this gives the props for an unseen one. */
export function useHardwareKeys(onKey: (keyName: string) => void): TextInputProps | null {
  return {
    autoFocus: true,
    showSoftInputOnFocus: false,
    caretHidden: true,
    value: '',
    submitBehavior: 'submit',
    onChangeText: (typed) => [...typed].forEach((character) => onKey(character)),
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Backspace' && onKey('Backspace'),
    onSubmitEditing: () => onKey('Enter'),
  };
}
