import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { StoreChooser } from './StoreChooser';

export function ChooseStoresScreen({ navigation }: AdminScreenProps<'ChooseStores'>): ReactElement {
  const { data: stores, error } = useStoresQuery();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  return (
    <ListPage title="Choose stores" problem={error?.message}>
      {stores && (
        <View className="flex-1 gap-2 pb-2">
          <StoreChooser stores={stores} chosen={chosen} onChange={setChosen} />
          <Button
            label={chosen.size > 0 ? `Continue with ${counted(chosen.size, 'store')}` : 'Continue'}
            disabled={chosen.size === 0}
            onPress={() => navigation.navigate('ManyStores', { storeIds: [...chosen] })}
          />
        </View>
      )}
    </ListPage>
  );
}
