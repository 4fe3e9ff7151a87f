import type { Store } from '@storelog/domain/setup';
import { readLine } from '@storelog/domain/typed';

type Line = string | false | null | undefined;

/** Plain text from paragraphs of lines. A note stays on its line, so that nobody's text can pass for the email's own. */
export function letter(...paragraphs: Line[][]): string {
  return paragraphs
    .map((lines) => lines.flatMap((line) => (line ? readLine(line) : [])).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function storeFooter({ id, timeZone }: Store): string {
  return `Sent by Storelog. Store ID: ${id}. Times are the store’s (${timeZone}).`;
}

export const ADMIN_FOOTER = 'To stop these emails, open My emails at head office.';
