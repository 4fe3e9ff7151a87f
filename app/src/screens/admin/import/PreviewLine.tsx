import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@storelog/domain/wording';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import { shortened, type PreviewItem } from './previewItems';

interface PreviewLineProps {
  item: PreviewItem;
}

export function PreviewLine({ item }: PreviewLineProps): ReactElement {
  if ('title' in item) return <GroupTitle title={item.title} aside={counted(item.count, 'row')} />;
  const { group, number, name, detail } = item;
  return (
    <View className="pb-2">
      <ListRow title={name ? `Row ${number}: ${shortened(name)}` : `Row ${number}`}>
        {detail ? <Txt tone={group === 'leftOut' ? 'fault' : 'muted'}>{shortened(detail, 400)}</Txt> : null}
      </ListRow>
    </View>
  );
}
