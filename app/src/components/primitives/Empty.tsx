import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

interface EmptyProps {
  icon: Glyph;
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function Empty({ icon, title, detail, action }: EmptyProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-12">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={40} />
      </View>
      <Txt variant="row" className="text-center">
        {title}
      </Txt>
      {detail ? (
        <Txt tone="muted" className="max-w-md text-center">
          {detail}
        </Txt>
      ) : null}
      {action}
    </View>
  );
}
