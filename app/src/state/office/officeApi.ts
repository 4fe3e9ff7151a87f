import { buildCreateApi, coreModule, reactHooksModule, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { periodKeysShownOn } from '@storelog/domain/cleaning';
import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { StoreSummary, VisitDetail } from '@storelog/domain/wire/answers';
import type { Page } from '@storelog/domain/wire/log';
import type { AxiosRequestConfig } from 'axios';
import { createContext } from 'react';
import { createDispatchHook, createSelectorHook, createStoreHook, type ReactReduxContextValue } from 'react-redux';
import type { ApiFault } from '../../services/api';

// Head office's reads and writes. Their answers live in a Redux store of their own, which nothing writes to disk.

/** The office store's extra argument: a call as the signed-in admin. */
export type OfficeCall = (request: AxiosRequestConfig) => Promise<unknown>;

export type SetupListName = 'stores' | 'units' | 'tasks';
export type SetupItem = Store | Unit | CleaningTask;
export type ExportName = 'checks' | 'cleaning' | 'visits' | 'set-aside' | 'entries';

interface StoreDay {
  storeId: string;
  date: string;
}

interface StoreVisit {
  storeId: string;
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

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFault> = (request, { extra }) =>
  (extra as OfficeCall)(request).then(
    (data) => ({ data }),
    (error: ApiFault) => ({ error }),
  );

/** Whatever is read of one store carries that store's tag. `Chain` is for reads that span the stores. */
function storeTag(_answer: unknown, _fault: unknown, of: { storeId: string }): { type: 'Store'; id: string }[] {
  return [{ type: 'Store', id: of.storeId }];
}

function savedTags(saved: SetupItem | undefined): ('Chain' | { type: 'Store'; id: string })[] {
  if (!saved) return [];
  return 'storeId' in saved ? [{ type: 'Store', id: saved.storeId }] : [{ type: 'Store', id: saved.id }, 'Chain'];
}

export const officeApi = createApi({
  baseQuery,
  tagTypes: ['Chain', 'Store'],
  // Otherwise one slow request, such as an export, would hold up every refresh.
  invalidationBehavior: 'immediately',
  // An answer goes when its screen closes, so an erased visitor cannot come back from the cache.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    stores: build.query<StoreSummary[], void>({
      query: () => ({ url: '/admin/stores' }),
      providesTags: ['Chain'],
    }),
    store: build.query<Store, { storeId: string }>({
      query: (params) => ({ url: '/store', params }),
      providesTags: storeTag,
    }),
    units: build.query<Unit[], { storeId: string }>({
      query: (params) => ({ url: '/units', params }),
      providesTags: storeTag,
    }),
    tasks: build.query<CleaningTask[], { storeId: string }>({
      query: (params) => ({ url: '/tasks', params }),
      providesTags: storeTag,
    }),
    /** The date's page and its weeks', as one. */
    day: build.query<Page, StoreDay>({
      async queryFn({ storeId, date }, _api, _options, call) {
        const answers = await Promise.all(
          periodKeysShownOn(date).map((period) => call({ url: '/log', params: { storeId, period } })),
        );
        const error = answers.find((answer) => answer.error)?.error;
        if (error) return { error };
        const pages = answers.map(({ data }) => data as Page);
        return { data: { items: pages.flatMap(({ items }) => items), visits: pages.flatMap(({ visits }) => visits) } };
      },
      providesTags: storeTag,
    }),
    visit: build.query<VisitDetail, StoreVisit>({
      query: ({ visitId }) => ({ url: `/admin/visits/${visitId}` }),
      providesTags: storeTag,
    }),
    create: build.mutation<SetupItem, { list: SetupListName; submissionId: string; body: object }>({
      query: ({ list, submissionId, body }) => ({
        method: 'POST',
        url: `/admin/${list}`,
        data: { ...body, submissionId },
      }),
      invalidatesTags: savedTags,
    }),
    edit: build.mutation<SetupItem, { list: SetupListName; id: string; changes: object }>({
      query: ({ list, id, changes }) => ({ method: 'PATCH', url: `/admin/${list}/${id}`, data: changes }),
      invalidatesTags: savedTags,
    }),
    eraseVisitor: build.mutation<void, StoreVisit>({
      query: ({ visitId }) => ({ method: 'DELETE', url: `/admin/visits/${visitId}/personal-data` }),
      invalidatesTags: storeTag,
    }),
    exportFile: build.mutation<string, { name: ExportName; storeId: string; from: string; to: string }>({
      query: ({ name, ...params }) => ({ url: `/admin/export/${name}.csv`, params, timeout: 2 * MINUTE }),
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
  useExportFileMutation,
} = officeApi;
