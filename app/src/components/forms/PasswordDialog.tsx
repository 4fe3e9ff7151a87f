import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { verifyBody } from '@storelog/domain/wire/auth';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { Problem } from '../primitives/Problem';
import { FormField } from './FormField';

interface PasswordDialogProps {
  title: string;
  action: string;
  onSubmit: (password: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Closes when the password is taken. A request cannot be called back, so there is no way out while one is under way. */
export function PasswordDialog({ title, action, onSubmit, onClose, children }: PasswordDialogProps): ReactElement {
  const form = useForm({ resolver: standardSchemaResolver(verifyBody), defaultValues: { password: '' } });
  const [problem, setProblem] = useState<string | null>(null);
  const busy = form.formState.isSubmitting;
  const submit = form.handleSubmit(({ password }) =>
    onSubmit(password).then(onClose, (error: Error) => setProblem(error.message)),
  );
  return (
    <Dialog visible title={title} onClose={() => busy || onClose()}>
      {children}
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => busy || submit()}
      />
      <Problem message={problem} />
      <Button label={action} busy={busy} onPress={submit} />
      <Button label="Cancel" kind="plain" disabled={busy} onPress={onClose} />
    </Dialog>
  );
}
