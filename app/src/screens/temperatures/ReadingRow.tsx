import type { Reading } from '@storelog/domain/entries/story';
import { valueText } from '@storelog/domain/entries/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';
import { excursionText, valueTone } from '../../components/records/readingLook';
import { StruckValue } from '../../components/records/StruckValue';
import { useWindowSize } from '../../hooks/useWindowSize';
import { COLOURS, type Colour } from '../../theme/colours';

/** A word or two on a row's second line. */
interface Mark {
  tone: Colour;
  icon: Glyph;
  label: string;
  /** Its icon is enough where room is short. */
  isMinor?: boolean;
}

export function excursionMarks(reading: Reading | undefined, more = ''): Mark[] {
  const excursion = reading && excursionText(reading.valueC, reading.entry.unit);
  return excursion ? [{ tone: 'range', icon: 'warning', label: excursion + more }] : [];
}

interface ReadingRowProps {
  title: string;
  reading: Reading | undefined;
  marks: Mark[];
  note?: string;
  edge?: Colour;
  button?: { name: string; onPress: () => void };
  /** The start of the second line. */
  children: ReactNode;
}

const BOX = 'flex-row items-center gap-2 rounded-row border bg-card px-4 py-2.5';

/** Two lines: the unit and its value, then a detail and the marks. */
export function ReadingRow(props: ReadingRowProps): ReactElement {
  const { title, reading, marks, note, edge = 'divider', button, children } = props;
  const { isTablet } = useWindowSize();
  const hasRoom = isTablet && marks.length < 3;
  const struck = reading && reading.entry.valueC !== reading.valueC && (
    <StruckValue valueC={reading.entry.valueC!} variant="body" />
  );
  const lines = (
    <View className="min-w-0 flex-1">
      <View className="min-h-8 flex-row items-center gap-2">
        <Txt variant="row" className="flex-1">
          {title}
        </Txt>
        {isTablet && struck}
        {reading && (
          <Txt variant={reading.noReading ? 'row' : 'heading'} tone={valueTone(reading)}>
            {valueText(reading)}
          </Txt>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="shrink grow">{children}</View>
        {marks.map(({ tone, icon, label, isMinor }) => (
          <View key={label} className="shrink flex-row items-center gap-1">
            <Icon name={icon} size={16} tone={tone} />
            {(hasRoom || !isMinor) && (
              <Txt variant="small" tone={tone} className="shrink">
                {label}
              </Txt>
            )}
          </View>
        ))}
        {!isTablet && struck}
      </View>
      {note ? <Txt tone="muted">{note}</Txt> : null}
    </View>
  );
  const style = { borderColor: COLOURS[edge] };
  if (!button)
    return (
      <View className={BOX} style={style}>
        {lines}
      </View>
    );
  return (
    <Tappable aria-label={button.name} onPress={button.onPress} className={`${BOX} active:bg-selected`} style={style}>
      {lines}
      {isTablet && <Icon name="chevron-right" size={28} />}
    </Tappable>
  );
}
