import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { DAY, MINUTE, SECOND } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import type { Context } from '../context';
import type { Tables } from '../database/tables';
import { randomId } from '../ids';
import { sendEmail, visitEmail, type MailSettings } from './email';
import { visitDetail } from './read';
import { amendVisit } from './write';

const SENDERS = 4;
const LEASE = MINUTE;
const RENEWAL = 10 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;
const RETRY_DAYS = 7;
const NO_MAIL_SERVER = 'No mail server is set up (SMTP_URL).';

type Leased = Pick<Tables['outbox'], 'visit_id' | 'store_id' | 'attempts'> & { lease: string };

/**
 * Sends the emails that visits have left in the database. A sender leases an email and renews the lease while it
 * works, so another server takes the email over only if this one has died.
 */
export class Outbox {
  private readonly senders = new Set<Promise<void>>();
  private readonly sending = new Map<string, AbortController>();
  private calls = 0;
  private closing = false;

  constructor(
    private readonly context: Context,
    private readonly mail: MailSettings | undefined,
  ) {}

  /** Sends whatever is due, and resolves when there is no more. It never rejects. */
  async deliver(): Promise<void> {
    this.calls++;
    this.addSender();
    while (this.senders.size > 0) await Promise.all(this.senders);
  }

  /** Makes failed emails due now, for one store or for all. */
  async bringForward(storeId?: string): Promise<void> {
    await this.context.database.queries.transaction().execute((transaction) =>
      transaction
        .updateTable('outbox')
        .set({ due_at: 0 })
        .where('lease', 'is', null)
        .$if(storeId !== undefined, (query) => query.where('store_id', '=', storeId!))
        .execute(),
    );
  }

  /** Breaks off a send that is under way. */
  abandon(visitId: string): void {
    this.sending.get(visitId)?.abort();
  }

  /** Gives sends that are under way a moment to finish. The rest are left for the next start. */
  async close(graceMs: number): Promise<void> {
    this.closing = true;
    const deadline = setTimeout(() => this.sending.forEach((send) => send.abort()), graceMs);
    await this.deliver();
    clearTimeout(deadline);
  }

  private addSender(): void {
    if (this.closing || this.senders.size >= SENDERS) return;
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
      .selectFrom('outbox')
      .select('visit_id')
      .where('due_at', '<=', now())
      // If the clock jumps, a lease can run out while its send is still going.
      .$if(this.sending.size > 0, (query) => query.where('visit_id', 'not in', [...this.sending.keys()]))
      .orderBy('due_at')
      .limit(1)
      .$if(database.engine === 'postgres', (query) => query.forUpdate().skipLocked());
    const email = await database.queries
      .updateTable('outbox')
      .set({ lease, due_at: now() + LEASE })
      .where('visit_id', '=', oldest)
      .where('due_at', '<=', now())
      .returning(['visit_id', 'store_id', 'attempts'])
      .executeTakeFirst();
    return email && !this.sending.has(email.visit_id) ? { ...email, lease } : undefined;
  }

  private async sendLeased(email: Leased): Promise<void> {
    const send = new AbortController();
    this.sending.set(email.visit_id, send);
    const renewal = setInterval(() => this.renew(email).catch(() => {}), RENEWAL);
    try {
      const detail = await visitDetail(this.context.database.queries, email.visit_id);
      const { receivedAt, emailError } = detail.public;
      if (this.context.now() - receivedAt! < RETRY_DAYS * DAY) {
        await this.recordOutcome(email, await this.attempt(detail, send.signal));
      } else {
        const reason = `Given up after ${RETRY_DAYS} days. ${emailError ?? ''}`.trim();
        await this.finish(email, { emailStatus: 'failed', emailError: reason });
      }
    } finally {
      clearInterval(renewal);
      this.sending.delete(email.visit_id);
    }
  }

  /** The lease is gone if another server has taken the email over or erased its visitor. */
  private async renew({ visit_id, lease }: Leased): Promise<void> {
    const { numUpdatedRows } = await this.context.database.queries
      .updateTable('outbox')
      .set({ due_at: this.context.now() + LEASE })
      .where((row) => row.and({ visit_id, lease }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) this.abandon(visit_id);
  }

  /** Gives null if the email went, and otherwise why not. */
  private async attempt(detail: VisitDetail, cutOff: AbortSignal): Promise<string | null> {
    if (!this.mail) return NO_MAIL_SERVER;
    const { database, setups, log } = this.context;
    const setup = await setups.current(database.queries, detail.public.storeId);
    if (!setup || !detail.private) return 'The visitor has been erased.';
    const failure = await sendEmail(this.mail, visitEmail(setup.store, detail.public, detail.private), cutOff);
    if (failure) log.warn({ visitId: detail.public.id, reason: failure }, 'An email was not sent');
    return failure;
  }

  /** Waits out a database outage, because forgetting that an email went would send it again. */
  private async recordOutcome(email: Leased, failure: string | null): Promise<void> {
    for (;;) {
      try {
        if (failure !== null) return await this.markFailed(email, failure);
        return await this.finish(email, { emailStatus: 'sent', emailError: null });
      } catch (error) {
        if (this.closing) throw error;
        await pause(SECOND);
      }
    }
  }

  /** Takes the email out of the outbox for good. */
  private async finish(
    { visit_id, store_id }: Leased,
    outcome: Pick<VisitPublic, 'emailStatus' | 'emailError'>,
  ): Promise<void> {
    await amendVisit(this.context, { id: visit_id, storeId: store_id }, async (visit, transaction) => {
      await transaction.deleteFrom('outbox').where('visit_id', '=', visit_id).execute();
      return { ...visit, ...outcome };
    });
  }

  private async markFailed({ visit_id, store_id, attempts, lease }: Leased, emailError: string): Promise<void> {
    // With no mail server there is no point in trying again before a restart, which brings every email forward.
    const due = this.mail
      ? this.context.now() + Math.min(LONGEST_WAIT, MINUTE * 2 ** attempts)
      : Number.MAX_SAFE_INTEGER;
    await amendVisit(this.context, { id: visit_id, storeId: store_id }, async (visit, transaction) => {
      const { numUpdatedRows } = await transaction
        .updateTable('outbox')
        .set({ lease: null, attempts: attempts + 1, due_at: due })
        .where((row) => row.and({ visit_id, lease }))
        .executeTakeFirstOrThrow();
      return numUpdatedRows ? { ...visit, emailStatus: 'failed', emailError } : visit;
    });
  }
}
