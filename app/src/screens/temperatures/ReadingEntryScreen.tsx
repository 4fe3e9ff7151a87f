import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { isOpen } from '@storelog/domain/schedule';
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
import { CorrectiveActionStep } from './CorrectiveActionStep';
import { PadStep } from './PadStep';
import { useReadingEntry } from './useReadingEntry';

export function ReadingEntryScreen({
  route,
  navigation,
}: NativeStackScreenProps<TabletRoutes, 'ReadingEntry'>): ReactElement {
  const { slot } = route.params as Extract<typeof route.params, { slot: unknown }>;
  const dispatch = useAppDispatch();
  const { show: showToast, clear: clearToasts } = useToasts();
  const entry = useReadingEntry(slot, () => {
    tapFeedback();
    showToast(`Saved: ${slot.unitName}`);
    leave();
  });
  const { held, step } = entry;
  const windowOpen = isOpen(slot, useNow(MINUTE));
  // A reading that was saved in time stands once no other can take its place.
  const readingStands = held !== undefined && !windowOpen;
  const guard = useBackGuard(entry.text !== '' || held !== undefined);
  useBackStep(held ? goBack : null);

  // The last unit's toast would lie over the keys.
  useEffect(() => clearToasts(), [clearToasts]);

  function leave(): void {
    dispatch(noteCleared());
    guard.allowLeaving();
    navigation.goBack();
  }

  function goBack(): void {
    if (step === 'action' && !readingStands) entry.goTo('pad');
    else if (step === 'pad' && readingStands) entry.goTo('action');
    else navigation.goBack();
  }

  function discard(): void {
    guard.stay();
    entry.discard(leave);
  }

  return (
    <>
      {held && step === 'action' ? (
        <CorrectiveActionStep reading={held} entry={entry} windowOpen={windowOpen} onBack={goBack} />
      ) : (
        <PadStep slot={slot} entry={entry} onBack={goBack} />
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
