import { MINUTE } from '@storelog/domain/time';
import type { InputOf } from '@storelog/domain/wire/api';
import type { ManyAdded, ManyChanged } from '@storelog/domain/wire/many';
import { calling, officeApi, type Tag } from './officeApi';

type ItemList = 'units' | 'tasks';
type List = 'stores' | ItemList;

export type ManyChange = { [Each in List]: { list: Each; body: InputOf<`PATCH /admin/${Each}`>['body'] } }[List];

export type ManyAddition = {
  [Each in ItemList]: { list: Each; body: InputOf<`POST /admin/${Each}/many`>['body'] };
}[ItemList];

/** The largest chain on a small server takes longer than other calls are given. */
const PATIENTLY = { timeout: MINUTE };

/** A change whose answer was lost may have been made too. */
function changedTags(_answer: unknown, _fault: unknown, { body }: ManyChange | ManyAddition): Tag[] {
  return body.preview ? [] : ['Setup', 'Chain'];
}

export const { useChangeManyMutation, useAddToManyMutation } = officeApi.injectEndpoints({
  endpoints: (build) => ({
    changeMany: build.mutation<ManyChanged, ManyChange>({
      queryFn: calling((call, { list, body }) => call(`PATCH /admin/${list}`, { body } as never, PATIENTLY)),
      invalidatesTags: changedTags,
    }),
    addToMany: build.mutation<ManyAdded, ManyAddition>({
      queryFn: calling((call, { list, body }) => call(`POST /admin/${list}/many`, { body }, PATIENTLY)),
      invalidatesTags: changedTags,
    }),
  }),
});
