import type { ElementType, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { COLOURS } from '../../theme/colours';
import { RADII } from '../../theme/sizes';
import { FONTS } from '../../theme/type';
import { FieldFrame } from './FieldFrame';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Where there is no room above the field, the placeholder has to say what it is. */
  hideLabel?: boolean;
  ref?: Ref<TextInput>;
  /** A sheet needs its own kind of input to stay above the keyboard. */
  Input?: ElementType;
}

/** Autofill is off unless asked for, as the tablet is shared. */
export function Field({ label, error, hint, hideLabel, Input = TextInput, style, ...input }: FieldProps): ReactElement {
  const box = {
    minHeight: input.multiline ? 102 : 54,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.field,
    color: COLOURS.ink,
    fontFamily: FONTS.regular,
    fontSize: 18,
  };
  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        importantForAutofill="no"
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={COLOURS.hint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        style={[box, style]}
      />
    </FieldFrame>
  );
}
