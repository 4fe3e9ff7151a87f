import { trueTime, type Clocks } from '../clocks';
import { NOT_ARRIVED } from '../records';
import type { StoreSetup } from '../setup';
import type { Entry } from '../wire/entries';
import type { LoggedEntry, Verdict } from '../wire/log';
import { cleaningVerdict } from './cleaning';
import { readingVerdict } from './reading';

/** It depends on the entry and the set-up alone. Whether another entry came first is for `story.ts` to say. */
function verdictOn(entry: Entry, setup: StoreSetup): Verdict {
  switch (entry.kind) {
    case 'reading':
      return readingVerdict(entry, setup);
    case 'cleaning':
      return cleaningVerdict(entry, setup);
  }
}

/** An entry as its tablet holds it until head office has answered. */
export function asQueued(entry: Entry, setup: StoreSetup): LoggedEntry {
  return { ...entry, ...verdictOn(entry, setup), ...NOT_ARRIVED };
}

/** An entry as the server logs it. Nothing that can be worked out is taken from the tablet. */
export function asArrived(sent: Entry, setup: StoreSetup, clocks: Clocks): LoggedEntry {
  const entry = { ...sent, ...trueTime(sent.at, clocks), receivedAt: clocks.now };
  return { ...entry, ...verdictOn(entry, setup) };
}

/** What was entered, without the bulk of what follows from it. */
export function enteredIn({ storeId, period, unit, slot, task, localDate, refusal, ...entry }: LoggedEntry): Entry {
  return entry;
}

/** What the entry itself names, which may not be the record that it counts for. */
function targetOf(entry: Entry): string {
  return entry.kind === 'reading' ? entry.slotId : entry.recordId;
}

/** The same for an entry and each resend of it. An id that a script has used again for something else hides nothing. */
export function identityOf(entry: LoggedEntry): string {
  return [entry.storeId, entry.submissionId, entry.kind, targetOf(entry)].join(' ');
}
