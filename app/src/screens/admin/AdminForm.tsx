import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { FormPage } from '../../components/forms/FormPage';
import { Problem } from '../../components/primitives/Problem';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { ApiFault } from '../../services/api';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

interface AdminFormProps<Typed extends FieldValues, Body, Saved> {
  title: string;
  form: UseFormReturn<Typed, unknown, Body>;
  /** `touched` names the fields that differ from those the form opened with. */
  save: (body: Body, touched: string[]) => Promise<Saved>;
  /** What to ask before saving this body, if anything. It can fail as a save does. */
  confirmationFor?: (body: Body, touched: string[]) => Confirmation | undefined | Promise<Confirmation | undefined>;
  /** Where to go once saved, if not back. */
  onSaved?: (saved: Saved) => void;
  /** A choice of how to save. It stands beside Save where there is room, and otherwise ends the form. */
  saveOption?: ReactNode;
  children: ReactNode;
}

/** A full-screen form that keeps what was typed when a save fails, and puts the server's refusal beside its field. */
export function AdminForm<Typed extends FieldValues, Body extends object, Saved>(
  props: AdminFormProps<Typed, Body, Saved>,
): ReactElement {
  const { title, form, save, confirmationFor, onSaved, saveOption, children } = props;
  const { isTablet } = useWindowSize();
  const navigation = useNavigation();
  const { isDirty, dirtyFields, isSubmitting, errors } = useFormState({ control: form.control });
  const guard = useBackGuard(isDirty, isSubmitting);
  const [asking, setAsking] = useState<{ confirmation: Confirmation; body: Body }>();

  function showFault({ field, message }: ApiFault): void {
    const place = field && field in form.getValues() ? (field as Path<Typed>) : 'root';
    form.setError(place, { message }, { shouldFocus: true });
  }

  async function send(body: Body): Promise<void> {
    const saved = await save(body, Object.keys(dirtyFields));
    guard.allowLeaving();
    if (onSaved) onSaved(saved);
    else navigation.goBack();
  }

  async function askOrSend(body: Body): Promise<void> {
    const confirmation = await confirmationFor?.(body, Object.keys(dirtyFields));
    if (confirmation) setAsking({ confirmation, body });
    else await send(body);
  }

  const submit = form.handleSubmit((body) => askOrSend(body).catch(showFault));

  // What is typed or chosen while a save is on its way would not be in it.
  const whileIdle = isSubmitting ? 'none' : 'auto';

  const footer = (
    <View className="gap-2">
      <Problem message={errors.root?.message} />
      <View className="flex-row items-center gap-4" pointerEvents={whileIdle}>
        {isTablet && saveOption}
        <Button label="Save" busy={isSubmitting} onPress={() => void submit()} className="grow" />
      </View>
    </View>
  );

  return (
    <FormPage title={title} onBack={() => navigation.goBack()} footer={footer}>
      <View className="gap-4" pointerEvents={whileIdle}>
        {children}
        {!isTablet && saveOption}
      </View>
      <DiscardDialog guard={guard} />
      {asking && (
        <ConfirmDialog
          {...asking.confirmation}
          onConfirm={() => send(asking.body).catch(showFault)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </FormPage>
  );
}
