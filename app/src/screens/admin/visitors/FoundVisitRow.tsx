import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { storeTimeAt } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorName } from '@storelog/domain/wording';
import { Checkbox } from '../../../components/primitives/Checkbox';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminRoutes } from '../../../navigation/adminRoutes';
import { useStoreQuery, useVisitQuery } from '../../../state/office/officeApi';
import { dayText } from '../../../theme/format';

interface FoundVisitRowProps {
  visit: VisitPublic;
  selected: boolean;
  onToggle: () => void;
}

/** A search gives no contact details, so a row that comes into sight reads its own. They tell namesakes apart. */
export function FoundVisitRow({ visit, selected, onToggle }: FoundVisitRowProps): ReactElement {
  const navigation = useNavigation<NavigationProp<AdminRoutes>>();
  const { id: visitId, storeId, company } = visit;
  const name = visitorName(visit);
  const { currentData: store } = useStoreQuery({ storeId });
  const details = useVisitQuery({ storeId, visitId }).currentData?.private;
  const day = `${dayText(visit.localDate)} ${visit.localDate.slice(0, 4)}`;
  const place = store ? `${store.name} · ${day}, ${storeTimeAt(store, visit.inAt)}` : day;
  const contact = details && `${details.phone} · ${details.email}`;

  return (
    <View className="flex-row pb-2">
      <Checkbox label={`Select ${name}, ${company}, ${place}`} checked={selected} onPress={onToggle} />
      <View className="flex-1">
        <ListRow title={name} detail={company} onPress={() => navigation.navigate('VisitDetail', { storeId, visitId })}>
          <Txt variant="small">{contact ?? (visit.restored ? 'No contact details' : ' ')}</Txt>
          <Txt variant="small" tone="muted">
            {visit.outAt === null ? `${place} · Still on site` : place}
          </Txt>
        </ListRow>
      </View>
    </View>
  );
}
