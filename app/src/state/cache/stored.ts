import { filing } from '@storelog/domain/wire/log';
import { visitPublic } from '@storelog/domain/wire/visitAnswers';
import { z } from 'zod/v3';
import type { CachedPage } from './cache';

/** What each kind of entry adds is left unchecked, since a newer server may know kinds that this app does not. */
const storedPage = z.object({
  storeId: z.string(),
  fetched: z.boolean(),
  stamp: z.string().nullable(),
  items: filing.extend({ kind: z.string(), deviceId: z.string() }).array(),
  visits: visitPublic.array(),
});

/** Throws if the row is damaged or has another shape. It is then thrown away, and fetched again. */
export function parsePage(row: string): CachedPage {
  const page: unknown = JSON.parse(row);
  storedPage.parse(page);
  return page as CachedPage;
}
