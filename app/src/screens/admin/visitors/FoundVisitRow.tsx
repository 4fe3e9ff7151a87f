import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { dayText } from '@storelog/domain/dateWording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { storeTimeAt } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorName } from '@storelog/domain/wording';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminRoutes } from '../../../navigation/adminRoutes';
import { useStoreQuery, useVisitQuery } from '../../../state/office/officeApi';
import { TickRow } from '../TickRow';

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
    <View className="pb-2">
      <TickRow
        name={`${name}, ${company}, ${place}`}
        selected={selected}
        onToggle={onToggle}
        onOpen={() => navigation.navigate('VisitDetail', { storeId, visitId })}
      >
        <View className="gap-1 py-3">
          <Txt variant="label">{name}</Txt>
          <Txt tone="muted">{company}</Txt>
          <Txt variant="small">{contact ?? (visit.restored ? 'No contact details' : ' ')}</Txt>
          <Txt variant="small" tone="muted">
            {visit.outAt === null ? `${place} · Still on site` : place}
          </Txt>
        </View>
      </TickRow>
    </View>
  );
}
