import { nameKey } from '@storelog/domain/spellings';
import { memo, useState, type ElementType, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { shallowEqual } from 'react-redux';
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
  /** The field and the chips share one line. */
  compact?: boolean;
}

/** The name field, with the names used on this tablet as one-tap chips. */
export const NamePicker = memo(function NamePicker({
  value,
  onChange,
  error,
  Input,
  compact,
}: NamePickerProps): ReactElement {
  const recent = useAppSelector((state) => selectNames(state).recent, shallowEqual);
  const dispatch = useAppDispatch();
  const [removing, setRemoving] = useState(false);
  const [typed, setTyped] = useState('');
  const type = (text: string): void => {
    setTyped(text);
    onChange(text);
  };
  const remove = (name: string): void => {
    dispatch(nameRemoved(name));
    if (name === value) onChange('');
  };
  const edit = (
    <IconButton
      icon={removing ? 'check' : 'edit'}
      label={removing ? 'Finish editing names' : 'Edit names'}
      onPress={() => setRemoving(!removing)}
    />
  );
  return (
    <View className={compact ? 'flex-row gap-2' : 'gap-2'}>
      <View className={compact ? 'flex-[2]' : ''}>
        <Field
          label="Staff name"
          hideLabel={compact}
          placeholder="Your name"
          value={value}
          onChangeText={type}
          // A name that was offered makes way, or typing would run two together.
          onFocus={() => value !== typed && recent.includes(value) && onChange('')}
          error={error}
          Input={Input}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </View>
      {recent.length > 0 && (
        <View className={`flex-row items-center gap-1 ${compact ? 'flex-[3]' : ''}`}>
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
                <Chip
                  key={name}
                  label={name}
                  selected={nameKey(name) === nameKey(value)}
                  onPress={() => onChange(name)}
                />
              ),
            )}
            {compact && edit}
          </ScrollView>
          {!compact && edit}
        </View>
      )}
    </View>
  );
});
