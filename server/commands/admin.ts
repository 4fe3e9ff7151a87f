import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { emailAddress, passwordRule, type Rule } from '@storelog/domain/wire/fields';
import { saveAdmin } from '../auth/accounts';
import { openDatabase } from '../database/open';
import { OperatorError } from '../OperatorError';
import { databaseFrom } from '../settings';

function checked(rule: Rule<string>, input: string): string {
  const result = rule.safeParse(input);
  if (!result.success) throw new OperatorError(`${result.error.issues[0].message}.`);
  return result.data;
}

/** Asks twice, and shows nothing of what is typed. */
async function promptForPassword(): Promise<string> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const terminal = createInterface({ input: process.stdin, output: nowhere, terminal: true, historySize: 0 });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    process.stderr.write(prompt);
    const { done, value } = await lines.next();
    process.stderr.write('\n');
    if (done) throw new OperatorError('Nothing was changed.');
    return value;
  };
  try {
    const password = checked(passwordRule, await ask('Password: '));
    if (password !== (await ask('Password again: ')))
      throw new OperatorError('The passwords differ. Nothing was changed.');
    return password;
  } finally {
    terminal.close();
  }
}

async function pipedPassword(): Promise<string> {
  const [firstLine] = (await text(process.stdin)).split(/\r?\n/);
  return checked(passwordRule, firstLine);
}

export async function adminCommand(typedEmail: string): Promise<void> {
  const email = checked(emailAddress('Email'), typedEmail);
  const place = databaseFrom(process.env);
  const password = await (process.stdin.isTTY ? promptForPassword() : pipedPassword());
  const { queries } = await openDatabase(place);
  await saveAdmin(queries, email, password);
  await queries.destroy();
  console.log(`${email} can sign in as an admin. Saved in ${'file' in place ? place.file : 'PostgreSQL'}.`);
}
