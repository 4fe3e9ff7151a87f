import { itemLineWithoutVisitor, URGENCY_NAMES } from '@storelog/domain/attention/wording';
import { addDays } from '@storelog/domain/calendar';
import { dayText } from '@storelog/domain/dateWording';
import type { Counts } from '@storelog/domain/entries/counts';
import { checksOnTime, cleaningOnTime, shareText } from '@storelog/domain/shares';
import type { Progress } from '@storelog/domain/statuses';
import type { AttentionItem, AttentionPage } from '@storelog/domain/wire/attention';
import { counted, countText } from '@storelog/domain/wording';
import type { Message } from '../mail/emails';
import { ADMIN_FOOTER, letter } from './letter';

function progressText(progress: Progress): string {
  const share = shareText(progress);
  return share ? `${share} (${countText(progress.done)} of ${countText(progress.total)})` : 'none were owed';
}

function totalLines(totals: Counts): string[] {
  return [
    `Checks on time: ${progressText(checksOnTime(totals))}`,
    `Unsafe readings: ${countText(totals.outOfRange)}`,
    `No readings: ${countText(totals.noReading)}`,
    `Cleaning done: ${progressText(cleaningOnTime(totals))}`,
  ];
}

function itemLines(item: AttentionItem, index: number): string[] {
  const urgency = item.kind === 'unsafe' && item.urgency ? ` · URGENT: ${URGENCY_NAMES[item.urgency]}` : '';
  return [`${index + 1}. ${item.storeName}, ${dayText(item.date)}${urgency}`, itemLineWithoutVisitor(item)];
}

export function digestMessage(date: string, totals: Counts, open: AttentionPage): Omit<Message, 'to'> {
  const { items, total, urgent } = open;
  const standing = `${counted(total, 'item')} to review, ${urgent > 0 ? countText(urgent) : 'none'} urgent`;
  const share = shareText(checksOnTime(totals));
  return {
    subject: `Digest for ${dayText(date)}: ${standing}${share ? `. ${share} of checks on time yesterday` : ''}`,
    text: letter(
      [`YESTERDAY, ${dayText(addDays(date, -1))}`, ...totalLines(totals)],
      [`NEEDS ATTENTION: ${standing}`],
      ...items.map(itemLines),
      [total > items.length && `And ${countText(total - items.length)} more.`],
      ['Review them under Needs attention, at head office.'],
      ['Sent by Storelog. Dates and times are each store’s own.', ADMIN_FOOTER],
    ),
  };
}
