import { noteDeadline } from '@storelog/domain/entries/reading';
import { excursionOf, fitsWithSignFlipped } from '@storelog/domain/readings';
import { noteRule } from '@storelog/domain/wire/entries';
import { celsiusText, rangeText } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { EXCURSION_WORDS } from '../../components/records/CheckRow';
import { Chip } from '../../components/primitives/Chip';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import type { ReadingInput } from '../../state/entries/readings';
import { noteTyped, selectNoteDraft } from '../../state/entries/noteDraft';
import { COMMON_ACTIONS, hasAction, toggleAction } from './commonActions';
import { Countdown } from './Countdown';
import type { ReadingEntry } from './useReadingEntry';

interface CorrectiveActionStepProps {
  reading: ReadingInput;
  entry: ReadingEntry;
  windowOpen: boolean;
  onBack: () => void;
}

export function CorrectiveActionStep({ reading, entry, windowOpen, onBack }: CorrectiveActionStepProps): ReactElement {
  const { slot, valueC } = reading;
  const dispatch = useAppDispatch();
  const note = useAppSelector((state) => selectNoteDraft(state, slot.id));
  const setNote = (text: string): void => void dispatch(noteTyped({ slotId: slot.id, text }));
  const [tried, setTried] = useState(false);
  const checked = noteRule.safeParse(note);
  const excursion = excursionOf(valueC, slot);
  const footer = (
    <>
      <Problem message={(tried && checked.error?.issues[0].message) || entry.problems.save} />
      <Button label="Save" onPress={() => (checked.success ? entry.saveAction(checked.data) : setTried(true))} />
    </>
  );
  const countdown = <Countdown until={noteDeadline(slot)} variant="label" />;
  return (
    <FormPage title={slot.unitName} onBack={onBack} action={countdown} footer={footer}>
      <CardFrame edge="range" className="flex-row flex-wrap items-center justify-between gap-4 p-6">
        <View className="shrink gap-1">
          <Txt variant="title" tone="range">
            {celsiusText(valueC)}
          </Txt>
          <Txt
            variant="label"
            tone="range"
          >{`${excursion && EXCURSION_WORDS[excursion]}. Safe is ${rangeText(slot)}.`}</Txt>
          {windowOpen && fitsWithSignFlipped(valueC, slot) && (
            <Txt variant="row">{`Did you mean ${celsiusText(-valueC)}?`}</Txt>
          )}
          {!windowOpen && (
            <Txt tone="muted">The hour has ended, so this reading cannot be changed. If it is wrong, say so below.</Txt>
          )}
        </View>
        {windowOpen && <Button label="Change the reading" kind="plain" icon="dialpad" onPress={onBack} />}
      </CardFrame>
      <Txt variant="heading" role="heading">
        What did you do about it?
      </Txt>
      <View className="flex-row flex-wrap gap-2">
        {COMMON_ACTIONS[slot.unitType].map((action) => (
          <Chip
            key={action}
            label={action}
            selected={hasAction(note, action)}
            onPress={() => setNote(toggleAction(note, action))}
          />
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
