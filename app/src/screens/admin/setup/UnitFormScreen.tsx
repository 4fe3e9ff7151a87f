import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { USUAL_RANGES } from '@storelog/domain/readings';
import { UNIT_TYPES, type UnitType } from '@storelog/domain/setup';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import { FormField } from '../../../components/forms/FormField';
import { FormSelect } from '../../../components/forms/FormSelect';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { AdminForm } from '../AdminForm';
import { unitFormRule, type UnitForm } from '../formRules';
import { ApplyToField } from '../many/ApplyToField';
import { CheckTimesField } from './CheckTimesField';
import { useItemForm } from './useItemForm';

const TYPES = UNIT_TYPES.map((type) => ({ value: type, label: UNIT_TYPE_NAMES[type] }));

/** The decimal keypads have no minus sign. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function UnitFormScreen({ route }: AdminScreenProps<'UnitForm'>): ReactElement {
  const { unit, ...place } = route.params;
  const { page, applyTo } = useItemForm<UnitForm>('unit', place, unit);

  const range = unit ?? USUAL_RANGES.fridge;
  const form = useForm({
    resolver: standardSchemaResolver(unitFormRule),
    defaultValues: {
      name: unit?.name ?? '',
      type: unit?.type ?? 'fridge',
      minC: String(range.minC),
      maxC: String(range.maxC),
      checkTimes: unit?.checkTimes.join(', ') ?? '',
    },
  });
  const { control } = form;
  const usual = USUAL_RANGES[useWatch({ control, name: 'type' }) as UnitType];

  /** The range follows the type until someone has typed a range of their own. */
  function offerUsualRange(type: string): void {
    const limits = ['minC', 'maxC'] as const;
    if (limits.some((limit) => form.getValues(limit) !== String(usual[limit]))) return;
    for (const limit of limits)
      form.setValue(limit, String(USUAL_RANGES[type as UnitType][limit]), { shouldDirty: true });
  }

  return (
    <AdminForm {...page} form={form} saveOption={unit && <ApplyToField control={control} item={unit} {...applyTo} />}>
      <FormField control={control} name="name" label="Name" />
      <CheckTimesField control={control} name="checkTimes" />
      <FormSelect control={control} name="type" label="Type" options={TYPES} onPicked={offerUsualRange} />
      <FormField control={control} name="minC" label="Minimum °C" keyboardType={SIGNED_KEYPAD} />
      <FormField
        control={control}
        name="maxC"
        label="Maximum °C"
        keyboardType={SIGNED_KEYPAD}
        hint={`The usual range for this type is ${rangeText(usual)}.`}
      />
      {unit && (
        <Txt tone="muted">Changes apply from the next check. Earlier checks keep their own times and range.</Txt>
      )}
    </AdminForm>
  );
}
