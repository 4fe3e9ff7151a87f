import { dayRecords } from '../answers';
import { storeScore } from '../scoreAnswers';
import type { RouteTable } from './definition';
import { dayQuery, exportQuery, rangeQuery } from './inputs';

const csvExport = { access: 'admin', query: exportQuery, file: 'text/csv' } as const;

export const REPORT_ROUTES = {
  'GET /day': {
    summary: "A day's checks, cleaning and visits",
    access: 'signed_in',
    query: dayQuery,
    answer: dayRecords,
  },
  'GET /admin/summary': {
    summary: "Each store's counts for a range of its own dates, in order of name",
    access: 'admin',
    query: rangeQuery,
    answer: storeScore.array(),
  },
  'GET /admin/export/checks.csv': { summary: "A store's checks file for a range of dates", ...csvExport },
  'GET /admin/export/cleaning.csv': { summary: "A store's cleaning file for a range of dates", ...csvExport },
  'GET /admin/export/visits.csv': { summary: "A store's visits file for a range of dates", ...csvExport },
  'GET /admin/export/set-aside.csv': { summary: "A store's set-aside file for a range of dates", ...csvExport },
  'GET /admin/export/entries.csv': { summary: "A store's entries file for a range of dates", ...csvExport },
} satisfies RouteTable;
