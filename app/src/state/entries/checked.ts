import type { StoreSetup } from '@storelog/domain/setup';
import type { Rule } from '@storelog/domain/wire/fields';
import { selectSetup } from '../selectors';
import type { RootState } from '../store';

/** Input that the server would call malformed is refused now, while the person is there to mend it. */
export function checked<Value>(rule: Rule<Value>, input: unknown): Value {
  const result = rule.safeParse(input);
  if (!result.success) throw new Error(result.error.issues[0].message);
  return result.data;
}

export function loadedSetup(state: RootState): StoreSetup {
  const setup = selectSetup(state);
  if (!setup) throw new Error('Not saved: this tablet has not loaded its store yet. Check the Wi-Fi and try again.');
  return setup;
}
