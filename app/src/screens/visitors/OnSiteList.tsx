import { FlashList } from '@shopify/flash-list';
import { counted, visitorName } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Empty } from '../../components/primitives/Empty';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { Problem } from '../../components/primitives/Problem';
import { VisitRow } from '../../components/records/VisitRow';
import { useOnSite } from './useOnSite';

export function OnSiteList(): ReactElement | null {
  const { store, visits, settling, problem, checkOut } = useOnSite();

  if (!store) return null;
  if (visits.length === 0) return <Empty icon="badge" title="No visitors on site" />;
  return (
    <>
      <GroupTitle title="On site" aside={counted(visits.length, 'visitor')} />
      <Problem message={problem} />
      <FlashList
        data={visits}
        extraData={settling}
        keyExtractor={(visit) => visit.id}
        contentContainerStyle={{ paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="pb-2">
            <VisitRow
              visit={item}
              store={store}
              arrivalOnly
              trailing={
                <Button
                  kind="plain"
                  label="Check out"
                  accessibilityLabel={`Check out ${visitorName(item)}`}
                  disabled={settling}
                  onPress={() => checkOut(item)}
                />
              }
            />
          </View>
        )}
      />
    </>
  );
}
