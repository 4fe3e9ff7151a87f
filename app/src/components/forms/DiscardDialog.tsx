import type { ReactElement } from 'react';
import type { BackGuard } from '../../hooks/useBackGuard';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { Txt } from '../primitives/Txt';

interface DiscardDialogProps {
  guard: Pick<BackGuard, 'asking' | 'stay' | 'discard'>;
}

export function DiscardDialog({ guard }: DiscardDialogProps): ReactElement {
  return (
    <Dialog visible={guard.asking} title="Leave without saving?" onClose={guard.stay}>
      <Txt tone="muted">What you entered will be lost.</Txt>
      <Button label="Keep editing" onPress={guard.stay} />
      <Button label="Discard" kind="danger" onPress={guard.discard} />
    </Dialog>
  );
}
