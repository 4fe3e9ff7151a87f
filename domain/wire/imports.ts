import { z } from 'zod/v3';
import { idRule, line } from './fields';
import { storeFields, storeIdRule } from './setup';
import { flag, text } from './values';

export const IMPORT_LIMITS = { stores: 5000, storesACall: 50, key: 200 } as const;

const runId = idRule.describe('Made up by the caller for one run through a list');

const importRow = storeFields.pick({ name: true, timeZone: true, notifyEmail: true, password: true }).extend({
  key: line('key', IMPORT_LIMITS.key).describe('One store is made for each key, in whichever run'),
  id: storeIdRule.optional(),
  replaces: idRule.optional().describe('If the key has a store: the run whose password this one is to replace'),
});
export type ImportRow = z.output<typeof importRow>;

export const importBody = z.object({
  runId,
  copyFrom: storeIdRule.optional().describe('Its units, tasks, opening hours and closed dates'),
  evenHandedOver: z.boolean().default(false).describe('Also replace passwords that were handed over'),
  stores: importRow
    .array()
    .min(1, 'Give at least one store')
    .max(IMPORT_LIMITS.storesACall, `One call can import at most ${IMPORT_LIMITS.storesACall} stores`),
});
export type ImportBody = z.output<typeof importBody>;

export const importOutcome = z.object({
  key: text,
  outcome: z.enum(['made', 'password_replaced', 'left_alone', 'id_taken']),
});
export type ImportOutcome = z.output<typeof importOutcome>['outcome'];

export const handoverBody = z.object({ runId });

/** A store as an import needs to know it. */
export const knownStore = z.object({
  id: text,
  name: text,
  timeZone: text,
  notifyEmail: text,
  active: flag,
  imported: z
    .object({
      key: text,
      name: text.describe('As its row had it'),
      runId: text.describe('The run that last gave it a password'),
      password: z
        .enum(['not_handed_over', 'handed_over', 'in_use', 'changed'])
        .describe('`in_use` once a tablet has signed in, and `changed` once an admin has set another'),
    })
    .nullable()
    .describe('Null unless an import made it'),
});
export type KnownStore = z.output<typeof knownStore>;
export type PasswordState = NonNullable<KnownStore['imported']>['password'];
