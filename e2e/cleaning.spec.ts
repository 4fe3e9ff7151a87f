import { button, expect, expectAccessible, field, markDone, openTab, row, shown, test, TODAY } from './fixtures';

const METHOD = 'Unplug the slicer.\nWash the blade in hot water.';

const recordsOf = async (chain, fremantle, period = TODAY) =>
  (await chain.call('GET', `/cleaning?period=${period}`, { token: fremantle.token })).body;

test('a store with no tasks says so', async ({ openTablet }) => {
  const tablet = await openTablet();
  await openTab(tablet, 'Cleaning');
  await expect(shown(tablet, 'No tasks')).toBeVisible();
});

test.describe('with tasks', () => {
  test.beforeEach(async ({ chain, fremantle }) => {
    await chain.createTask(fremantle.store.id, { name: 'Sanitise slicer', frequency: 'daily', method: METHOD });
    await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
    await chain.createTask(fremantle.store.id, { name: 'Degrease hood', frequency: 'weekly', weekday: 5 });
  });

  test('a keyboard stays in a sheet, and Escape leaves it as Back does', async ({ openTablet }) => {
    const tablet = await openTablet();
    const sheet = tablet.getByRole('dialog', { name: 'Mop floors' });
    await openTab(tablet, 'Cleaning');
    await row(tablet, 'Mop floors').press('Enter');
    await expect(tablet.locator(':focus').getByRole('dialog')).toHaveAccessibleName('Mop floors');
    for (const [key, name] of [
      ['Tab', 'Close'],
      ['Shift+Tab', 'Mark done'],
      ['Tab', 'Close'],
    ]) {
      await tablet.keyboard.press(key);
      await expect(button(tablet, name)).toBeFocused();
    }
    await tablet.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(row(tablet, 'Mop floors')).toBeFocused();

    await row(tablet, 'Mop floors').tap();
    await button(tablet, 'Could not do').tap();
    await field(tablet, 'Reason').fill('No hot water');
    await field(tablet, 'Reason').press('Escape');
    await button(tablet, 'Keep editing').tap();
    await expect(field(tablet, 'Reason')).toHaveValue('No hot water');
  });

  test('a task shows its method, needs a name, and then says who did it and when', async ({
    chain,
    fremantle,
    openTablet,
  }) => {
    const tablet = await openTablet();
    await openTab(tablet, 'Cleaning');
    await expect(row(tablet, 'Degrease hood')).toContainText('Planned for Friday');
    await expectAccessible(tablet);

    await row(tablet, 'Sanitise slicer').tap();
    expect(await shown(tablet, 'Unplug the slicer').innerText()).toBe(METHOD);
    await button(tablet, 'Mark done').tap();
    await expect(shown(tablet, 'Staff name is required')).toBeVisible();
    await expectAccessible(tablet);
    await field(tablet, 'Staff name').pressSequentially('Priya');
    await button(tablet, 'Mark done').tap();

    await expect(row(tablet, 'Sanitise slicer')).toContainText(/Priya at 09:3\d/);
    await expect(shown(tablet, '1 of 2 done')).toBeVisible();
    await expect(tablet.getByRole('button', { name: /^(Mop|Sanitise)/ })).toContainText([
      'Mop floors',
      'Sanitise slicer',
    ]);
    await expect.poll(() => recordsOf(chain, fremantle)).toMatchObject([{ status: 'done', doneBy: 'Priya' }]);
  });

  test('marking done takes three taps once a name is known, and a double tap makes one entry', async ({
    chain,
    fremantle,
    clock,
    openTablet,
  }) => {
    const tablet = await openTablet();
    await markDone(tablet, 'Mop floors');
    await expect.poll(() => recordsOf(chain, fremantle)).toHaveLength(1);
    await clock.set('09:40');
    const entries = new Set();
    tablet.on('request', (request) => request.method() === 'PUT' && entries.add(request.postDataJSON().submissionId));

    await row(tablet, 'Degrease hood').tap();
    await expect(field(tablet, 'Staff name')).toHaveValue('');
    await button(tablet, 'Priya').tap();
    await button(tablet, 'Mark done').dblclick();

    await expect
      .poll(() => recordsOf(chain, fremantle, '2026-W44'))
      .toMatchObject([{ status: 'done', doneBy: 'Priya' }]);
    await expect(tablet.getByRole('dialog')).toHaveCount(0);
    expect(entries.size).toBe(1);
  });

  test('the longest method can be read to its end with Mark done still in reach', async ({
    chain,
    fremantle,
    openTablet,
  }) => {
    const method = `${'Scrub and rinse.\n'.repeat(230)}Dry.`;
    await chain.createTask(fremantle.store.id, { name: 'Deep clean', frequency: 'daily', method });
    const phone = await openTablet({ viewport: { width: 390, height: 844 } });
    await openTab(phone, 'Cleaning');
    await row(phone, 'Deep clean').tap();
    await expect(button(phone, 'Mark done')).toBeInViewport({ ratio: 1 });

    await shown(phone, 'Method').hover();
    await phone.mouse.wheel(0, 10_000);
    const foot = () => shown(phone, 'Scrub and rinse').evaluate((text) => text.getBoundingClientRect().bottom);
    await expect.poll(foot).toBeLessThan((await field(phone, 'Staff name').boundingBox())!.y);
    await expect(button(phone, 'Mark done')).toBeInViewport({ ratio: 1 });
  });

  test('on a phone on its side, the method, the names and Mark done are all in view', async ({ openTablet }) => {
    const phone = await openTablet({ viewport: { width: 844, height: 390 } });
    await markDone(phone, 'Mop floors');
    await row(phone, 'Sanitise slicer').tap();
    for (const part of [shown(phone, 'Unplug the slicer'), button(phone, 'Priya'), button(phone, 'Mark done')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  });

  test('the second tablet to mark a task is told who was first', async ({ chain, fremantle, openTablet }) => {
    const [first, second] = [await openTablet(), await openTablet()];
    await openTab(second, 'Cleaning');
    await row(second, 'Mop floors').tap();
    await field(second, 'Staff name').fill('Tom');
    await markDone(first, 'Mop floors');
    await expect.poll(() => recordsOf(chain, fremantle)).toHaveLength(1);

    await button(second, 'Mark done').tap();

    await expect(shown(second, 'Already logged by Priya')).toBeVisible();
    // Sooner than the toast would go by itself.
    await expect(second.getByText('marked done')).toHaveCount(0, { timeout: 1500 });
    expect(await recordsOf(chain, fremantle)).toMatchObject([{ doneBy: 'Priya' }]);
  });

  test('daily tasks start again at the store’s midnight, and a weekly one stays done', async ({
    clock,
    openTablet,
  }) => {
    const tablet = await openTablet();
    await markDone(tablet, 'Mop floors');
    await markDone(tablet, 'Degrease hood');

    await clock.set('00:00', '2026-10-29');

    await expect(row(tablet, 'Mop floors')).toContainText('To do');
    await expect(row(tablet, 'Degrease hood')).toContainText('Priya on Wed 28 Oct');
  });

  test('a task opened at 23:58 and marked done at 00:01 counts for the day that was on screen', async ({
    chain,
    fremantle,
    clock,
    openTablet,
  }) => {
    await clock.set('23:58');
    const tablet = await openTablet();
    await openTab(tablet, 'Cleaning');
    await row(tablet, 'Mop floors').tap();
    await field(tablet, 'Staff name').fill('Priya');
    await clock.set('00:01', '2026-10-29');
    await chain.sweep();
    await expect(shown(tablet, 'Daily, for Wed 28 Oct')).toBeVisible();

    await button(tablet, 'Mark done').tap();

    await expect(shown(tablet, 'Mop floors marked done for Wed 28 Oct')).toBeVisible();
    await expect
      .poll(() => recordsOf(chain, fremantle))
      .toContainEqual(expect.objectContaining({ taskName: 'Mop floors', status: 'done', doneBy: 'Priya' }));
    expect(await recordsOf(chain, fremantle, '2026-10-29')).toEqual([]);
    await expect(row(tablet, 'Mop floors')).toContainText('To do');
  });

  test('a weekly task is late after its planned day, and can still be done', async ({ clock, openTablet }) => {
    await clock.set('23:00', '2026-10-30');
    const tablet = await openTablet();
    await openTab(tablet, 'Cleaning');
    await expect(row(tablet, 'Degrease hood')).toContainText('To do');
    await clock.set('00:00', '2026-10-31');
    await expect(row(tablet, 'Degrease hood')).toContainText('Late');
    await markDone(tablet, 'Degrease hood');
    await expect(row(tablet, 'Degrease hood')).toContainText('Done');
  });

  test('a task done on another tablet shows as done in its place before it moves down', async ({ openTablet }) => {
    const [first, second] = [await openTablet(), await openTablet()];
    await openTab(second, 'Cleaning');
    const daily = second.getByRole('button', { name: /^(Mop|Sanitise)/ });
    const [top] = (await daily.first().getAttribute('aria-label'))!.split(',');
    await markDone(first, top);

    await shown(second, '1 of 2 done').waitFor({ timeout: 15_000 });
    expect(await daily.first().getAttribute('aria-label')).toContain(`${top}, Done`);
    await expect(daily.last()).toContainText(top, { timeout: 15_000 });
  });

  test('typing replaces the remembered name, and a typed name can be mended', async ({ openTablet }) => {
    const tablet = await openTablet();
    await markDone(tablet, 'Mop floors');
    await row(tablet, 'Sanitise slicer').tap();
    await expect(field(tablet, 'Staff name')).toHaveValue('Priya');
    for (const keys of ['Tom', ' Ng']) {
      await field(tablet, 'Staff name').tap();
      await tablet.keyboard.type(keys);
      await field(tablet, 'Staff name').blur();
    }
    await expect(field(tablet, 'Staff name')).toHaveValue('Tom Ng');
  });
});
