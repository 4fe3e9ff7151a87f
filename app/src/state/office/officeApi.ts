import {
  buildCreateApi,
  coreModule,
  fakeBaseQuery,
  reactHooksModule,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';
import { addDays } from '@storelog/domain/calendar';
import { periodKeysShownOn } from '@storelog/domain/cleaning';
import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import type { StoreSummary, VisitDetail } from '@storelog/domain/wire/answers';
import type { InputOf } from '@storelog/domain/wire/api';
import type { LogItem, Page } from '@storelog/domain/wire/log';
import { createContext } from 'react';
import { createDispatchHook, createSelectorHook, createStoreHook, type ReactReduxContextValue } from 'react-redux';
import type { ApiFault } from '../../services/api';
import type { OfficeCall } from './officeCall';

// Head office's reads and writes. Their answers live in a Redux store of their own, which nothing writes to disk.
// An area with several of its own adds them from its own file, with `officeApi.injectEndpoints`.

type SetupList = 'stores' | 'units' | 'tasks';
export type SetupItem = Store | Unit | CleaningTask;

/** A new store, unit or task. */
export type Creation = { [List in SetupList]: { list: List; body: InputOf<`POST /admin/${List}`>['body'] } }[SetupList];

export type Edit = {
  [List in SetupList]: { list: List; id: string; changes: InputOf<`PATCH /admin/${List}/:id`>['body'] };
}[SetupList];

export interface OfStore {
  storeId: string;
}

interface StoreDay extends OfStore {
  date: string;
}

interface StoreVisit extends OfStore {
  visitId: string;
}

export const OfficeContext = createContext<ReactReduxContextValue | null>(null);

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch: createDispatchHook(OfficeContext),
      useSelector: createSelectorHook(OfficeContext),
      useStore: createStoreHook(OfficeContext),
    },
  }),
);

/** Makes a query function of some calls. The office store's extra argument is the `OfficeCall`. */
export function calling<Arg, Answer>(work: (call: OfficeCall, arg: Arg) => Promise<Answer>) {
  return (arg: Arg, { extra }: { extra: unknown }): Promise<{ data: Answer } | { error: ApiFault }> =>
    work(extra as OfficeCall, arg).then(
      (data) => ({ data }),
      (error: ApiFault) => ({ error }),
    );
}

// A read is tagged with what one stamp stands for: the chain, a store, its set-up or a page. `Failed` gets it retried,
// and `Attention` is for the part of the chain that a review changes.
export interface OfficeDay extends Page {
  /** Read only if the day has an extra reading, which may be the recheck of an overnight run. */
  dayBefore: LogItem[];
}

const TAG_TYPES = ['Chain', 'Attention', 'Store', 'Setup', 'Page', 'Failed'] as const;
export type Tag = TagDescription<(typeof TAG_TYPES)[number]>;

export function storeTag(storeId: string): Tag {
  return { type: 'Store', id: storeId };
}

export function setupTag(storeId: string): Tag {
  return { type: 'Setup', id: storeId };
}

export function pageTag(storeId: string, period: string): Tag {
  return { type: 'Page', id: `${storeId} ${period}` };
}

/** For a read that any change in the chain may alter. */
export function chainTags(_answer: unknown, fault: unknown): Tag[] {
  return [fault ? 'Failed' : 'Chain'];
}

/** For a read that any change in one store may alter. */
export function storeTags(_answer: unknown, fault: unknown, { storeId }: OfStore): Tag[] {
  return [fault ? 'Failed' : storeTag(storeId)];
}

function setupTags(_answer: unknown, fault: unknown, { storeId }: OfStore): Tag[] {
  return [fault ? 'Failed' : setupTag(storeId)];
}

function savedTags(saved: SetupItem | undefined): Tag[] {
  if (!saved) return [];
  return 'storeId' in saved ? [setupTag(saved.storeId)] : [setupTag(saved.id), 'Chain'];
}

export const officeApi = createApi({
  baseQuery: fakeBaseQuery<ApiFault>(),
  tagTypes: TAG_TYPES,
  // Otherwise one slow request, such as an export, would hold up every refresh.
  invalidationBehavior: 'immediately',
  // An answer goes when its screen closes, so an erased visitor cannot come back from the cache.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    stores: build.query<StoreSummary[], void>({
      queryFn: calling((call) => call('GET /admin/stores', {})),
      providesTags: chainTags,
    }),
    store: build.query<Store, OfStore>({
      queryFn: calling((call, query) => call('GET /store', { query })),
      providesTags: setupTags,
    }),
    units: build.query<Unit[], OfStore>({
      queryFn: calling((call, query) => call('GET /units', { query })),
      providesTags: setupTags,
    }),
    tasks: build.query<CleaningTask[], OfStore>({
      queryFn: calling((call, query) => call('GET /tasks', { query })),
      providesTags: setupTags,
    }),
    /** The date's page and its weeks', as one, with the entries that other pages have set aside under that date. */
    day: build.query<OfficeDay, StoreDay>({
      queryFn: calling(async (call, { storeId, date }) => {
        const periods = periodKeysShownOn(date);
        const [listed, ...pages] = await Promise.all([
          call('GET /entries', { query: { storeId, date } }),
          ...periods.map((period) => call('GET /log', { query: { storeId, period } })),
        ]);
        const strays = listed.filter(({ period }) => !periods.includes(period));
        const before = listed.some(({ kind }) => kind === 'extra')
          ? await call('GET /log', { query: { storeId, period: addDays(date, -1) } })
          : undefined;
        return {
          dayBefore: before?.items ?? [],
          items: [...pages.flatMap(({ items }) => items), ...strays],
          visits: pages.flatMap(({ visits }) => visits),
        };
      }),
      providesTags: (_, fault, { storeId, date }) =>
        fault ? ['Failed'] : periodKeysShownOn(date).map((period) => pageTag(storeId, period)),
    }),
    visit: build.query<VisitDetail, StoreVisit>({
      queryFn: calling((call, { visitId: id }) => call('GET /admin/visits/:id', { params: { id } })),
      providesTags: (visit, _, { storeId }) => [visit ? pageTag(storeId, visit.public.localDate) : 'Failed'],
    }),
    create: build.mutation<SetupItem, Creation>({
      queryFn: calling((call, { list, body }) => call(`POST /admin/${list}`, { body })),
      invalidatesTags: savedTags,
    }),
    edit: build.mutation<SetupItem, Edit>({
      queryFn: calling((call, { list, id, changes }) =>
        call(`PATCH /admin/${list}/:id`, { params: { id }, body: changes }),
      ),
      invalidatesTags: savedTags,
    }),
    eraseVisitor: build.mutation<void, StoreVisit>({
      queryFn: calling((call, { visitId: id }) => call('DELETE /admin/visits/:id/personal-data', { params: { id } })),
      invalidatesTags: ['Page'],
    }),
  }),
});

export const {
  useStoresQuery,
  useStoreQuery,
  useUnitsQuery,
  useTasksQuery,
  useDayQuery,
  useVisitQuery,
  useCreateMutation,
  useEditMutation,
  useEraseVisitorMutation,
} = officeApi;
