import { needsCard, type VisitorType } from '@storelog/domain/visits';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { Txt } from '../../components/primitives/Txt';
import { FORGETFUL_INPUT } from './forgetfulInput';
import type { DraftForm } from './visitorDraft';

interface ContractorCardStepProps {
  form: DraftForm;
  onNext: () => void;
}

export function ContractorCardStep({ form, onNext }: ContractorCardStepProps): ReactElement {
  const required = needsCard(form.getValues('visitorType') as VisitorType);
  return (
    <View className="gap-4">
      <Txt tone="muted">
        {required
          ? 'Copy the number and the expiry date from your card.'
          : 'This step is optional. If you have no card, tap Continue.'}
      </Txt>
      <FormField
        control={form.control}
        name="cardNumber"
        label="Card number"
        autoCapitalize="characters"
        onSubmitEditing={() => (form.getValues('cardExpiry') ? onNext() : Keyboard.dismiss())}
        {...FORGETFUL_INPUT}
      />
      <Controller
        control={form.control}
        name="cardExpiry"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField label="Card expiry" value={value} onChange={onChange} error={error?.message} />
        )}
      />
    </View>
  );
}
