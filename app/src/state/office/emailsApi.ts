import { SECOND } from '@storelog/domain/time';
import type { Admin, AdminEditBody } from '@storelog/domain/wire/admins';
import type { MailStatus } from '@storelog/domain/wire/emails';
import { calling, chainTags, officeApi } from './officeApi';

/** The server answers a retry before it has sent anything. */
const TIME_TO_SEND = 2 * SECOND;

export const { useMailStatusQuery, useRetryEmailsMutation, useAdminsQuery, useEditAdminMutation } =
  officeApi.injectEndpoints({
    endpoints: (build) => ({
      mailStatus: build.query<MailStatus, void>({
        queryFn: calling((call) => call('GET /admin/mail', {})),
        providesTags: chainTags,
      }),
      retryEmails: build.mutation<void, void>({
        queryFn: calling(async (call) => {
          await call('POST /visits/retry-emails', {});
          await new Promise((resume) => setTimeout(resume, TIME_TO_SEND));
        }),
        invalidatesTags: ['Chain'],
      }),
      admins: build.query<Admin[], void>({
        queryFn: calling((call) => call('GET /admin/admins', {})),
        providesTags: (_, fault) => (fault ? ['Failed'] : []),
      }),
      editAdmin: build.mutation<Admin, { email: string; changes: AdminEditBody }>({
        queryFn: calling((call, { email, changes }) =>
          call('PATCH /admin/admins/:email', { params: { email }, body: changes }),
        ),
      }),
    }),
  });
