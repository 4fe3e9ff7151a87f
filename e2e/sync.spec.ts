import {
  button,
  expect,
  expectAccessible,
  logReading,
  openRecords,
  row,
  shown,
  signVisitorIn,
  test,
  TODAY,
  VISITOR,
} from './fixtures';

test('an unsafe reading that lost to another tablet’s shows in History, which says when it is out of touch', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id);
  const [first, second] = [await openTablet(), await openTablet()];
  await expect(row(second, 'Dairy fridge')).toBeVisible();
  await second.context().setOffline(true);
  await logReading(first, 'Dairy fridge', '4', 'Sam');
  await logReading(second, 'Dairy fridge', '9.5', 'Lee', 'Moved the stock');
  await button(first, 'History').tap();
  await button(second, 'History').tap();
  await expect(shown(second, /only what this tablet knows/)).toBeVisible();

  await second.context().setOffline(false);
  for (const tablet of [first, second]) {
    for (const text of ['Set aside', '9.5 °C', 'Moved the stock', '4.0 °C'])
      await expect(shown(tablet, text)).toBeVisible();
    await expect(shown(tablet, /only what this tablet knows/)).toBeHidden();
  }
  await expectAccessible(first);
});

test('a day that a restore took away comes back from the tablet, with nobody acting', async ({
  chain,
  clock,
  fremantle,
  openTablet,
  openAdmin,
}) => {
  await chain.createUnit(fremantle.store.id);
  const tablet = await openTablet();
  const restore = await chain.backUp();
  await logReading(tablet, 'Dairy fridge', '4');
  await signVisitorIn(tablet);
  const read = async () => {
    const { checks, visits } = (await chain.call('GET', `/day?date=${TODAY}`, fremantle)).body;
    return [checks[0]?.valueC, checks[0]?.wasMissed, visits[0]?.name];
  };
  await expect.poll(read).toEqual([4, false, VISITOR.name]);

  await clock.set('12:00');
  await restore();
  await expect.poll(read, { timeout: 20_000 }).toEqual([4, true, VISITOR.name]);
  const admin = await openAdmin();
  await openRecords(admin, 'Fremantle');
  await row(admin, VISITOR.name).tap();
  await expect(shown(admin, /after a backup was restored/)).toBeVisible();
  await expect(button(admin, 'Erase personal data')).toBeVisible();
});
