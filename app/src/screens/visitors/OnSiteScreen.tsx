import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { counted, visitorName } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { GroupTitle } from '../../components/GroupTitle';
import { Problem } from '../../components/Problem';
import { Txt } from '../../components/Txt';
import { VisitRow } from '../../components/VisitRow';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';
import { useOnSite } from './useOnSite';

export function OnSiteScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const { isTablet } = useWindowSize();
  const { store, visits, settling, problem, checkOut } = useOnSite();

  return (
    <View className="w-full max-w-list flex-1 gap-2 self-center px-4 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-4 rounded-card bg-card p-6">
        <View className="shrink gap-1">
          <Txt variant="heading" role="heading">
            Visiting today?
          </Txt>
          <Txt tone="muted">Sign in when you arrive. Check out when you leave.</Txt>
        </View>
        <Button
          kind="main"
          icon="login"
          label="Sign in"
          disabled={!store}
          className={isTablet ? 'px-12' : 'w-full'}
          onPress={() => navigation.navigate('VisitorSignIn')}
        />
      </View>
      <Problem message={problem} />
      {!store && (
        <Empty
          icon="cloud-download"
          title="Loading this store"
          detail="The tablet needs a connection the first time."
        />
      )}
      {store && visits.length === 0 && <Empty icon="badge" title="No visitors on site" />}
      {store && visits.length > 0 && (
        <View className="flex-1">
          <GroupTitle title="On site" aside={counted(visits.length, 'visitor')} />
          <View className="flex-1">
            <FlashList
              data={visits}
              extraData={settling}
              keyExtractor={(visit) => visit.id}
              contentContainerStyle={{ paddingBottom: 16 }}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => {
                const button = (
                  <Button
                    kind="plain"
                    label="Check out"
                    accessibilityLabel={`Check out ${visitorName(item)}`}
                    disabled={settling}
                    onPress={() => checkOut(item)}
                  />
                );
                return (
                  <View className="pb-2">
                    <VisitRow visit={item} store={store} trailing={isTablet && button}>
                      {!isTablet && <View className="items-start pt-2">{button}</View>}
                    </VisitRow>
                  </View>
                );
              }}
            />
          </View>
        </View>
      )}
    </View>
  );
}
