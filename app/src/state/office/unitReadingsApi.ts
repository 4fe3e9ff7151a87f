import type { DateRange } from '@storelog/domain/dateSpans';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { calling, officeApi, storeTags, type OfStore } from './officeApi';

export const { useUnitReadingsQuery } = officeApi.injectEndpoints({
  endpoints: (build) => ({
    unitReadings: build.query<UnitReading[], OfStore & DateRange & { unitId: string }>({
      queryFn: calling((call, { unitId: id, ...query }) =>
        call('GET /units/:id/readings', { params: { id }, query: { ...query, with: 'missed' } }),
      ),
      providesTags: storeTags,
    }),
  }),
});
