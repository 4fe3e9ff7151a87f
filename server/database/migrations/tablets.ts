import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

/** A sign-in from before has no device, unless its account has only ever had the one and has no other sign-in. */
export async function nameSignIns(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema.alterTable('sessions').addColumn('id', 'text').execute();
  await schema.alterTable('sessions').addColumn('device_id', 'text').execute();
  await schema.alterTable('sessions').addColumn('last_seen_at', 'bigint').execute();
  await schema.createIndex('sessions_by_login').on('sessions').column('login').execute();

  const { rows } = await sql<{ token_hash: string }>`select token_hash from sessions`.execute(database);
  for (const { token_hash } of rows) {
    await sql`update sessions set id = ${randomUUID()} where token_hash = ${token_hash}`.execute(database);
  }
  await schema.createIndex('sessions_by_id').on('sessions').column('id').unique().execute();

  await sql`
    update sessions set
      device_id = (select min(device_id) from known_devices where login = sessions.login having count(*) = 1),
      last_seen_at = (select at from last_seen where store_id = sessions.login)
    where login in (select login from sessions group by login having count(*) = 1)`.execute(database);
}
