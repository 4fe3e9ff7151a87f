import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { required, type Circumstances } from './parts';

// Moves checks, cleaning and set-aside entries into the log. Every shape is spelled out here and none is imported, as
// a migration has to do the same however the rest of the code moves on.

const ROWS_AT_A_TIME = 1000;
const REPORT_EVERY = 100_000;

// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = Record<string, any>;
type Database = Kysely<Record<string, Json>>;

function pick(from: Json, ...fields: string[]): Json {
  const picked: Json = {};
  for (const field of fields) picked[field] = from[field];
  return picked;
}

/** A record that replaced a missed one left no trace of that mark but the fact, so its time is the record's. */
function itemsOfRecord(record: Json, filing: Json, entered: Json): Json[] {
  const { submissionId, deviceId, receivedAt, clockCorrectionMs } = record;
  const mark = (by: string): Json => ({ kind: 'missed', deviceId: by, receivedAt, ...filing });
  if (record.status === 'missed') return [mark(deviceId)];
  const entry = Object.assign(entered, filing, {
    submissionId,
    deviceId,
    refusal: null,
    receivedAt,
    clockCorrectionMs,
  });
  return record.wasMissed ? [mark('server'), entry] : [entry];
}

function itemsOfCheck(check: Json): Json[] {
  const { id, storeId, localDate, staffName, loggedAt: at, valueC, correctiveAction } = check;
  const unit = pick(check, 'unitId', 'unitName', 'unitType', 'minC', 'maxC');
  const slot = pick(check, 'checkTime', 'dueAt', 'windowEndsAt');
  return itemsOfRecord(
    check,
    { storeId, period: localDate, recordId: id, unit, slot },
    { kind: 'reading', slotId: id, staffName, at, valueC, correctiveAction, localDate },
  );
}

function revisionAt({ history }: Json, instant: number): Json {
  return history.findLast(({ from }: Json) => from < instant) ?? history[0];
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function dateAt(store: Json, instant: number): string {
  const { timeZone } = revisionAt(store, instant);
  if (!dateFormats.has(timeZone)) dateFormats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  return dateFormats.get(timeZone)!.format(instant);
}

function itemsOfCleaning(record: Json, store: Json): Json[] {
  const { id, storeId, periodKey, doneBy: staffName, doneAt: at } = record;
  return itemsOfRecord(
    record,
    { storeId, period: periodKey, recordId: id, task: pick(record, 'taskId', 'taskName', 'frequency') },
    { kind: 'cleaning', staffName, at, localDate: record.frequency === 'weekly' && at ? dateAt(store, at) : periodKey },
  );
}

async function itemOfSetAside(database: Database, aside: Json): Promise<Json> {
  const { recordId, subject, sent, clockCorrectionMs } = aside;
  const [id, period] = recordId.split('_');
  const at = (sent.loggedAt ?? sent.doneAt) + clockCorrectionMs;
  const entry = {
    ...pick(sent, 'submissionId', 'deviceId'),
    ...pick(aside, 'storeId', 'recordId', 'localDate', 'receivedAt', 'clockCorrectionMs'),
    at,
    period,
    refusal: aside.reason,
  };
  if (aside.kind === 'cleaning') {
    const task = { taskId: id, taskName: subject, frequency: period.includes('W') ? 'weekly' : 'daily' };
    return { kind: 'cleaning', staffName: sent.doneBy, task, ...entry };
  }
  // Only the verdict on the range was kept, so the range is the nearest in time that gives that verdict.
  const { record } = await database.selectFrom('units').select('record').where('id', '=', id).executeTakeFirstOrThrow();
  const agrees = ({ minC, maxC }: Json): boolean => (sent.valueC < minC || sent.valueC > maxC) === aside.outOfRange;
  const { type, minC, maxC } = revisionAt({ history: JSON.parse(record).history.filter(agrees) }, at);
  const unit = { unitId: id, unitName: subject, unitType: type, minC, maxC };
  return {
    kind: 'reading',
    slotId: recordId,
    ...pick(sent, 'staffName', 'valueC', 'correctiveAction'),
    unit,
    ...entry,
  };
}

function rowOf(item: Json): Json {
  return {
    period: item.period,
    store_id: item.storeId,
    record_id: item.recordId,
    submission_id: item.submissionId ?? null,
    other_date: item.localDate && item.localDate !== item.period ? item.localDate : null,
    record: JSON.stringify(item),
  };
}

/** A table's records, a chunk at a time in the order of its key. */
async function* recordsIn(database: Database, table: string, key: string[]): AsyncGenerator<Json[]> {
  const columns = sql.join(key.map(sql.ref));
  for (let last = key.map(() => ''); ;) {
    const rows: Json[] = await database
      .selectFrom(table)
      .select([...key, 'record'])
      .where(sql<boolean>`(${columns}) > (${sql.join(last)})`)
      .orderBy(columns)
      .limit(ROWS_AT_A_TIME)
      .execute();
    if (rows.length === 0) return;
    last = key.map((column) => rows[rows.length - 1][column]);
    yield rows.map(({ record }) => JSON.parse(record));
  }
}

/** SQLite uses the room of a deleted row at once, and its file never shrinks, so this keeps the file from doubling. */
async function deleteFirst(database: Database, table: string, key: string[], count: number): Promise<void> {
  const first = database
    .selectFrom(table)
    .select('rowid')
    .orderBy(sql.join(key.map(sql.ref)))
    .limit(count);
  await database.deleteFrom(table).where('rowid', 'in', first).execute();
}

async function createTables({ schema }: Database, { engine }: Circumstances): Promise<void> {
  await schema
    .createTable('entries')
    // In SQLite an integer key numbers itself.
    .addColumn('arrival', engine === 'sqlite' ? 'integer' : 'bigserial', (column) => column.primaryKey())
    .addColumn('period', 'text', required)
    .addColumn('store_id', 'text', required)
    .addColumn('record_id', 'text', required)
    .addColumn('submission_id', 'text')
    .addColumn('other_date', 'text')
    .addColumn('record', 'text', required)
    .execute();
  const pages = schema
    .createTable('pages')
    .addColumn('period', 'text', required)
    .addColumn('store_id', 'text', required)
    .addColumn('stamp', 'text', required)
    .addPrimaryKeyConstraint('pages_key', ['period', 'store_id']);
  await ['done', 'missed', 'noReading', 'outOfRange', 'corrected', 'setAside']
    .reduce((table, count) => table.addColumn(count, 'integer', (column) => column.notNull().defaultTo(0)), pages)
    .$call((table) => (engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
  const stores = schema.alterTable('stores');
  await stores.addColumn('stamp', 'text', (column) => column.notNull().defaultTo('')).execute();
  await stores.addColumn('last_arrival_at', 'bigint', (column) => column.notNull().defaultTo(0)).execute();
}

async function createIndexes({ schema }: Database): Promise<void> {
  await schema.createIndex('entries_by_record').on('entries').columns(['period', 'store_id', 'record_id']).execute();
  await schema.createIndex('entries_by_submission').on('entries').column('submission_id').execute();
  await schema
    .createIndex('entries_by_other_date')
    .on('entries')
    .columns(['other_date', 'store_id'])
    .where('other_date', 'is not', null)
    .execute();
}

async function createPages(database: Database, stamp: string): Promise<void> {
  await sql`
    insert into pages (period, store_id, stamp, done, missed, "outOfRange", "setAside")
    select period, store_id, ${stamp}, sum(done), sum(missed), sum(unsafe), sum(aside) from (
      select period, store_id,
        count(*) filter (where outcome <> 'missed') as done,
        count(*) filter (where outcome = 'missed') as missed,
        count(*) filter (where outcome = 'out_of_range') as unsafe,
        0 as aside
      from checks group by period, store_id
      union all select local_date, store_id, 0, 0, count(*) filter (where record like '%,"outOfRange":true%'), count(*)
      from set_aside group by local_date, store_id
      union all select period, store_id, 0, 0, 0, 0 from cleaning group by period, store_id
      union all select local_date, store_id, 0, 0, 0, 0 from visits group by local_date, store_id
    ) as parts group by period, store_id`.execute(database);
}

/** The latest times in the database, by which a server tells that its clock has gone back. */
async function createClockMarks(database: Database, arrivals: Map<string, number>, lastMarkAt: number): Promise<void> {
  const { swept } = await database
    .selectFrom('stores')
    .select(sql`max(swept_until)`.as('swept'))
    .executeTakeFirstOrThrow();
  let reached = Math.max(lastMarkAt, Number(swept));
  for (const table of ['stores', 'units', 'tasks']) {
    for await (const records of recordsIn(database, table, ['id'])) {
      reached = Math.max(reached, ...records.map(({ history }) => history.at(-1).from));
    }
  }
  for (const [id, at] of arrivals) {
    await database.updateTable('stores').set({ last_arrival_at: at }).where('id', '=', id).execute();
    reached = Math.max(reached, at);
  }
  await database.schema.createTable('clock').addColumn('reached', 'bigint', required).execute();
  await database.insertInto('clock').values({ reached }).execute();
}

export async function moveToOneLog(untyped: Kysely<unknown>, circumstances: Circumstances): Promise<void> {
  const database = untyped as Database;
  const { log } = circumstances;
  const storeRows = await database.selectFrom('stores').select(['id', 'record']).execute();
  const stores = new Map<string, Json>(storeRows.map(({ id, record }) => [id, JSON.parse(record)]));
  const sources: [table: string, key: string[], itemsOf: (records: Json[]) => Json[] | Promise<Json[]>][] = [
    // These go first, so that each keeps its reason: behind its record, it would count as already logged.
    [
      'set_aside',
      ['record_id', 'submission_id'],
      (all) => Promise.all(all.map((one) => itemOfSetAside(database, one))),
    ],
    ['checks', ['key'], (all) => all.flatMap(itemsOfCheck)],
    ['cleaning', ['key'], (all) => all.flatMap((one) => itemsOfCleaning(one, stores.get(one.storeId)!))],
  ];
  const sizes = sources.map(([table]) => sql`(select count(*) from ${sql.table(table)})`);
  const [{ total }] = (await sql<Json>`select ${sql.join(sizes, sql` + `)} as total`.execute(database)).rows;
  let moved = 0;
  const report = (message: string): void => void (total > 0 && log.info({ moved, total }, message));
  const arrivals = new Map<string, number>([...stores].map(([id, { createdAt }]) => [id, createdAt]));
  let lastMarkAt = 0;
  function noteTime({ status, storeId, receivedAt }: Json): void {
    if (status === 'missed') lastMarkAt = Math.max(lastMarkAt, receivedAt);
    else if (receivedAt > arrivals.get(storeId)!) arrivals.set(storeId, receivedAt);
  }

  report('Moving records into the log');
  await createTables(database, circumstances);
  const stamp = randomUUID().slice(-12);
  await createPages(database, stamp);
  await database.updateTable('stores').set({ stamp }).execute();
  await database.schema.dropIndex('checks_by_day').execute();
  for (const [table, key, itemsOf] of sources) {
    for await (const records of recordsIn(database, table, key)) {
      await database
        .insertInto('entries')
        .values((await itemsOf(records)).map(rowOf))
        .execute();
      if (circumstances.engine === 'sqlite') await deleteFirst(database, table, key, records.length);
      records.forEach(noteTime);
      moved += records.length;
      if (moved % REPORT_EVERY < records.length) report('Moving records into the log');
    }
  }
  for await (const visits of recordsIn(database, 'visits', ['id'])) visits.forEach(noteTime);
  await createClockMarks(database, arrivals, lastMarkAt);

  report('Indexing the log');
  for (const [table] of sources) await database.schema.dropTable(table).execute();
  await createIndexes(database);
  // PostgreSQL plans well only for a table that it has looked at.
  if (circumstances.engine === 'postgres' && total > 0) await sql`analyze entries, pages`.execute(database);
}
