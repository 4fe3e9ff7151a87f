import { REFUSALS, type RefusalCode } from '@storelog/domain/acceptance';
import { alreadyLogged, supersedes } from '@storelog/domain/records';
import type { SetAsideEntry } from '@storelog/domain/wire/answers';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { withStoresLocked } from '../database/storeLock';
import { Refusal } from '../http/Refusal';
import { putRecords, recordsByKey, type LedgerName, type LedgerRecord } from './ledger';
import { putSetAside, setAsideFor } from './setAside';

type Reason = SetAsideEntry['reason'];

/** A write, judged against the schedule but not yet against what its slot or period holds. */
export interface Claim {
  storeId: string;
  recordId: string;
  key: string;
  /** The record that it would be, or why it cannot be one. */
  verdict: LedgerRecord | RefusalCode;
  /** Present for a person's entry, which is kept even when it is refused. */
  entry?: { submissionId: string; setAside(reason: Reason): SetAsideEntry };
}

/** What a batch's slots hold, as its claims are settled one after another. */
class Books {
  readonly newRecords = new Map<string, LedgerRecord>();
  readonly newSetAside: SetAsideEntry[] = [];

  constructor(
    private readonly stored: Map<string, LedgerRecord>,
    private readonly storedSetAside: SetAsideEntry[],
  ) {}

  settle({ key, recordId, verdict, entry }: Claim): LedgerRecord | Refusal {
    const held = this.newRecords.get(key) ?? this.stored.get(key);
    const keep = (record: LedgerRecord): LedgerRecord => {
      this.newRecords.set(key, record);
      return record;
    };
    const refuse = (code: RefusalCode | Reason, setAside?: true): Refusal =>
      code === 'already_logged'
        ? new Refusal(code, alreadyLogged(held!), { record: held, setAside })
        : new Refusal(code, REFUSALS[code], { setAside });
    const isTaken = !supersedes({ status: entry ? 'done' : 'missed' }, held);

    if (!entry) {
      if (isTaken) return refuse('already_logged');
      return typeof verdict === 'string' ? refuse(verdict) : keep(verdict);
    }

    // A submission is settled once. Its first answer may have been lost, so a resend gets the same again.
    if (held?.submissionId === entry.submissionId) return held;
    const earlier = [...this.storedSetAside, ...this.newSetAside].find(
      (aside) => aside.recordId === recordId && aside.sent.submissionId === entry.submissionId,
    );
    if (earlier) return refuse(earlier.reason, true);

    if (!isTaken && typeof verdict !== 'string') return keep({ ...verdict, wasMissed: held !== undefined });
    const reason = isTaken ? 'already_logged' : (verdict as Reason);
    this.newSetAside.push(entry.setAside(reason));
    return refuse(reason, true);
  }
}

/** Settles writes to a ledger. Those that arrive together share one commit, and none is answered before it. */
export function settler({ database }: Context, ledger: LedgerName): (claim: Claim) => Promise<LedgerRecord> {
  const settle = batched((claims: Claim[]) => {
    const each = (field: 'storeId' | 'key' | 'recordId'): string[] => claims.map((claim) => claim[field]);
    return withStoresLocked(database, each('storeId'), async (transaction) => {
      const stored = await recordsByKey(transaction, ledger, each('key'));
      const books = new Books(stored, await setAsideFor(transaction, each('recordId')));
      const answers = claims.map((claim) => books.settle(claim));
      await putRecords(transaction, ledger, [...books.newRecords.values()]);
      await putSetAside(transaction, books.newSetAside);
      return answers;
    });
  });
  return async (claim) => {
    const answer = await settle(claim);
    if (answer instanceof Refusal) throw answer;
    return answer;
  };
}
