import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';

interface ConfirmDialogProps {
  title: string;
  consequence: string;
  action: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before a step with consequences. It closes when the step succeeds, and shows why when it fails. */
export function ConfirmDialog({ title, consequence, action, onConfirm, onClose }: ConfirmDialogProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function confirm(): void {
    setBusy(true);
    onConfirm().then(onClose, (error: Error) => {
      setProblem(error.message);
      setBusy(false);
    });
  }

  return (
    <Dialog visible title={title} onClose={onClose}>
      <Txt tone="muted">{consequence}</Txt>
      <Problem message={problem} />
      <View className="gap-2">
        <Button kind="danger" label={action} busy={busy} onPress={confirm} />
        <Button kind="plain" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}
