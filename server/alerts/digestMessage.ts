import { itemLineWithoutVisitor, URGENCY_NAMES } from '@storelog/domain/attention/wording';
import { addDays } from '@storelog/domain/calendar';
import { dayText } from '@storelog/domain/dateWording';
import type { Counts } from '@storelog/domain/entries/counts';
import { checksOnTime, cleaningOnTime, shareText } from '@storelog/domain/shares';
import type { Progress } from '@storelog/domain/statuses';
import type { AttentionItem, AttentionPage } from '@storelog/domain/wire/attention';
import { counted } from '@storelog/domain/wording';
import type { Message } from '../mail/emails';
import { ADMIN_FOOTER, letter } from './letter';

function figure(count: number): string {
  return count.toLocaleString('en');
}

function progressText(progress: Progress): string {
  const share = shareText(progress);
  return share ? `${share} (${figure(progress.done)} of ${figure(progress.total)})` : 'none were owed';
}

function totalLines(totals: Counts): string[] {
  return [
    `Checks on time: ${progressText(checksOnTime(totals))}`,
    `Unsafe readings: ${figure(totals.outOfRange)}`,
    `No readings: ${figure(totals.noReading)}`,
    `Cleaning done: ${progressText(cleaningOnTime(totals))}`,
  ];
}

function itemLines(item: AttentionItem, index: number): string[] {
  const urgency = item.kind === 'unsafe' && item.urgency ? ` · URGENT: ${URGENCY_NAMES[item.urgency]}` : '';
  return [`${index + 1}. ${item.storeName}, ${dayText(item.date)}${urgency}`, itemLineWithoutVisitor(item)];
}

export function digestMessage(date: string, totals: Counts, open: AttentionPage): Omit<Message, 'to'> {
  const { items, total, urgent } = open;
  const standing = `${counted(total, 'item')} to review, ${urgent > 0 ? figure(urgent) : 'none'} urgent`;
  const share = shareText(checksOnTime(totals));
  return {
    subject: `Digest for ${dayText(date)}: ${standing}${share ? `. ${share} of checks on time yesterday` : ''}`,
    text: letter(
      [`YESTERDAY, ${dayText(addDays(date, -1))}`, ...totalLines(totals)],
      [`NEEDS ATTENTION: ${standing}`],
      ...items.map(itemLines),
      [total > items.length && `And ${figure(total - items.length)} more.`],
      ['Review them under Needs attention, at head office.'],
      ['Sent by Storelog. Dates and times are each store’s own.', ADMIN_FOOTER],
    ),
  };
}
