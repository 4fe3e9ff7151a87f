import type { MailStatus } from '@storelog/domain/wire/emails';
import type { Context } from '../context';
import type { EmailKey, EmailKind } from './emails';
import { Lane } from './Lane';
import type { MailSettings } from './smtp';
import { readMailStatus } from './status';

/** Sends the emails that wait in the database. Each kind has a lane of its own, so no backlog holds up an alert. */
export class Outbox {
  private readonly lanes: Lane[];

  constructor(
    private readonly context: Context,
    private readonly mail: MailSettings | undefined,
    kinds: EmailKind[],
  ) {
    this.lanes = kinds.map((kind) => new Lane(context, mail, kind));
  }

  /** Sends whatever is due, and resolves when there is no more. It never rejects. */
  async deliver(): Promise<void> {
    await Promise.all(this.lanes.map((lane) => lane.deliver()));
  }

  /** Makes one store's failed emails due now, or else every email that waits. */
  async bringForward(storeId?: string): Promise<void> {
    await this.context.database.queries.transaction().execute((transaction) =>
      transaction
        .updateTable('emails')
        .set({ due_at: 0 })
        .where('due_at', '>', 0)
        .where('lease', 'is', null)
        .$if(storeId !== undefined, (query) => query.where('store_id', '=', storeId!).where('failure', 'is not', null))
        .execute(),
    );
  }

  async status(): Promise<MailStatus> {
    return this.mail ? readMailStatus(this.context.database.queries) : { state: 'not_set_up' };
  }

  /** Breaks off a send that is under way. */
  abandon(key: EmailKey): void {
    for (const lane of this.lanes) lane.abandon(key);
  }

  /** Gives sends that are under way a moment to finish. The rest are left for the next start. */
  async close(graceMs: number): Promise<void> {
    await Promise.all(this.lanes.map((lane) => lane.close(graceMs)));
  }
}
