import type { Slot } from '@storelog/domain/schedule';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/primitives/IconButton';
import { Txt } from '../../components/primitives/Txt';
import { titleVariantFor } from '../../theme/type';
import { Countdown } from './Countdown';
import type { PadLayout } from './usePadLayout';

const RANGE_VARIANTS = { roomy: 'row', snug: 'body', tight: 'small' } as const;

interface UnitHeadingProps {
  slot: Slot;
  layout: PadLayout;
  onBack: () => void;
}

export function UnitHeading({ slot, layout: { fit, large }, onBack }: UnitHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      <View className="flex-1">
        <Txt variant={titleVariantFor(slot.unitName, large)} role="heading">
          {slot.unitName}
        </Txt>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Txt variant={RANGE_VARIANTS[fit]} tone="muted">
            {`${UNIT_TYPE_NAMES[slot.unitType]} · safe ${rangeText(slot)}`}
          </Txt>
          <Countdown until={slot.windowEndsAt} variant="label" />
        </View>
      </View>
    </View>
  );
}
