import type { Store } from '@storelog/domain/setup';
import { nameKey } from '@storelog/domain/spellings';
import type { Confirmation } from '../ConfirmDialog';

const NEW_PASSWORD: Confirmation = {
  title: 'Change the password?',
  consequence: 'Every tablet in this store is signed out until staff enter the new password. No entry is lost.',
  action: 'Change password',
};

interface StoreSave {
  name: string;
  /** The names under which this store itself may be in `stores`. */
  ownNames: string[];
  stores: Store[];
  changesPassword: boolean;
}

/** What to ask before a store is saved, as one question. */
export function storeConfirmation({ name, ownNames, stores, changesPassword }: StoreSave): Confirmation | undefined {
  const key = nameKey(name);
  const twin = !ownNames.map(nameKey).includes(key) && stores.find((store) => nameKey(store.name) === key);
  if (!twin) return changesPassword ? NEW_PASSWORD : undefined;
  const shared = `The store with ID ${twin.id} is already called ${twin.name}.`;
  return changesPassword
    ? { ...NEW_PASSWORD, consequence: `${NEW_PASSWORD.consequence} ${shared} The two will share that name.` }
    : { title: 'Use the same name?', consequence: shared, action: 'Use this name' };
}
