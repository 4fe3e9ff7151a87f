import { lastCallOf } from '@storelog/domain/chime';
import { momentText } from '@storelog/domain/dateWording';
import { storeTimeAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { counted } from '@storelog/domain/wording';
import type { UnloggedNow } from '../../hooks/useUnlogged';
import { openingText, STORE_CLOSED } from '../temperatures/closedWords';

interface DueWords {
  level: 'none' | 'due' | 'pressing';
  title: string;
  detail: string;
}

export function dueWords({ store, now, today, closed, checks, rechecks, nextAt }: UnloggedNow): DueWords {
  const recheckCount = counted(rechecks.length, 'recheck');
  const first = checks.at(0);
  if (first) {
    const closing = now >= lastCallOf(first);
    const time = closing
      ? `Closes in ${Math.ceil((first.windowEndsAt - now) / MINUTE)} min`
      : `Until ${storeTimeAt(store, first.windowEndsAt)}`;
    const title = `${counted(checks.length, 'check')}${rechecks.length > 0 ? `, ${recheckCount}` : ''} due`;
    return { level: closing || rechecks.length > 0 ? 'pressing' : 'due', title, detail: time };
  }
  if (rechecks.length > 0) {
    return {
      level: 'pressing',
      title: `${recheckCount} due`,
      detail: rechecks.map(({ unit }) => unit.name).join(', '),
    };
  }
  if (closed) return { level: 'none', title: STORE_CLOSED, detail: openingText(closed, today) };
  return {
    level: 'none',
    title: 'No checks due',
    detail: nextAt ? `Next: ${momentText(store, nextAt, today)}` : 'None coming up',
  };
}
