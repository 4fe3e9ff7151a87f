import type { TextInputProps } from 'react-native';

/** Keeps the keyboard, the browser and the system from offering one visitor's details to the next. */
export const FORGETFUL_INPUT = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
  returnKeyType: 'next',
} satisfies TextInputProps;
