import { excursionOf, fitsWithSignFlipped } from '@storelog/domain/readings';
import { celsiusText, rangeText } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { EXCURSION_WORDS } from '../../components/records/CheckRow';
import { Chip } from '../../components/primitives/Chip';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { COMMON_ACTIONS } from './commonActions';
import type { ReadingEntry, TakenReading } from './useReadingEntry';

interface CorrectiveActionStepProps {
  reading: TakenReading;
  entry: ReadingEntry;
}

export function CorrectiveActionStep({ reading: { slot, valueC }, entry }: CorrectiveActionStepProps): ReactElement {
  const [note, setNote] = useState('');
  const excursion = excursionOf(valueC, slot);
  const parts = note.split('. ').filter(Boolean);
  const toggle = (action: string): void =>
    setNote((parts.includes(action) ? parts.filter((part) => part !== action) : [...parts, action]).join('. '));
  const footer = (
    <>
      <Problem message={entry.problems.save ?? entry.problems.note} />
      <Button label="Save" onPress={() => entry.saveNote(note)} />
    </>
  );
  return (
    <FormPage title={slot.unitName} onBack={entry.backToPad} footer={footer}>
      <View className="flex-row flex-wrap items-center justify-between gap-4 rounded-card border border-range bg-card p-6">
        <View className="shrink gap-1">
          <Txt variant="title" tone="range">
            {celsiusText(valueC)}
          </Txt>
          <Txt
            variant="label"
            tone="range"
          >{`${excursion && EXCURSION_WORDS[excursion]}. Safe is ${rangeText(slot)}.`}</Txt>
          {fitsWithSignFlipped(valueC, slot) && <Txt variant="row">{`Did you mean ${celsiusText(-valueC)}?`}</Txt>}
        </View>
        <Button label="Change the reading" kind="plain" icon="dialpad" onPress={entry.backToPad} />
      </View>
      <Txt variant="heading" role="heading">
        What did you do about it?
      </Txt>
      <View className="flex-row flex-wrap gap-2">
        {COMMON_ACTIONS[slot.unitType].map((action) => (
          <Chip key={action} label={action} selected={parts.includes(action)} onPress={() => toggle(action)} />
        ))}
      </View>
      <Field
        label="Corrective action"
        placeholder="Tap an answer above, or type your own"
        multiline
        value={note}
        onChangeText={setNote}
      />
    </FormPage>
  );
}
