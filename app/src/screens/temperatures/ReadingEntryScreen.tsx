import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useToasts } from '../../hooks/useToasts';
import type { TabletRoutes } from '../../navigation/routes';
import { tapFeedback } from '../../services/haptics';
import { CorrectiveActionStep } from './CorrectiveActionStep';
import { PadStep } from './PadStep';
import { useReadingEntry } from './useReadingEntry';

export function ReadingEntryScreen({
  route,
  navigation,
}: NativeStackScreenProps<TabletRoutes, 'ReadingEntry'>): ReactElement {
  const { slot } = route.params;
  const { show: showToast, clear: clearToasts } = useToasts();
  const entry = useReadingEntry(slot, () => {
    tapFeedback();
    showToast(`Saved: ${slot.unitName}`);
    leave();
  });
  const guard = useBackGuard(entry.text !== '');
  function leave(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  // The last unit's toast would lie over the keys.
  useEffect(() => clearToasts(), [clearToasts]);

  const { held, backToPad } = entry;
  useEffect(() => {
    if (!held) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      backToPad();
      return true;
    });
    return () => listener.remove();
  }, [held, backToPad]);

  return (
    <>
      {held ? (
        <CorrectiveActionStep reading={held} entry={entry} />
      ) : (
        <PadStep slot={slot} entry={entry} onBack={navigation.goBack} />
      )}
      <DiscardDialog guard={guard} />
      <Dialog visible={entry.verdict !== null} title={entry.verdict ?? ''} onClose={leave}>
        <Button label="Back to Today" onPress={leave} />
      </Dialog>
    </>
  );
}
