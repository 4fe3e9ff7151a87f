import { Client } from 'pg';
import { randomId } from '../ids';

/** Set by `npm run test:postgres`. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

export async function onPostgres(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on that server. */
export async function freshDatabase(serverUrl = POSTGRES_URL!) {
  const name = `storelog_test_${randomId()}`;
  await onPostgres(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => onPostgres(serverUrl, `drop database ${name} with (force)`) };
}
