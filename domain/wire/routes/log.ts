import { z } from 'zod/v3';
import { setAsideEntry, withStory } from '../answers';
import { checkDateRange, dateRange } from '../dateRange';
import { checkBody, cleaningBody, cleaningIdRule, entryBody, slotIdRule } from '../entries';
import { listedEntry } from '../log';
import { cleaningRecord, tempCheck } from '../recordAnswers';
import { storeIdRule } from '../setup';
import { unitReading } from '../unitReadings';
import type { RouteTable } from './definition';
import { dayQuery, idParams, periodQuery, storeQuery } from './inputs';

const writeQuery = z.object({
  with: z.literal('story').optional().describe("Adds `story` to an entry's answer, or to its refusal"),
});

export const LOG_ROUTES = {
  'GET /entries': {
    summary: 'Every entry of a date, in order of arrival',
    access: 'signed_in',
    query: dayQuery,
    answer: listedEntry.array(),
  },
  'GET /checks': {
    summary: "A day's temperature checks",
    access: 'signed_in',
    query: dayQuery,
    answer: tempCheck.array(),
  },
  'GET /cleaning': {
    summary: "A day's or a week's cleaning records",
    access: 'signed_in',
    query: periodQuery,
    answer: cleaningRecord.array(),
  },
  'GET /units/:id/readings': {
    summary: "A unit's readings in order of time, after corrections, extra and set-aside ones too",
    access: 'signed_in',
    params: idParams,
    query: dateRange
      .merge(storeQuery)
      .extend({ with: z.literal('missed').optional().describe('Adds a row for each missed check') })
      .superRefine(checkDateRange),
    answer: unitReading.array(),
  },
  'GET /admin/set-aside': {
    summary: "A day's entries that could not be the record, each with its reason",
    access: 'admin',
    query: dayQuery.extend({ storeId: storeIdRule }),
    answer: setAsideEntry.array(),
  },
  'POST /entries': {
    summary: 'Add an entry of any kind to the log',
    access: 'store',
    query: writeQuery.extend({
      onlyIf: z.literal('known').optional().describe('If `of` is unknown, gives 404 and keeps nothing'),
    }),
    body: entryBody,
    answer: listedEntry.and(withStory),
  },
  'PUT /checks/:id': {
    summary: 'Log a reading, or mark a slot missed',
    access: 'store',
    params: z.object({ id: slotIdRule }),
    query: writeQuery,
    body: checkBody,
    answer: tempCheck.and(withStory),
  },
  'PUT /cleaning/:id': {
    summary: 'Mark a task done or missed',
    access: 'store',
    params: z.object({ id: cleaningIdRule }),
    query: writeQuery,
    body: cleaningBody,
    answer: cleaningRecord.and(withStory),
  },
} satisfies RouteTable;
