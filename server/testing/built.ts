import { execFileSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { headOffice, tokenFor, type Caller } from './client';
import { storelogIn } from './program';
import { scratchFolder } from './testStore';

const ROOT = join(__dirname, '../..');

export const ADMIN = { login: 'admin@example.com', password: 'head office password' };

let bundle: string | undefined;

/** Today's source, built as it is for release, but away from `dist`. */
function freshBundle() {
  const folder = scratchFolder();
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const file = join(folder, 'storelog.js');
  execFileSync(process.execPath, [require.resolve('tsx/cli'), join(ROOT, 'scripts/build-server.ts'), file]);
  return file;
}

/** The `storelog` command. Whatever it leaves running ends with the test. */
export function storelog(t: TestContext, folder: string, settings: Record<string, string> = {}) {
  const program = storelogIn((bundle ??= freshBundle()), folder, settings);
  t.after(program.killAll);
  return program;
}

/** As the admin, makes a store in UTC whose units all have a check that has only just fallen due. */
export async function storeDueNow(call: Caller, units: number) {
  const adminToken = await tokenFor(call, ADMIN.login, ADMIN.password);
  const office = headOffice(call, adminToken);
  const fremantle = await office.createStore({ timeZone: 'UTC' });
  const [date, time] = new Date().toISOString().slice(0, 16).split('T');
  const slotIds: string[] = [];
  while (slotIds.length < units) {
    const unit = await office.createUnit(fremantle.store.id, { name: `Fridge ${slotIds.length}`, checkTimes: [time] });
    slotIds.push(`${unit.id}_${date}_${time.replace(':', '')}`);
  }
  return { ...fremantle, adminToken, date, slotIds };
}
