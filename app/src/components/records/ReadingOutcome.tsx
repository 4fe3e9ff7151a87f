import type { Reading } from '@storelog/domain/entries/story';
import { valueText } from '@storelog/domain/entries/wording';
import type { SafeRange } from '@storelog/domain/setup';
import { rangeText } from '@storelog/domain/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { excursionText, valueTone } from './readingLook';

interface ReadingOutcomeProps {
  reading: Reading | undefined;
  range: SafeRange | undefined;
  isMissed: boolean;
  children?: ReactNode;
}

/** What a story adds up to. */
export function ReadingOutcome({ reading, range, isMissed, children }: ReadingOutcomeProps): ReactElement {
  const excursion = reading && excursionText(reading.valueC, range);
  return (
    <View className="gap-2 rounded-row bg-page p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Txt variant="title" tone={reading ? valueTone(reading) : 'fault'}>
          {reading ? valueText(reading) : isMissed ? 'Missed' : 'Not counted'}
        </Txt>
        {children}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {excursion ? <Pill tone="range" icon="warning" label={excursion} /> : null}
        {reading?.noReading && <Pill tone="muted" label="No reading" />}
        {reading && reading.corrections.length > 0 && <Pill tone="muted" icon="edit" label="Corrected" />}
        {range && <Txt tone="muted">{`Safe range ${rangeText(range)}`}</Txt>}
      </View>
    </View>
  );
}
