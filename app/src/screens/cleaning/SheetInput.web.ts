/** The sheet's own input throws on blur in a browser, which keeps a focused field in view by itself. */
export { TextInput as SheetInput } from 'react-native';
