import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { ApiFault } from '../../services/api';
import { newId } from '../../services/ids';
import { useCreateMutation, useEditMutation, type SetupItem, type SetupListName } from '../../state/office/officeApi';

export interface Saver<Body> {
  /** `touched` names the fields that differ from those the form opened with. */
  save(body: Body, touched: string[]): Promise<SetupItem>;
  /** What earlier Saves sent that the server may be holding, although they did not end in success. */
  maybeSaved: Body[];
}

interface SaveTarget {
  list: SetupListName;
  /** The id of what is being edited. Without one, Save creates. */
  id: string | undefined;
  /** The store that a new unit or task is for. */
  storeId?: string;
}

/**
 * Saves an open form, however many tries that takes: one thing is made, and it ends as the last Save had it.
 * An edit sends only what was changed, so that it does not undo what another admin has saved meanwhile.
 */
export function useSave<Body extends object>({ list, id, storeId }: SaveTarget): Saver<Body> {
  const [create] = useCreateMutation();
  const [edit] = useEditMutation();
  const [submissionId] = useState(newId);
  const [maybeSaved, setMaybeSaved] = useState<Body[]>([]);

  async function send(body: Body, touched: string[]): Promise<SetupItem> {
    const fields = Object.entries(body);
    const retyped = fields.filter(([field, value]) =>
      maybeSaved.some((sent) => !isEqual(sent[field as keyof Body], value)),
    );
    if (id !== undefined) {
      const changes = Object.fromEntries([...fields.filter(([field]) => touched.includes(field)), ...retyped]);
      return edit({ list, id, changes }).unwrap();
    }
    // A repeated `submissionId` gets the first answer, so whatever was retyped since then follows as an edit.
    const made = await create({ list, submissionId, body: { ...body, storeId } }).unwrap();
    return retyped.length === 0 ? made : edit({ list, id: made.id, changes: Object.fromEntries(retyped) }).unwrap();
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
