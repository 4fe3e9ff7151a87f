import { SECOND } from '@storelog/domain/time';
import type { MailStatus } from '@storelog/domain/wire/emails';
import { calling, chainTags, officeApi } from './officeApi';

/** The server answers a retry before it has sent anything. */
const TIME_TO_SEND = 2 * SECOND;

export const { useMailStatusQuery, useRetryEmailsMutation } = officeApi.injectEndpoints({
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
  }),
});
