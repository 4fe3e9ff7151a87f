import type { ElementType, ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { COLOURS } from '../theme/colours';
import { RADII } from '../theme/sizes';
import { FONTS } from '../theme/type';
import { Problem } from './Problem';
import { Txt } from './Txt';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
  /** A sheet needs its own kind of input to stay above the keyboard. */
  Input?: ElementType;
}

/** Autofill is off unless asked for, as the tablet is shared. */
export function Field({ label, error, hint, Input = TextInput, style, ...input }: FieldProps): ReactElement {
  const box = {
    minHeight: input.multiline ? 104 : 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: error ? COLOURS.fault : COLOURS.edge,
    backgroundColor: COLOURS.field,
    color: COLOURS.ink,
    fontFamily: FONTS.regular,
    fontSize: 18,
  };
  return (
    <View className="gap-2">
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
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
      {hint && !error ? (
        <Txt variant="small" tone="hint">
          {hint}
        </Txt>
      ) : null}
      <Problem message={error} />
    </View>
  );
}
