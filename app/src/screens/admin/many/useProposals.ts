import { counted } from '@storelog/domain/wording';
import { useAddToManyMutation, useChangeManyMutation } from '../../../state/office/manyApi';
import type { ManyAddition, ManyChange } from '../../../state/office/manyApi';
import { useStoresQuery } from '../../../state/office/officeApi';
import { useServerNow } from '../useServerNow';
import { storeNames } from './manyWords';
import { alreadySo, nothingToDo, sayIfUnknown, type Proposal } from './proposal';
import { taskStartText } from './taskStart';

const NOUNS = { stores: 'store', units: 'unit', tasks: 'task' };

const VERBS = { Change: 'Changed', Open: 'Opened', Close: 'Closed' };

interface Proposals {
  /** `effect` says what the change does, in whole sentences. */
  toChange(change: ManyChange, effect: string, verb?: keyof typeof VERBS): Promise<Proposal>;
  toAdd(addition: ManyAddition): Promise<Proposal>;
}

function asPreview<Request extends ManyChange | ManyAddition>(request: Request): Request {
  return { ...request, body: { ...request.body, preview: true } };
}

/** Each asks the server for a preview, so the admin sees the true count, or the refusal, before anything changes. */
export function useProposals(): Proposals {
  const [changeMany] = useChangeManyMutation();
  const [addToMany] = useAddToManyMutation();
  const { data: allStores = [] } = useStoresQuery();
  const now = useServerNow();

  function startOf({ list, body }: ManyAddition, skipped: string[]): string {
    if (list === 'units') return 'It falls due from its next check time.';
    const ids = new Set(body.storeIds.filter((id) => !skipped.includes(id)));
    const stores = allStores.filter(({ id }) => ids.has(id));
    return taskStartText(body.frequency, stores, now);
  }

  return {
    async toChange(change, effect, verb = 'Change') {
      const noun = NOUNS[change.list];
      const { changed, unchanged = 0, stores = 0 } = await changeMany(asPreview(change)).unwrap();
      if (changed === 0) return nothingToDo(alreadySo(unchanged, noun));
      const action = `${verb} ${counted(changed, noun)}`;
      return {
        confirmation: {
          title: noun === 'store' ? `${action}?` : `${action} in ${counted(stores, 'store')}?`,
          consequence: unchanged > 0 ? `${effect}\n\n${alreadySo(unchanged, `other ${noun}`)}` : effect,
          action,
        },
        async carryOut() {
          const done = await changeMany(change).unwrap().catch(sayIfUnknown);
          return `${VERBS[verb]} ${counted(done.changed, noun)}`;
        },
      };
    },

    async toAdd(addition) {
      const { list, body } = addition;
      const { changed, skipped } = await addToMany(asPreview(addition)).unwrap();
      const one = `a ${NOUNS[list]} named “${body.name}”`;
      if (changed === 0) return nothingToDo(`Every chosen store has ${one}.`);
      const start = startOf(addition, skipped);
      const passedOver = `Left as they are, since they have ${one}: ${storeNames(skipped, allStores)}.`;
      return {
        confirmation: {
          title: `Add “${body.name}” to ${counted(changed, 'store')}?`,
          consequence: skipped.length > 0 ? `${start}\n\n${passedOver}` : start,
          action: `Add to ${counted(changed, 'store')}`,
        },
        async carryOut() {
          const done = await addToMany(addition).unwrap().catch(sayIfUnknown);
          return `Added “${body.name}” to ${counted(done.changed, 'store')}`;
        },
      };
    },
  };
}
