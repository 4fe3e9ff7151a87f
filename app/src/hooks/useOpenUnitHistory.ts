import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { UnitHistoryParams } from '../navigation/routes';

/** The tablet's stack and head office's both have this screen, under one name. */
export function useOpenUnitHistory(): (params: UnitHistoryParams) => void {
  const navigation = useNavigation<NavigationProp<{ UnitHistory: UnitHistoryParams }>>();
  return (params) => navigation.navigate('UnitHistory', params);
}
