import type { CleaningTask, Unit } from '@storelog/domain/setup';
import { counted, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import { useState } from 'react';
import type { ItemPlace } from '../../../navigation/adminRoutes';
import type { ManyAddition, ManyChange } from '../../../state/office/manyApi';
import type { Creation, Edit } from '../../../state/office/officeApi';
import type { TaskForm, UnitForm } from '../formRules';
import type { ApplyTo } from '../many/ApplyToField';
import { settingsText } from '../many/manyWords';
import type { Proposal } from '../many/proposal';
import { useManyForm, type ManyForm } from '../many/useManyForm';
import { useProposals } from '../many/useProposals';
import { useSave } from '../useSave';

interface ItemForm<Body> {
  /** For the `AdminForm`. */
  page: Partial<Omit<ManyForm<Body>, 'save'>> & {
    title: string;
    save(body: Body, touched: string[]): Promise<unknown>;
  };
  /** For the `ApplyToField`. */
  applyTo: { value: ApplyTo; onChange(value: ApplyTo): void };
}

/** How a unit's or task's form saves: one, the changed fields to all that are like it, or a new one in many stores. */
export function useItemForm<Body extends UnitForm | TaskForm>(
  noun: 'unit' | 'task',
  place: ItemPlace,
  item: Unit | CleaningTask | undefined,
): ItemForm<Body> {
  const list = `${noun}s` as const;
  const [applyTo, setApplyTo] = useState<ApplyTo>('one');
  const { toAdd, toChange } = useProposals();
  const { save } = useSave<Body>({
    id: item?.id,
    toCreate: (body) => ({ list, body: { ...body, ...place } }) as Creation,
    toEdit: (id, changes) => ({ list, id, changes }) as Edit,
  });

  async function proposeForAlike(item: Unit | CleaningTask, body: Body, touched: string[]): Promise<Proposal> {
    if (touched.length === 0) throw new Error('Change a field first. Only the fields that you change are applied.');
    const set = Object.fromEntries(Object.entries(body).filter(([field]) => touched.includes(field)));
    const isByType = applyTo === 'type' && 'type' in item;
    const where = isByType ? { type: item.type } : { name: item.name };
    const each = isByType ? UNIT_TYPE_NAMES[item.type].toLowerCase() : `${noun} named “${item.name}”`;
    const effect = `Every ${each} gets this, and keeps its other settings.\n\n${settingsText(set)}`;
    // Its id too, as it may be archived.
    return toChange({ list, body: { ids: [item.id], where, set } } as ManyChange, effect);
  }

  const many = useManyForm<Body>((body, touched) =>
    item ? proposeForAlike(item, body, touched) : toAdd({ list, body: { ...body, ...place } } as ManyAddition),
  );

  const inStores = 'storeIds' in place ? ` for ${counted(place.storeIds.length, 'store')}` : '';
  return {
    page: {
      title: `${item ? 'Edit' : 'New'} ${noun}${inStores}`,
      ...(inStores || applyTo !== 'one' ? many : { save }),
    },
    applyTo: { value: applyTo, onChange: setApplyTo },
  };
}
