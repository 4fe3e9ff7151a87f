import type { Page } from '@playwright/test';
import { button, expect, field, logReading, row, shown, signIn, test } from './fixtures';
import { holdRequests, signOut, unlock } from './officeActions';

async function newTab(beside: Page) {
  const tab = await beside.context().newPage();
  await tab.goto(beside.url());
  return tab;
}

test.beforeEach(({ chain, fremantle }) => chain.createUnit(fremantle.store.id));

for (const first of ['store', 'admin']) {
  test(`a store and an admin in two tabs keep their own sign-ins, with the ${first} first`, async ({
    openDevice,
    chain,
    fremantle,
  }) => {
    const tablet = await openDevice();
    const admin = await newTab(tablet);
    await expect(button(admin, 'Sign in')).toBeVisible();
    if (first === 'store') await signIn(tablet, fremantle.store.id, fremantle.password);
    await signIn(admin, chain.admin.login, chain.admin.password);
    if (first === 'admin') {
      await tablet.reload();
      await signIn(tablet, fremantle.store.id, fremantle.password);
    }
    await row(admin, 'Fremantle').tap();
    await expect(row(admin, 'Units')).toContainText('1 unit');

    await tablet.reload();
    await expect(row(tablet, 'Dairy fridge')).toBeVisible();
    await admin.reload();
    await unlock(admin, chain.admin.password);
    await expect(row(admin, 'Fremantle')).toBeVisible();
    await signOut(admin, chain.admin.password);
    await admin.reload();
    await expect(button(admin, 'Sign in')).toBeVisible();

    await tablet.waitForFunction(() => navigator.serviceWorker.controller);
    await tablet.context().setOffline(true);
    await tablet.reload();
    await expect(row(tablet, 'Dairy fridge')).toBeVisible();
    await expect(row(await newTab(tablet), 'Dairy fridge')).toBeVisible();
  });
}

test('two stores in two tabs each keep their sign-in, units and staff names', async ({
  openDevice,
  chain,
  fremantle,
}) => {
  const subiaco = await chain.createStore({ name: 'Subiaco' });
  for (const name of ['Deli case', 'Pie warmer']) await chain.createUnit(subiaco.store.id, { name });
  const one = await openDevice();
  const two = await newTab(one);
  await expect(button(two, 'Sign in')).toBeVisible();
  await signIn(one, fremantle.store.id, fremantle.password);
  await expect(row(one, 'Dairy fridge')).toBeVisible();
  await signIn(two, subiaco.store.id, subiaco.password);
  await logReading(two, 'Deli case', '3', 'Subiaco Sam');

  await one.waitForFunction(() => navigator.serviceWorker.controller);
  await one.context().setOffline(true);
  await one.reload();
  await row(one, 'Dairy fridge').tap();
  await expect(field(one, 'Staff name')).toHaveValue('');
  expect(await one.content()).not.toContain('Subiaco');
  await two.reload();
  await expect(row(two, 'Pie warmer')).toBeVisible();
  await one.context().setOffline(false);

  await signOut(two, subiaco.password);
  await two.reload();
  await expect(button(two, 'Sign in')).toBeVisible();
  await expect(row(await newTab(one), 'Dairy fridge')).toBeVisible();
});

test('a store that is signed out in a second tab goes on in the first once it has its password', async ({
  openTablet,
  chain,
  fremantle,
}) => {
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  const admin = await newTab(tablet);
  await signOut(admin, fremantle.password);
  await signIn(admin, chain.admin.login, chain.admin.password);
  await button(tablet, 'Enter password').tap({ timeout: 20_000 });
  await field(tablet, 'Password').fill(fremantle.password);
  await button(tablet, 'Continue').tap();
  await logReading(tablet, 'Dairy fridge', '3');
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.context().setOffline(true);
  await expect(shown(await newTab(tablet), '3.0 °C')).toBeVisible();
});

test('a sign-in outlasts its tab, and a sign-out does too', async ({ openAdmin, fremantle }) => {
  const admin = await openAdmin();
  await expect(row(admin, 'Fremantle')).toBeVisible();
  await admin.close();
  const reopened = await newTab(admin);
  await expect(shown(reopened, 'Head office is locked')).toBeVisible();
  await signIn(reopened, fremantle.store.id, fremantle.password);
  await signOut(reopened, fremantle.password);
  await expect(field(await newTab(reopened), 'Store ID or email')).toHaveValue('');
});

for (const role of ['store', 'admin']) {
  test(`the ${role} sign-in that 0.1.0 stored carries over`, async ({ openDevice, chain, fremantle }) => {
    const { login, password } = role === 'admin' ? chain.admin : { ...fremantle, login: fremantle.store.id };
    const { token, storeId } = (await chain.call('POST', '/auth/login', { body: { login, password } })).body;
    const current = JSON.stringify({ token, role, storeId, login, ended: false });
    const value = JSON.stringify({ current, _persist: '{"version":1,"rehydrated":true}' });
    const origins = [{ origin: chain.url, localStorage: [{ name: 'storelog.session', value }] }];
    const page = await openDevice({ storageState: { cookies: [], origins } });
    for (let start = 0; start < 2; start++) {
      if (role === 'admin') await unlock(page, password);
      await expect(row(page, role === 'admin' ? 'Fremantle' : 'Dairy fridge')).toBeVisible();
      await page.reload();
    }
  });
}

test('after a sign-out, the sign-in screen says whose entries are waiting', async ({ openTablet, fremantle }) => {
  const tablet = await openTablet();
  await tablet.context().route('**/checks/*', (route) => route.abort());
  await logReading(tablet, 'Dairy fridge', '3');
  await signOut(tablet, fremantle.password);
  const waiting = `1 record waiting to send for Fremantle. Sign in with store ID ${fremantle.store.id}.`;
  await expect(shown(tablet, waiting)).toBeVisible();
  await expect(shown(await newTab(tablet), waiting)).toBeVisible();
});

test('a sign-out cannot be cancelled once the password has gone', async ({ openTablet, fremantle }) => {
  const tablet = await openTablet();
  const release = await holdRequests(tablet, '**/auth/verify');
  const signingOut = signOut(tablet, fremantle.password);
  await expect(button(tablet, 'Cancel')).toBeDisabled();
  release();
  await signingOut;
});

test('with the sign-in ended, the tablet asks for the password and not for a connection', async ({
  openTablet,
  chain,
  fremantle,
}) => {
  const tablet = await openTablet();
  const enter = async (password: string) => {
    await field(tablet, 'Password').fill(password);
    await button(tablet, 'Continue').tap();
  };
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  const body = { password: 'a new password' };
  await chain.call('PATCH', `/admin/stores/${fremantle.store.id}`, { token: chain.admin.token, body });
  await button(tablet, 'Enter password').tap({ timeout: 20_000 });
  await enter(fremantle.password);
  await expect(tablet.getByRole('alert')).toContainText('The password is wrong.');
  await tablet.context().setOffline(true);
  await enter(body.password);
  await expect(tablet.getByRole('alert')).toContainText(/connection|Wi-Fi/);
  await tablet.context().setOffline(false);
  await button(tablet, 'Cancel').tap();
  await expect(shown(tablet, 'Offline.')).toBeHidden();

  await button(tablet, 'History').tap();
  await field(tablet, 'Date').fill('2026-09-01');
  await expect(shown(tablet, 'Enter the store’s password to see them')).toBeVisible();
  await button(tablet, 'Enter password').tap();
  await enter(body.password);
  await expect(shown(tablet, 'No checks on this day')).toBeVisible();
});
