import type { CleaningTask, Unit } from './setup';
import { nameKey } from './spellings';

type Named = Pick<Unit | CleaningTask, 'id' | 'name' | 'archived'>;

/**
 * Whether saving a unit or task would give it the name of another that is in use in its store's list. One that is
 * already in use under that name may keep it, so twins stay editable.
 */
export function isNameTaken(list: Named[], item: Named): boolean {
  const namesakes = list.filter(({ name, archived }) => !archived && nameKey(name) === nameKey(item.name));
  return !item.archived && namesakes.length > 0 && !namesakes.some(({ id }) => id === item.id);
}
