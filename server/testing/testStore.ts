import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { succeeded, type Answer } from './client';
import { startChain, type ChainOptions } from './harness';

/** A Monday, in ISO week 44. */
export const MONDAY = '2026-10-26';

export function perth(time: string, date = MONDAY) {
  return Date.parse(`${date}T${time}+08:00`);
}

const scratch = mkdtempSync(join(tmpdir(), 'storelog-test-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

export function scratchFolder() {
  return mkdtempSync(join(scratch, 'case-'));
}

export async function eventually(what: string, holds: () => unknown) {
  for (const giveUp = performance.now() + 30_000; !(await holds()); await pause(10)) {
    if (performance.now() > giveUp) throw new Error(`Gave up waiting until ${what}`);
  }
}

/** An answer's status and failure code, such as `409 already_logged`, with `set aside` if it says so. */
export function verdictOf({ status, body }: Answer) {
  return [status, body?.error?.code, body?.setAside && 'set aside'].filter(Boolean).join(' ');
}

export function readingAt(loggedAt: number, overrides = {}) {
  const reading = { valueC: 4, correctiveAction: null, staffName: 'Ann', loggedAt };
  return { status: 'done', submissionId: randomUUID(), deviceId: 'tablet', ...reading, ...overrides };
}

export function completionAt(doneAt: number, overrides = {}) {
  return { status: 'done', submissionId: randomUUID(), deviceId: 'tablet', doneBy: 'Ann', doneAt, ...overrides };
}

export const MISSED = { status: 'missed', deviceId: 'tablet' };

export const PRIVATE_PART = {
  phone: '0494 000 111',
  email: 'priya@sparks.example',
  cardNumber: 'WC-778899',
  cardExpiry: '2031-05-17',
  signatureSvg: 'M12 34l56 78M90 12l34 56',
};

export function visitAt(inAt: number, shown = {}, hidden = {}) {
  return {
    public: {
      id: randomUUID(),
      name: 'Priya Raman',
      company: 'Sparks Electrical',
      visitorType: 'contractor',
      inAt,
      ...shown,
    },
    private: { ...PRIVATE_PART, ...hidden },
  };
}

/** A Perth store, set up at 08:00 on Monday with a fridge due at 09:00 and a daily task. It is now 09:30. */
export async function startTestStore(t: TestContext, options: Partial<ChainOptions> = {}) {
  const clock = { now: perth('08:00') };
  const chain = await startChain({ now: () => clock.now, ...options });
  t.after(() => chain.close());
  const { store, password, token } = await chain.createStore();
  const unit = await chain.createUnit(store.id);
  const task = await chain.createTask(store.id);
  clock.now = perth('09:30');

  const callAs =
    (token: string) =>
    (method: string, path: string, body?: unknown, headers = {}) =>
      chain.call(method, path, { token, body, headers });
  const tablet = callAs(token);
  const office = callAs(chain.admin.token);
  return {
    clock,
    chain,
    store,
    password,
    token,
    unit,
    task,
    tablet,
    office,
    slotPath: `/checks/${unit.id}_${MONDAY}_0900`,
    cleaningPath: `/cleaning/${task.id}_${MONDAY}`,
    day: (date = MONDAY) => succeeded(tablet('GET', `/day?date=${date}`)),
    setAside: (date = MONDAY) => succeeded(office('GET', `/admin/set-aside?storeId=${store.id}&date=${date}`)),
  };
}

export type TestStore = Awaited<ReturnType<typeof startTestStore>>;
