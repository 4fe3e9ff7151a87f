import type { BrowserContext } from '@playwright/test';
import { instantOf } from '@storelog/domain/time';

/** A Wednesday, in the week `2026-W44`. */
export const TODAY = '2026-10-28';

export function perth(time: string, date = TODAY): number {
  return instantOf('Australia/Perth', date, time);
}

/** Runs in the page. Playwright's own `page.clock` breaks classes that extend `Date`, so the real one is shifted. */
function shiftDate(change: { shiftMs: number; turn: number }): void {
  const page = globalThis as typeof globalThis & { clockChange?: typeof change };
  if (page.clockChange) {
    if (change.turn > page.clockChange.turn) page.clockChange = change;
    return;
  }
  page.clockChange = change;
  const realNow = Date.now;
  Date.now = () => realNow() + page.clockChange!.shiftMs;
  page.Date = new Proxy(Date, {
    construct: (real, parts, subclass) => Reflect.construct(real, parts.length ? parts : [Date.now()], subclass),
  });
}

/** One running clock for the server and every browser of a test. */
export class SharedClock {
  private change = { shiftMs: perth('09:30') - Date.now(), turn: 0 };
  private readonly contexts = new Set<BrowserContext>();

  readonly now = (): number => Date.now() + this.change.shiftMs;

  async attach(context: BrowserContext): Promise<void> {
    this.contexts.add(context);
    context.on('close', () => this.contexts.delete(context));
    await context.addInitScript(shiftDate, this.change);
  }

  /** Jumps to a time in Perth, and runs on from there. Open pages see it at their next tick. */
  async set(time: string, date = TODAY): Promise<void> {
    this.change = { shiftMs: perth(time, date) - Date.now(), turn: this.change.turn + 1 };
    for (const context of this.contexts) {
      await context.addInitScript(shiftDate, this.change);
      for (const page of context.pages()) await page.evaluate(shiftDate, this.change);
    }
  }
}
