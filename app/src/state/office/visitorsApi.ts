import type { FoundVisit } from '@storelog/domain/wire/visitorSearch';
import { readAgain } from './keepFresh';
import { calling, officeApi } from './officeApi';

export const { useFoundVisitsQuery, useEraseVisitorsMutation } = officeApi.injectEndpoints({
  endpoints: (build) => ({
    /** `asked` counts the searches, so that the same text can be searched for again. */
    foundVisits: build.query<FoundVisit[], { text: string; asked: number }>({
      queryFn: calling((call, { text }) => call('POST /admin/visits/search', { body: { text } })),
      providesTags: (_, fault) => (fault ? ['Failed'] : ['Chain', 'Page']),
    }),
    /** Ends once the list shows it. */
    eraseVisitors: build.mutation<null, string[]>({
      queryFn: (ids, api) =>
        calling(async (call) => {
          await call('POST /admin/visits/erase', { body: { ids } });
          await readAgain(api, () => ['Page']);
          return null;
        })(undefined, api),
    }),
  }),
});
