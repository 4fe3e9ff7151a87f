import { succeeded } from '../server/testing/client';
import { centreOf, tapSpots } from './fingers';
import { button, expect, field, openTab, perth, shown } from './fixtures';
import { test } from './visitorFixtures';

const NAMES = ['Maximiliana Featherstonehaugh-Cholmondeley', 'Ben Ito', 'Cara Diaz'];

test.beforeEach(async ({ office }) => {
  for (const [index, name] of NAMES.entries()) await office.addVisit(name, perth('09:05') + index);
});

const whoLeft = async (office) =>
  (await office.visits()).filter((visit) => visit.outAt !== null).map((visit) => visit.name);

for (const viewport of [
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
]) {
  test(`at ${viewport.width} wide, a late second tap on Check out neither takes the next visitor nor undoes`, async ({
    openTablet,
    office,
  }) => {
    const tablet = await openTablet({ viewport });
    await openTab(tablet, 'Visitors');
    const spot = await centreOf(button(tablet, `Check out ${NAMES[0]}`));
    const next = await button(tablet, 'Check out Ben Ito').boundingBox();

    await tapSpots(tablet, [spot, spot], 750);

    await expect(shown(tablet, /^Checked out$/)).toBeVisible();
    expect(await button(tablet, 'Check out Ben Ito').boundingBox()).toEqual(next);
    await expect(tablet.getByText(NAMES[0])).toBeHidden({ timeout: 15_000 });
    await expect.poll(() => whoLeft(office)).toEqual([NAMES[0]]);
  });
}

test('Undo puts a visitor back in their place, and head office never hears of it', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  const place = await centreOf(button(tablet, 'Check out Ben Ito'));
  await button(tablet, 'Check out Ben Ito').tap();
  await button(tablet, 'Undo').tap();
  expect(await centreOf(button(tablet, 'Check out Ben Ito'))).toEqual(place);
  await button(tablet, 'Check out Cara Diaz').tap();
  await expect.poll(() => whoLeft(office), { timeout: 15_000 }).toEqual(['Cara Diaz']);
});

test('a check-out on another tablet shows in its place before the rows close up', async ({
  openTablet,
  office,
  chain,
  fremantle,
}) => {
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  const place = await centreOf(button(tablet, 'Check out Ben Ito'));
  const [{ id }] = await office.visits();
  await succeeded(
    chain.call('PATCH', `/visits/${id}/checkout`, { token: fremantle.token, body: { outAt: perth('09:30') } }),
  );

  await shown(tablet, '2 visitors').waitFor({ timeout: 15_000 });
  expect(await centreOf(button(tablet, 'Check out Ben Ito'))).toEqual(place);
  await expect(button(tablet, 'Undo')).toHaveCount(0);
  await expect(tablet.getByText(NAMES[0])).toBeHidden({ timeout: 15_000 });
});

test("today's History has someone who came yesterday and left today, on any tablet", async ({
  openTablet,
  office,
  clock,
}) => {
  await clock.set('07:00', '2026-10-29');
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  await button(tablet, 'Check out Ben Ito').tap();
  await expect.poll(() => whoLeft(office), { timeout: 15_000 }).toEqual(['Ben Ito']);

  for (const device of [tablet, await openTablet()]) {
    await openTab(device, 'Visitors');
    await button(device, 'History').tap();
    await expect(field(device, 'Date')).toHaveValue('2026-10-29');
    await expect(shown(device, /In Wed 28 Oct, 09:05 · Out 07:0\d/)).toBeVisible();
  }
});
