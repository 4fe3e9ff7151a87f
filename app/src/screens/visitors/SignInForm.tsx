import { SECOND } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIdle } from '../../hooks/useIdle';
import { AlreadySignedIn } from './AlreadySignedIn';
import { IdleWarning } from './IdleWarning';
import { SignInPage } from './SignInPage';
import { useSignInSteps } from './useSignInSteps';

interface SignInFormProps {
  onSaved: (visit: VisitPublic) => void;
  onAbandon: () => void;
}

const CLOSE_AFTER_MS = 90 * SECOND;
const WARNING_MS = 20 * SECOND;

export function SignInForm({ onSaved, onAbandon }: SignInFormProps): ReactElement {
  const { idleMs, touch } = useIdle(CLOSE_AFTER_MS);
  const steps = useSignInSteps(touch, onSaved);
  const { forgetPrivate, namesake } = steps;
  const remainingMs = CLOSE_AFTER_MS - idleMs;
  const warning = remainingMs <= WARNING_MS;

  useEffect(() => {
    if (remainingMs <= 0) onAbandon();
  }, [remainingMs, onAbandon]);

  // Whoever answers the warning may be the next person.
  useEffect(() => {
    if (warning) forgetPrivate();
  }, [warning, forgetPrivate]);

  const noteTouch = (): boolean => {
    touch();
    return false;
  };

  if (warning) return <IdleWarning remainingMs={remainingMs} onStay={touch} onLeave={onAbandon} />;
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={noteTouch}>
      <SignInPage steps={steps} />
      {namesake && (
        <AlreadySignedIn
          visit={namesake}
          onGoOn={steps.passNamesake}
          onClose={steps.closeNamesake}
          onLeave={onAbandon}
        />
      )}
    </View>
  );
}
