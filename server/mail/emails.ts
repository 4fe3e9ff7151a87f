import type { Context } from '../context';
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
  /** Null if there is nothing left to say, which ends the email. */
  compose(context: Context, email: QueuedEmail): Promise<Message | null>;
  /** Hears why an email did not go, or null once it has, in the transaction that notes it and under its store's lock. */
  follow?(context: Context, transaction: Queries, email: QueuedEmail, failure: string | null): Promise<void>;
}

export function emailId({ kind, about }: EmailKey): string {
  return `${kind}-${encodeURIComponent(about)}`;
}

/** Call it in the transaction that stores the email's cause. A key that was ever queued is not queued again. */
export async function queueEmail(transaction: Queries, email: QueuedEmail, now: number): Promise<void> {
  const { kind, about, storeId } = email;
  await transaction
    .insertInto('emails')
    .values({ id: emailId(email), kind, about, store_id: storeId, queued_at: now, attempts: 0, due_at: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A server that is sending the email breaks off when it finds its lease gone. */
export async function cancelEmail(transaction: Queries, key: EmailKey): Promise<void> {
  await transaction.updateTable('emails').set({ due_at: null, lease: null }).where('id', '=', emailId(key)).execute();
}
