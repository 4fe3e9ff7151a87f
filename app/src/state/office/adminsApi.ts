import type { Admin, AdminEditBody } from '@storelog/domain/wire/admins';
import { calling, chainTags, officeApi } from './officeApi';

export const { useAdminsQuery, useEditAdminMutation } = officeApi.injectEndpoints({
  endpoints: (build) => ({
    admins: build.query<Admin[], void>({
      queryFn: calling((call) => call('GET /admin/admins', {})),
      providesTags: chainTags,
    }),
    editAdmin: build.mutation<Admin, { email: string; changes: AdminEditBody }>({
      queryFn: calling((call, { email, changes }) =>
        call('PATCH /admin/admins/:email', { params: { email }, body: changes }),
      ),
      invalidatesTags: ['Chain'],
    }),
  }),
});
