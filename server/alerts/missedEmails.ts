import { setImmediate as nextTurn } from 'node:timers/promises';
import { isNews, MISSES_SETTLE } from '@storelog/domain/attention/alerts';
import { timesOf } from '@storelog/domain/attention/trouble';
import { dayText, momentText } from '@storelog/domain/dateWording';
import { CHECK_WINDOW } from '@storelog/domain/schedule';
import { storeDateAt, storeInstant, type Store } from '@storelog/domain/setup';
import type { ItemOf } from '@storelog/domain/wire/attention';
import { counted } from '@storelog/domain/wording';
import { keptIn, rowsWithIds } from '../attention/Ledger';
import { itemsWithIds, standingMisses } from '../attention/read';
import type { Context } from '../context';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';
import { queueEmails, type EmailKind, type Message } from '../mail/emails';
import { isInContact } from '../setup/contact';
import { letter, storeFooter } from './letter';

/** The kind of email that tells a store of a date's missed checks. It is about that item's id. */
const MISSED_EMAIL = 'missed';

type Misses = ItemOf<'missed_checks'>;

/** After a sweep: queues an email for each item of missed checks that stood before it, and still stands. */
export async function queueMissedEmails(context: Context): Promise<void> {
  const { queries } = context.database;
  const now = context.now();
  for (const some of chunksOf(await standingMisses(queries, now - MISSES_SETTLE, now), ROWS_AT_A_TIME)) {
    const emails = some.map(({ itemId, storeId }) => ({ kind: MISSED_EMAIL, about: itemId, storeId }));
    await queries.transaction().execute((transaction) => queueEmails(transaction, emails, now));
    await nextTurn();
  }
}

/** After the clock ran ahead: an email that it queued stands only if one of that date's checks really has been missed. */
export async function forgetFalseMisses(transaction: Queries, now: number): Promise<void> {
  const early = await transaction
    .selectFrom('emails')
    .select('about')
    .where('kind', '=', MISSED_EMAIL)
    .where('queued_at', '>', now)
    .execute();
  const itemIds = new Set(early.map(({ about }) => about));
  for (const row of await rowsWithIds(transaction, [...itemIds])) {
    const { trouble } = keptIn(row);
    if (trouble && timesOf(trouble).some((dueAt) => dueAt + CHECK_WINDOW <= now)) itemIds.delete(row.id);
  }
  for (const some of chunksOf([...itemIds], ROWS_AT_A_TIME)) {
    await transaction.deleteFrom('emails').where('kind', '=', MISSED_EMAIL).where('about', 'in', some).execute();
  }
}

function checkTimesOf({ units }: Misses): string[] {
  return [...new Set(units.flatMap(({ checkTimes }) => checkTimes))].sort();
}

/** What the store is to do: for the end of the subject, and in full. */
function nextStep(store: Store, { lastHeardAt }: Misses, now: number): [short: string, full: string] {
  if (lastHeardAt === null) {
    return ['No tablet has signed in', 'No tablet has been heard from. Sign the store’s tablet in to Storelog.'];
  }
  const heard = momentText(store, lastHeardAt, storeDateAt(store, now));
  if (isInContact(lastHeardAt, now)) {
    return [
      'Check the units now',
      `A tablet is online (last heard ${heard}). Check these units now, and log each as an extra reading.`,
    ];
  }
  return [
    `Tablet last heard ${heard}`,
    `No tablet has been heard from since ${heard}. Check that it is on, with Storelog open and Wi-Fi. ` +
      'Readings that were taken on time will then arrive, and replace these misses.',
  ];
}

function missedMessage(store: Store, item: Misses, now: number): Message {
  const [short, full] = nextStep(store, item, now);
  const times = checkTimesOf(item);
  const due = times.length === 1 ? times[0] : `${times[0]} to ${times.at(-1)}`;
  const checks = counted(item.count, 'check');
  return {
    to: store.notifyEmail,
    subject: `Missed at ${store.name}: ${checks} due ${dayText(item.date)}, ${due}. ${short}`,
    text: letter(
      [`${store.name} missed ${checks} on ${dayText(item.date)}.`],
      item.units.map(({ unitName, checkTimes }) => `- ${unitName}: ${checkTimes.join(', ')}`),
      [full],
      ['There will be no other email about that day’s checks.', storeFooter(store)],
    ),
  };
}

/** To the store, once a date. */
export const missedEmails: EmailKind = {
  name: MISSED_EMAIL,
  // An outage queues one for every store, and mail servers limit a sender's connections.
  senders: 2,
  async compose(context, { about, storeId }) {
    const [item] = await itemsWithIds(context, [about]);
    if (item?.kind !== 'missed_checks') return null;
    const { store } = (await context.setups.current(context.database.queries, storeId!))!;
    const now = context.now();
    const lastMissedAt = storeInstant(store, item.date, checkTimesOf(item).at(-1)!) + CHECK_WINDOW;
    return isNews(lastMissedAt, now) ? missedMessage(store, item, now) : null;
  },
};
