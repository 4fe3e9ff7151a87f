import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { FormPage } from '../../components/forms/FormPage';
import { Button } from '../../components/primitives/Button';
import { Problem } from '../../components/primitives/Problem';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useBackStep } from '../../hooks/useBackStep';
import { ContractorCardStep } from './ContractorCardStep';
import { DetailsStep } from './DetailsStep';
import { SignatureStep } from './SignatureStep';
import { StepHeading } from './StepHeading';
import type { SignInSteps } from './useSignInSteps';
import { SIGN_IN_STEPS } from './visitorDraft';

interface SignInPageProps {
  steps: SignInSteps;
}

export function SignInPage({ steps }: SignInPageProps): ReactElement {
  const { goBack: leave } = useNavigation();
  const { form, step, saving } = steps;
  const guard = useBackGuard(steps.filled, saving);
  const previous = step > 0 && !saving ? steps.previous : null;
  useBackStep(previous);

  const heading = <StepHeading step={step} />;
  const footer = (
    <>
      <Problem message={steps.problem} />
      <View className="w-full flex-row gap-4">
        <Button kind="plain" label="Cancel" disabled={saving} onPress={leave} />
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
      <FormPage key={step} title="Visitor sign-in" onBack={previous ?? leave} footer={footer}>
        {step < 2 && heading}
        {step === 0 && <DetailsStep form={form} onNext={steps.next} />}
        {step === 1 && <ContractorCardStep form={form} onNext={steps.next} />}
        {step === 2 && (
          <SignatureStep
            heading={heading}
            strokes={steps.strokes}
            onStroke={steps.addStroke}
            onClear={steps.clearStrokes}
          />
        )}
      </FormPage>
      <DiscardDialog guard={guard} />
    </>
  );
}
