import { button, expect, row, shown, test } from './fixtures';
import { choose, visitAt } from './officeActions';
import { expectInReachAtEverySize } from './reach';

test('one notice stands while mail is failing, and goes by itself when mail works', async ({
  chain,
  clock,
  fremantle,
  openAdmin,
}) => {
  const admin = await openAdmin();
  const notice = admin.getByText(/^Email is failing/);
  await expect(row(admin, 'Fremantle')).toBeVisible();
  await expect(notice).toHaveCount(0);

  chain.mail.refuse();
  await chain.call('POST', '/visits', { token: fremantle.token, body: visitAt(clock.now()) });
  await expect(notice).toHaveText('Email is failing, with 1 email waiting. The mail server refused it (451).');
  await expectInReachAtEverySize(admin, 'The mail notice');

  chain.mail.accept();
  await chain.sendMail();
  await expect(notice).toHaveCount(0);
});

test('a refused address is named, and its email goes on Try now once it is put right', async ({
  chain,
  clock,
  openAdmin,
}) => {
  const { store, token } = await chain.createStore({ notifyEmail: 'albany@unknown.example' });
  await chain.call('POST', '/visits', { token, body: visitAt(clock.now()) });
  const admin = await openAdmin();
  const notice = shown(admin, 'The mail server refuses email to albany@unknown.example. Check that address.');
  await expect(notice).toBeVisible();

  await chain.call('PATCH', `/admin/stores/${store.id}`, {
    ...chain.admin,
    body: { notifyEmail: 'albany@example.com' },
  });
  await button(admin, 'Try now').tap();
  await expect(notice).toHaveCount(0);
  expect(chain.mail.ofKind('visit')).toHaveLength(1);
});

test('an admin turns their alerts off and moves their digest to another zone', async ({ chain, openAdmin }) => {
  await chain.createStore();
  const admin = await openAdmin();
  const alertsOff = admin.getByRole('group', { name: 'Urgent alerts' }).getByRole('button', { name: 'Off' });
  await button(admin, 'Set-up').tap();
  await row(admin, 'My emails').tap();
  await expect(shown(admin, 'Australia/Perth')).toBeVisible();
  await alertsOff.tap();
  await choose(admin, 'Time zone', 'Sydney', 'sydney');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'My emails')).toContainText('The morning digest only');
  expect((await chain.call('GET', '/admin/admins', chain.admin)).body).toEqual([
    { email: chain.admin.login, alerts: false, digest: true, timeZone: 'Australia/Sydney' },
  ]);

  await row(admin, 'My emails').tap();
  await expect(alertsOff).toHaveAttribute('aria-pressed', 'true');
});
