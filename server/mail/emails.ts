import type { Context } from '../context';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';

/** Names one email for good. `about` says which one of its kind, such as a record's id, and shows in the Message-ID. */
export interface EmailKey {
  kind: string;
  about: string;
}

export interface QueuedEmail extends EmailKey {
  /** Null for an email that concerns no one store. */
  storeId: string | null;
}

export interface Message {
  to: string;
  subject: string;
  text: string;
}

/** The outbox stores no message. It asks the email's kind for one at each attempt. */
export interface EmailKind {
  name: string;
  /** How many of this kind a server sends at once. No kind waits behind another. */
  senders?: number;
  /** The longest time between two attempts. */
  longestWait?: number;
  /** Null if there is nothing left to say. The email is then forgotten, so its cause can queue it again if it returns. */
  compose(context: Context, email: QueuedEmail): Promise<Message | null>;
  /** Hears why an email did not go, or null once it has, in the transaction that notes it and under its store's lock. */
  follow?(context: Context, transaction: Queries, email: QueuedEmail, failure: string | null): Promise<void>;
}

export function emailId({ kind, about }: EmailKey): string {
  return `${kind}-${encodeURIComponent(about)}`;
}

/** Call it in the transaction that stores their cause. A key that is waiting, or has been sent, is not queued again. */
export async function queueEmails(transaction: Queries, emails: QueuedEmail[], now: number, dueAt = 0): Promise<void> {
  const rows = emails.map(({ kind, about, storeId }) => {
    return { id: emailId({ kind, about }), kind, about, store_id: storeId, queued_at: now, attempts: 0, due_at: dueAt };
  });
  for (const chunk of chunksOf(rows, ROWS_AT_A_TIME)) {
    await transaction
      .insertInto('emails')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export function queueEmail(transaction: Queries, email: QueuedEmail, now: number): Promise<void> {
  return queueEmails(transaction, [email], now);
}

/** A server that is sending the email breaks off when it finds its lease gone. */
export async function cancelEmail(transaction: Queries, key: EmailKey): Promise<void> {
  await transaction.updateTable('emails').set({ due_at: null, lease: null }).where('id', '=', emailId(key)).execute();
}
