import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import { needsAction, NO_READINGS, type NoReading } from '@storelog/domain/readings';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { FormPage } from '../../components/forms/FormPage';
import { NamePicker } from '../../components/forms/NamePicker';
import type { Glyph } from '../../components/primitives/Icon';
import { ListRow } from '../../components/primitives/ListRow';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { PurposeNote } from './PurposeNote';
import { SAVES_AT_ONCE } from './Question';
import type { ReadingEntry } from './useReadingEntry';

const CHOICES: Record<NoReading, { icon: Glyph; detail: string }> = {
  defrost: { icon: 'water-drop', detail: 'It is on a defrost cycle' },
  not_in_use: { icon: 'power-off', detail: 'There is no food in it' },
  out_of_order: { icon: 'build', detail: 'It is broken' },
};

interface NoReadingStepProps {
  entry: ReadingEntry;
  onBack: () => void;
}

/** A tap on an answer saves it, so the name comes first. */
export function NoReadingStep({ entry, onBack }: NoReadingStepProps): ReactElement {
  const { problems } = entry;
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (problems.name) page.current?.scrollTo({ y: 0, animated: false });
  }, [problems]);
  return (
    <FormPage
      title={entry.unit.unitName}
      onBack={onBack}
      action={<PurposeNote entry={entry} withValue={false} />}
      footer={problems.save && <Problem message={problems.save} />}
      scrollRef={page}
    >
      <NamePicker value={entry.name} onChange={entry.setName} error={problems.name} />
      <Txt variant="heading" role="heading" className="mt-2">
        Why is there no reading?
      </Txt>
      <View className="gap-2">
        {NO_READINGS.map((noReading) => (
          <ListRow
            key={noReading}
            {...CHOICES[noReading]}
            title={NO_READING_NAMES[noReading]}
            accessibilityLabel={NO_READING_NAMES[noReading]}
            trailing={!needsAction({ valueC: null, noReading }, entry.unit) && SAVES_AT_ONCE}
            onPress={() => entry.saveInstead({ valueC: null, noReading })}
          />
        ))}
      </View>
    </FormPage>
  );
}
