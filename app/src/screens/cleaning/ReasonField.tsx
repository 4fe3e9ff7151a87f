import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../components/forms/Field';
import { Chip } from '../../components/primitives/Chip';
import { Txt } from '../../components/primitives/Txt';
import { hasAction, toggleAction } from '../reading/commonActions';
import { SheetInput } from './SheetInput';

const COMMON_REASONS = ['Broken', 'In use', 'No time', 'No supplies', 'No hot water'];

interface ReasonFieldProps {
  value: string;
  onChange: (reason: string) => void;
  error?: string;
}

/** Why a task could not be done. A tap on a common reason adds it to whatever was typed. */
export function ReasonField({ value, onChange, error }: ReasonFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <Txt variant="row" role="heading">
        Why could it not be done?
      </Txt>
      <View className="flex-row flex-wrap gap-2">
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={hasAction(value, reason)}
            onPress={() => onChange(toggleAction(value, reason))}
          />
        ))}
      </View>
      <Field
        label="Reason"
        placeholder="Tap one above, or type your own"
        value={value}
        onChangeText={onChange}
        error={error}
        Input={SheetInput}
        returnKeyType="done"
      />
    </View>
  );
}
