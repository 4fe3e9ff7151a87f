import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { FormPage } from '../../components/forms/FormPage';
import { Problem } from '../../components/primitives/Problem';
import { useBackGuard } from '../../hooks/useBackGuard';
import type { ApiFault } from '../../services/api';
import { ConfirmDialog } from './ConfirmDialog';
import { useAdminCall } from './useAdminCall';

interface Saved {
  id: string;
}

export interface SaveWarning {
  title: string;
  consequence: string;
  action: string;
}

interface AdminFormProps<Typed extends FieldValues, Body> {
  title: string;
  form: UseFormReturn<Typed, unknown, Body>;
  list: 'stores' | 'units' | 'tasks';
  /** The id of what is being edited. Without one, Save creates. */
  editing: string | undefined;
  /** The store that a new unit or task is for. */
  storeId?: string;
  /** What to ask before saving this body, if anything. */
  warningFor?: (body: Body) => SaveWarning | undefined;
  /** Where to go once saved, if not back. */
  onSaved?: (saved: Saved) => void;
  children: ReactNode;
}

/** A full-screen form that keeps what was typed when a save fails, and puts the server's refusal beside its field. */
export function AdminForm<Typed extends FieldValues, Body extends object>(
  props: AdminFormProps<Typed, Body>,
): ReactElement {
  const { title, form, list, editing, storeId, warningFor, onSaved, children } = props;
  const navigation = useNavigation();
  const call = useAdminCall();
  const { isDirty, dirtyFields, isSubmitting, errors } = useFormState({ control: form.control });
  const guard = useBackGuard(isDirty);
  const [asking, setAsking] = useState<{ warning: SaveWarning; body: Body }>();

  /** An edit sends only what was changed, so that it does not undo what another admin has saved meanwhile. */
  function save(body: Body): Promise<Saved> {
    if (editing === undefined) return call({ method: 'POST', url: `/admin/${list}`, data: { ...body, storeId } });
    const changes = Object.entries(body).filter(([field]) => field in dirtyFields);
    return call({ method: 'PATCH', url: `/admin/${list}/${editing}`, data: Object.fromEntries(changes) });
  }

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
      <Problem message={errors.root?.message} />
      <Button label="Save" busy={isSubmitting} onPress={() => void submit()} />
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
