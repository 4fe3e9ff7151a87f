import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  openTab,
  pauseAfterTap,
  resize,
  row,
  shown,
  tapKeys,
  test,
  TODAY,
} from './fixtures';
import { expectInReach } from './reach';

const LEAST_KEYS = [
  { width: 1280, height: 800, keySize: 88 },
  { width: 800, height: 1280, keySize: 88 },
  { width: 960, height: 540, keySize: 88 },
  { width: 600, height: 960, keySize: 88 },
  { width: 390, height: 844, keySize: 64 },
  { width: 844, height: 390, keySize: 64 },
  { width: 360, height: 640, keySize: 64 },
];

test('the pad fits every screen without scrolling, with keys large enough for gloves', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  for (const name of ['Milk', 'Meat']) await chain.createUnit(fremantle.store.id, { name, checkTimes: ['09:00'] });
  await chain.createUnit(fremantle.store.id, {
    name: 'Delicatessen display refrigerator beside the loading dock 12',
    type: 'freezer',
    minC: -25.5,
    maxC: -15.5,
    checkTimes: ['09:00'],
  });
  const page = await openTablet();
  await logReading(page, 'Milk', '3', 'Alexandria');
  await logReading(page, 'Meat', '3', 'Tom');
  await row(page, 'Delicatessen').tap();
  await tapKeys(page, '-12.5');
  for (const { keySize, ...viewport } of LEAST_KEYS) {
    await test.step(`${viewport.width}×${viewport.height}`, async () => {
      await resize(page, viewport);
      for (const name of ['Back', 'Save', 'Tom']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      for (const key of ['1', '0', 'Minus', 'Decimal point', 'Backspace', 'No reading']) {
        await expect(button(page, key)).toBeInViewport({ ratio: 1 });
        const { width, height } = (await button(page, key).boundingBox())!;
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(keySize);
      }
    });
  }
});

test('on a phone with safe areas, 0.5 is saved as 0.5', async ({ chain, fremantle, openTablet }) => {
  await chain.createUnit(fremantle.store.id, { name: 'Meat', checkTimes: ['09:00'] });
  const phone = await openTablet({ viewport: { width: 390, height: 844 } });
  await row(phone, 'Meat').tap();
  await field(phone, 'Staff name').fill('Priya');
  await pauseAfterTap(phone);
  for (const name of ['0', 'Decimal point', '5', 'Save']) {
    const { x, y, width, height } = (await button(phone, name).boundingBox())!;
    await phone.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await expect
    .poll(async () => (await chain.call('GET', `/checks?date=${TODAY}`, { token: fremantle.token })).body)
    .toContainEqual(expect.objectContaining({ unitName: 'Meat', valueC: 0.5 }));
});

test('18 on a freezer is questioned but not changed, and going back to the pad sends nothing', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, {
    name: 'Freezer',
    type: 'freezer',
    minC: -25,
    maxC: -15,
    checkTimes: ['09:00'],
  });
  const page = await openTablet();
  await row(page, 'Freezer').tap();
  await tapKeys(page, '18');
  await field(page, 'Staff name').fill('Priya');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Did you mean −18.0 °C?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change the reading').tap();
  await expect(field(page, 'Reading')).toHaveText('18');
  await tapKeys(page, '-');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Round done')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('valueC\\":18');
});

test('a hardware keyboard types on the pad, and holding backspace clears it', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, { name: 'Milk', checkTimes: ['09:00'] });
  const page = await openTablet();
  await row(page, 'Milk').tap();
  await expect(button(page, 'Save')).toBeVisible();
  await page.keyboard.type('12,.34-');
  await expect(field(page, 'Reading')).toHaveText('−12.3');
  await button(page, 'Backspace').click({ delay: 900 });
  await expect(shown(page, 'Type the temperature')).toBeVisible();
});

test('after five minutes the next person must choose a name, and a mistyped one can be removed', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  for (const name of ['Milk', 'Meat']) await chain.createUnit(fremantle.store.id, { name, checkTimes: ['09:00'] });
  const page = await openTablet();
  await logReading(page, 'Milk', '3', 'Pryia');
  await clock.set('09:37');
  await row(page, 'Meat').tap();
  await expect(field(page, 'Staff name')).toHaveValue('');
  await button(page, 'Edit names').tap();
  await button(page, 'Remove Pryia').tap();
  await expect(button(page, 'Pryia')).toHaveCount(0);
});

test('a screen that crashes shows a way back, and the queue is still delivered', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  for (const name of ['Milk', 'Meat']) await chain.createUnit(fremantle.store.id, { name, checkTimes: ['09:00'] });
  const page = await openTablet();
  await page.route('**/checks/*', (route) => route.abort());
  await logReading(page, 'Milk', '3');
  await row(page, 'Meat').tap();
  await expect(button(page, 'Save')).toBeVisible();
  // The figure is read through `normalize` at each draw, so this breaks the screen at the next key.
  await page.evaluate(() => {
    String.prototype.normalize = () => {
      throw new Error('broken');
    };
  });
  await tapKeys(page, '4');
  await expect(shown(page, 'This screen stopped working')).toBeVisible();

  const delivered = page.waitForResponse('**/checks/*', { timeout: 20_000 });
  await page.unroute('**/checks/*');
  expect(await (await delivered).json()).toMatchObject({ unitName: 'Milk', valueC: 3 });
  await button(page, 'Back to the start').tap();
  await expect(row(page, 'Meat')).toBeVisible();
});

test('turning the tablet while a sheet slides away does not leave it in the way', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
  const phone = await openTablet({ viewport: { width: 390, height: 844 } });
  await openTab(phone, 'Cleaning');
  for (let turn = 0; turn < 4; turn++) {
    const { width, height } = phone.viewportSize()!;
    await row(phone, 'Mop floors').tap();
    await button(phone, 'Close').tap();
    await resize(phone, { width: height, height: width });
    await expect(phone.getByRole('dialog')).toHaveCount(0);
  }
});

test('a sheet that is taller than the turned phone never has its top above the screen', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily', method: 'Rinse.\n'.repeat(12) });
  const phone = await openTablet({ viewport: { width: 390, height: 844 } });
  await openTab(phone, 'Cleaning');
  await row(phone, 'Mop floors').tap();
  await button(phone, 'Could not do').tap();
  await button(phone, 'Save').tap();
  const tops = await phone.getByRole('dialog').evaluateHandle((sheet) => {
    const seen: number[] = [];
    const look = () => {
      seen.push(sheet.getBoundingClientRect().top);
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await resize(phone, { width: 844, height: 390 });
  await expectInReach(phone, 'A turned sheet');
  expect(Math.min(...(await tops.jsonValue()))).toBeGreaterThanOrEqual(0);
});

test('a browser that scrolls to a control of a sliding sheet leaves the sheet at the foot', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createTask(fremantle.store.id, { name: 'Mop floors', frequency: 'daily' });
  const phone = await openTablet({ viewport: { width: 390, height: 844 } });
  await openTab(phone, 'Cleaning');
  await row(phone, 'Mop floors').tap();
  await expectInReach(phone, 'An open sheet');
  const scrolledFoot = (sheet: Element) => {
    for (let pane = sheet.parentElement; pane; pane = pane.parentElement) pane.scrollBy(0, innerHeight);
    return Math.round(sheet.getBoundingClientRect().bottom);
  };
  await expect.poll(() => phone.getByRole('dialog').evaluate(scrolledFoot)).toBe(844);
});
