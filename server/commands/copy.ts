import { copyToPostgres } from '../database/copy';
import { OperatorError } from '../OperatorError';
import { databaseFrom, embeddedFileFrom } from '../settings';
import { keepHeapSmall } from './keepHeapSmall';

/** A password with a bare / ? or # would be read as part of the host or the database's name, and shown as that. */
const ADDRESS = /^postgres(ql)?:\/\/[^/?#]*([/?][^@#]*)?$/;

export async function copyCommand(typedUrl: string): Promise<void> {
  const url = typedUrl.trim();
  if (!ADDRESS.test(url)) {
    throw new OperatorError(
      'The address must look like postgres://user:password@host/database, with any / ? or # in the password percent-encoded.',
    );
  }
  const place = databaseFrom(process.env);
  if ('url' in place && place.url !== url) {
    throw new OperatorError(
      'DATABASE_URL is set to another address, and only the embedded database can be copied. Unset it, or give the same address.',
    );
  }
  keepHeapSmall();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      console.error('The copy was interrupted. Its source is unchanged. Run the same command again to finish.');
      process.exit(1);
    });
  }
  await copyToPostgres(embeddedFileFrom(process.env), url, console.log);
  console.log('The copy is complete and checked. Set DATABASE_URL to its address, and start the server.');
}
