import { z } from 'zod/v3';
import { idRule } from './fields';
import {
  requireOrderedRange,
  requireWeekday,
  storeChanges,
  storeIdRule,
  taskEditBody,
  taskFields,
  unitEditBody,
  unitFields,
} from './setup';
import { text, whole } from './values';

// Changes to many stores, units or tasks at once. An unknown field is refused here: a misspelt `preview`, or one field
// of `set` passed over, would leave the whole chain other than the caller thinks.

const preview = z.boolean().optional().describe('Changes nothing, and gives the counts or the refusal');

const NOT_REPLACED = 'Each store keeps its own closed dates. Use addClosedDates or removeClosedDates';

export const manyStoresBody = z
  .object({
    ids: storeIdRule.array(),
    set: storeChanges
      .extend({ closedDates: z.never({ message: NOT_REPLACED }).optional().describe(NOT_REPLACED) })
      .strict(),
    preview,
  })
  .strict();
export type ManyStoresBody = z.output<typeof manyStoresBody>;

const WHERE = 'Also every one in use, in any store, that has this. A name ignores case';

function requireSome(given: object, fields: string[], context: z.RefinementCtx): void {
  if (fields.some((field) => field in given)) return;
  context.addIssue({ code: 'custom', path: [fields[0]], message: `Give ${fields.join(' or ')}` });
}

export const manyUnitsBody = z
  .object({
    ids: idRule.array().optional(),
    where: unitFields
      .pick({ name: true, type: true })
      .partial()
      .strict()
      .superRefine((where, context) => requireSome(where, ['name', 'type'], context))
      .optional()
      .describe(WHERE),
    set: unitEditBody.strict(),
    preview,
  })
  .strict()
  .superRefine((body, context) => requireSome(body, ['ids', 'where'], context));
export type ManyUnitsBody = z.output<typeof manyUnitsBody>;

export const manyTasksBody = z
  .object({
    ids: idRule.array().optional(),
    where: taskFields.pick({ name: true }).strict().optional().describe(WHERE),
    set: taskEditBody.strict(),
    preview,
  })
  .strict()
  .superRefine((body, context) => requireSome(body, ['ids', 'where'], context));
export type ManyTasksBody = z.output<typeof manyTasksBody>;

export const manyChanged = z.object({
  changed: whole.describe('Those that were not like that already'),
  unchanged: whole.optional().describe('In a preview: the rest'),
  stores: whole.optional().describe('In a preview: how many stores have one that changes'),
});
export type ManyChanged = z.output<typeof manyChanged>;

const inStores = { storeIds: storeIdRule.array(), preview };

export const unitForManyBody = unitFields.extend(inStores).strict().superRefine(requireOrderedRange);
export const taskForManyBody = taskFields.extend(inStores).strict().transform(requireWeekday);
export type UnitForManyBody = z.output<typeof unitForManyBody>;
export type TaskForManyBody = z.output<typeof taskForManyBody>;

export const manyAdded = z.object({
  changed: whole.describe('The stores that get one'),
  skipped: text.array().describe('The IDs of those that have one of that name in use, which is left as it is'),
});
export type ManyAdded = z.output<typeof manyAdded>;
