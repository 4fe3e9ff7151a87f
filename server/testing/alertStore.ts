import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';
import { succeeded } from './client';
import type { ChainOptions } from './harness';
import { perth, startTestStore } from './testStore';

/** The test store, with short ways to enter readings and to see the emails that follow. */
export async function startAlertStore(t: TestContext, options: Partial<ChainOptions> = {}) {
  const fremantle = await startTestStore(t, options);
  const { chain, clock, tablet, unit } = fremantle;

  async function enter(entry: object) {
    const submissionId = randomUUID();
    const common = { submissionId, deviceId: 'tablet', staffName: 'Mai', at: clock.now };
    await succeeded(tablet('POST', '/entries', { ...common, ...entry }));
    return submissionId;
  }

  return {
    ...fremantle,
    /** An extra reading of the fridge: a value, or the reason for none. Gives its `submissionId`. */
    read: (value: number | string, overrides = {}) =>
      enter({
        kind: 'extra',
        unitId: unit.id,
        correctiveAction: value === 'out_of_order' || Number(value) > 5 ? 'Moved stock' : null,
        ...(typeof value === 'number' ? { valueC: value } : { noReading: value }),
        ...overrides,
      }),
    correct: (of: string, valueC: number) =>
      enter({ kind: 'correction', of, valueC, reason: 'Mistyped', correctiveAction: 'Moved stock' }),
    /** Sets the clock to a time in Perth, sweeps, and waits for the emails that are due. */
    async sweepAt(time: string, date?: string) {
      clock.now = perth(time, date);
      await chain.sweep();
      await chain.server().outbox.deliver();
    },
    /** Tries every email that waits, and gives the subjects of all of that kind that have arrived. */
    async subjects(kind: string) {
      await chain.sendMail();
      return chain.mail.ofKind(kind).map(({ subject }) => subject);
    },
  };
}
