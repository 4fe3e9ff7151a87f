import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface ProblemProps {
  message: string | null | undefined;
}

export function Problem({ message }: ProblemProps): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" className="flex-row items-center gap-2">
      <Icon name="error-outline" size={20} tone="fault" />
      <Txt tone="fault" className="shrink">
        {message}
      </Txt>
    </View>
  );
}
