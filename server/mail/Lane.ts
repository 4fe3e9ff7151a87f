import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@storelog/domain/time';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import type { Queries, Tables } from '../database/tables';
import { randomId } from '../ids';
import { emailId, type EmailKey, type EmailKind, type QueuedEmail } from './emails';
import { GIVEN_UP, isTooOldToTry, LEASE, waitAfter } from './retries';
import { sendEmail, type MailSettings } from './smtp';
import { noteMailServer } from './status';

const SENDERS = 4;
const RENEWAL = 10 * SECOND;
const NO_MAIL_SERVER = 'No mail server is set up (SMTP_URL).';

type Row = Tables['emails'];
type Leased = QueuedEmail & Pick<Row, 'id' | 'queued_at' | 'attempts' | 'failure'> & { lease: string };

interface Outcome extends Pick<Row, 'due_at' | 'failure'> {
  refused_address?: string | null;
  /** Whether the attempt shows how the mail server is. */
  speaksForServer?: boolean;
}

/**
 * Sends the emails of one kind, oldest first. A sender leases an email and renews the lease while it works, so another
 * server takes the email over only if this one has died.
 */
export class Lane {
  private readonly senders = new Set<Promise<void>>();
  private readonly sending = new Map<string, AbortController>();
  private calls = 0;
  private closing = false;

  constructor(
    private readonly context: Context,
    private readonly mail: MailSettings | undefined,
    private readonly kind: EmailKind,
  ) {}

  async deliver(): Promise<void> {
    this.calls++;
    this.addSender();
    while (this.senders.size > 0) await Promise.all(this.senders);
  }

  abandon(key: EmailKey): void {
    this.sending.get(emailId(key))?.abort();
  }

  async close(graceMs: number): Promise<void> {
    this.closing = true;
    const deadline = setTimeout(() => this.sending.forEach((send) => send.abort()), graceMs);
    await this.deliver();
    clearTimeout(deadline);
  }

  private addSender(): void {
    if (this.closing || this.senders.size >= (this.kind.senders ?? SENDERS)) return;
    const sender: Promise<void> = this.sendAll()
      .catch((err: unknown) => this.context.log.error({ err }, 'The outbox could not be worked'))
      .finally(() => this.senders.delete(sender));
    this.senders.add(sender);
  }

  private async sendAll(): Promise<void> {
    while (!this.closing) {
      const { calls } = this;
      const email = await this.leaseNext();
      if (email) {
        this.addSender();
        await this.sendLeased(email);
        // An email that is not sent waits for nothing, so a backlog of them would hold up every request.
        await nextTurn();
      } else if (calls === this.calls) return;
    }
  }

  private async leaseNext(): Promise<Leased | undefined> {
    const { database, now } = this.context;
    const lease = randomId();
    const oldest = database.queries
      .selectFrom('emails')
      .select('id')
      .where('kind', '=', this.kind.name)
      .where('due_at', '<=', now())
      // If the clock jumps, a lease can run out while its send is still going.
      .$if(this.sending.size > 0, (query) => query.where('id', 'not in', [...this.sending.keys()]))
      .orderBy('due_at')
      .limit(1)
      .$if(database.engine === 'postgres', (query) => query.forUpdate().skipLocked());
    const email = await database.queries
      .updateTable('emails')
      .set({ lease, due_at: now() + LEASE })
      .where('id', '=', oldest)
      .where('due_at', '<=', now())
      .returning(['id', 'kind', 'about', 'store_id as storeId', 'queued_at', 'attempts', 'failure'])
      .executeTakeFirst();
    return email && !this.sending.has(email.id) ? { ...email, lease } : undefined;
  }

  private async sendLeased(email: Leased): Promise<void> {
    const send = new AbortController();
    this.sending.set(email.id, send);
    const renewal = setInterval(() => this.renew(email).catch(() => {}), RENEWAL);
    try {
      const outcome = await this.attempt(email, send.signal);
      await (outcome ? this.recordPatiently(email, outcome) : this.forget(email));
    } finally {
      clearInterval(renewal);
      this.sending.delete(email.id);
    }
  }

  /** The lease is gone if another server has taken the email over or cancelled it. */
  private async renew(email: Leased): Promise<void> {
    const { numUpdatedRows } = await this.context.database.queries
      .updateTable('emails')
      .set({ due_at: this.context.now() + LEASE })
      .where((row) => row.and({ id: email.id, lease: email.lease }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) this.abandon(email);
  }

  private async forget({ id, lease }: Leased): Promise<void> {
    await this.context.database.queries
      .deleteFrom('emails')
      .where((row) => row.and({ id, lease }))
      .execute();
  }

  /** Gives null if the email has nothing left to say. */
  private async attempt(email: Leased, cutOff: AbortSignal): Promise<Outcome | null> {
    const { now, log } = this.context;
    if (isTooOldToTry(email.queued_at, now())) {
      // Where nothing follows its fate it is forgotten, so that trouble which goes on can queue it again.
      return this.kind.follow ? { due_at: null, failure: `${GIVEN_UP} ${email.failure ?? ''}`.trim() } : null;
    }
    // There is no point in trying again before a restart, which brings every email forward.
    if (!this.mail) return { due_at: Number.MAX_SAFE_INTEGER, failure: NO_MAIL_SERVER };

    const message = await this.kind.compose(this.context, email);
    if (!message) return null;
    const failure = await sendEmail(this.mail, email.id, message, cutOff);
    if (!failure) return { due_at: null, failure, speaksForServer: true };
    const { reason, refusedAddress } = failure;
    log.warn({ emailId: email.id, reason }, 'An email was not sent');
    return {
      due_at: now() + waitAfter(email.attempts, this.kind),
      failure: reason,
      refused_address: refusedAddress,
      speaksForServer: refusedAddress === null && !cutOff.aborted,
    };
  }

  /** Waits out a database outage, because forgetting that an email went would send it again. */
  private async recordPatiently(email: Leased, outcome: Outcome): Promise<void> {
    for (;;) {
      try {
        return await this.record(email, outcome);
      } catch (error) {
        if (this.closing) throw error;
        await pause(SECOND);
      }
    }
  }

  private record(email: Leased, { speaksForServer, ...outcome }: Outcome): Promise<void> {
    const { database } = this.context;
    const note = async (transaction: Queries): Promise<void> => {
      const { numUpdatedRows } = await transaction
        .updateTable('emails')
        .set({ refused_address: null, ...outcome, lease: null, attempts: email.attempts + 1 })
        .where('id', '=', email.id)
        // That an email went stays true, whoever has the lease by now.
        .$if(outcome.failure !== null, (query) => query.where('lease', '=', email.lease))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows) await this.kind.follow?.(this.context, transaction, email, outcome.failure);
      if (speaksForServer) await noteMailServer(transaction, outcome.failure);
    };
    return this.kind.follow && email.storeId !== null
      ? withStoresLocked(database, [email.storeId], note)
      : database.queries.transaction().execute(note);
  }
}
