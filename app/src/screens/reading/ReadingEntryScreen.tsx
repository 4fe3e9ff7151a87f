import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { canChange } from '@storelog/domain/entries/purpose';
import { MINUTE } from '@storelog/domain/time';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { Txt } from '../../components/primitives/Txt';
import { useAppDispatch } from '../../hooks/useApp';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useBackStep } from '../../hooks/useBackStep';
import { useNow } from '../../hooks/useNow';
import { useToasts } from '../../hooks/useToasts';
import type { TabletRoutes } from '../../navigation/routes';
import { tapFeedback } from '../../services/haptics';
import { noteCleared } from '../../state/entries/noteDraft';
import { NoReadingStep } from './NoReadingStep';
import { NotesStep } from './NotesStep';
import { PadStep } from './PadStep';
import { useReadingEntry } from './useReadingEntry';

export function ReadingEntryScreen({
  route,
  navigation,
}: NativeStackScreenProps<TabletRoutes, 'ReadingEntry'>): ReactElement {
  const dispatch = useAppDispatch();
  const { show: showToast, clear: clearToasts } = useToasts();
  const entry = useReadingEntry(route.params, () => {
    tapFeedback();
    showToast(`Saved: ${entry.unit.unitName}`);
    leave();
  });
  const { pending, held, step, unfinished } = entry;
  const now = useNow(MINUTE);
  // A reading that was saved in time stands once no other can take its place.
  const readingStands = held !== undefined && !canChange(held, now);
  const guard = useBackGuard(entry.text !== '' || pending !== undefined);
  useBackStep(pending || step !== 'pad' ? goBack : null);

  // The last unit's toast would lie over the keys.
  useEffect(() => clearToasts(), [clearToasts]);

  // A note that was left behind by a restart belongs to a reading that has gone.
  useEffect(() => {
    if (!unfinished) dispatch(noteCleared());
  }, [dispatch, unfinished]);

  function leave(): void {
    dispatch(noteCleared());
    guard.allowLeaving();
    navigation.goBack();
  }

  function goBack(): void {
    const firstStep = readingStands ? 'notes' : 'pad';
    if (step === firstStep) navigation.goBack();
    else entry.goTo(firstStep);
  }

  function discard(): void {
    guard.stay();
    entry.discard(leave);
  }

  return (
    <>
      {step === 'pad' && <PadStep entry={entry} onBack={goBack} />}
      {step === 'noReading' && <NoReadingStep entry={entry} onBack={goBack} />}
      {step === 'notes' && pending && (
        <NotesStep reading={pending} entry={entry} stands={readingStands} onBack={goBack} />
      )}
      {readingStands ? (
        <Dialog visible={guard.asking} title="Leave without saying what you did?" onClose={guard.stay}>
          <Txt tone="muted">Head office still gets the reading, but it does not count as done.</Txt>
          <Button label="Keep editing" onPress={guard.stay} />
          <Button label="Leave" kind="danger" onPress={leave} />
        </Dialog>
      ) : (
        <DiscardDialog guard={{ ...guard, discard }} />
      )}
      <Dialog visible={entry.verdict !== null} title={entry.verdict ?? ''} onClose={leave}>
        <Button label="Back to Today" onPress={leave} />
      </Dialog>
    </>
  );
}
