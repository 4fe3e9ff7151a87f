import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { ApiFault } from '../../services/api';
import { newId } from '../../services/ids';
import {
  useCreateMutation,
  useEditMutation,
  type Creation,
  type Edit,
  type SetupItem,
} from '../../state/office/officeApi';

interface Saver<Body> {
  /** `touched` names the fields that differ from those the form opened with. */
  save(body: Body, touched: string[]): Promise<SetupItem>;
  /** What earlier Saves sent that the server may be holding, although they did not end in success. */
  maybeSaved: Body[];
}

interface SaveTarget<Body> {
  /** The id of what is being edited. Without one, Save creates. */
  id: string | undefined;
  toCreate(body: Body & { submissionId: string }): Creation;
  toEdit(id: string, changes: Partial<Body>): Edit;
}

/**
 * Saves an open form, however many tries that takes: one thing is made, and it ends as the last Save had it.
 * An edit sends only what was changed, so that it does not undo what another admin has saved meanwhile.
 */
export function useSave<Body extends object>({ id, toCreate, toEdit }: SaveTarget<Body>): Saver<Body> {
  const [create] = useCreateMutation();
  const [edit] = useEditMutation();
  const [submissionId] = useState(newId);
  const [maybeSaved, setMaybeSaved] = useState<Body[]>([]);

  function change(id: string, fields: [string, unknown][]): Promise<SetupItem> {
    return edit(toEdit(id, Object.fromEntries(fields) as Partial<Body>)).unwrap();
  }

  async function send(body: Body, touched: string[]): Promise<SetupItem> {
    const fields = Object.entries(body);
    const retyped = fields.filter(([field, value]) =>
      maybeSaved.some((sent) => !isEqual(sent[field as keyof Body], value)),
    );
    if (id !== undefined) return change(id, [...fields.filter(([field]) => touched.includes(field)), ...retyped]);
    // A repeated `submissionId` gets the first answer, so whatever was retyped since then follows as an edit.
    const made = await create(toCreate({ ...body, submissionId })).unwrap();
    return retyped.length === 0 ? made : change(made.id, retyped);
  }

  function save(body: Body, touched: string[]): Promise<SetupItem> {
    return send(body, touched).catch((fault: ApiFault) => {
      const isUncertain = fault.status === 0 || fault.status >= 500 || maybeSaved.length > 0;
      if (isUncertain) setMaybeSaved([...maybeSaved, body]);
      // The server judges a store's ID and what it copies only if this form has made nothing yet.
      if (fault.field === 'id' || fault.field === 'copyFrom') setMaybeSaved([]);
      throw fault;
    });
  }

  return { save, maybeSaved };
}
