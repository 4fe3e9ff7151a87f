import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Store } from '@storelog/domain/setup';
import type { TabletSignIn } from '@storelog/domain/wire/tablets';
import { Empty } from '../../../components/primitives/Empty';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { ListRow } from '../../../components/primitives/ListRow';
import { Pill } from '../../../components/primitives/Pill';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useSignOutTabletMutation, useTabletsQuery } from '../../../state/office/adminsApi';
import { useStoreQuery } from '../../../state/office/officeApi';
import { ConfirmDialog } from '../ConfirmDialog';
import { datedMomentText } from '../datedMomentText';
import { useServerNow } from '../useServerNow';
import { tabletName } from './tabletName';

function silenceText({ lastSeenAt }: TabletSignIn, store: Store, now: number): string {
  return lastSeenAt === null ? 'Not heard since the upgrade' : `Last heard ${datedMomentText(lastSeenAt, now, store)}`;
}

export function TabletsScreen({ route }: AdminScreenProps<'Tablets'>): ReactElement {
  const { storeId } = route.params;
  const { data: store, error: storeError } = useStoreQuery({ storeId });
  const { data: tablets, error } = useTabletsQuery({ storeId });
  const [signOut] = useSignOutTabletMutation();
  const [ending, setEnding] = useState<TabletSignIn>();
  const now = useServerNow();

  return (
    <ListPage title="Tablets" subtitle={store?.name} problem={(error ?? storeError)?.message}>
      {store && tablets && (
        <ScrollView contentContainerClassName="gap-2 pb-8">
          {tablets.map((tablet) => (
            <ListRow
              key={tablet.id}
              title={tabletName(tablet.deviceId)}
              detail={`Signed in ${datedMomentText(tablet.signedInAt, now, store)}`}
              trailing={
                <IconButton
                  icon="logout"
                  label={`Sign out ${tabletName(tablet.deviceId)}`}
                  onPress={() => setEnding(tablet)}
                />
              }
            >
              {tablet.inContact ? (
                <Pill tone="done" icon="cloud-done" label="In contact" />
              ) : (
                <>
                  <Txt tone="muted">{silenceText(tablet, store, now)}</Txt>
                  <Pill tone="fault" icon="cloud-off" label="No contact" />
                </>
              )}
            </ListRow>
          ))}
          {tablets.length === 0 ? (
            <Empty
              icon="tablet"
              title="No tablets signed in"
              detail="Staff sign in with the store’s ID and password."
            />
          ) : (
            <Txt tone="muted" className="px-1 pt-2">
              To see a tablet’s code, staff tap its Sign out button and then Cancel.
            </Txt>
          )}
          {ending && (
            <ConfirmDialog
              title={`Sign out ${tabletName(ending.deviceId)}?`}
              consequence="It can no longer reach head office. It keeps what it has not sent, and sends that once someone gives it the store’s password. If whoever has it knows the password, change that too."
              action="Sign out"
              onConfirm={() => signOut({ storeId, id: ending.id }).unwrap()}
              onClose={() => setEnding(undefined)}
            />
          )}
        </ScrollView>
      )}
    </ListPage>
  );
}
