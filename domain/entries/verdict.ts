import { earliestTime, trueTime, type Clocks } from '../clocks';
import { NOT_ARRIVED } from '../records';
import type { StoreSetup } from '../setup';
import type { Entry } from '../wire/entries';
import type { LoggedEntry, Verdict } from '../wire/log';
import { cleaningVerdict, undoVerdict } from './cleaning';
import { correctionVerdict } from './correction';
import { ownFiling } from './filing';
import { extraVerdict, readingVerdict } from './reading';

/** `named` is the entry that this one is `of`, if the store has it. Whether another came first is for `story.ts` to say. */
function verdictOn(entry: Entry, setup: StoreSetup, named: LoggedEntry | undefined): Verdict {
  switch (entry.kind) {
    case 'reading':
      return readingVerdict(entry, setup);
    case 'extra':
      return extraVerdict(entry, setup);
    case 'cleaning':
    case 'could_not_do':
      return cleaningVerdict(entry, setup);
    case 'correction':
    case 'undo':
      if (!named) return { ...ownFiling(entry, setup.store), refusal: 'not_found' };
      return entry.kind === 'undo' ? undoVerdict(entry, named, setup) : correctionVerdict(entry, named, setup);
  }
}

/** An entry as its tablet holds it until head office has answered. */
export function asQueued(entry: Entry, setup: StoreSetup, named?: LoggedEntry): LoggedEntry {
  return { ...entry, ...verdictOn(entry, setup, named), ...NOT_ARRIVED };
}

/** An entry as the server logs it. Nothing that can be worked out is taken from the tablet. */
export function asArrived(sent: Entry, setup: StoreSetup, clocks: Clocks, named?: LoggedEntry): LoggedEntry {
  // Any other kind has a window that refuses a time from a reset clock.
  const earliest = sent.kind === 'extra' ? earliestTime(setup.store) : 0;
  // On Node 20, objects that start as a spread are slow to make and to read, and this is every reading's path.
  const entry = Object.assign({}, sent, trueTime(sent.at, clocks, earliest), { receivedAt: clocks.now });
  return Object.assign(entry, verdictOn(entry, setup, named));
}

/** What the entry itself names, which may not be the record that it counts for. */
function targetOf(entry: Entry): string {
  if ('of' in entry) return entry.of;
  if ('unitId' in entry) return entry.unitId;
  return 'slotId' in entry ? entry.slotId : entry.recordId;
}

/** The same for an entry and each resend of it. An id that a script has used again for something else hides nothing. */
export function identityOf(entry: LoggedEntry): string {
  return [entry.storeId, entry.submissionId, entry.kind, targetOf(entry)].join(' ');
}

/** What was entered, without the bulk of what follows from it. */
export function enteredIn({ storeId, period, unit, slot, task, localDate, refusal, ...entry }: LoggedEntry): Entry {
  return entry;
}
