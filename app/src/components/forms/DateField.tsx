import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { deviceDate, deviceNoon } from '@storelog/domain/calendar';
import { dayText } from '@storelog/domain/dateWording';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from '../primitives/Button';
import type { DateFieldProps } from './DateFieldProps';
import { Dialog } from '../primitives/Dialog';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';

export function DateField({ label, value, onChange, error, max, compact }: DateFieldProps): ReactElement {
  // What the iOS wheels show. It is held here, so that a clock tick or a refresh cannot turn them back.
  const [draft, setDraft] = useState<Date | null>(null);
  const maximumDate = max ? deviceNoon(max) : undefined;
  const text = value ? `${dayText(value)} ${value.slice(0, 4)}` : 'Choose a date';

  // Android's dialog belongs to the system, and would stay over whatever took this field's place.
  useEffect(() => {
    if (Platform.OS === 'android') return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);

  function pick(date: Date): void {
    setDraft(null);
    onChange(deviceDate(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = deviceNoon(value || max || deviceDate(new Date()));
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      maximumDate,
      startOnYearSelection: !max,
      onValueChange: (_, date) => pick(date),
    });
  }

  return (
    <FieldFrame label={compact ? null : label} error={error}>
      <View className="flex-row items-center">
        <Tappable
          accessibilityLabel={label}
          accessibilityValue={{ text }}
          onPress={open}
          className="min-h-14 flex-1 flex-row items-center gap-4 px-4 active:opacity-70"
        >
          <Txt tone={value ? 'ink' : 'hint'} className="flex-1">
            {text}
          </Txt>
          <Icon name="calendar-today" size={24} tone="muted" />
        </Tappable>
        {value && !max ? <IconButton icon="close" label="Remove the date" onPress={() => onChange('')} /> : null}
      </View>
      {draft ? (
        <Dialog visible title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="dark"
            value={draft}
            maximumDate={maximumDate}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button label="Use this date" onPress={() => pick(draft)} />
        </Dialog>
      ) : null}
    </FieldFrame>
  );
}
