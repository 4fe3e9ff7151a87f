import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/primitives/IconButton';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';

export function EmailsButton(): ReactElement {
  const navigation = useNavigation<AdminScreenProps<'Stores'>['navigation']>();
  return <IconButton icon="mail-outline" label="My emails" onPress={() => navigation.navigate('Emails')} />;
}
