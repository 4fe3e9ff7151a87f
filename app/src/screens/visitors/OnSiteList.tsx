import { FlashList } from '@shopify/flash-list';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Empty } from '../../components/primitives/Empty';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { Problem } from '../../components/primitives/Problem';
import { OnSiteRow } from './OnSiteRow';
import { useOnSite } from './useOnSite';

/** A problem shows below the rows, where it does not push them down. */
export function OnSiteList(): ReactElement | null {
  const { store, lines, count, problem, checkOut, undo } = useOnSite();

  if (!store) return null;
  if (lines.length === 0) return <Empty icon="badge" title="No visitors on site" />;
  return (
    <>
      <GroupTitle title="On site" aside={counted(count, 'visitor')} />
      <FlashList
        data={lines}
        keyExtractor={({ visit }) => visit.id}
        contentContainerStyle={{ paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <OnSiteRow key={item.visit.id} line={item} store={store} onCheckOut={checkOut} onUndo={undo} />
        )}
      />
      {problem ? (
        <View className="py-4">
          <Problem message={problem} />
        </View>
      ) : null}
    </>
  );
}
