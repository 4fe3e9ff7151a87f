import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { Change } from '@storelog/domain/wire/changes';
import { counted } from '@storelog/domain/wording';
import { Empty } from '../../../components/primitives/Empty';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useChangesInfiniteQuery } from '../../../state/office/adminsApi';
import { useStoresQuery } from '../../../state/office/officeApi';
import { datedMomentText } from '../datedMomentText';
import { useServerNow } from '../useServerNow';
import { ChangeRow } from './ChangeRow';

/** Who changed what, and when: in one store, or in the chain. */
export function ChangesScreen({ route }: AdminScreenProps<'Changes'>): ReactElement {
  const { storeId } = route.params;
  const { data, error, hasNextPage, fetchNextPage } = useChangesInfiniteQuery({ storeId });
  const { data: stores } = useStoresQuery();
  const now = useServerNow();
  const changes = useMemo(() => data?.pages.flatMap(({ items }) => items), [data]);
  const storesById = useMemo(() => new Map(stores?.map((store) => [store.id, store])), [stores]);
  const store = storeId ? storesById.get(storeId) : undefined;

  function whereText(change: Change): string | undefined {
    if (storeId || change.kind === 'store' || change.kind === 'password' || change.storeCount === 0) return undefined;
    return (change.storeId && storesById.get(change.storeId)?.name) || counted(change.storeCount, 'store');
  }

  return (
    <ListPage
      title="Changes"
      subtitle={storeId ? store?.name : 'Every store, in this device’s time'}
      problem={error?.message}
    >
      {changes && (
        <FlashList
          tabIndex={0}
          data={changes}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => hasNextPage && void fetchNextPage()}
          onEndReachedThreshold={1}
          ListEmptyComponent={
            <Empty icon="history" title="No changes yet" detail="What admins change from now on is listed here." />
          }
          renderItem={({ item }) => (
            <ChangeRow change={item} where={whereText(item)} when={datedMomentText(item.at, now, store)} />
          )}
        />
      )}
    </ListPage>
  );
}
