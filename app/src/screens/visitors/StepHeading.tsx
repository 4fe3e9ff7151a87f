import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components/primitives/Txt';
import { SIGN_IN_STEPS } from './visitorDraft';

interface StepHeadingProps {
  step: number;
}

export function StepHeading({ step }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4" aria-live="polite">
        <Txt variant="row" role="heading">
          {SIGN_IN_STEPS[step].heading}
        </Txt>
        <Txt variant="label" tone="muted">
          Step {step + 1} of {SIGN_IN_STEPS.length}
        </Txt>
      </View>
      <View className="flex-row gap-2" aria-hidden>
        {SIGN_IN_STEPS.map(({ heading }, index) => (
          <View key={heading} className={`h-1 flex-1 rounded-full ${index <= step ? 'bg-action' : 'bg-selected'}`} />
        ))}
      </View>
    </View>
  );
}
