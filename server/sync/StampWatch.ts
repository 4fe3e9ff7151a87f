import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@storelog/domain/time';
import { STAMP_HOLD_SECONDS } from '@storelog/domain/wire/log';
import { standingSignIns } from '../auth/sessions';
import { chunksOf } from '../database/steps';
import type { Queries } from '../database/tables';
import type { Caller } from '../http/Caller';
import { Refusal } from '../http/Refusal';
import { StoreStamps } from './StoreStamps';

const LOOK_EVERY_MS = 200;

/** A tablet calls again as soon as it is let go, so a crowd is let go in groups, spread over the time until the next look. */
const GROUPS = { most: 10, smallest: 10 };

interface Waiter {
  isNews(stamps: StoreStamps): boolean;
  /** An admin's, whose end no stamp tells of. */
  tokenHash?: string;
  giveUpAt: number;
  resolve(isNews: boolean): void;
  reject(error: unknown): void;
}

async function letGo(answers: (() => void)[]): Promise<void> {
  for (const group of chunksOf(answers, Math.max(GROUPS.smallest, Math.ceil(answers.length / GROUPS.most)))) {
    for (const answer of group) answer();
    await pause(LOOK_EVERY_MS / GROUPS.most);
  }
}

/**
 * Holds requests until a stamp changes. One query answers for all of them, and since it asks the database, it sees
 * every server's changes alike. It also paces a busy store: a burst of writes ends each held request once.
 */
export class StampWatch {
  private readonly waiters = new Set<Waiter>();
  private looking: Promise<void> | undefined;
  private closing = false;

  constructor(private readonly queries: Queries) {}

  /** Resolves true once `isNews` holds, or false after the longest hold. Rejects if an admin's sign-in ends first. */
  until(caller: Caller, isNews: Waiter['isNews']): Promise<boolean> {
    return new Promise((resolve, reject) => {
      if (this.closing) return resolve(false);
      const tokenHash = caller.role === 'admin' ? caller.tokenHash : undefined;
      this.waiters.add({
        isNews,
        tokenHash,
        giveUpAt: performance.now() + STAMP_HOLD_SECONDS * SECOND,
        resolve,
        reject,
      });
      this.looking ??= this.keepLooking();
    });
  }

  /** Lets every request go, so that the server can stop. */
  close(): void {
    this.closing = true;
    for (const waiter of this.waiters) waiter.resolve(false);
    this.waiters.clear();
  }

  private async keepLooking(): Promise<void> {
    for (await pause(LOOK_EVERY_MS); this.waiters.size > 0; await pause(LOOK_EVERY_MS)) await this.look();
    this.looking = undefined;
  }

  private async look(): Promise<void> {
    // One that comes during the query may know of a newer stamp than the query gives.
    const waiters = [...this.waiters];
    try {
      const stamps = await StoreStamps.read(this.queries);
      const tokenHashes = waiters.filter(({ tokenHash }) => tokenHash).map(({ tokenHash }) => tokenHash!);
      const standing = await standingSignIns(this.queries, tokenHashes);
      const now = performance.now();
      const answers: (() => void)[] = [];
      for (const waiter of waiters) {
        const isEnded = waiter.tokenHash !== undefined && !standing.has(waiter.tokenHash);
        if (isEnded && this.waiters.delete(waiter)) waiter.reject(Refusal.signedOut());
        const isNews = waiter.isNews(stamps);
        if ((isNews || now >= waiter.giveUpAt) && this.waiters.delete(waiter))
          answers.push(() => waiter.resolve(isNews));
      }
      void letGo(answers);
    } catch (error) {
      for (const waiter of waiters) if (this.waiters.delete(waiter)) waiter.reject(error);
    }
  }
}
