import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { FormPage } from '../../components/FormPage';
import { Problem } from '../../components/Problem';
import { useBackGuard } from '../../hooks/useBackGuard';
import type { ApiFault } from '../../services/api';
import { ConfirmDialog } from './ConfirmDialog';

export interface SaveWarning {
  title: string;
  consequence: string;
  action: string;
}

interface AdminFormProps<Typed extends FieldValues, Body, Saved> {
  title: string;
  form: UseFormReturn<Typed, unknown, Body>;
  save: (body: Body) => Promise<Saved>;
  /** What to ask before saving this body, if anything. */
  warningFor?: (body: Body) => SaveWarning | undefined;
  /** Where to go once saved, if not back. */
  onSaved?: (saved: Saved) => void;
  children: ReactNode;
}

/** A full-screen form that keeps what was typed when a save fails, and puts the server's refusal beside its field. */
export function AdminForm<Typed extends FieldValues, Body, Saved>(
  props: AdminFormProps<Typed, Body, Saved>,
): ReactElement {
  const { title, form, save, warningFor, onSaved, children } = props;
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const guard = useBackGuard(isDirty);
  const [asking, setAsking] = useState<{ warning: SaveWarning; body: Body }>();

  async function send(body: Body): Promise<void> {
    try {
      const saved = await save(body);
      guard.allowLeaving();
      if (onSaved) onSaved(saved);
      else navigation.goBack();
    } catch (error) {
      const { field, message } = error as ApiFault;
      form.setError(field && field in form.getValues() ? (field as Path<Typed>) : 'root', { message });
    }
  }

  const submit = form.handleSubmit(async (body) => {
    const warning = warningFor?.(body);
    if (warning) setAsking({ warning, body });
    else await send(body);
  });

  const footer = (
    <View className="gap-2">
      {errors.root?.message !== undefined && <Problem message={errors.root.message} />}
      <Button kind="main" label="Save" busy={isSubmitting} onPress={() => void submit()} />
    </View>
  );

  return (
    <FormPage title={title} onBack={() => navigation.goBack()} footer={footer}>
      {children}
      <DiscardDialog guard={guard} />
      {asking && (
        <ConfirmDialog {...asking.warning} onConfirm={() => send(asking.body)} onClose={() => setAsking(undefined)} />
      )}
    </FormPage>
  );
}
