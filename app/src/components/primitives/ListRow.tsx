import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ListRowProps {
  icon?: Glyph;
  title: string;
  detail?: string | null;
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
  accessibilityLabel?: string;
}

const BOX = 'min-h-20 flex-row items-center gap-4 rounded-row border border-divider bg-card px-4 py-3';

export function ListRow({
  icon,
  title,
  detail,
  onPress,
  trailing,
  children,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-selected">
          <Icon name={icon} />
        </View>
      )}
      <View className="min-w-0 flex-1 gap-1">
        <Txt variant="row">{title}</Txt>
        {detail ? <Txt tone="muted">{detail}</Txt> : null}
        {children}
      </View>
      {trailing ? <View className="items-end">{trailing}</View> : onPress && <Icon name="chevron-right" size={28} />}
    </>
  );
  if (!onPress) return <View className={BOX}>{content}</View>;
  return (
    <Tappable aria-label={accessibilityLabel} onPress={onPress} className={`${BOX} active:bg-selected`}>
      {content}
    </Tappable>
  );
}
