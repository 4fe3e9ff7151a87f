import { deviceNoon } from '@storelog/domain/calendar';
import { CHART_SPANS, type ChartSpan } from '@storelog/domain/chart/spans';
import type { DateRange } from '@storelog/domain/dateSpans';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/primitives/IconButton';
import { Segments } from '../../components/primitives/Segments';
import { Txt } from '../../components/primitives/Txt';
import type { ChartDates } from '../../hooks/useChartDates';
import { useWindowSize } from '../../hooks/useWindowSize';

const SPAN_NAMES: Record<ChartSpan, string> = { week: 'Week', month: 'Month', quarter: '3 months', year: 'Year' };
const WITH_YEAR = new Intl.DateTimeFormat('en-AU', { day: 'numeric', month: 'short', year: 'numeric' });
const SIDE_BY_SIDE = 780;

interface SpanChooserProps {
  dates: ChartDates;
  /** The unit's first day. There is nothing to step back to before it. */
  earliest: string;
}

/** "22 Oct to 28 Oct 2026". Where it wraps, its last date stays whole. */
function rangeWords({ from, to }: DateRange): string {
  const [first, last] = [from, to].map((date) => WITH_YEAR.format(deviceNoon(date)));
  return `${first.replace(` ${to.slice(0, 4)}`, '')} to ${last.replaceAll(' ', '\u00a0')}`;
}

export function SpanChooser({ dates, earliest }: SpanChooserProps): ReactElement {
  const { span, range, today, choose, step } = dates;
  const isWide = useWindowSize().width >= SIDE_BY_SIDE;
  const name = SPAN_NAMES[span].toLowerCase();
  return (
    <View className={isWide ? 'flex-row items-center gap-4' : ''}>
      <View className={isWide ? 'flex-1' : ''}>
        <Segments choices={CHART_SPANS} chosen={span} labelOf={(each) => SPAN_NAMES[each]} onChoose={choose} />
      </View>
      <View className={`flex-row items-center ${isWide ? 'w-[360px]' : ''}`}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${name}`}
          repeats
          disabled={range.from <= earliest}
          onPress={() => step(-1)}
        />
        <Txt variant="label" aria-live="polite" className="flex-1 text-center">
          {rangeWords(range)}
        </Txt>
        <IconButton
          icon="chevron-right"
          label={`Next ${name}`}
          repeats
          disabled={range.to >= today}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}
