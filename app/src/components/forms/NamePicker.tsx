import { memo, useState, type ElementType, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { nameRemoved, selectNames } from '../../state/session/names';
import { Chip } from '../primitives/Chip';
import { Field } from './Field';
import { IconButton } from '../primitives/IconButton';

interface NamePickerProps {
  value: string;
  onChange: (name: string) => void;
  error?: string | null;
  Input?: ElementType;
}

/** The name field, with the names used on this tablet as one-tap chips. */
export const NamePicker = memo(function NamePicker({ value, onChange, error, Input }: NamePickerProps): ReactElement {
  const { recent } = useAppSelector(selectNames);
  const dispatch = useAppDispatch();
  const [removing, setRemoving] = useState(false);
  const remove = (name: string): void => {
    dispatch(nameRemoved(name));
    if (name === value) onChange('');
  };
  return (
    <View className="gap-2">
      <Field
        label="Staff name"
        placeholder="Your name"
        value={value}
        onChangeText={onChange}
        error={error}
        Input={Input}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {recent.length > 0 && (
        <View className="flex-row items-center gap-1">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2"
          >
            {recent.map((name) =>
              removing ? (
                <Chip key={name} label={`Remove ${name}`} icon="close" onPress={() => remove(name)} />
              ) : (
                <Chip key={name} label={name} selected={name === value.trim()} onPress={() => onChange(name)} />
              ),
            )}
          </ScrollView>
          <IconButton
            icon={removing ? 'check' : 'edit'}
            label={removing ? 'Finish editing names' : 'Edit names'}
            onPress={() => setRemoving(!removing)}
          />
        </View>
      )}
    </View>
  );
});
