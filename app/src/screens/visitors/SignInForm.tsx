import { useNavigation } from '@react-navigation/native';
import { SECOND } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import { counted } from '@storelog/domain/wording';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { FormPage } from '../../components/forms/FormPage';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useIdle } from '../../hooks/useIdle';
import { ContractorCardStep } from './ContractorCardStep';
import { DetailsStep } from './DetailsStep';
import { SignatureStep } from './SignatureStep';
import { StepHeading } from './StepHeading';
import { SIGN_IN_STEPS, useSignInSteps } from './useSignInSteps';

interface SignInFormProps {
  onSaved: (visit: VisitPublic) => void;
  onAbandon: () => void;
}

const WIPE_AFTER_MS = 90 * SECOND;
const WARNING_MS = 20 * SECOND;

export function SignInForm({ onSaved, onAbandon }: SignInFormProps): ReactElement {
  const navigation = useNavigation();
  const { idleMs, touch } = useIdle(WIPE_AFTER_MS);
  const steps = useSignInSteps(touch, onSaved);
  const { form, step, saving } = steps;
  const guard = useBackGuard(form.formState.isDirty);
  const remainingMs = WIPE_AFTER_MS - idleMs;

  useEffect(() => {
    if (remainingMs <= 0) onAbandon();
  }, [remainingMs, onAbandon]);

  // The device's Back goes back one step, and asks about leaving only on the first.
  useEffect(() => {
    if (!guard.asking || step === 0) return;
    guard.stay();
    steps.previous();
  });

  const noteTouch = (): boolean => {
    touch();
    return false;
  };

  const footer = (
    <>
      <Problem message={steps.problem} />
      <View className="w-full flex-row gap-4">
        <Button kind="plain" label="Cancel" disabled={saving} onPress={onAbandon} />
        {step < SIGN_IN_STEPS.length - 1 ? (
          <Button label="Continue" className="flex-1" onPress={steps.next} />
        ) : (
          <Button label="Submit" className="flex-1" busy={saving} onPress={steps.submit} />
        )}
      </View>
    </>
  );

  return (
    <>
      <View className="flex-1" onStartShouldSetResponderCapture={noteTouch}>
        <FormPage
          key={step}
          title="Visitor sign-in"
          onBack={step > 0 ? steps.previous : navigation.goBack}
          footer={footer}
        >
          <StepHeading step={step} />
          {step === 0 && <DetailsStep form={form} onNext={steps.next} />}
          {step === 1 && <ContractorCardStep form={form} onNext={steps.next} />}
          {step === 2 && (
            <SignatureStep strokes={steps.strokes} onStroke={steps.addStroke} onClear={steps.clearStrokes} />
          )}
        </FormPage>
      </View>
      {step === 0 && <DiscardDialog guard={guard} />}
      <Dialog visible={remainingMs <= WARNING_MS} title="Are you still there?" onClose={touch}>
        <Txt tone="muted">
          To keep your details private, this form will be cleared in{' '}
          {counted(Math.ceil(remainingMs / SECOND), 'second')}.
        </Txt>
        <Button label="I am still here" onPress={touch} />
      </Dialog>
    </>
  );
}
