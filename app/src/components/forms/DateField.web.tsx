import { isDate } from '@storelog/domain/calendar';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { COLOURS } from '../../theme/colours';
import { RADII } from '../../theme/sizes';
import { FONTS } from '../../theme/type';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame } from './FieldFrame';

const LAST_DATE = '2999-12-31';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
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

export function DateField({ label, value, onChange, error, max = LAST_DATE }: DateFieldProps): ReactElement {
  // A year is typed through 0002, 0020 and 0202. Those stay in the field, and count as no date.
  const [typing, setTyping] = useState<string | null>(null);

  function change(text: string): void {
    const usable = isDate(text) && text <= max;
    setTyping(usable ? null : text);
    onChange(usable ? text : '');
  }

  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        max={max}
        value={typing ?? value ?? ''}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyping(null)}
        style={INPUT_STYLE}
      />
    </FieldFrame>
  );
}
