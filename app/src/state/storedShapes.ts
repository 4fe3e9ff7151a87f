import { grant } from '@storelog/domain/wire/auth';
import type { Rule } from '@storelog/domain/wire/fields';
import { logItem } from '@storelog/domain/wire/log';
import { storeSetup } from '@storelog/domain/wire/setupAnswers';
import { flag, text } from '@storelog/domain/wire/values';
import type { PersistMigrate } from 'redux-persist';
import { z } from 'zod/v3';
import type { RootState } from './store';

// What the disk must hold for each part of the state. A field that a released app did not store has to be optional.
// Pages and the queue are checked a row at a time, in `cache/stored.ts` and `queue/storedWrite.ts`.

const STORED: { [Key in keyof RootState]?: Rule<Partial<RootState[Key]>> } = {
  session: z.object({
    current: grant.omit({ timeZone: true }).extend({ login: text, ended: flag }).nullable(),
    storeNames: z.record(text).optional(),
  }),
  setup: z.object({ current: storeSetup.nullable() }),
  olderRuns: z.object({ items: logItem.array() }),
  notices: z.object({ list: z.object({ key: text, storeId: text, text }).array() }),
  names: z.object({ recent: text.array(), lastUsedAt: z.number() }),
  noteDraft: z.object({ purposeId: text, correctiveAction: text.optional(), reason: text.optional() }),
};

/** A part that does not fit starts empty. Kept, it would crash a screen at every start. */
export function keepIfItFits(key: keyof RootState): PersistMigrate {
  return async (stored) => (STORED[key]?.safeParse(stored).error ? undefined : stored);
}
