import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface GroupTitleProps {
  title: string;
  aside?: string;
}

export function GroupTitle({ title, aside }: GroupTitleProps): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-4 px-1 pb-2 pt-4">
      <Txt variant="heading" role="heading" className="shrink">
        {title}
      </Txt>
      {aside ? (
        <Txt variant="label" tone="muted">
          {aside}
        </Txt>
      ) : null}
    </View>
  );
}
