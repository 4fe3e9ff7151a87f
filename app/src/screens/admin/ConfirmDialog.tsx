import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';

export interface Confirmation {
  title: string;
  consequence: string;
  action: string;
}

interface ConfirmDialogProps extends Confirmation {
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/**
 * Asks before a step with consequences. It closes when the step succeeds, and shows why when it fails. A request cannot
 * be called back, so there is no way out while one is under way.
 */
export function ConfirmDialog({ title, consequence, action, onConfirm, onClose }: ConfirmDialogProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function confirm(): void {
    setBusy(true);
    setProblem(undefined);
    onConfirm().then(onClose, (error: Error) => {
      setProblem(error.message);
      setBusy(false);
    });
  }

  return (
    <Dialog visible title={title} onClose={() => busy || onClose()}>
      <Txt tone="muted">{consequence}</Txt>
      <Problem message={problem} />
      <View className="gap-2">
        <Button kind="danger" label={action} busy={busy} onPress={confirm} />
        <Button kind="plain" label="Cancel" disabled={busy} onPress={onClose} />
      </View>
    </Dialog>
  );
}
