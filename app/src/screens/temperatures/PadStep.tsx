import type { Slot } from '@storelog/domain/schedule';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { NamePicker } from '../../components/forms/NamePicker';
import { NumberPad } from '../../components/forms/NumberPad';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import { titleVariantFor } from '../../theme/type';
import { Countdown } from './Countdown';
import { ReadingFigure } from './ReadingFigure';
import type { ReadingEntry } from './useReadingEntry';

interface PadStepProps {
  slot: Slot;
  entry: ReadingEntry;
  onBack: () => void;
}

/** Fills the screen. It scrolls only when a keyboard or very large text leaves too little room. */
export function PadStep({ slot, entry, onBack }: PadStepProps): ReactElement {
  const { width, height, isTablet } = useWindowSize();
  const sideBySide = isTablet && width > height;
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`w-full grow self-center ${isTablet ? 'gap-6 p-6' : 'gap-2 px-4 py-2'} ${sideBySide ? 'max-w-today' : 'max-w-form'}`}
        >
          <View className="flex-row items-center gap-2">
            <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            <View className="flex-1">
              <Txt variant={titleVariantFor(slot.unitName, isTablet)} role="heading">
                {slot.unitName}
              </Txt>
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Txt
                  variant={isTablet ? 'row' : 'body'}
                  tone="muted"
                >{`${UNIT_TYPE_NAMES[slot.unitType]} · safe ${rangeText(slot)}`}</Txt>
                <Countdown until={slot.windowEndsAt} variant="label" />
              </View>
            </View>
          </View>
          <View className={`grow ${isTablet ? 'gap-6' : 'gap-2'} ${sideBySide ? 'flex-row' : ''}`}>
            <View className={`${isTablet ? 'gap-4' : 'gap-2'} ${sideBySide ? 'flex-1' : 'grow'}`}>
              <ReadingFigure
                text={entry.text}
                range={slot}
                problem={entry.problems.value}
                onKey={entry.pressKey}
                onEnter={entry.save}
              />
              <NamePicker value={entry.name} onChange={entry.setName} error={entry.problems.name} />
            </View>
            <View className={`${isTablet ? 'gap-4' : 'gap-2'} ${sideBySide ? 'flex-1' : 'grow'}`}>
              <NumberPad onKey={entry.pressKey} />
              <Problem message={entry.problems.save} />
              <Button label="Save" onPress={entry.save} className={isTablet ? 'h-20' : 'h-16'} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
