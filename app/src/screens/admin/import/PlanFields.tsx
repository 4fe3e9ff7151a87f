import type { ReactElement } from 'react';
import { lacking, matchedByName, type Plan, type PlanChoices } from '@storelog/domain/storeList/plan';
import { counted } from '@storelog/domain/wording';
import { FormField } from '../../../components/forms/FormField';
import { FormSelect } from '../../../components/forms/FormSelect';
import { Checkbox } from '../../../components/primitives/Checkbox';
import { Txt } from '../../../components/primitives/Txt';
import { CopyFromField } from '../stores/CopyFromField';
import { ZONES, type ImportForm } from './useImportForm';

interface PlanFieldsProps {
  control: ImportForm['defaults']['control'];
  plan: Plan;
  choices: PlanChoices;
  onChoose: (choices: PlanChoices) => void;
}

/** Only the questions that this list raises. */
export function PlanFields({ control, plan, choices, onChoose }: PlanFieldsProps): ReactElement {
  const withoutEmail = lacking(plan, 'notifyEmail').length;
  const unused = plan.stores.filter(({ store }) => store?.imported?.password === 'handed_over').length;

  function choice(name: keyof PlanChoices, label: string): ReactElement {
    const toggle = (): void => onChoose({ ...choices, [name]: !choices[name] });
    return (
      <Checkbox label={label} checked={choices[name]} onPress={toggle}>
        <Txt className="shrink">{label}</Txt>
      </Checkbox>
    );
  }

  return (
    <>
      {lacking(plan, 'timeZone').length > 0 && (
        <FormSelect control={control} name="timeZone" label="Default time zone" options={ZONES} search />
      )}
      {withoutEmail > 0 && (
        <FormField
          control={control}
          name="notifyEmail"
          label="Default email"
          hint={`For the ${counted(withoutEmail, 'store')} with none in the list.`}
          inputMode="email"
          autoCapitalize="none"
        />
      )}
      {plan.stores.some(({ step }) => step === 'make') && (
        <CopyFromField control={control} name="copyFrom" label="Copy units, tasks and hours from" />
      )}
      {(choices.withoutNamesakes || plan.stores.some(({ namesake }) => namesake)) &&
        choice('withoutNamesakes', 'Leave out rows that are named like a store that is already here')}
      {(choices.asOtherStores || matchedByName(plan).length > 0) &&
        choice('asOtherStores', 'This is a different list. Make new stores for rows named like ones imported before')}
      {unused > 0 &&
        choice(
          'evenHandedOver',
          `The password file is lost. Replace the passwords of the ${counted(unused, 'store')} that never signed in`,
        )}
    </>
  );
}
