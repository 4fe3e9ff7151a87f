import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import type { AdminRoutes } from '../../../navigation/adminRoutes';
import { VIEW_OF_KIND } from '../records/recordItems';

/** An item about one unit opens that unit's history, and any other its store's day. */
export function useOpenItem(): (item: AttentionItem) => void {
  const navigation = useNavigation<NavigationProp<AdminRoutes>>();
  return (item) => {
    const { storeId, date } = item;
    if ('unit' in item) navigation.navigate('UnitHistory', { storeId, unitId: item.unit.unitId, date });
    else navigation.navigate('Records', { storeId, date, view: VIEW_OF_KIND[item.kind] });
  };
}
