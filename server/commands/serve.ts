import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { TIMETABLE } from '../clock/Jobs';
import { holdsChain } from '../database/copy/source';
import { openDatabase } from '../database/open';
import { demoInstallation } from '../demo/demoInstallation';
import { keepDemoGoing } from '../demo/seedDemo';
import { explained, OperatorError } from '../OperatorError';
import { databaseFrom, embeddedFileFrom, listeningFrom, mailFrom, retentionDaysFrom } from '../settings';
import { startServer, type Installation } from '../start';
import { keepHeapSmall } from './keepHeapSmall';

/** The build puts this beside the bundled server. */
const WEB_ROOT = join(__dirname, 'web');

/** An empty PostgreSQL in place of the chain's database would turn every tablet's sign-in away. */
async function refuseToLeaveBehind(file: string): Promise<void> {
  const advice = 'Move it with storelog copy, or correct DATABASE_URL. To start afresh, run: storelog admin <email>';
  const isHeld = await explained(
    async () => holdsChain(file),
    (cause) => `PostgreSQL is empty, and ${file} may hold your chain (${cause}). ${advice}`,
  );
  if (isHeld) throw new OperatorError(`PostgreSQL is empty, and ${file} holds a chain. ${advice}`);
}

async function realInstallation(): Promise<Installation> {
  const mail = mailFrom(process.env);
  const visitorRetentionDays = retentionDaysFrom(process.env);
  const database = await openDatabase(databaseFrom(process.env));
  const admin = await database.queries
    .selectFrom('accounts')
    .select('login')
    .where('role', '=', 'admin')
    .executeTakeFirst();
  if (!admin && database.engine === 'postgres') await refuseToLeaveBehind(embeddedFileFrom(process.env));
  const notes = admin ? [] : ['There is no admin yet. Create one with: storelog admin <email>'];
  return { database, mail, visitorRetentionDays, notes };
}

export async function serveCommand({ demo, clockIsRight }: { demo?: boolean; clockIsRight?: boolean }): Promise<void> {
  keepHeapSmall();
  // The log may be a file on a full disk. Unheard, that would end the process.
  process.stderr.on('error', () => {});
  const listening = listeningFrom(process.env);
  const { database, mail, visitorRetentionDays, notes } = await (demo ? demoInstallation() : realInstallation());
  const server = await startServer({
    ...listening,
    database,
    mail,
    visitorRetentionDays,
    webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined,
    now: Date.now,
    startedAt: () => Date.now() - Math.round(performance.now()),
    clockIsRight,
    // The demo's few lines are for a newcomer to read, so only errors join them.
    logTo: { write: (line) => (!demo || JSON.parse(line).err) && process.stderr.write(line) },
    timetable: TIMETABLE,
  });
  const sampleStaff = demo ? keepDemoGoing(server.context) : undefined;

  let stopped: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes Ctrl+C on to a process that has already had it from the terminal, so a signal can come twice.
    process.on(signal, () => {
      clearInterval(sampleStaff);
      stopped ??= server
        .close()
        .then(() => database.queries.destroy())
        .then(() => process.exit());
    });
  }
  console.log([`Storelog is running at ${server.url}`, ...notes].join('\n'));
}
