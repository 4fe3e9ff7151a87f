import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted, countText } from '@storelog/domain/wording';
import { Txt } from '../../../components/primitives/Txt';

interface ImportProgressProps {
  done: number;
  total: number;
}

export function ImportProgress({ done, total }: ImportProgressProps): ReactElement {
  return (
    <View className="gap-2">
      <Txt variant="row">
        {countText(done)} of {counted(total, 'store')}
      </Txt>
      <View
        accessible
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="h-2 overflow-hidden rounded-full bg-selected"
      >
        <View className="h-2 bg-action" style={{ width: `${(100 * done) / total}%` }} />
      </View>
    </View>
  );
}
