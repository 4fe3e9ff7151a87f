import type { DateRange } from '@storelog/domain/dateSpans';
import type { StoreScore } from '@storelog/domain/wire/scoreAnswers';
import { calling, chainTags, officeApi } from './officeApi';

export const { useScoresQuery } = officeApi.injectEndpoints({
  endpoints: (build) => ({
    scores: build.query<StoreScore[], DateRange>({
      queryFn: calling((call, query) => call('GET /admin/summary', { query })),
      providesTags: chainTags,
    }),
  }),
});
