import { momentText } from '@storelog/domain/dateWording';
import { valueText } from '@storelog/domain/entries/wording';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Txt } from '../primitives/Txt';
import { excursionText, valueTone } from '../records/readingLook';

interface PickedReadingProps {
  store: StoreTimeline;
  readings: UnitReading[];
  picked: UnitReading;
  onPick: (reading: UnitReading) => void;
}

/**
 * Above the chart, where no finger covers it, and always two lines, so that a drag does not move the chart. Its buttons
 * reach every reading without aiming, and without sight.
 */
export function PickedReading({ store, readings, picked, onPick }: PickedReadingProps): ReactElement {
  const place = readings.indexOf(picked);
  const isMissed = picked.kind === 'missed';
  const tone = isMissed ? 'fault' : valueTone(picked);
  const marks = [
    excursionText(picked.valueC, picked),
    picked.setAside && 'Set aside',
    picked.corrections.length > 0 && 'Corrected',
  ].filter(Boolean);
  return (
    <View className="flex-row items-center">
      <View accessible role="status" aria-live="polite" testID="picked-reading" className="min-w-0 flex-1">
        <View className="flex-row items-baseline gap-3">
          <Txt variant="heading" tone={tone} numberOfLines={1} className="shrink-0">
            {isMissed ? 'Missed' : valueText(picked)}
          </Txt>
          <Txt variant="label" tone={tone} numberOfLines={1} className="shrink">
            {marks.join(' · ')}
          </Txt>
        </View>
        <Txt tone="muted" numberOfLines={1}>
          {[momentText(store, picked.at), picked.staffName, picked.correctiveAction].filter(Boolean).join(' · ')}
        </Txt>
      </View>
      <IconButton
        icon="west"
        label="Earlier reading"
        repeats
        disabled={place === 0}
        onPress={() => onPick(readings[place - 1])}
      />
      <IconButton
        icon="east"
        label="Later reading"
        repeats
        disabled={place === readings.length - 1}
        onPress={() => onPick(readings[place + 1])}
      />
    </View>
  );
}
