import { GOES_ON } from '@storelog/domain/attention/trouble';
import { urgencyOf } from '@storelog/domain/attention/urgency';
import { MINUTE } from '@storelog/domain/time';
import type { Urgency } from '@storelog/domain/wire/attention';
import { keptIn } from '../attention/Ledger';
import { URGENT_EMAIL } from '../attention/queueAlerts';
import { rowsReaching } from '../attention/unitItems';
import { alertedAdmins } from '../auth/admins';
import type { Queries } from '../database/tables';
import type { EmailKind, Message } from '../mail/emails';
import { ADMIN_FOOTER, letter, storeFooter } from './letter';
import { readRun, type RunNews } from './readRun';
import { readingParagraphs, runText, safeRangeText, timeText } from './runWording';

/** Why it is urgent: for the subject, and in full. */
function reasons(news: RunNews, urgency: Urgency): [short: string, full: string] {
  const { store, unit, readings } = news;
  const [first, last] = [readings[0], readings.at(-1)!].map(({ entry }) => timeText(news, entry.at));
  const named = `${unit.name} at ${store.name}`;
  const range = `Its safe range is ${safeRangeText(news)}.`;
  switch (urgency) {
    case 'out_of_order':
      return [`${unit.name} out of order at ${last}`, `${named} is out of order.`];
    case 'still_unsafe':
      return [`${runText(news)}, unsafe since ${first}`, `${named} has been unsafe since ${first}. ${range}`];
    case 'not_rechecked':
      return [
        `${runText(news)}, not rechecked since ${last}`,
        `${named} was unsafe, and has had no reading since ${last}. ${range}`,
      ];
  }
}

function urgentMessage(to: string, news: RunNews, urgency: Urgency): Message {
  const { store } = news;
  const [short, full] = reasons(news, urgency);
  return {
    to,
    subject: `Urgent at ${store.name}: ${short}`,
    text: letter(
      [full],
      [
        `Contact the store (${store.notifyEmail}). Then review the item under Needs attention.`,
        urgency === 'not_rechecked' && 'If it was reviewed before it turned urgent, it is under Reviewed.',
      ],
      ...readingParagraphs(news),
      [storeFooter(store), ADMIN_FOOTER],
    ),
  };
}

export function urgentReader(about: string): string {
  return about.split('.').slice(2).join('.');
}

/** To each admin, once an unsafe run, if it is still urgent when the email can go. */
export const urgentEmails: EmailKind = {
  name: URGENT_EMAIL,
  longestWait: MINUTE,
  async compose(context, email) {
    const to = urgentReader(email.about);
    if (!(await alertedAdmins(context.database.queries)).includes(to)) return null;
    const news = await readRun(context, email);
    const urgency = news && !news.unit.archived && urgencyOf(news);
    return urgency && urgency.from <= news.now ? urgentMessage(to, news, urgency.why) : null;
  },
};

/** After the clock ran ahead: a run that only that clock made urgent has not had its email. */
export async function forgetFalseUrgency(transaction: Queries, now: number): Promise<void> {
  const early = await transaction
    .selectFrom('emails')
    .select(['id', 'about'])
    .where('kind', '=', URGENT_EMAIL)
    .where('queued_at', '>', now)
    .execute();
  for (const { id, about } of early) {
    const [unitId, runKey] = about.split('.');
    const isFalse = (await rowsReaching(transaction, [unitId], GOES_ON)).some((row) => {
      const { trouble } = keptIn(row);
      return trouble?.kind === 'unsafe' && trouble.urgentRuns.at(-1) === runKey && (trouble.urgency?.from ?? 0) > now;
    });
    if (isFalse) await transaction.deleteFrom('emails').where('id', '=', id).execute();
  }
}
