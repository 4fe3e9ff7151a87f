import { actionDeadline } from '@storelog/domain/entries/purpose';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { FormPage } from '../../components/forms/FormPage';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import type { ReadingInput } from '../../state/entries/readings';
import { tint } from '../../theme/colours';
import { Countdown } from '../temperatures/Countdown';
import { commonActions, CORRECTION_REASONS, OUT_OF_ORDER_ACTIONS } from './commonActions';
import { PendingCard } from './PendingCard';
import { PurposeNote } from './PurposeNote';
import { Question } from './Question';
import { useNotes } from './useNotes';
import type { ReadingEntry } from './useReadingEntry';

interface NotesStepProps {
  reading: ReadingInput;
  entry: ReadingEntry;
  /** The value can no longer be changed. */
  stands: boolean;
  onBack: () => void;
}

/** Asks for a corrective action, for the reason for a correction, or for both. */
export function NotesStep({ reading, entry, stands, onBack }: NotesStepProps): ReactElement {
  const { typed, errors, refusals, isActionOnly, isStillUnsafe, change, save } = useNotes(reading, entry);
  const page = useRef<ScrollView>(null);
  const actionTop = useRef(0);
  const showError = useEffectEvent(() => {
    if (errors.correctiveAction && entry.was) page.current?.scrollTo({ y: actionTop.current, animated: false });
    else if (errors.correctiveAction || errors.reason) page.current?.scrollToEnd({ animated: false });
  });
  useEffect(() => showError(), [refusals]);

  const corner = entry.held ? (
    <Countdown until={actionDeadline(reading)} variant="label" />
  ) : (
    <PurposeNote entry={entry} withValue={false} />
  );
  const footer = (
    <>
      <Problem message={entry.problems.save} />
      <Button label="Save" onPress={() => save()} />
    </>
  );
  return (
    <FormPage title={entry.unit.unitName} onBack={onBack} action={corner} footer={footer} scrollRef={page}>
      <PendingCard reading={reading} entry={entry} stands={stands} />
      {isStillUnsafe && (
        <View
          role="alert"
          className="flex-row items-center gap-4 rounded-row px-6 py-3"
          style={{ backgroundColor: tint('fault') }}
        >
          <Icon name="campaign" size={32} tone="fault" />
          <View className="flex-1">
            <Txt variant="row" tone="fault">
              Tell the manager now
            </Txt>
            <Txt>This unit is still not safe.</Txt>
          </View>
        </View>
      )}
      {typed.correctiveAction !== undefined && (
        <Question
          title="What did you do about it?"
          label="Corrective action"
          answers={reading.noReading ? OUT_OF_ORDER_ACTIONS : commonActions(entry.unit.unitType, isStillUnsafe)}
          value={typed.correctiveAction}
          error={errors.correctiveAction}
          onChange={(correctiveAction) => change({ correctiveAction })}
          onAnswered={reading.noReading ? (correctiveAction) => save({ correctiveAction }) : undefined}
          onLayout={({ nativeEvent }) => (actionTop.current = nativeEvent.layout.y)}
        />
      )}
      {typed.reason !== undefined && (
        <Question
          title="Why are you correcting it?"
          label="Reason"
          answers={CORRECTION_REASONS[isActionOnly ? 'action' : 'value']}
          value={typed.reason}
          error={errors.reason}
          onChange={(reason) => change({ reason })}
        />
      )}
    </FormPage>
  );
}
