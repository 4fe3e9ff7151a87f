import { longDayText } from '@storelog/domain/dateWording';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { storeDateAt, storeTimeAt, type Store } from '@storelog/domain/setup';
import { cardStatus } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import { VISITOR_TYPE_NAMES, visitorName } from '@storelog/domain/wording';
import { Button } from '../../../components/primitives/Button';
import { CardFrame } from '../../../components/primitives/CardFrame';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { Pill } from '../../../components/primitives/Pill';
import { SignatureImage } from '../../../components/forms/SignatureImage';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { ListPage } from '../../../components/primitives/ListPage';
import { useEraseVisitorMutation, useStoreQuery, useVisitQuery } from '../../../state/office/officeApi';
import { ConfirmDialog } from '../ConfirmDialog';
import { ERASURE } from '../visitors/erasure';
import { EmailPill } from './EmailPill';

/** Labels and values, without those that the visit does not have. */
function factsOf({ public: visit, private: details }: VisitDetail, store: Store): [string, string][] {
  const moment = (instant: number | null, correctionMs = 0): string | null => {
    if (instant === null) return null;
    const remark = correctionMs ? ' (tablet clock corrected)' : '';
    return `${longDayText(storeDateAt(store, instant))}, ${storeTimeAt(store, instant)}${remark}`;
  };
  return Object.entries({
    Company: visit.company,
    'Visitor type': VISITOR_TYPE_NAMES[visit.visitorType],
    'Time in': moment(visit.inAt, visit.clockCorrectionMs),
    'Time out': moment(visit.outAt, visit.outCorrectionMs) ?? 'Still on site',
    Phone: details?.phone,
    Email: details?.email,
    Card: details && cardStatus(details, visit.cardExpired),
    'Card number': details?.cardNumber,
    'Card expiry': details?.cardExpiry && longDayText(details.cardExpiry),
    'Record arrived': moment(visit.receivedAt),
    'Email problem': visit.emailError,
  }).filter((fact): fact is [string, string] => Boolean(fact[1]));
}

export function VisitDetailScreen({ route }: AdminScreenProps<'VisitDetail'>): ReactElement {
  const { storeId, visitId } = route.params;
  const { data: store } = useStoreQuery({ storeId });
  const { data: visit, error } = useVisitQuery({ storeId, visitId });
  const [erase] = useEraseVisitorMutation();
  const [asking, setAsking] = useState(false);

  return (
    <ListPage title={visit ? visitorName(visit.public) : 'Visit'} subtitle={store?.name} problem={error?.message}>
      {visit && store && (
        <ScrollView contentContainerClassName="gap-4 pb-8">
          <View className="flex-row flex-wrap gap-2">
            {visit.public.cardExpired && <Pill tone="fault" label="Card expired" />}
            <EmailPill visit={visit.public} />
          </View>
          <CardFrame className="gap-4 p-4">
            {factsOf(visit, store).map(([label, value]) => (
              <View key={label} className="flex-row gap-4">
                <Txt tone="muted" className="w-1/3">
                  {label}
                </Txt>
                <Txt selectable className="flex-1">
                  {value}
                </Txt>
              </View>
            ))}
          </CardFrame>
          {visit.private && (
            <>
              <GroupTitle title="Signature" />
              <SignatureImage path={visit.private.signatureSvg} />
            </>
          )}
          {visit.public.restored && (
            <Txt tone="muted">
              A tablet sent this visit back after a backup was restored. Tablets keep no contact details or signature.
            </Txt>
          )}
          {visit.public.erased ? (
            <Txt tone="muted">This visitor’s personal data has been erased.</Txt>
          ) : (
            <Button kind="danger" label="Erase personal data" onPress={() => setAsking(true)} />
          )}
          {asking && (
            <ConfirmDialog
              {...ERASURE}
              title="Erase this visitor’s data?"
              onConfirm={() => erase({ storeId, visitId }).unwrap()}
              onClose={() => setAsking(false)}
            />
          )}
        </ScrollView>
      )}
    </ListPage>
  );
}
