import { entriesNotIn, type Story } from '@storelog/domain/entries/story';
import type { LogItem } from '@storelog/domain/wire/log';
import { selectPages } from '../selectors';
import { selectStoreId } from '../session/session';
import type { AppStore } from '../store';
import { receiptsCame } from './cache';

/** Puts back the delivered entries that a kill took from the cache. After a restore they may be the last copies. */
export function recoverDelivered({ dispatch, getState }: AppStore, delivered: Story[]): void {
  const own = delivered.filter(([{ storeId }]) => storeId === selectStoreId(getState()));
  const periods = [...new Set(own.map(([{ period }]) => period))];
  const cached = periods.flatMap((period) => selectPages(getState()).get(period)?.items ?? []);
  const missing = new Set<LogItem>(entriesNotIn(own.flat(), cached));
  const receipts = own.flatMap((story) => (story.some((item) => missing.has(item)) ? { story } : []));
  if (receipts.length > 0) dispatch(receiptsCame(receipts));
}
