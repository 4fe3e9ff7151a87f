import { useContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Problem } from '../../components/Problem';
import { Txt } from '../../components/Txt';
import { LockedContext } from './lock/LockedContext';

interface ConfirmDialogProps {
  title: string;
  consequence: string;
  action: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before a step with consequences. It closes when the step succeeds, and shows why when it fails. */
export function ConfirmDialog({ title, consequence, action, onConfirm, onClose }: ConfirmDialogProps): ReactElement {
  const locked = useContext(LockedContext);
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
    <Dialog visible={!locked} title={title} onClose={onClose}>
      <Txt tone="muted">{consequence}</Txt>
      {problem !== undefined && <Problem message={problem} />}
      <View className="gap-2">
        <Button kind="danger" label={action} busy={busy} onPress={confirm} />
        <Button kind="plain" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}
