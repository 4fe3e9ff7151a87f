import { dueCheckOf } from '@storelog/domain/entries/unitStates';
import type { Unit } from '@storelog/domain/setup';
import type { CheckLine } from '@storelog/domain/statuses';
import { rangeText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { SheetHeading } from '../../components/primitives/SheetHeading';
import { SlidingSheet } from '../../components/primitives/SlidingSheet';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';
import { UNIT_GLYPHS } from '../../components/records/readingLook';
import { useWindowSize } from '../../hooks/useWindowSize';

interface UnitSheetProps {
  units: Unit[];
  due: CheckLine[];
  onChoose: (unitId: string) => void;
  onClosed: () => void;
}

/** Asks which unit an extra reading is for. Opens when mounted. */
export function UnitSheet({ units, due, onChoose, onClosed }: UnitSheetProps): ReactElement {
  const { isTablet } = useWindowSize();
  return (
    <SlidingSheet label="Extra reading" onClosed={onClosed}>
      {(close) => (
        <>
          <SheetHeading title="Extra reading" detail="It does not count as a check." onClose={close} />
          <View className="-m-1 flex-row flex-wrap">
            {units.map((unit) => {
              const check = dueCheckOf(unit, due);
              return (
                <View key={unit.id} className={`p-1 ${isTablet ? 'w-1/2' : 'w-full'}`}>
                  <Tappable
                    onPress={() => onChoose(unit.id)}
                    className="min-h-16 grow flex-row items-center gap-4 rounded-row bg-field px-4 py-2 active:bg-selected"
                  >
                    <Icon name={UNIT_GLYPHS[unit.type]} />
                    <View className="min-w-0 flex-1">
                      <Txt variant="row">{unit.name}</Txt>
                      <Txt tone={check ? 'due' : 'muted'}>
                        {check ? `${check.checkTime} check is still due` : rangeText(unit)}
                      </Txt>
                    </View>
                  </Tappable>
                </View>
              );
            })}
          </View>
        </>
      )}
    </SlidingSheet>
  );
}
