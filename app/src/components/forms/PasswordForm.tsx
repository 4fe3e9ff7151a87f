import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { verifyBody } from '@storelog/domain/wire/auth';
import { Button } from '../primitives/Button';
import { FormField } from './FormField';
import { Problem } from '../primitives/Problem';

interface PasswordFormProps {
  action: string;
  onSubmit: (password: string) => Promise<unknown>;
}

export function PasswordForm({ action, onSubmit }: PasswordFormProps): ReactElement {
  const form = useForm({ resolver: standardSchemaResolver(verifyBody), defaultValues: { password: '' } });
  const [problem, setProblem] = useState<string | null>(null);
  const submit = form.handleSubmit(({ password }) =>
    onSubmit(password).catch((error: Error) => setProblem(error.message)),
  );
  return (
    <View className="gap-4">
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Problem message={problem} />
      <Button label={action} busy={form.formState.isSubmitting} onPress={submit} />
    </View>
  );
}
