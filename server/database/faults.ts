import { randomBytes } from 'node:crypto';
import type { LogEvent } from 'kysely';
import { LIMITS } from '@storelog/domain/wire/fields';
import type { Queries } from './tables';

/** By SQLite's and PostgreSQL's codes. */
const DISK_FAULTS: [code: RegExp, cause: string][] = [
  [/^(SQLITE_FULL|53100)/, 'The database’s disk is full.'],
  [/^(SQLITE_IOERR|58030)/, 'The database’s disk is full or failing.'],
  [/^(SQLITE_READONLY|25006)/, 'The database is read-only.'],
];

function codeOf(error: unknown): string {
  return String((error as NodeJS.ErrnoException).code);
}

function diskFaultOf(error: unknown): string | undefined {
  return DISK_FAULTS.find(([code]) => code.test(codeOf(error)))?.[1];
}

export function isBusy(error: unknown): boolean {
  return codeOf(error).startsWith('SQLITE_BUSY');
}

/** What an operator can put right, in words that anyone may read. The database's own can quote a row. */
export function causeOf(error: unknown): string | undefined {
  return isBusy(error) ? 'Another program has locked the database.' : diskFaultOf(error);
}

/** Remembers that a write was refused, since reads go on working and would make the database look healthy. */
export class WriteWatch {
  private hasRefused = false;

  readonly noteRefusal = (): void => void (this.hasRefused = true);

  readonly hear = (event: LogEvent): void => {
    if (event.level === 'error' && diskFaultOf(event.error)) this.noteRefusal();
  };

  /** Rejects unless the database answers and, if it has refused a write, takes the largest request again. */
  async check(queries: Queries): Promise<void> {
    await queries.selectFrom('stores').select('id').limit(1).execute();
    if (!this.hasRefused) return;
    // Random, as PostgreSQL would compress anything else.
    const filler = randomBytes(LIMITS.requestBytes).toString('base64');
    await queries.transaction().execute(async (transaction) => {
      await transaction.insertInto('trial_writes').values({ filler }).execute();
      await transaction.deleteFrom('trial_writes').execute();
    });
    this.hasRefused = false;
  }
}
