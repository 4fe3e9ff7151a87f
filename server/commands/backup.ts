import { resolve } from 'node:path';
import { backUp } from '../database/backup';
import { OperatorError } from '../OperatorError';
import { databaseFrom } from '../settings';

export async function backupCommand(file: string): Promise<void> {
  const place = databaseFrom(process.env);
  if ('url' in place)
    throw new OperatorError('DATABASE_URL is set, so the data is in PostgreSQL. Back it up with pg_dump.');
  await backUp(place.file, resolve(file));
  console.log(`Backed up ${place.file} to ${resolve(file)}`);
}
