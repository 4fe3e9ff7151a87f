import type { Admin, AdminCreateBody, AdminEditBody } from '@storelog/domain/wire/admins';
import type { ChangePage } from '@storelog/domain/wire/changes';
import type { TabletSignIn } from '@storelog/domain/wire/tablets';
import type { ApiFault } from '../../services/api';
import { calling, chainTags, officeApi, storeTag, storeTags, type OfStore } from './officeApi';

/** Another admin got there first, or an earlier try did and its answer was lost. */
function unlessGone(fault: ApiFault): void {
  if (fault.code !== 'not_found') throw fault;
}

export const {
  useAdminsQuery,
  useAddAdminMutation,
  useEditAdminMutation,
  useRemoveAdminMutation,
  useTabletsQuery,
  useSignOutTabletMutation,
  useChangesInfiniteQuery,
} = officeApi.injectEndpoints({
  endpoints: (build) => ({
    admins: build.query<Admin[], void>({
      queryFn: calling((call) => call('GET /admin/admins', {})),
      providesTags: chainTags,
    }),
    addAdmin: build.mutation<Admin, AdminCreateBody>({
      queryFn: calling((call, body) => call('POST /admin/admins', { body })),
      invalidatesTags: ['Chain'],
    }),
    editAdmin: build.mutation<Admin, { email: string; changes: AdminEditBody }>({
      queryFn: calling((call, { email, changes }) =>
        call('PATCH /admin/admins/:email', { params: { email }, body: changes }),
      ),
      invalidatesTags: ['Chain'],
    }),
    removeAdmin: build.mutation<void, { email: string }>({
      queryFn: calling((call, params) => call('DELETE /admin/admins/:email', { params }).catch(unlessGone)),
      invalidatesTags: ['Chain'],
    }),
    tablets: build.query<TabletSignIn[], OfStore>({
      queryFn: calling((call, query) => call('GET /admin/tablets', { query })),
      providesTags: storeTags,
    }),
    signOutTablet: build.mutation<void, OfStore & { id: string }>({
      queryFn: calling((call, { id }) => call('DELETE /admin/tablets/:id', { params: { id } }).catch(unlessGone)),
      invalidatesTags: (_answer, _fault, { storeId }) => [storeTag(storeId)],
    }),
    /** A store's, or else the chain's. */
    changes: build.infiniteQuery<ChangePage, Partial<OfStore>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
      queryFn: calling((call, { queryArg: { storeId }, pageParam }) =>
        call('GET /admin/changes', { query: { storeId, after: pageParam ?? undefined } }),
      ),
      providesTags: (pages, fault, { storeId }) =>
        storeId ? storeTags(pages, fault, { storeId }) : chainTags(pages, fault),
    }),
  }),
});
