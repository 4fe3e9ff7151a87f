import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLOURS } from '../../theme/colours';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const KINDS = {
  main: { box: 'bg-action', tone: 'onaction' },
  plain: { box: 'bg-selected', tone: 'ink' },
  danger: { box: 'border border-fault', tone: 'fault' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'main', icon, busy = false, disabled = false, className = '' } = props;
  const { box, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-full px-6 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? <ActivityIndicator color={COLOURS[tone]} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
      <Txt variant="label" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
