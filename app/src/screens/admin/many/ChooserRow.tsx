import type { Store } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/primitives/Checkbox';
import { Pill } from '../../../components/primitives/Pill';
import { Txt } from '../../../components/primitives/Txt';

interface ChooserRowProps {
  store: Store;
  checked: boolean;
  onPress: () => void;
}

export function ChooserRow({ store, checked, onPress }: ChooserRowProps): ReactElement {
  return (
    <View className="pb-2">
      <Checkbox
        label={`${store.name} (${store.id})`}
        checked={checked}
        onPress={onPress}
        className={`rounded-row border py-2 ${checked ? 'border-edge bg-field' : 'border-divider bg-card'}`}
      >
        <View className="min-w-0 flex-1">
          <Txt variant="label">{store.name}</Txt>
          <Txt variant="small" tone="muted">{`${store.id} · ${store.timeZone}`}</Txt>
        </View>
        {!store.active && (
          <View>
            <Pill tone="muted" label="Closed" />
          </View>
        )}
      </Checkbox>
    </View>
  );
}
