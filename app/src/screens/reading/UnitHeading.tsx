import type { MeasuredUnit } from '@storelog/domain/entries/purpose';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/primitives/IconButton';
import { Txt } from '../../components/primitives/Txt';
import { titleVariantFor } from '../../theme/type';
import type { PadLayout } from './usePadLayout';

const RANGE_VARIANTS = { roomy: 'row', snug: 'body', tight: 'small' } as const;

interface UnitHeadingProps {
  unit: MeasuredUnit;
  layout: PadLayout;
  onBack: () => void;
  /** Follows the range. */
  children: ReactNode;
}

export function UnitHeading({ unit, layout: { fit, large }, onBack, children }: UnitHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      <View className="flex-1">
        <Txt variant={titleVariantFor(unit.unitName, large)} role="heading">
          {unit.unitName}
        </Txt>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Txt variant={RANGE_VARIANTS[fit]} tone="muted">
            {`${UNIT_TYPE_NAMES[unit.unitType]} · safe ${rangeText(unit)}`}
          </Txt>
          {children}
        </View>
      </View>
    </View>
  );
}
