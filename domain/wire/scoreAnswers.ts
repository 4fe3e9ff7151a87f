import { z } from 'zod/v3';
import { flag, text, whole } from './values';

/** A row of `GET /admin/summary`. */
export const storeScore = z.object({
  storeId: text,
  storeName: text,
  active: flag,
  closed: flag.describe('It traded on none of these dates'),
  done: whole.describe('Checks with a value'),
  missed: whole,
  noReading: whole.describe('Checks that were answered with No reading'),
  outOfRange: whole.describe('Unsafe readings after corrections, extra and set-aside ones too'),
  corrected: whole.describe('Readings that were corrected into range'),
  setAside: whole,
  cleaningDone: whole.describe('A weekly task counts under its Sunday, done or missed'),
  cleaningMissed: whole,
});
export type StoreScore = z.output<typeof storeScore>;
