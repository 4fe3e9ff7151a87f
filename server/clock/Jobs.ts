import { MINUTE, SECOND } from '@storelog/domain/time';
import { queueSweepEmails } from '../alerts';
import { listPastTrouble } from '../attention/listPast';
import { turnUrgent } from '../attention/turnUrgent';
import { lockIdleSessions } from '../auth/adminLock';
import type { Context } from '../context';
import { sweepMissed } from '../entries/sweep';
import { sweptToNow } from '../entries/sweptToNow';
import type { Outbox } from '../mail/Outbox';
import { keyPastVisits } from '../visits/keys';
import { eraseOldVisitors } from '../visits/retention';
import { ClockWatch } from './ClockWatch';

/** How often each job runs, in milliseconds. */
export type Timetable = Record<'sweep' | 'ended' | 'mail' | 'lock' | 'urgent', number>;

export const TIMETABLE: Timetable = {
  sweep: 15 * MINUTE,
  ended: MINUTE,
  mail: 15 * SECOND,
  lock: 15 * SECOND,
  urgent: SECOND / 2,
};

/** What the server does unasked. None of it acts while the clock is behind the records. */
export class Jobs {
  readonly clock: ClockWatch;
  private readonly stopping = new AbortController();
  private readonly timers = new Set<NodeJS.Timeout>();
  private readonly running = new Set<Promise<unknown>>();
  private lastSweep: Promise<unknown> = Promise.resolve();
  private turning: Promise<void> | undefined;
  private tending: Promise<unknown> | undefined;

  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly hasMailServer: boolean,
    private readonly visitorRetentionDays: number | undefined,
  ) {
    this.clock = new ClockWatch(context, this.stopping.signal, () => void this.catchUp());
  }

  /** After a start, or a spell with the clock behind. It leaves the sweep and the emails under way, and never rejects. */
  catchUp(): Promise<unknown> {
    return this.run(async () => {
      await lockIdleSessions(this.context);
      void this.sweep();
      void this.tendVisitors();
      if (this.hasMailServer) await this.outbox.bringForward();
      void this.outbox.deliver();
    });
  }

  /** Sweeps up to now, after any sweep or rewind that is under way. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      await sweepMissed(this.context, this.stopping.signal);
      await listPastTrouble(this.context, this.stopping.signal);
      await this.turning;
      await this.turnUrgent();
      if (this.stopping.signal.aborted) return;
      await queueSweepEmails(this.context);
      void this.outbox.deliver();
    });
  }

  /** Makes past visits searchable, and erases those that are too old. It joins a run that is under way. */
  tendVisitors(): Promise<unknown> {
    const { context, outbox, visitorRetentionDays: days, stopping } = this;
    return (this.tending ??= this.run(async () => {
      await keyPastVisits(context.database, stopping.signal);
      if (days !== undefined) await eraseOldVisitors(context, outbox, days, stopping.signal);
    }).finally(() => (this.tending = undefined)));
  }

  keepTo({ sweep, ended, mail, lock, urgent }: Timetable): void {
    this.every(sweep, () => this.sweep());
    this.every(sweep, () => this.tendVisitors());
    // Windows end on whole minutes. Their misses are marked then, so that head office's reads seldom have to wait.
    this.every(ended, () => this.inTurn(() => sweptToNow(this.context, undefined, this.stopping.signal)));
    this.every(mail, () => this.run(() => void this.outbox.deliver()));
    this.every(lock, () => this.run(() => lockIdleSessions(this.context)));
    // It runs too often to log each failure. The sweep does the same work, and logs its own.
    this.every(urgent, () => this.run(() => this.turnUrgent(), 'debug'));
  }

  async close(): Promise<void> {
    this.stopping.abort();
    this.timers.forEach(clearTimeout);
    await Promise.all(this.running);
    await this.lastSweep;
    await this.clock.idle();
  }

  /** One sweep at a time, and none during a rewind. */
  private inTurn(sweep: () => Promise<unknown>): Promise<void> {
    const thisSweep = this.lastSweep.then(async () => {
      await this.clock.idle();
      if (await this.clock.look()) return;
      await this.clock.idle();
      await sweep();
    });
    this.lastSweep = thisSweep.catch((err: unknown) =>
      this.context.log.error({ err }, 'The sweep failed, and will be tried again'),
    );
    return thisSweep;
  }

  /** Joins a look that is under way, as one with many units to turn outlasts its period. */
  private turnUrgent(): Promise<void> {
    return (this.turning ??= turnUrgent(this.context, this.stopping.signal)
      .then((count) => void (count > 0 && this.outbox.deliver()))
      .finally(() => (this.turning = undefined)));
  }

  /** On the clock's round times, as windows end on those. Node's timers ignore the clock, so no wait outlasts a period. */
  private every(periodMs: number, job: () => unknown): void {
    const timer = setTimeout(
      () => {
        this.timers.delete(timer);
        this.every(periodMs, job);
        job();
      },
      periodMs - (this.context.now() % periodMs),
    );
    this.timers.add(timer);
  }

  private run(job: () => unknown, failureLevel: 'error' | 'debug' = 'error'): Promise<unknown> {
    const run: Promise<unknown> = this.clock
      .fault()
      .then((fault) => fault || this.stopping.signal.aborted || job())
      .catch((err: unknown) => this.context.log[failureLevel]({ err }, 'A job failed, and will be tried again'))
      .finally(() => this.running.delete(run));
    this.running.add(run);
    return run;
  }
}
