import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import { useAppDispatch } from '../../../hooks/useApp';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useRemoveAdminMutation } from '../../../state/office/adminsApi';
import { adminSignedOut } from '../../../state/session/session';
import { ConfirmDialog } from '../ConfirmDialog';
import { emailsText } from '../emails/emailsText';
import { useAdmins } from './useAdmins';

export function AdminsScreen({ navigation }: AdminScreenProps<'Admins'>): ReactElement {
  const dispatch = useAppDispatch();
  const { admins, me, problem } = useAdmins();
  const [removeAdmin] = useRemoveAdminMutation();
  const [removing, setRemoving] = useState<string>();
  const isMe = removing === me?.email;

  async function remove(email: string): Promise<void> {
    await removeAdmin({ email }).unwrap();
    if (isMe) dispatch(adminSignedOut());
  }

  return (
    <ListPage
      title="Admins"
      problem={problem}
      action={<Button label="New admin" onPress={() => navigation.navigate('NewAdmin')} />}
    >
      {admins && (
        <ScrollView contentContainerClassName="gap-2 pb-8">
          {admins.map((admin) => (
            <ListRow
              key={admin.email}
              title={admin.email}
              detail={admin === me ? `You · ${emailsText(admin)}` : emailsText(admin)}
              trailing={
                admins.length > 1 && (
                  <IconButton
                    icon="person-remove"
                    label={`Remove ${admin.email}`}
                    onPress={() => setRemoving(admin.email)}
                  />
                )
              }
            />
          ))}
          <Txt tone="muted" className="px-1 pt-2">
            Every admin can see and change everything. The last one cannot be removed.
          </Txt>
          {removing && (
            <ConfirmDialog
              title={isMe ? 'Remove yourself?' : `Remove ${removing}?`}
              consequence={
                isMe
                  ? 'You are signed out at once, and only another admin can add you again.'
                  : 'They are signed out at once and get no more emails. Their reviews and changes are kept. Change any store password that they know.'
              }
              action="Remove"
              onConfirm={() => remove(removing)}
              onClose={() => setRemoving(undefined)}
            />
          )}
        </ScrollView>
      )}
    </ListPage>
  );
}
