import { useNavigation } from '@react-navigation/native';
import type { VisitPublic } from '@storelog/domain/visits';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { SignInConfirmation } from './SignInConfirmation';
import { SignInForm } from './SignInForm';

type Stage = 'form' | VisitPublic | 'leaving';

export function VisitorSignInScreen(): ReactElement | null {
  const navigation = useNavigation();
  const [stage, setStage] = useState<Stage>('form');
  const leave = useCallback((): void => setStage('leaving'), []);

  // The form goes first, and takes its draft and its guard against Back with it.
  useEffect(() => {
    if (stage === 'leaving') navigation.goBack();
  }, [stage, navigation]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'background' && leave());
    return () => watching.remove();
  }, [leave]);

  if (stage === 'leaving') return null;
  if (stage === 'form') return <SignInForm onSaved={setStage} onAbandon={leave} />;
  return <SignInConfirmation visit={stage} onDone={leave} />;
}
