import type { CleaningTask, StoreSetup, Unit } from '@storelog/domain/setup';
import type { Context } from '../context';
import { inSteps } from '../database/steps';
import { Refusal } from '../http/Refusal';
import { Draft } from './Draft';
import { editSetups } from './editSetups';

const STORES_AT_A_TIME = 50;

/** Runs one step of a change to many, so that its refusal says which store, and which unit or task, is at fault. */
export function naming(draft: Draft, item: Unit | CleaningTask | null, step: () => unknown): void {
  const { store } = draft.setup;
  try {
    step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, field } = error.failure.error;
    const place = `${store.name} (${store.id})`;
    throw new Refusal(code, `Nothing was changed. ${item ? `${item.name} at ${place}` : place}: ${message}`, { field });
  }
}

/**
 * Has `edit` change a draft of each store, and gives the drafts. Unless it is a preview, all are saved or none. As the
 * set-ups were read before anything is locked, the transaction has only those to read that have changed since.
 */
export async function editEach(
  context: Context,
  by: string,
  setups: StoreSetup[],
  isPreview: boolean | undefined,
  edit: (draft: Draft) => void,
): Promise<Draft[]> {
  async function editAll(drafts: Draft[]): Promise<Draft[]> {
    for await (const some of inSteps(drafts, STORES_AT_A_TIME)) {
      for (const draft of some) edit(draft);
    }
    return drafts;
  }
  if (isPreview || setups.length === 0) return editAll(setups.map((setup) => new Draft(setup, context.now())));
  const storeIds = setups.map(({ store }) => store.id);
  return editSetups(context, by, storeIds, editAll);
}
