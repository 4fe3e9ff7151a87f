import type { AttentionItem, AttentionPage } from '@storelog/domain/wire/attention';
import { LONGEST_PAGE, MOST_REVIEWED_AT_ONCE, type AttentionQuery } from '@storelog/domain/wire/routes/attention';
import { readAgain } from './keepFresh';
import { calling, officeApi, storeTag, type OfStore, type Tag } from './officeApi';
import type { OfficeCall } from './officeCall';

export type AttentionFilter = Omit<AttentionQuery, 'after' | 'limit'>;

/** An item as it was when the admin chose it. It holds nothing to read, so it may outlast the lock. */
export type Choice = Pick<AttentionItem, 'id' | 'mark' | 'kind' | 'urgent'>;

export function choiceOf({ id, mark, kind, urgent }: AttentionItem): Choice {
  return { id, mark, kind, urgent };
}

/** Reads page after page, as one, until it has `depth` items or there are no more. */
async function readItems(call: OfficeCall, query: AttentionQuery, depth = Infinity): Promise<AttentionPage> {
  // An item whose urgency changes meanwhile can be on two pages.
  const items = new Map<string, AttentionItem>();
  for (let after = query.after; ;) {
    const limit = Math.min(depth - items.size, LONGEST_PAGE);
    const page = await call('GET /admin/attention', { query: { ...query, after, limit } });
    for (const item of page.items) items.set(item.id, item);
    if (page.next === null || items.size >= depth) return { ...page, items: [...items.values()] };
    after = page.next;
  }
}

/** Reviewing an item again changes nothing, so after a failure part of the way, all of them can be sent again. */
async function sendReview(call: OfficeCall, choices: Choice[], note: string | null): Promise<void> {
  for (let first = 0; first < choices.length; first += MOST_REVIEWED_AT_ONCE) {
    const batch = choices.slice(first, first + MOST_REVIEWED_AT_ONCE);
    const seen = Object.fromEntries(batch.map(({ id, mark }) => [id, mark]));
    await call('POST /admin/reviews', { body: { ids: batch.map(({ id }) => id), seen, note } });
  }
}

function attentionTags(_answer: unknown, fault: unknown): Tag[] {
  return [fault ? 'Failed' : 'Attention'];
}

const MOST_URGENT_SHOWN = 3;

/** The first few urgent items, reviewed or not. `total` counts the open ones, of any kind. */
export interface ChainTroubles extends AttentionPage {
  /** How many of the urgent have been reviewed. */
  reviewed: number;
}

export const { useAttentionQuery, useUrgentQuery, useDayAttentionQuery, useChooseRestMutation, useReviewMutation } =
  officeApi.injectEndpoints({
    endpoints: (build) => ({
      /** The first `depth` items. */
      attention: build.query<AttentionPage, { filter: AttentionFilter; depth: number }>({
        queryFn: calling((call, { filter, depth }) => readItems(call, filter, depth)),
        providesTags: attentionTags,
      }),
      urgent: build.query<ChainTroubles, void>({
        queryFn: calling(async (call) => {
          const [open, urgent] = await Promise.all([
            readItems(call, {}, 1),
            readItems(call, { state: 'urgent' }, MOST_URGENT_SHOWN),
          ]);
          return { ...urgent, total: open.total, reviewed: Math.max(0, urgent.urgent - open.urgent) };
        }),
        providesTags: attentionTags,
      }),
      /** A store's items of one date, open or reviewed. */
      dayAttention: build.query<AttentionPage, OfStore & { date: string }>({
        queryFn: calling((call, { storeId, date }) => readItems(call, { storeId, from: date, to: date, state: 'all' })),
        providesTags: (_, fault, { storeId }) => (fault ? ['Failed'] : ['Attention', storeTag(storeId)]),
      }),
      /** Every item from `after` on. */
      chooseRest: build.mutation<Choice[], AttentionQuery>({
        queryFn: calling(async (call, query) => (await readItems(call, query)).items.map(choiceOf)),
      }),
      /** Ends once the lists show it. */
      review: build.mutation<null, { choices: Choice[]; note: string | null }>({
        queryFn: ({ choices, note }, api) =>
          calling(async (call) => {
            await sendReview(call, choices, note);
            await readAgain(api, () => ['Attention']);
            return null;
          })(undefined, api),
      }),
    }),
  });
