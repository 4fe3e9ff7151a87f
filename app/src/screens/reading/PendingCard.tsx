import { valueText } from '@storelog/domain/entries/wording';
import { likelyMeant } from '@storelog/domain/readings';
import { celsiusText, rangeText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Txt } from '../../components/primitives/Txt';
import { excursionText, valueTone } from '../../components/records/readingLook';
import { StruckValue } from '../../components/records/StruckValue';
import type { ReadingInput } from '../../state/entries/readings';
import type { ReadingEntry } from './useReadingEntry';

const LINE = 'flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 px-6 py-4';

interface PendingCardProps {
  reading: ReadingInput;
  entry: ReadingEntry;
  stands: boolean;
}

/** What was saved on the pad, and the ways to mend a slip before it is sent. */
export function PendingCard({ reading, entry, stands }: PendingCardProps): ReactElement {
  const { unit, was } = entry;
  const { valueC, noReading } = reading;
  const excursion = excursionText(valueC, unit);
  const meant = valueC === null || stands ? null : likelyMeant(valueC, unit);
  const tone = valueTone({ outOfRange: excursion !== null, noReading });
  return (
    <CardFrame edge={tone === 'ink' ? 'divider' : tone} className="">
      <View className={LINE}>
        <View className="shrink gap-1">
          {was && was.valueC !== valueC && <StruckValue valueC={was.valueC!} variant="row" />}
          <Txt testID="pending-value" variant="title" tone={tone}>
            {valueText(reading)}
          </Txt>
          {excursion && <Txt variant="label" tone={tone}>{`${excursion}. Safe is ${rangeText(unit)}.`}</Txt>}
          {stands && <Txt tone="muted">This reading cannot be changed any more. If it is wrong, say so below.</Txt>}
        </View>
        {!stands && !noReading && (
          <Button label="Change the reading" kind="plain" icon="dialpad" onPress={() => entry.goTo('pad')} />
        )}
      </View>
      {meant !== null && meant !== was?.valueC && (
        <View className={`${LINE} border-t border-divider`}>
          <Txt variant="row" className="shrink">{`Did you mean ${celsiusText(meant)}?`}</Txt>
          <Button
            label={`Yes, use ${celsiusText(meant)}`}
            kind="plain"
            icon="check"
            onPress={() => entry.saveInstead({ valueC: meant })}
          />
        </View>
      )}
    </CardFrame>
  );
}
