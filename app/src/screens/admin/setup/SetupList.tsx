import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Empty } from '../../../components/primitives/Empty';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListRow } from '../../../components/primitives/ListRow';
import { ListPage } from '../../../components/primitives/ListPage';
import { useEditMutation, useStoreQuery } from '../../../state/office/officeApi';
import { ConfirmDialog } from '../ConfirmDialog';

interface SetupListProps<Item> {
  storeId: string;
  noun: 'unit' | 'task';
  items: Item[] | undefined;
  problem: string | undefined;
  title: string;
  icon: ComponentProps<typeof Empty>['icon'];
  describe: (item: Item) => string;
  /** Opens the form, with nothing for a new one. */
  onEdit: (item?: Item) => void;
}

/** A store's units or tasks: those in use, and then the archived. */
export function SetupList<Item extends { id: string; name: string; archived: boolean }>(
  props: SetupListProps<Item>,
): ReactElement {
  const { storeId, noun, items, problem, title, icon, describe, onEdit } = props;
  const store = useStoreQuery({ storeId });
  const [edit] = useEditMutation();
  const [moving, setMoving] = useState<Item>();
  const inUse = items?.filter((item) => !item.archived) ?? [];
  const archived = items?.filter((item) => item.archived) ?? [];
  const verbFor = (item: Item): string => (item.archived ? 'Restore' : 'Archive');

  const move = ({ id, archived }: Item): Promise<unknown> =>
    edit({ list: `${noun}s`, id, changes: { archived: !archived } }).unwrap();

  const rowOf = (item: Item): ReactElement => (
    <View key={item.id} className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow title={item.name} detail={describe(item)} onPress={() => onEdit(item)} />
      </View>
      <IconButton
        icon={item.archived ? 'unarchive' : 'archive'}
        label={`${verbFor(item)} ${item.name}`}
        onPress={() => setMoving(item)}
      />
    </View>
  );

  return (
    <ListPage
      title={title}
      subtitle={store.data?.name}
      problem={problem}
      action={<Button label={`New ${noun}`} onPress={() => onEdit()} />}
    >
      {items && (
        <ScrollView contentContainerClassName="gap-2 pb-8">
          {inUse.length === 0 && <Empty icon={icon} title={`No ${noun}s`} detail={`Add one with New ${noun}.`} />}
          {inUse.map(rowOf)}
          {archived.length > 0 && <GroupTitle title="Archived" />}
          {archived.map(rowOf)}
          {moving && (
            <ConfirmDialog
              title={`${verbFor(moving)} ${moving.name}?`}
              consequence={
                moving.archived
                  ? 'It falls due again from now on.'
                  : 'It stops falling due. Its records are kept, and you can restore it.'
              }
              action={verbFor(moving)}
              onConfirm={() => move(moving)}
              onClose={() => setMoving(undefined)}
            />
          )}
        </ScrollView>
      )}
    </ListPage>
  );
}
