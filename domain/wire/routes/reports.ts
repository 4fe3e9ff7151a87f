import { dayRecords } from '../answers';
import { rangeQuery } from '../dateRange';
import { storeScore } from '../scoreAnswers';
import type { RouteTable } from './definition';
import { dayQuery, exportQuery, storeRangeQuery } from './inputs';

const csvExport = { access: 'admin', query: exportQuery, file: 'text/csv' } as const;

export const REPORT_ROUTES = {
  'GET /day': {
    summary: "A day's checks, cleaning and visits",
    access: 'signed_in',
    query: dayQuery,
    answer: dayRecords,
  },
  'GET /report': {
    summary: "A store's inspection report for a range of dates, as one HTML file that needs no other",
    access: 'signed_in',
    query: storeRangeQuery,
    file: 'text/html',
  },
  'GET /admin/summary': {
    summary: "Each store's counts for a range of its own dates, in order of name",
    access: 'admin',
    query: rangeQuery,
    answer: storeScore.array(),
  },
  'GET /admin/export/checks.csv': { summary: 'The checks file for a range of dates', ...csvExport },
  'GET /admin/export/cleaning.csv': { summary: 'The cleaning file for a range of dates', ...csvExport },
  'GET /admin/export/visits.csv': { summary: 'The visits file for a range of dates', ...csvExport },
  'GET /admin/export/set-aside.csv': { summary: 'The set-aside file for a range of dates', ...csvExport },
  'GET /admin/export/entries.csv': { summary: 'The entries file for a range of dates', ...csvExport },
} satisfies RouteTable;
