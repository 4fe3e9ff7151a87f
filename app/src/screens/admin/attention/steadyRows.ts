import type { AttentionItem, AttentionPage } from '@storelog/domain/wire/attention';

export interface Row {
  item: AttentionItem;
  /** It has left the list, and only keeps the rows below it where they are. */
  gone: boolean;
}

export interface Rows {
  rows: Row[];
  /** New items that would push a row down. */
  waiting: AttentionItem[];
  /** Newer items have pushed some row past what has been read, so it cannot be brought up to date. */
  needsMore: boolean;
}

type Read = Pick<AttentionPage, 'items' | 'next'>;

export function inOrder({ items }: Read): Rows {
  return { rows: items.map((item) => ({ item, gone: false })), waiting: [], needsMore: false };
}

/** The rows that are missing from what was read, but may be further on. Urgent items come first, then the newest. */
function unreadAmong(shown: Row[], { items, next }: Read, fresh: Map<string, AttentionItem>): Set<Row> {
  if (next === null) return new Set();
  const last = items[items.length - 1];
  const lastFound = shown.map(({ item }) => !item.urgent && fresh.get(item.id)?.urgent === false).lastIndexOf(true);
  const mayFollow = ({ urgent, date }: AttentionItem, index: number): boolean =>
    (urgent || index > lastFound) && (last.urgent || date <= last.date);
  return new Set(shown.filter(({ item, gone }, index) => !gone && !fresh.has(item.id) && mayFollow(item, index)));
}

/** Brings each row up to date where it stands. Only items that belong below them all are added. */
export function inPlace(shown: Row[], read: Read): Rows {
  const { items } = read;
  const fresh = new Map(items.map((item) => [item.id, item]));
  const unread = unreadAmong(shown, read, fresh);
  const kept = shown.map((row) =>
    unread.has(row) ? row : { item: fresh.get(row.item.id) ?? row.item, gone: !fresh.has(row.item.id) },
  );

  const shownIds = new Set(shown.map(({ item }) => item.id));
  const needsMore = unread.size > 0;
  const end = needsMore ? items.length : items.map(({ id }) => shownIds.has(id)).lastIndexOf(true) + 1;
  return {
    rows: [...kept, ...items.slice(end).map((item) => ({ item, gone: false }))],
    waiting: items.slice(0, end).filter(({ id }) => !shownIds.has(id)),
    needsMore,
  };
}

export function haveMoved(before: Row[], after: Row[]): boolean {
  return before.some(({ item }, index) => item.id !== after[index]?.item.id);
}
