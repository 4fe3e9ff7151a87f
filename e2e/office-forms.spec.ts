import type { Page } from '@playwright/test';
import { button, expect, field, row, shown, test } from './fixtures';
import { choose, dropNextReply, fillStore, holdRequests } from './officeActions';

async function fillUnit(admin: Page, name: string, checkTimes = '9am') {
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Units').tap();
  await button(admin, 'New unit').tap();
  await field(admin, 'Name').fill(name);
  await field(admin, 'Check times').fill(checkTimes);
}

async function saveUnheard(admin: Page, url: string) {
  await dropNextReply(admin, url);
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('alert')).toContainText(/connection|Wi-Fi/);
}

test.beforeEach(({ fremantle }) => void fremantle);

test('a store saved again after a lost reply is made once, as it was last typed', async ({ openAdmin, chain }) => {
  const admin = await openAdmin();
  await fillStore(admin, 'Subiaco', 'Perth');
  const listed = admin.waitForResponse(
    async (list) => list.url().endsWith('/admin/stores') && (await list.text()).includes('Subiaco'),
  );
  await saveUnheard(admin, '**/admin/stores');
  await listed;
  await expect(field(admin, 'Store ID')).not.toBeEditable();
  await field(admin, 'Store password').fill('second thoughts');
  await button(admin, 'Save').tap();
  const login = await admin.getByTestId('store-id').innerText();
  const { body: stores } = await chain.call('GET', '/admin/stores', { token: chain.admin.token });
  expect(stores).toMatchObject([{ name: 'Fremantle' }, { name: 'Subiaco', id: login }]);
  expect((await chain.call('POST', '/auth/login', { body: { login, password: 'second thoughts' } })).status).toBe(200);
});

test('a unit or task saved again after a lost reply is made once, as it was last typed', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const admin = await openAdmin();
  await fillUnit(admin, 'Diary');
  await saveUnheard(admin, '**/admin/units');
  await field(admin, 'Name').fill('Dairy');
  await field(admin, 'Maximum °C').fill('4');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Dairy')).toBeVisible();
  expect((await chain.call('GET', '/units', fremantle)).body).toMatchObject([{ name: 'Dairy', maxC: 4 }]);

  await button(admin, 'Back').tap();
  await row(admin, 'Cleaning tasks').tap();
  await button(admin, 'New task').tap();
  await field(admin, 'Name').fill('Drains');
  await field(admin, 'Method').fill('Scrub');
  await saveUnheard(admin, '**/admin/tasks');
  await button(admin, 'Save').tap();
  await expect(button(admin, 'New task')).toBeVisible();
  expect((await chain.call('GET', '/tasks', fremantle)).body).toMatchObject([{ name: 'Drains' }]);
});

test('an edit that is taken back after a lost reply is taken back at the server too', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Edit store').tap();
  await field(admin, 'Name').fill('Freo');
  await saveUnheard(admin, '**/admin/stores/*');
  await field(admin, 'Name').fill('Fremantle');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Edit store')).toBeVisible();
  expect((await chain.call('GET', '/store', fremantle)).body.name).toBe('Fremantle');
});

test('a form cannot be left while its save is on its way', async ({ openAdmin }) => {
  const admin = await openAdmin();
  await fillUnit(admin, 'Dairy');
  const release = await holdRequests(admin, '**/admin/units');
  await button(admin, 'Save').tap();
  await button(admin, 'Back').tap();
  await admin.goBack();
  await expect(button(admin, 'Discard')).toBeHidden();
  await expect(field(admin, 'Name')).toBeVisible();
  release();
  await expect(row(admin, 'Dairy')).toBeVisible();
});

test('a unit’s name that is taken is refused beside the Name field', async ({ openAdmin, chain, fremantle }) => {
  await chain.createUnit(fremantle.store.id);
  const admin = await openAdmin();
  await fillUnit(admin, 'dairy FRIDGE');
  await button(admin, 'Save').tap();
  await expect(field(admin, 'Name')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(admin, 'Name')).toBeFocused();
  await expect(admin.getByRole('alert')).toContainText(/dairy fridge/i);
});

test('two stores share a name only once the admin confirms it', async ({ openAdmin, chain, fremantle }) => {
  const stores = async () => (await chain.call('GET', '/admin/stores', { token: chain.admin.token })).body;
  const admin = await openAdmin();
  await fillStore(admin, ' fremantle', 'Perth');
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('dialog')).toContainText(`${fremantle.store.id} is already called Fremantle`);
  expect(await stores()).toHaveLength(1);
  await button(admin, 'Use this name').tap();
  await expect(admin.getByTestId('store-id')).toBeVisible();
  expect(await stores()).toHaveLength(2);
});

test('a bare 1 to 6 is asked “am or pm?”, and the times are shown as understood before Save', async ({ openAdmin }) => {
  const admin = await openAdmin();
  await fillUnit(admin, 'Dairy', '9, 1, 5');
  await button(admin, 'Save').tap();
  await expect(admin.getByRole('alert')).toContainText('am or pm');
  await expect(shown(admin, '1: am or pm?')).toBeVisible();
  await button(admin, '1pm').tap();
  await button(admin, '5am').tap();
  await expect(shown(admin, 'Checks at 05:00, 09:00, 13:00')).toBeVisible();
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Dairy')).toContainText('05:00, 09:00, 13:00');
  await row(admin, 'Dairy').tap();
  await expect(shown(admin, 'Checks at 05:00, 09:00, 13:00')).toBeVisible();
});

test('a time zone is found by a city, a region or its short name', async ({ openAdmin }) => {
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Edit store').tap();
  await choose(admin, 'Time zone', 'Australia/Sydney', 'canberra');
  await admin.getByLabel('Time zone, Australia/Sydney').tap();
  const found = {
    'Western Australia': 'Australia/Perth',
    NSW: 'Australia/Sydney',
    'new zealand': 'Pacific/Auckland',
    calcutta: 'Asia/Kolkata',
    atlantis: 'No match',
    UTC: 'UTC',
  };
  for (const [typed, text] of Object.entries(found)) {
    await field(admin, 'Search').fill(typed);
    await expect(admin.getByLabel('Options')).toContainText(text);
  }
  await admin.getByLabel('Options').getByText('UTC', { exact: true }).tap();
  await button(admin, 'Save').tap();
  await expect(row(admin, 'Edit store')).toContainText('UTC');
});
