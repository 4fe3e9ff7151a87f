import { setTimeout as pause } from 'node:timers/promises';
import { isAhead, SERVER_SKEW } from '@storelog/domain/clocks';
import { SECOND } from '@storelog/domain/time';
import type { Context } from '../context';
import { noteReached, readClockMarks } from './marks';
import { rewind } from './rewind';

/** How soon a server learns what another has written. */
const LOOK_EVERY = 5 * SECOND;

/** Requests wait no longer for a rewind, which goes on behind them. */
const LONGEST_WAIT = 5 * SECOND;

function utcText(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

function faultText(now: number, lastArrivalAt: number): string {
  return (
    `The server’s clock says ${utcText(now)}, but its records go up to ${utcText(lastArrivalAt)}. ` +
    'Put the clock right. If it is right, start the server once with: storelog serve --clock-is-right'
  );
}

/** Compares the server's clock with the times in the database, and rewinds what it wrote while it ran ahead. */
export class ClockWatch {
  private lookedAt = -Infinity;
  private lastLook: Promise<string | null> = Promise.resolve(null);
  private wasBehind = false;
  private rewinding: Promise<void> | undefined;
  private waitForRewind: Promise<void> | undefined;

  constructor(
    private readonly context: Context,
    private readonly stopping: AbortSignal,
    private readonly onRightAgain: () => void,
  ) {}

  /** Why the server may change nothing, or null. It asks the database only once the clock has moved, either way. */
  fault(): Promise<string | null> {
    return Math.abs(this.context.now() - this.lookedAt) < LOOK_EVERY ? this.lastLook : this.look();
  }

  /** The same, from the database. */
  look(): Promise<string | null> {
    this.lookedAt = this.context.now();
    this.lastLook = this.compare();
    this.lastLook.catch(() => (this.lookedAt = -Infinity));
    return this.lastLook;
  }

  /** Resolves once no rewind is under way. */
  async idle(): Promise<void> {
    await this.rewinding;
  }

  private async compare(): Promise<string | null> {
    const { database, log } = this.context;
    const { reached, lastArrivalAt } = await readClockMarks(database.queries);
    const now = this.context.now();
    if (isAhead(lastArrivalAt, now)) {
      const fault = faultText(now, lastArrivalAt);
      if (!this.wasBehind) log.error(fault);
      this.wasBehind = true;
      return fault;
    }
    if (reached > now + SERVER_SKEW) this.startRewind(reached, now);
    // A disk that refuses this refuses whatever else would be dated now, and records can still be read.
    else if (reached < now) await noteReached(database.queries, now).catch(() => {});
    await this.waitForRewind;
    if (this.wasBehind) {
      this.wasBehind = false;
      log.info('The clock agrees with the records again');
      this.onRightAgain();
    }
    return null;
  }

  private startRewind(reached: number, now: number): void {
    if (this.rewinding || this.stopping.aborted) return;
    const { log } = this.context;
    log.warn(`The clock had run ahead, to ${utcText(reached)}. Taking back what it wrote`);
    this.rewinding = rewind(this.context, reached, now, this.stopping)
      .catch((err: unknown) => log.error({ err }, 'Could not take it all back, and will try again'))
      .finally(() => (this.rewinding = undefined));
    this.waitForRewind = Promise.race([this.rewinding, pause(LONGEST_WAIT, undefined, { ref: false })]);
  }
}
