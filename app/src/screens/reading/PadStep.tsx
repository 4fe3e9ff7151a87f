import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { NamePicker } from '../../components/forms/NamePicker';
import { NumberPad } from '../../components/forms/NumberPad';
import { Problem } from '../../components/primitives/Problem';
import { SafePage } from '../../components/primitives/SafePage';
import { PurposeNote, wasText } from './PurposeNote';
import { ReadingFigure } from './ReadingFigure';
import { UnitHeading } from './UnitHeading';
import { usePadLayout } from './usePadLayout';
import type { ReadingEntry } from './useReadingEntry';
import { WordKey } from './WordKey';

const SPACING = {
  roomy: { page: 'gap-6 p-6', panes: 'gap-6', pane: 'gap-4', save: 'h-20' },
  snug: { page: 'gap-2 px-4 py-2', panes: 'gap-x-4 gap-y-2', pane: 'gap-2', save: 'h-16' },
  tight: { page: 'gap-1 px-4 py-1', panes: 'gap-x-4 gap-y-2', pane: 'gap-2', save: 'grow' },
};

interface PadStepProps {
  entry: ReadingEntry;
  onBack: () => void;
}

/** Fills the screen. It scrolls only when a keyboard or very large text leaves too little room. */
export function PadStep({ entry, onBack }: PadStepProps): ReactElement {
  const layout = usePadLayout();
  const { sideBySide, fit, keySize } = layout;
  const { unit, was, problems } = entry;
  const spacing = SPACING[fit];
  const tight = fit === 'tight';
  const headingInPane = sideBySide && fit !== 'roomy';
  const pane = `${spacing.pane} ${sideBySide ? 'flex-1' : 'grow'}`;
  const heading = (
    <UnitHeading unit={unit} layout={layout} onBack={onBack}>
      <PurposeNote entry={entry} withValue={fit !== 'roomy'} />
    </UnitHeading>
  );
  const aside = was ? (
    entry.canCorrectAction && <WordKey label="Change action" large={layout.large} onPress={entry.correctAction} />
  ) : (
    <WordKey label="No reading" large={layout.large} onPress={() => entry.goTo('noReading')} />
  );
  const save = <Button label="Save" onPress={entry.save} className={spacing.save} />;
  return (
    <SafePage>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`w-full grow self-center ${spacing.page} ${sideBySide ? 'max-w-today' : 'max-w-form'}`}
      >
        {!headingInPane && heading}
        <View className={`grow ${spacing.panes} ${sideBySide ? 'flex-row' : ''}`}>
          <View className={pane}>
            {headingInPane && heading}
            <ReadingFigure
              text={entry.text}
              range={unit}
              caption={was && fit === 'roomy' ? wasText(was) : undefined}
              layout={layout}
              problem={problems.value ?? (tight ? problems.name : undefined)}
              onKey={entry.pressKey}
              onEnter={entry.save}
            />
            <NamePicker
              value={entry.name}
              onChange={entry.setName}
              error={tight ? null : problems.name}
              compact={tight}
            />
            {headingInPane && <Problem message={problems.save} />}
          </View>
          <View className={pane}>
            {!headingInPane && <Problem message={problems.save} />}
            <NumberPad keySize={keySize} onKey={entry.pressKey} aside={aside} corner={tight && save} />
            {!tight && save}
          </View>
        </View>
      </ScrollView>
    </SafePage>
  );
}
