import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { credentials, loginKey } from '@storelog/domain/wire/auth';
import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { FormField } from '../components/forms/FormField';
import { SignOutButton } from '../components/forms/SignOutButton';
import { Button } from '../components/primitives/Button';
import { CardFrame } from '../components/primitives/CardFrame';
import { Icon } from '../components/primitives/Icon';
import { Problem } from '../components/primitives/Problem';
import { SafePage } from '../components/primitives/SafePage';
import { Txt } from '../components/primitives/Txt';
import { useAppDispatch, useAppSelector } from '../hooks/useApp';
import { useWindowSize } from '../hooks/useWindowSize';
import { selectSession } from '../state/session/session';
import { confirmPassword, signIn } from '../state/session/signIn';
import { selectWaitingStores, type WaitingStore } from '../state/session/waiting';
import { Banner } from './home/Banner';

const SIGNED_OUT = {
  icon: 'thermostat',
  title: 'Storelog',
  advice: 'Use the details that head office gave you.',
} as const;

const LOCKED = {
  icon: 'lock',
  title: 'Head office is locked',
  advice: 'Enter the password to go on. Store staff can sign in here with the store’s ID and password.',
} as const;

const ENDED = {
  icon: 'lock',
  title: 'You were signed out',
  advice:
    'This admin’s password was changed, or they were removed. Enter the new password, or sign in as someone else.',
} as const;

function waitingText({ id, name, count }: WaitingStore): string {
  return `${counted(count, 'record')} waiting to send for ${name ?? 'a store'}. Sign in with store ID ${id}.`;
}

interface SignInScreenProps {
  /** The admin whose lock this is. Their password unlocks, and any other account takes their place. */
  lockedLogin?: string;
}

export function SignInScreen({ lockedLogin }: SignInScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(selectWaitingStores);
  const { isShort } = useWindowSize();
  const form = useForm({
    resolver: standardSchemaResolver(credentials),
    defaultValues: { login: lockedLogin ?? '', password: '' },
  });
  const unlocking = loginKey(String(useWatch({ control: form.control, name: 'login' }))) === lockedLogin;
  const [problem, setProblem] = useState<string | null>(null);
  const ended = useAppSelector((state) => selectSession(state)?.ended);
  const { icon, title, advice } = lockedLogin ? (ended ? ENDED : LOCKED) : SIGNED_OUT;

  const submit = form.handleSubmit((typed) => {
    setProblem(null);
    const attempt = typed.login === lockedLogin ? confirmPassword(typed.password) : signIn(typed);
    return dispatch(attempt).catch((error: Error) => setProblem(error.message));
  });

  return (
    <SafePage>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow items-center justify-center p-4">
        <View className="w-full max-w-md gap-4">
          <View className="items-center gap-2 pb-2">
            {!isShort && (
              <View className="mb-2 h-20 w-20 items-center justify-center rounded-card bg-action">
                <Icon name={icon} size={48} tone="onaction" />
              </View>
            )}
            <Txt variant={lockedLogin ? 'heading' : 'title'} role="heading">
              {title}
            </Txt>
            <Txt tone="muted" className="text-center">
              {advice}
            </Txt>
          </View>
          {waiting.map((store) => (
            <Banner key={store.id} tone="waiting" icon="cloud-upload" text={waitingText(store)} />
          ))}
          <CardFrame className="gap-4 p-6">
            <FormField
              control={form.control}
              name="login"
              label="Store ID or email"
              autoCapitalize="none"
              inputMode="email"
              selectTextOnFocus={unlocking}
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
              autoFocus={unlocking}
              returnKeyType="go"
              onSubmitEditing={() => submit()}
            />
            <Problem message={problem} />
            <Button label={unlocking ? 'Unlock' : 'Sign in'} busy={form.formState.isSubmitting} onPress={submit} />
          </CardFrame>
        </View>
        {lockedLogin && (
          <View className="absolute right-4 top-4">
            <SignOutButton />
          </View>
        )}
      </ScrollView>
    </SafePage>
  );
}
