import type { Page } from '@playwright/test';
import { STAMP_HOLD_SECONDS } from '@storelog/domain/wire/log';
import { saveAdmin } from '../server/auth/accounts';
import { button, expect, expectAccessible, field, openRecords, row, shown, signIn, test } from './fixtures';
import { memoryOf, unlock, VISIT, visitAt } from './officeActions';
import { storedText } from './storage';

async function tokenOf(admin: Page) {
  await expect.poll(() => storedText(admin)).toContain('token');
  return /token\W+:\\*"([\w-]+)/.exec(await storedText(admin))![1];
}

test('the idle lock locks the token, and leaves nothing of an open visit in the page or in memory', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await chain.call('POST', '/visits', { token: fremantle.token, body: visitAt(clock.now()) });
  test.slow();
  const secrets = [VISIT.public.name, ...Object.values(VISIT.private)];
  const secretsIn = (text: string) => secrets.filter((secret) => text.includes(secret));
  const admin = await openAdmin();
  const token = await tokenOf(admin);
  const readVisit = async () => (await chain.call('GET', `/admin/visits/${VISIT.public.id}`, { token })).body;
  await openRecords(admin, 'Fremantle');
  await row(admin, VISIT.public.name).tap();
  await expect(shown(admin, VISIT.private.phone)).toBeVisible();
  expect(secretsIn(await memoryOf(admin))).toEqual(secrets);
  expect(secretsIn(await storedText(admin))).toEqual([]);

  // A call half way keeps the server's own 15 minutes from running out.
  await clock.set('09:40');
  expect(await readVisit()).toMatchObject({ private: VISIT.private });
  await clock.set('09:50');
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  await expect.poll(readVisit).toMatchObject({ error: { code: 'locked' } });
  const requests: string[] = [];
  admin.on('request', (request) => requests.push(request.url()));
  await admin.waitForTimeout(4000);
  expect(requests).toEqual([]);
  expect(secretsIn(await admin.content())).toEqual([]);
  expect(secretsIn(await memoryOf(admin))).toEqual([]);
  await expectAccessible(admin);

  await unlock(admin, chain.admin.password);
  await expect(shown(admin, VISIT.private.phone)).toBeVisible();
});

test('each start locks the token, as soon as the server can be reached', async ({ openAdmin, chain }) => {
  const admin = await openAdmin();
  const token = await tokenOf(admin);
  await admin.context().route('**/auth/lock', (route) => route.abort(), { times: 1 });
  await admin.reload();
  await expect
    .poll(async () => (await chain.call('GET', '/admin/stores', { token })).body, { timeout: 20_000 })
    .toMatchObject({ error: { code: 'locked' } });
});

test('a lock that the server made shows the lock screen, and the form behind it can then be saved', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const admin = await openAdmin();
  await row(admin, fremantle.store.name).tap();
  await row(admin, 'Edit store').tap();
  await field(admin, 'Notification email').fill('new@chain.example');
  await chain.call('POST', '/auth/lock', { token: await tokenOf(admin) });
  await expect(shown(admin, 'Head office is locked')).toBeVisible({ timeout: (STAMP_HOLD_SECONDS + 10) * 1000 });
  await unlock(admin, chain.admin.password);
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Edit store')).toContainText('new@chain.example');
});

test('staff sign in as the store at the lock, which ends the admin’s sign-in', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  await chain.createUnit(fremantle.store.id);
  const tablet = await openAdmin();
  const token = await tokenOf(tablet);
  await expect(row(tablet, 'Fremantle')).toBeVisible();
  await clock.set('09:50');
  await signIn(tablet, fremantle.store.id, fremantle.password);
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await expect
    .poll(async () => (await chain.call('GET', '/admin/stores', { token })).body)
    .toMatchObject({ error: { code: 'signed_out' } });
  await tablet.reload();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  expect(await storedText(tablet)).not.toContain(token);
});

test('another admin who signs in at the lock does not get the first one’s form', async ({
  openAdmin,
  chain,
  clock,
}) => {
  await saveAdmin(chain.server().context.database.queries, 'second@example.com', 'second password');
  const admin = await openAdmin();
  await button(admin, 'New store').tap();
  await field(admin, 'Store password').fill('cold chain 42');
  await clock.set('09:50');
  await signIn(admin, 'second@example.com', 'second password');
  await expect(button(admin, 'New store')).toBeVisible();
  await expect(admin.getByLabel('Store password')).toHaveCount(0);
});
