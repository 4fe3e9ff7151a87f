import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, row, shown, signIn, test } from './fixtures';
import { giveDefaults, pasteList, savePasswords } from './importActions';
import { choose, dropNextReply, unlock } from './officeActions';
import { storedText } from './storage';

const IMPORT = '**/admin/import';

/** No IDs, and each name three times. */
const NAMES = Array.from({ length: 24 }, (_, index) => `Springfield ${index % 8}`).join('\n');

async function storesOf(chain) {
  return (await chain.call('GET', '/admin/stores', chain.admin)).body;
}

async function expectAllToSignIn(chain, file: Record<string, string>[]) {
  const ids = [];
  for (const { 'Store ID': login, Password: password } of file)
    ids.push((await chain.call('POST', '/auth/login', { body: { login, password } })).body.storeId);
  expect(ids.sort()).toEqual((await storesOf(chain)).map(({ id }) => id).sort());
}

/** Lets the import's calls through one at a time. */
async function holdCalls(admin: Page) {
  const held: (() => void)[] = [];
  await admin.context().route(IMPORT, async (route) => {
    if (route.request().method() === 'POST') await new Promise<void>((release) => held.push(release));
    await route.continue();
  });
  return async () => {
    await expect.poll(() => held.length).toBe(1);
    held.pop()!();
  };
}

test('an admin pastes a list, puts a guess right, saves the passwords and opens the stores', async ({
  openAdmin,
  openDevice,
  chain,
  fremantle,
}) => {
  await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  await pasteList(
    admin,
    [
      'Stores, October',
      '',
      'Store #\tBranch\tAddress\tTime Zone\tWrite to\tArea email',
      '0042\tAlbany\t"1 York St\nAlbany"\t\t\tarea@chain.example',
      '0043\t=Bondi\t2 Sea St\tGMT+10:00 Australia/Sydney\tbondi@chain.example\tarea@chain.example',
      '0044\tCairns\t3 Sea St\tAEST\t\tarea@chain.example',
      `${fremantle.store.id}\tDarwin\t4 Sea St\t\t\tarea@chain.example`,
    ].join('\n'),
  );
  await expect(shown(admin, 'Row 6: Cairns')).toBeVisible();
  await expect(shown(admin, '“AEST” is not a time zone')).toBeVisible();
  await expect(shown(admin, `The ID ${fremantle.store.id} is taken by Fremantle`)).toBeVisible();
  await expectAccessible(admin);
  await row(admin, 'Columns').tap();
  await choose(admin, 'Email column', 'Write to');
  await button(admin, 'Import 2 stores').tap();
  await expect(shown(admin, 'Default time zone is required')).toBeVisible();
  await giveDefaults(admin);
  await expect(shown(admin, 'is required')).toBeHidden();
  await choose(admin, 'Copy units, tasks and hours from', 'Fremantle');
  await button(admin, 'Import 2 stores').tap();

  await expect(shown(admin, '2 stores imported')).toBeVisible();
  await button(admin, 'Back').tap();
  await expect(shown(admin, 'Leave without the passwords?')).toBeVisible();
  await button(admin, 'Stay').tap();
  const [albany, bondi] = await savePasswords(admin);
  expect(bondi).toMatchObject({ Row: '5', 'Store name': "'=Bondi", Email: 'bondi@chain.example' });
  const imported = async () => (await storesOf(chain)).filter(({ id }) => id !== fremantle.store.id);
  expect(await imported()).toMatchObject([
    { id: '0043', timeZone: 'Australia/Sydney', notifyEmail: 'bondi@chain.example', active: false },
    { id: '0042', timeZone: 'Australia/Perth', notifyEmail: 'office@chain.example', active: false },
  ]);
  expect(await storedText(admin)).not.toMatch(new RegExp(`Albany|${albany.Password}`));

  await row(admin, 'Open 2 stores').tap();
  await button(admin, 'Open stores').tap();
  await expect(shown(admin, '2 stores opened')).toBeVisible();
  expect(await imported()).toMatchObject([{ active: true }, { active: true }]);
  const tablet = await openDevice();
  await signIn(tablet, albany['Store ID'].trim(), albany.Password);
  await expect(shown(tablet, 'Albany')).toBeVisible();
  const units = await chain.call('GET', '/units?storeId=0042', chain.admin);
  expect(units.body).toMatchObject([{ name: 'Dairy fridge' }]);
});

test('after a lost reply and a closed tab, another browser finishes the list with no twins', async ({
  openAdmin,
  chain,
}) => {
  test.slow();
  const first = await openAdmin();
  await button(first, 'Import stores').tap();
  await field(first, 'Store list').fill(NAMES);
  await giveDefaults(first);
  await dropNextReply(first, IMPORT);
  await button(first, 'Import 24 stores').tap();
  await expect(shown(first, 'The import has stopped')).toBeVisible();
  await first.close();
  await chain.restart();

  const second = await openAdmin();
  await pasteList(second, NAMES);
  await expect(shown(second, 'nobody has the password of 10 stores')).toBeVisible();
  await expect(shown(second, '10 passwords to replace')).toBeVisible();
  await giveDefaults(second);
  await dropNextReply(second, IMPORT);
  await button(second, 'Import 24 stores').tap();
  await button(second, 'Carry on').tap();
  const file = await savePasswords(second);
  expect(file).toHaveLength(24);

  // The file is lost, by which time one store has signed in.
  const [{ 'Store ID': login, Password: password }] = file;
  await chain.call('POST', '/auth/login', { body: { login, password } });
  await button(second, 'Done').tap();
  await row(second, 'Import stores').tap();
  await field(second, 'Store list').fill(NAMES);
  await expect(shown(second, '24 stores already here')).toBeVisible();
  await expect(button(second, 'Nothing to import')).toBeDisabled();
  await second.getByRole('checkbox', { name: 'The password file is lost' }).tap();
  await button(second, 'Import 23 stores').tap();
  const [kept, ...replaced] = await savePasswords(second);
  expect(kept).toMatchObject({ 'Store ID': login, Password: '' });
  await expectAllToSignIn(chain, [file[0], ...replaced]);
});

test('a running import keeps head office unlocked, and its passwords outlast a lock at the end', async ({
  openAdmin,
  chain,
  clock,
}) => {
  const admin = await openAdmin();
  await pasteList(admin, NAMES);
  await giveDefaults(admin);
  const letOneThrough = await holdCalls(admin);
  await button(admin, 'Import 24 stores').tap();
  for (const [time, sent] of [
    ['09:40', '10'],
    ['09:50', '20'],
  ]) {
    await clock.set(time);
    await letOneThrough();
    await expect(admin.getByRole('progressbar', { name: 'Import' })).toHaveAttribute('aria-valuenow', sent);
  }
  await letOneThrough();
  await expect(shown(admin, '24 stores imported')).toBeVisible();

  await clock.set('10:10');
  await unlock(admin, chain.admin.password);
  await expectAllToSignIn(chain, await savePasswords(admin));
});

test('a list with its own IDs and passwords needs no file', async ({ openAdmin, chain }) => {
  const admin = await openAdmin();
  await pasteList(admin, 'id;name;tz;email;password\n007;Albany;Australia/Perth;albany@chain.example;cold  chain');
  await button(admin, 'Import 1 store').tap();
  await expect(row(admin, 'Open 1 store')).toBeVisible();
  await button(admin, 'Done').tap();
  await expect(row(admin, 'Import stores')).toBeVisible();
  await expectAllToSignIn(chain, [{ 'Store ID': '007', Password: 'cold  chain' }]);
});

test('a second list can have another store of the same name', async ({ openAdmin, chain }) => {
  const admin = await openAdmin();
  await pasteList(admin, 'Richmond');
  await giveDefaults(admin);
  await button(admin, 'Import 1 store').tap();
  const first = await savePasswords(admin);
  await button(admin, 'Done').tap();
  await row(admin, 'Import stores').tap();
  await field(admin, 'Store list').fill('Richmond\nBondi');
  await expect(shown(admin, '1 store already here')).toBeVisible();
  await admin.getByRole('checkbox', { name: 'This is a different list' }).tap();
  await giveDefaults(admin);
  await button(admin, 'Import 2 stores').tap();
  await expectAllToSignIn(chain, [...first, ...(await savePasswords(admin))]);
});

test('a list past the limit is refused by name, and stays in its field', async ({ openAdmin }) => {
  const admin = await openAdmin();
  const listOf = (count: number) => Array.from({ length: count }, (_, index) => `Store ${index}`).join('\n');
  await pasteList(admin, 'Albany');
  // As a paste does. Playwright's `fill` types a long text line by line.
  const paste = (list: string) =>
    field(admin, 'Store list').evaluate((box, text) => {
      Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value')!.set!.call(box, text);
      box.dispatchEvent(new Event('input', { bubbles: true }));
    }, list);
  await paste(listOf(5001));
  await expect(shown(admin, 'at most 5,000 stores, and this list has 5,001')).toBeVisible();
  await expect(field(admin, 'Store list')).toHaveValue(listOf(5001));
  await paste(listOf(5000));
  await expect(button(admin, 'Import 5,000 stores')).toBeEnabled();
  expect(await admin.getByText(/^Row \d+/).count()).toBeLessThan(50);
});
