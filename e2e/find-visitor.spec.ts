import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, openTab, row, shown, test } from './fixtures';
import { dropNextReply, VISIT } from './officeActions';

const SEARCH = 'Name, company, phone or email';

function signIn(chain, token: string, id: string, inAt: number, hidden = {}) {
  const body = { public: { ...VISIT.public, id, inAt }, private: { ...VISIT.private, ...hidden } };
  return chain.call('POST', '/visits', { token, body });
}

async function openSearch(admin: Page) {
  await button(admin, 'Set-up').tap();
  await row(admin, 'Find a visitor').tap();
}

async function find(admin: Page, text: string) {
  await field(admin, SEARCH).fill(text);
  await button(admin, 'Find').tap();
}

test('an admin tells namesakes apart and erases one’s visits in every store, through a lost reply', async ({
  openAdmin,
  openTablet,
  chain,
  fremantle,
  clock,
}) => {
  const broome = await chain.createStore({ name: 'Broome' });
  await signIn(chain, fremantle.token, 'here', clock.now());
  await signIn(chain, broome.token, 'there', clock.now());
  const albany = await chain.createStore({ name: 'Albany' });
  await signIn(chain, albany.token, 'namesake', clock.now(), { phone: '08 9841 0000', email: 'dw@other.example' });
  const [tablet, admin, other] = [await openTablet(), await openAdmin(), await openAdmin()];
  await openTab(tablet, 'Visitors');
  await expect(shown(tablet, VISIT.public.name)).toBeVisible();
  await openSearch(other);
  await find(other, '+61 412 555 019');
  await expect(shown(other, 'Found 2 visits')).toBeVisible();

  const addresses: string[] = [];
  admin.on('request', (request) => addresses.push(request.url()));
  await openSearch(admin);
  await find(admin, 'd');
  await expect(shown(admin, 'Type at least 2 letters or digits')).toBeVisible();
  await find(admin, 'WHITLOCK dana');
  await expect(shown(admin, 'Found 3 visits')).toBeVisible();
  await expect(shown(admin, '08 9841 0000 · dw@other.example')).toBeVisible();
  await expectAccessible(admin);

  await admin.getByRole('checkbox', { name: 'Select all 3' }).tap();
  await admin.getByRole('checkbox', { name: /Albany/ }).tap();
  await dropNextReply(admin, '**/admin/visits/erase');
  await button(admin, 'Erase selected').tap();
  await expect(shown(admin, 'Erase the data of 2 visits?')).toBeVisible();
  await button(admin, 'Erase for good').tap();
  await expect(admin.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(admin, 'Erase for good').tap();

  await expect(shown(admin, 'Erased 2 visits. 1 visit left.')).toBeVisible();
  await expect(shown(other, 'No visits match')).toBeVisible();
  await expect(tablet.getByText(VISIT.public.name)).toHaveCount(0);
  expect([...addresses, admin.url()].join()).not.toMatch(/whitlock/i);

  await admin.getByRole('button', { name: /dw@other\.example/ }).tap();
  await button(admin, 'Erase personal data').tap();
  await button(admin, 'Erase for good').tap();
  await expect(shown(admin, 'has been erased')).toBeVisible();
  await button(admin, 'Back').tap();
  await expect(shown(admin, 'No others match this search.')).toBeVisible();
});

test('a list that is cut short says so, and the rest follow its erasure', async ({
  openAdmin,
  chain,
  fremantle,
  clock,
}) => {
  chain.mail.refuse();
  for (let n = 0; n < 203; n++) await signIn(chain, fremantle.token, `visit-${n}`, clock.now() - n);
  const admin = await openAdmin();
  await openSearch(admin);
  await find(admin, VISIT.private.email);
  await expect(shown(admin, 'Found 203 visits. Only the newest 200 are listed.')).toBeVisible();
  for (const [choice, outcome] of [
    ['Select these 200', 'Erased 200 visits. 3 visits left.'],
    ['Select all 3', 'Erased 203 visits'],
  ]) {
    await admin.getByRole('checkbox', { name: choice }).tap();
    await button(admin, 'Erase selected').tap();
    await button(admin, 'Erase for good').tap();
    await expect(shown(admin, outcome)).toBeVisible();
  }
});
