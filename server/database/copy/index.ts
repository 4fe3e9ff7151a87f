import { MINUTE, SECOND } from '@storelog/domain/time';
import { counted, countText } from '@storelog/domain/wording';
import { randomId } from '../../ids';
import { explained } from '../../OperatorError';
import { connectToPostgres } from '../postgres';
import type { Queries } from '../tables';
import { copyTable } from './copyTable';
import { markSource, markTarget, refuseCopiedSource, sourceMarkOf, targetMarkOf } from './marks';
import { rowCounter, upgradeLog, type Say } from './progress';
import { Source, type SourceTable } from './source';
import { prepareTarget, reachTarget, settleTable, takeTables } from './target';

async function copyAndCheck(tables: SourceTable[], transaction: Queries, say: Say): Promise<void> {
  const total = tables.reduce((sum, { size }) => sum + size, 0);
  const countRow = rowCounter(total, say);
  const copies = [];
  for (const table of tables) copies.push({ ...table, ...(await copyTable(table, transaction, countRow)) });

  say(`Checking every value of ${countText(total)} rows in ${tables.length} tables`);
  for (const { name, columns, checksum, mended } of copies) {
    if (!(await checksum.holdsIn(transaction))) throw new Error(`the table ${name} differs in PostgreSQL`);
    await settleTable(transaction, name, columns);
    if (mended > 0) say(`In ${counted(mended, 'value')} of ${name}, a character that PostgreSQL refuses is now U+FFFD`);
  }
}

async function copyBetween(file: string, source: Source, target: Queries, say: Say): Promise<void> {
  const name = await reachTarget(target);
  const [begunId, mark] = [await sourceMarkOf(file), await targetMarkOf(target)];
  const isSameCopy = mark !== undefined && mark.id === begunId;
  if (!isSameCopy) refuseCopiedSource(file, 'That was another database, which may have newer records.');
  if (isSameCopy && mark.finished) return say(`${file} is already in the PostgreSQL database ${name}`);

  const id = begunId ?? randomId();
  const log = upgradeLog(say);
  await prepareTarget(target, id, log);
  say(`Copying ${file} to the PostgreSQL database ${name}`);
  await source.upgrade(log);
  const tables = await source.tables();
  const names = tables.map((table) => table.name);
  await target.transaction().execute(async (transaction) => {
    await takeTables(transaction, names);
    await copyAndCheck(tables, transaction, say);
    await markTarget(transaction, { id, finished: true });
    await markSource(file, id);
  });
}

/** Copies whatever tables the embedded database has, in one transaction that commits only if the copy checks out. */
export async function copyToPostgres(file: string, url: string, say: Say): Promise<void> {
  const source = await explained(
    () => Source.open(file),
    (cause) => `Cannot use ${file} (${cause}). Check DATA_DIR and its permissions, or restore a backup.`,
  );
  const target = connectToPostgres(url, {
    // A lost network must neither leave this waiting for ever, nor leave PostgreSQL holding the tables for it.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    idle_in_transaction_session_timeout: MINUTE,
  });
  try {
    await explained(
      () => copyBetween(file, source, target, say),
      (cause) =>
        `The copy stopped (${cause}). Its source is unchanged. Put that right, and run the same command again.`,
    );
  } finally {
    source.close();
    await target.destroy();
  }
}
