import { button, expect, expectAccessible, field, logReading, row, shown, signIn, test, TODAY } from './fixtures';
import { dropNextReply, unlock } from './officeActions';

async function openSetup(admin, name: string) {
  await button(admin, 'Set-up').tap();
  await row(admin, name).tap();
}

function confirm(page, action: string) {
  return page.getByRole('dialog').getByRole('button', { name: action, exact: true }).tap();
}

test('an admin adds another and removes them, which signs them out where they sit', async ({
  openAdmin,
  openDevice,
  chain,
}) => {
  const admin = await openAdmin();
  await openSetup(admin, 'Admins');
  await expect(shown(admin, /^You · /)).toBeVisible();
  await expect(row(admin, 'Remove')).toHaveCount(0);
  await button(admin, 'New admin').tap();
  await field(admin, 'Email').fill(chain.admin.login);
  await field(admin, 'First password').fill('a first password');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'is already an admin')).toBeVisible();
  await field(admin, 'Email').fill(' Lee@Example.com');
  await button(admin, 'Save').tap();
  await expect(button(admin, 'Remove lee@example.com')).toBeVisible();
  await expectAccessible(admin);

  const lee = await openDevice();
  await signIn(lee, 'lee@example.com', 'a first password');
  await expect(shown(lee, 'No stores yet')).toBeVisible();
  await button(admin, 'Remove lee@example.com').tap();
  await confirm(admin, 'Remove');
  await expect(shown(lee, 'You were signed out')).toBeVisible();
  await expect(row(admin, 'Remove')).toHaveCount(0);
});

test('an admin who removes themselves is back at Sign-in', async ({ openAdmin, chain }) => {
  const body = { email: 'lee@example.com', password: 'a first password' };
  await chain.call('POST', '/admin/admins', { ...chain.admin, body });
  const admin = await openAdmin();
  await openSetup(admin, 'Admins');
  await button(admin, `Remove ${chain.admin.login}`).tap();
  await confirm(admin, 'Remove');
  await expect(shown(admin, 'Use the details that head office gave you.')).toBeVisible();
});

test('a new password keeps this device signed in, even if the reply is lost, and stops the others', async ({
  openAdmin,
  chain,
}) => {
  const [admin, laptop] = [await openAdmin(), await openAdmin()];
  await openSetup(admin, 'My password');
  await field(admin, 'Current password').fill('not my password');
  await field(admin, 'New password').fill('a second password');
  await field(admin, 'New password again').fill('a second passwrod');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'The two new passwords differ')).toBeVisible();
  await field(admin, 'New password again').fill('a second password');
  await button(admin, 'Save').tap();
  await expect(shown(admin, 'The password is wrong.')).toBeVisible();
  await field(admin, 'Current password').fill(chain.admin.password);
  await dropNextReply(admin, '**/admin/admins/*');
  await button(admin, 'Save').tap();
  await expect(row(admin, 'My password')).toContainText('Your password is changed');

  await expect(shown(laptop, 'You were signed out')).toBeVisible();
  await unlock(laptop, 'a second password');
  await expect(button(laptop, 'Set-up')).toBeVisible();
  await row(admin, 'Changes').tap();
  await expect(shown(admin, `${chain.admin.login}: new password`)).toBeVisible();
});

test('a lost tablet is found by its code and signed out, and still delivers its reading when it turns up', async ({
  openAdmin,
  openTablet,
  chain,
  fremantle,
}) => {
  await chain.createUnit(fremantle.store.id);
  const tablet = await openTablet();
  await button(tablet, 'Sign out').tap();
  const [code] = /\w{4}(?=\.$)/.exec(await shown(tablet, 'Head office knows this as').innerText())!;
  await button(tablet, 'Cancel').tap();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '3');

  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Tablets').tap();
  await button(admin, `Sign out Tablet ${code}`).tap();
  await confirm(admin, 'Sign out');
  await expect(button(admin, `Sign out Tablet ${code}`)).toHaveCount(0);
  await expectAccessible(admin);

  const readings = async () => (await chain.call('GET', `/entries?date=${TODAY}`, fremantle)).body.length;
  await tablet.context().setOffline(false);
  await button(tablet, 'Enter password').tap();
  expect(await readings()).toBe(0);
  await field(tablet, 'Password').fill(fremantle.password);
  await field(tablet, 'Password').press('Enter');
  await expect.poll(readings).toBe(1);
});

test('Changes says each in words, for the chain and for a store, and goes back past its first page', async ({
  openAdmin,
  chain,
  fremantle,
}) => {
  const office = (method, path, body) => chain.call(method, path, { ...chain.admin, body });
  const { store: broome } = await chain.createStore({ name: 'Broome' });
  const task = await chain.createTask(broome.id);
  for (let step = 0; step < 50; step++) await office('PATCH', `/admin/tasks/${task.id}`, { name: `Task ${step}` });
  for (const { id } of [fremantle.store, broome]) await chain.createUnit(id);
  const admin = await openAdmin();
  await openSetup(admin, 'Changes');
  await expect(shown(admin, 'Dairy fridge: added, 0 to 5 °C')).toBeVisible();
  await office('PATCH', '/admin/units', { where: { type: 'fridge' }, set: { maxC: 4 } });
  await expect(shown(admin, 'Dairy fridge (2 units): highest 5 → 4 °C')).toBeVisible();
  await expect(shown(admin, `2 stores · ${chain.admin.login}`)).toBeVisible();
  await expectAccessible(admin);
  await shown(admin, 'Dairy fridge (2 units)').hover();
  await expect(async () => {
    await admin.mouse.wheel(0, 3000);
    await expect(shown(admin, 'The server’s command line')).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(admin, 'Back').tap();
  await button(admin, 'Back').tap();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Changes').tap();
  await expect(shown(admin, 'Dairy fridge: highest 5 → 4 °C')).toBeVisible();
  await expect(shown(admin, 'Wed 28 Oct, 09:30')).toBeVisible();
});
