import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { Admin } from '@storelog/domain/wire/admins';
import { ListRow } from '../../../components/primitives/ListRow';
import { Segments } from '../../../components/primitives/Segments';

interface EmailSwitchProps {
  control: Control<Admin>;
  name: 'alerts' | 'digest';
  title: string;
  detail: string;
}

export function EmailSwitch({ control, name, title, detail }: EmailSwitchProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ListRow title={title} detail={detail}>
      <View role="group" aria-label={title} className="max-w-64 pt-2">
        <Segments
          choices={['On', 'Off']}
          chosen={field.value ? 'On' : 'Off'}
          onChoose={(choice) => field.onChange(choice === 'On')}
        />
      </View>
    </ListRow>
  );
}
