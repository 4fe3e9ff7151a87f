import { VISITOR_TYPES } from '@storelog/domain/visits';
import { VISITOR_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';

import { Keyboard, View, type TextInputProps } from 'react-native';
import { FormField } from '../../components/forms/FormField';
import { FormSelect } from '../../components/forms/FormSelect';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import { FORGETFUL_INPUT } from './forgetfulInput';
import type { DraftForm, VisitorDraft } from './visitorDraft';

interface DetailsStepProps {
  form: DraftForm;
  onNext: () => void;
}

const TYPE_OPTIONS = VISITOR_TYPES.map((value) => ({ value, label: VISITOR_TYPE_NAMES[value] }));

export function DetailsStep({ form, onNext }: DetailsStepProps): ReactElement {
  const { isTablet } = useWindowSize();
  const pair = isTablet ? 'flex-row gap-4' : 'gap-4';

  function field(name: keyof VisitorDraft, label: string, input: TextInputProps): ReactElement {
    return (
      <View className={isTablet ? 'flex-1' : ''}>
        <FormField control={form.control} name={name} label={label} {...FORGETFUL_INPUT} {...input} />
      </View>
    );
  }

  function leadingTo(name: keyof VisitorDraft): TextInputProps {
    return { submitBehavior: 'submit', blurOnSubmit: false, onSubmitEditing: () => form.setFocus(name) };
  }

  return (
    <View className="gap-4">
      <Txt tone="muted">
        We record visitors for food safety. Your name and company show on this tablet, but only head office sees your
        contact details, card number and signature.
      </Txt>
      <View className={pair}>
        {field('name', 'Name', { autoCapitalize: 'words', ...leadingTo('company') })}
        {field('company', 'Company', { autoCapitalize: 'words', ...leadingTo('phone') })}
      </View>
      <View className={pair}>
        {field('phone', 'Phone', { inputMode: 'tel', ...leadingTo('email') })}
        {field('email', 'Email', {
          inputMode: 'email',
          autoCapitalize: 'none',
          onSubmitEditing: () => (form.getValues('visitorType') ? onNext() : Keyboard.dismiss()),
        })}
      </View>
      <FormSelect control={form.control} name="visitorType" label="Visitor type" options={TYPE_OPTIONS} />
    </View>
  );
}
