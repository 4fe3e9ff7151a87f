import { isDate } from '@storelog/domain/calendar';
import { longDayText } from '@storelog/domain/dateWording';
import { readDate, UNFINISHED_DATE } from '@storelog/domain/typed';
import { useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLOURS } from '../../theme/colours';
import { RADII } from '../../theme/sizes';
import { FONTS } from '../../theme/type';
import { IconButton } from '../primitives/IconButton';
import { Txt } from '../primitives/Txt';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame } from './FieldFrame';

const LAST_DATE = '2999-12-31';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  flex: 1,
  minWidth: 0,
  minHeight: 56,
  padding: '0 16px',
  border: 0,
  borderRadius: RADII.field,
  background: 'transparent',
  color: COLOURS.ink,
  colorScheme: 'dark',
  fontFamily: FONTS.regular,
  fontSize: 18,
};

/** It reaches up over the line of words, so that the whole box takes a tap. */
const COMPACT_STYLE: CSSProperties = { ...INPUT_STYLE, minHeight: 54, marginTop: -24, padding: '20px 12px 0' };

function inWords(date: string, max: string): string {
  if (date === '') return 'No date yet';
  if (!isDate(date)) return 'Not a date yet: check the day, month and year';
  return date > max ? `${longDayText(date)} is after today` : longDayText(date);
}

/** The browser orders day and month by its own language, so the date is also given in words. */
export function DateField({ label, value, onChange, error, max, compact }: DateFieldProps): ReactElement {
  // A year is typed through 0002, 0020 and 0202. Those stay in the field as they are, whatever they are read as.
  const [typing, setTyping] = useState<{ text: string; date: string } | null>(null);
  const input = useRef<HTMLInputElement>(null);
  const date = typing?.date ?? value ?? '';

  // A half-typed date has no value and raises no change, so the field is also read after each key and as it is left.
  function read(): void {
    const { value: text, validity } = input.current!;
    const understood = readDate(text) ?? (text || validity.badInput ? UNFINISHED_DATE : '');
    setTyping({ text, date: understood });
    if (understood !== date) onChange(understood);
  }

  function finishTyping(): void {
    read();
    setTyping(null);
  }

  function remove(): void {
    input.current!.value = '';
    finishTyping();
  }

  const words = inWords(date, max ?? LAST_DATE);
  return (
    <FieldFrame label={compact ? null : label} error={error} hint={compact ? undefined : words}>
      {compact && (
        <Txt variant="small" tone="muted" className="px-3 pt-1">
          {words}
        </Txt>
      )}
      <View className="flex-row items-center">
        <input
          ref={input}
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          max={max ?? LAST_DATE}
          value={typing?.text ?? (isDate(date) ? date : '')}
          onChange={read}
          onKeyUp={read}
          onBlur={finishTyping}
          style={compact ? COMPACT_STYLE : INPUT_STYLE}
        />
        {date && !max ? <IconButton icon="close" label="Remove the date" onPress={remove} /> : null}
      </View>
    </FieldFrame>
  );
}
