import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface SheetHeadingProps {
  title: string;
  detail: string;
  onClose: () => void;
}

export function SheetHeading({ title, detail, onClose }: SheetHeadingProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-1">
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
        <Txt tone="muted">{detail}</Txt>
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}
