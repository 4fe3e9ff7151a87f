import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { credentials } from '@storelog/domain/wire/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Button } from '../components/primitives/Button';
import { FormField } from '../components/forms/FormField';
import { Icon } from '../components/primitives/Icon';
import { Problem } from '../components/primitives/Problem';
import { Txt } from '../components/primitives/Txt';
import { useAppDispatch } from '../hooks/useApp';
import { signIn } from '../state/session/signIn';

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: standardSchemaResolver(credentials), defaultValues: { login: '', password: '' } });
  const [problem, setProblem] = useState<string | null>(null);
  const submit = form.handleSubmit((typed) => {
    setProblem(null);
    return dispatch(signIn(typed)).catch((error: Error) => setProblem(error.message));
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center px-4 py-16"
      >
        <View className="w-full max-w-md gap-6">
          <View className="items-center gap-2">
            <View className="mb-2 h-20 w-20 items-center justify-center rounded-card bg-action">
              <Icon name="thermostat" size={48} tone="onaction" />
            </View>
            <Txt variant="title" role="heading">
              Storelog
            </Txt>
            <Txt tone="muted" className="text-center">
              Use the details that head office gave you.
            </Txt>
          </View>
          <View className="gap-4 rounded-card border border-divider bg-card p-6">
            <FormField
              control={form.control}
              name="login"
              label="Store ID or email"
              autoCapitalize="none"
              inputMode="email"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <FormField
              control={form.control}
              name="password"
              label="Password"
              secureTextEntry
              autoCapitalize="none"
              returnKeyType="go"
              onSubmitEditing={() => submit()}
            />
            <Problem message={problem} />
            <Button label="Sign in" busy={form.formState.isSubmitting} onPress={submit} />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
