import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { counted } from '@storelog/domain/wording';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { ListPage } from '../../../components/primitives/ListPage';
import { ListRow } from '../../../components/primitives/ListRow';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useAdmins } from '../admins/useAdmins';
import { emailsText } from '../emails/emailsText';

/** What concerns the whole chain or the signed-in admin, and is not needed every day. */
export function ChainSetupScreen({ navigation, route }: AdminScreenProps<'ChainSetup'>): ReactElement {
  const { admins, me, problem } = useAdmins();

  return (
    <ListPage title="Set-up" problem={problem}>
      <ScrollView contentContainerClassName="gap-2 pb-8">
        <GroupTitle title="Stores" />
        <ListRow
          icon="playlist-add"
          title="Import stores"
          detail="Paste a list from a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="checklist"
          title="Change many stores"
          detail="Units, tasks, hours, opening and closing"
          onPress={() => navigation.navigate('ChooseStores')}
        />
        <GroupTitle title="Logs" />
        <ListRow
          icon="person-search"
          title="Find a visitor"
          detail="Search every store, and erase their data"
          onPress={() => navigation.navigate('FindVisitor')}
        />
        <ListRow
          icon="file-download"
          title="Export"
          detail="CSV files of every store"
          onPress={() => navigation.navigate('Export', {})}
        />
        <GroupTitle title="Access" />
        <ListRow
          icon="group"
          title="Admins"
          detail={admins ? counted(admins.length, 'admin') : ' '}
          onPress={() => navigation.navigate('Admins')}
        />
        <ListRow
          icon="history"
          title="Changes"
          detail="Who changed what, and when"
          onPress={() => navigation.navigate('Changes', {})}
        />
        <GroupTitle title="My account" />
        <ListRow
          icon="key"
          title="My password"
          detail={route.params?.passwordChanged ? 'Your password is changed' : (me?.email ?? ' ')}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="mail-outline"
          title="My emails"
          detail={me ? emailsText(me) : ' '}
          onPress={() => navigation.navigate('Emails')}
        />
      </ScrollView>
    </ListPage>
  );
}
