import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/primitives/Chip';
import { Txt } from '../../components/primitives/Txt';

interface AmOrPmProps {
  /** As it was typed. */
  time: string;
  onAnswer: (time: string) => void;
}

export function AmOrPm({ time, onAnswer }: AmOrPmProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Txt variant="label" className="pr-2">{`${time}: am or pm?`}</Txt>
      <Chip label={`${time}am`} onPress={() => onAnswer(`${time}am`)} />
      <Chip label={`${time}pm`} onPress={() => onAnswer(`${time}pm`)} />
    </View>
  );
}
