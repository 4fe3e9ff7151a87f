import {
  button,
  expect,
  expectAccessible,
  field,
  markDone,
  openRecords,
  openTab,
  pauseAfterTap,
  row,
  shown,
  tapSpots,
  test,
} from './fixtures';

const storyOn = (page) => page.getByRole('listitem');

test.beforeEach(async ({ chain, fremantle }) => {
  for (const name of ['Mop floors', 'Sanitise slicer'])
    await chain.createTask(fremantle.store.id, { name, frequency: 'daily' });
});

async function sayCouldNotDo(tablet, task: string, reason: string): Promise<void> {
  await row(tablet, task).tap();
  await button(tablet, 'Could not do').tap();
  await button(tablet, reason).tap();
  await button(tablet, 'Save').tap();
  await expect(row(tablet, task)).toHaveAccessibleName(`${task}, To do, Could not do: ${reason}`);
}

test('undone and not-done tasks outlast an offline restart, and History and head office tell the story in order', async ({
  clock,
  openTablet,
  openAdmin,
}) => {
  const tablet = await openTablet();
  await expect(button(tablet, 'History')).toBeVisible();
  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await tablet.context().setOffline(true);

  await markDone(tablet, 'Mop floors');
  await button(tablet, 'Undo').tap();
  await expect(row(tablet, 'Mop floors')).toContainText('To do');
  await markDone(tablet, 'Mop floors');
  await row(tablet, 'Mop floors').tap();
  await field(tablet, 'Staff name').fill('');
  await button(tablet, 'Undo').tap();
  await expect(shown(tablet, 'Staff name is required')).toBeVisible();
  await expectAccessible(tablet);
  await field(tablet, 'Staff name').fill('Tom');
  await button(tablet, 'Undo').tap();
  await sayCouldNotDo(tablet, 'Mop floors', 'No hot water');
  await sayCouldNotDo(tablet, 'Sanitise slicer', 'Broken');

  await tablet.reload();
  await markDone(tablet, 'Mop floors', 'Mei');
  await expect(row(tablet, 'Sanitise slicer')).toContainText(/Could not do: Broken.*Not sent yet/);
  await expectAccessible(tablet);
  const story = [
    ...['Done by Priya', 'Undone by Priya', 'Done by Priya', 'Undone by Tom', 'Tom could not do it: No hot water'],
    ...['Done by Mei', 'Tom could not do it: Broken'],
  ];
  await button(tablet, 'History').tap();
  await expect(storyOn(tablet)).toContainText(story);

  await tablet.context().setOffline(false);
  await clock.set('08:00', '2026-10-29');
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await button(admin, 'Previous day').tap();
  await expect(storyOn(admin)).toContainText(story);
  await expect(shown(admin, /^Missed$/)).toBeVisible();
  await expectAccessible(admin);
});

test('a bad reason is refused beside its field, and what was typed is lost only by choice', async ({ openTablet }) => {
  const tablet = await openTablet();
  await openTab(tablet, 'Cleaning');
  await row(tablet, 'Mop floors').tap();
  await button(tablet, 'Could not do').tap();
  for (const [typed, message] of [
    ['', 'Reason is required'],
    ['...', 'Reason needs at least one word'],
    ['a'.repeat(501), 'Reason can be at most 500 characters'],
    ['Mop is lost', 'Staff name is required'],
  ]) {
    await field(tablet, 'Reason').fill(typed);
    await button(tablet, 'Save').tap();
    await expect(shown(tablet, message)).toBeVisible();
    await expect(field(tablet, 'Reason')).toHaveValue(typed);
  }
  await button(tablet, 'No supplies').tap();
  await expectAccessible(tablet);

  await tablet.goBack();
  await expect(button(tablet, 'Mark done')).toBeVisible();
  const tapOutside = () => pauseAfterTap(tablet).then(() => tapSpots(tablet, [{ x: 150, y: 200 }]));
  for (const leave of [() => tablet.goBack(), () => button(tablet, 'Close').tap(), tapOutside]) {
    await leave();
    await button(tablet, 'Keep editing').tap();
  }
  await button(tablet, 'Could not do').tap();
  await expect(field(tablet, 'Reason')).toHaveValue('Mop is lost. No supplies');
  await button(tablet, 'Close').tap();
  await button(tablet, 'Discard').tap();
  await expect(tablet.getByRole('dialog')).toHaveCount(0);
  await expect(row(tablet, 'Mop floors')).toHaveAccessibleName('Mop floors, To do');
});

test('staff are told when another person’s entry keeps a task done', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const doneByTom = async (name: string) => {
    const { token } = fremantle;
    const { id } = (await chain.call('GET', '/tasks', { token })).body.find((task) => task.name === name);
    const body = { status: 'done', submissionId: id, deviceId: 'other', doneBy: 'Tom', doneAt: clock.now() };
    await chain.call('PUT', `/cleaning/${id}_2026-10-28`, { token, body });
  };
  const tablet = await openTablet();
  await markDone(tablet, 'Mop floors');
  await row(tablet, 'Sanitise slicer').tap();
  await button(tablet, 'Could not do').tap();
  await button(tablet, 'Broken').tap();
  await doneByTom('Mop floors');
  await doneByTom('Sanitise slicer');
  await expect(shown(tablet, '2 of 2 done')).toBeVisible();
  await button(tablet, 'Save').tap();
  await expect(shown(tablet, 'Sanitise slicer is already done by Tom')).toBeVisible();
  await button(tablet, 'Dismiss').tap();

  await row(tablet, 'Mop floors').tap();
  await button(tablet, 'Undo').tap();
  await expect(shown(tablet, 'Mop floors is still done, because Tom also marked it')).toBeVisible();
  await expect(row(tablet, 'Mop floors')).toHaveAccessibleName(/Done, Tom/);
});
