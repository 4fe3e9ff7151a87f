import { useContext, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Chip } from '../../../components/primitives/Chip';
import { Dialog } from '../../../components/primitives/Dialog';
import { Empty } from '../../../components/primitives/Empty';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { LockedContext } from '../../../hooks/LockedContext';
import { useBackStep } from '../../../hooks/useBackStep';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { AttentionList } from './AttentionList';
import { FilterFields, STATE_NAMES } from './FilterFields';
import { useFilters, type Filters } from './useFilters';
import { useReview } from './useReview';
import { useSelection } from './useSelection';

function emptyFor({ state, narrowedTo, clear }: Filters): ReactElement {
  if (narrowedTo.length > 0) {
    const action = <Button kind="plain" label="Clear filters" onPress={clear} />;
    return <Empty icon="search-off" title={`No ${state} items match`} action={action} />;
  }
  if (state === 'reviewed') return <Empty icon="history" title="Nothing has been reviewed yet" />;
  return (
    <Empty icon="task-alt" title="Nothing needs attention" detail="Trouble at any store shows here as it happens." />
  );
}

/** The whole chain's trouble, to be reviewed. */
export function AttentionScreen(): ReactElement {
  const { hasTwoPanes, isTablet } = useWindowSize();
  const locked = useContext(LockedContext);
  const filters = useFilters();
  const { filter, narrowedTo } = filters;
  const selection = useSelection(filter);
  const review = useReview();
  const [filtering, setFiltering] = useState(false);
  useBackStep(selection.chosen.size > 0 || selection.busy ? selection.clear : null);

  const showFilters = (): void => setFiltering(true);
  const filterButton = isTablet ? (
    <Chip label="Filter" icon="filter-list" selected={narrowedTo.length > 0} onPress={showFilters} />
  ) : (
    <IconButton icon="filter-list" label="Filter" onPress={showFilters} />
  );

  return (
    <ListPage
      wide={hasTwoPanes}
      title="Needs attention"
      subtitle={[STATE_NAMES[filters.state], ...(narrowedTo.length > 0 ? narrowedTo : ['All stores'])].join(' · ')}
      action={!hasTwoPanes && filterButton}
    >
      <View className="flex-1 flex-row gap-6">
        {hasTwoPanes && (
          <ScrollView className="w-72 shrink-0 grow-0" contentContainerClassName="pb-4">
            <FilterFields filters={filters} />
          </ScrollView>
        )}
        {/* Its rows hold on to what was read, so it goes at the lock. What was ticked and typed stays here. */}
        {!locked && (
          <AttentionList
            key={JSON.stringify(filter)}
            filter={filter}
            selection={selection}
            review={review}
            empty={emptyFor(filters)}
          />
        )}
      </View>
      <Dialog visible={filtering && !hasTwoPanes} title="Filter" onClose={() => setFiltering(false)}>
        <FilterFields filters={filters} />
        <Button label="Show items" onPress={() => setFiltering(false)} />
      </Dialog>
    </ListPage>
  );
}
