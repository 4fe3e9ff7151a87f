import type { ImportBody, KnownStore } from '@storelog/domain/wire/imports';
import { calling, chainTags, officeApi } from './officeApi';

export const { useKnownStoresQuery, useImportRowsMutation, useStoresNowMutation, useHandoverMutation } =
  officeApi.injectEndpoints({
    endpoints: (build) => ({
      knownStores: build.query<KnownStore[], void>({
        queryFn: calling((call) => call('GET /admin/import', {})),
        providesTags: chainTags,
      }),
      /** The same read, never from the cache. */
      storesNow: build.mutation<KnownStore[], void>({ queryFn: calling((call) => call('GET /admin/import', {})) }),
      importRows: build.mutation<unknown, ImportBody>({
        queryFn: calling((call, body) => call('POST /admin/import', { body })),
      }),
      handover: build.mutation<void, { runId: string }>({
        queryFn: calling((call, body) => call('POST /admin/import/handover', { body })),
      }),
    }),
  });
