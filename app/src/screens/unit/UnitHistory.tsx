import { FlashList } from '@shopify/flash-list';
import { exceptionsIn } from '@storelog/domain/chart/exceptions';
import { keyOf, type Focus } from '@storelog/domain/chart/picking';
import type { DateRange } from '@storelog/domain/dateSpans';
import { dayText } from '@storelog/domain/dateWording';
import { closedDaysText } from '@storelog/domain/hoursWording';
import { storeDateAt, type StoreTimeline, type Unit } from '@storelog/domain/setup';
import { unitChanges } from '@storelog/domain/setupChanges';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { rangeText } from '@storelog/domain/wording';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ChartCard } from '../../components/chart/ChartCard';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { ListPage } from '../../components/primitives/ListPage';
import { Txt } from '../../components/primitives/Txt';
import type { ChartDates } from '../../hooks/useChartDates';
import { COLOURS } from '../../theme/colours';
import { ExceptionRow } from './ExceptionRow';
import { SpanChooser } from './SpanChooser';

interface UnitHistoryProps {
  store: StoreTimeline;
  /** For head office, which has more than one. */
  storeName?: string;
  unit: Unit;
  dates: ChartDates;
  focus: Focus;
  /** Those of `dates.range`. Undefined until they have come. */
  readings: UnitReading[] | undefined;
  /** Some of those dates could not be fetched, so an empty chart or list proves nothing. */
  isPartial?: boolean;
  problem?: string;
  notice?: ReactNode;
}

interface Shown {
  range: DateRange;
  readings: UnitReading[];
}

/** The last dates stay on screen until the next have come, unless those have failed. */
function useShown({ readings, dates: { range }, problem }: UnitHistoryProps): Shown | undefined {
  const [shown, setShown] = useState<Shown>();
  if (readings && (shown?.readings !== readings || shown.range !== range)) setShown({ range, readings });
  return problem && shown?.range !== range ? undefined : shown;
}

/** One unit over any dates: its chart, with the exceptions under it. */
export function UnitHistory(props: UnitHistoryProps): ReactElement {
  const { store, storeName, unit, dates, focus, readings, isPartial, problem, notice } = props;
  const shown = useShown(props);
  const exceptions = useMemo(() => exceptionsIn(shown?.readings ?? []), [shown]);
  const closedDays = useMemo(() => shown && closedDaysText(store, shown.range, dayText), [store, shown]);
  const isLoading = !readings && !problem;
  const subtitle = [unit.archived && 'Archived', storeName, `Safe range ${rangeText(unit)}`];

  const header = (
    <View className="gap-2">
      <SpanChooser dates={dates} earliest={storeDateAt(store, unit.history[0].from)} />
      {notice}
      {shown && (
        <View aria-busy={isLoading} style={{ opacity: isLoading ? 0.5 : 1 }}>
          <ChartCard
            {...shown.range}
            store={store}
            unit={unit}
            readings={shown.readings}
            focus={focus}
            emptyText={isPartial ? 'No readings of these dates on this tablet' : 'No readings on these dates'}
          >
            {closedDays ? <Txt variant="small" tone="hint">{`Closed: ${closedDays}`}</Txt> : null}
            {unitChanges(store, unit, shown.range).map(({ at, text }, place) => (
              <Txt key={place} variant="small" tone="hint">
                {`${dayText(storeDateAt(store, at))}: ${text}`}
              </Txt>
            ))}
          </ChartCard>
        </View>
      )}
      {exceptions.length > 0 && <GroupTitle title="Exceptions" aside="Newest first" />}
    </View>
  );

  return (
    <ListPage
      wide
      title={unit.name}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      problem={problem}
      action={isLoading && <ActivityIndicator aria-label="Loading" className="px-4" color={COLOURS.muted} />}
    >
      <FlashList
        tabIndex={0}
        data={exceptions}
        keyExtractor={([first]) => keyOf(first)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 12 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          shown?.readings.length && !isPartial ? (
            <Txt tone="muted" className="p-6 text-center">
              Nothing was missed or out of range.
            </Txt>
          ) : null
        }
        renderItem={({ item }) => (
          <View className="pb-2">
            <ExceptionRow exception={item} store={store} />
          </View>
        )}
      />
    </ListPage>
  );
}
