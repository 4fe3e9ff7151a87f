import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  logReading,
  perth,
  row,
  shown,
  tapKeys,
  test,
  TODAY,
} from './fixtures';

const ORANGE = 'rgb(255, 160, 64)';
const ACTION = { correctiveAction: 'Moved the stock' };

const sheet = (page: Page) => page.getByRole('dialog');
const tab = (page: Page) => page.getByRole('tab', { name: 'Temperatures' });

/** Enters something as another tablet would, and gives its `submissionId`. */
const otherTablet =
  (chain, { token }) =>
  async (time: string, staffName: string, entry: object, date = TODAY) => {
    const body = { submissionId: randomUUID(), deviceId: 'other', staffName, at: perth(time, date), ...entry };
    const { status } = await chain.call('POST', '/entries', { token, body: { correctiveAction: null, ...body } });
    expect(status).not.toBe(400);
    return body.submissionId;
  };

const check = (unit, entered: object) => ({ kind: 'reading', slotId: `${unit.id}_${TODAY}_0900`, ...entered });
const extra = (unit, entered: object) => ({ kind: 'extra', unitId: unit.id, ...entered });

test('an unsafe unit leads Today, offline and overnight, until a safe reading follows', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', checkTimes: ['09:00'] });
  const tablet = await openTablet();
  await expect(row(tablet, 'Dairy fridge')).toBeVisible();
  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '9', 'Priya', 'Closed the door');

  const recheck = row(tablet, 'Recheck Dairy fridge');
  await expect(recheck).toContainText(/9\.0\s°C.*Due in (30|2\d) min/);
  await expect(tab(tablet)).toHaveAccessibleName('Temperatures');
  await expectAccessible(tablet);

  await clock.set('05:00', '2026-10-29');
  await expect(recheck).toContainText('Due now');
  await expect(tab(tablet)).toHaveAccessibleName('Temperatures, 1 due');

  await logReading(tablet, 'Recheck Dairy fridge', '4');
  await expect(row(tablet, 'Done: Dairy fridge')).toContainText(/4\.0\s°C.*Rechecked by Priya.*Not sent yet/);
  await expect(recheck).toHaveCount(0);
});

test('one reading serves a recheck and the check that is due', async ({ chain, fremantle, clock, openTablet }) => {
  const unit = await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', checkTimes: ['09:00', '11:00'] });
  await otherTablet(chain, fremantle)('09:30', 'Tom', check(unit, { valueC: 9, ...ACTION }));
  await clock.set('11:05');
  const tablet = await openTablet();
  await expect(row(tablet, 'Recheck Dairy fridge')).toContainText('Counts as the 11:00 check too');
  await expect(tab(tablet)).toHaveAccessibleName('Temperatures, 1 due');

  await logReading(tablet, 'Recheck Dairy fridge', '4');
  await expect(shown(tablet, 'Round done')).toBeVisible();
  await expect(row(tablet, 'Recheck')).toHaveCount(0);
});

test('a sheet tells a reading’s story in order as it grows, and offers Correct for 24 hours', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const unit = await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', checkTimes: ['09:00'] });
  const enter = otherTablet(chain, fremantle);
  await clock.set('10:30');
  const of = await enter('09:31', 'Priya', check(unit, { valueC: 85, ...ACTION }));
  const tablet = await openTablet();
  await row(tablet, 'Done: Dairy fridge').tap();
  await expect(sheet(tablet)).toContainText('Safe range 0 to 5 °C');

  await enter('10:05', 'Tom', extra(unit, { valueC: 4 }));
  await enter('10:20', 'Tom', extra(unit, { valueC: 3 }));
  await enter('09:35', 'Lee', { kind: 'correction', of, valueC: 8.5, reason: 'Typing mistake', ...ACTION });
  await enter('09:33', 'Tom', check(unit, { valueC: 8, ...ACTION }));
  await expect(sheet(tablet).getByRole('listitem')).toHaveText([
    /09:31.*Logged by Priya.*85\.0\s°C.*Action: Moved the stock/,
    /09:33.*Logged by Tom.*8\.0\s°C.*Set aside\. It was already logged\./,
    /09:35.*Corrected by Lee.*8\.5\s°C.*Typing mistake/,
    /10:05.*Rechecked by Tom.*4\.0\s°C/,
  ]);
  await expect(sheet(tablet).getByText('85.0 °C', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');
  await expect(button(tablet, 'Correct')).toBeVisible();
  await expectAccessible(tablet);

  await clock.set('09:32', '2026-10-29');
  await expect(button(tablet, 'Correct')).toHaveCount(0);
  await button(tablet, 'Correct this one, by Tom at 09:33').tap();
  await expect(button(tablet, 'Backspace')).toBeVisible();
});

test('a done row and a Missed row show the unsafe value that stands behind them', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const dairy = await chain.createUnit(fremantle.store.id, { name: 'Dairy fridge', checkTimes: ['09:00'] });
  const meat = await chain.createUnit(fremantle.store.id, { name: 'Meat fridge', checkTimes: ['09:00'] });
  const enter = otherTablet(chain, fremantle);
  await clock.set('11:00');
  await enter('09:31', 'Priya', check(dairy, { valueC: 4 }));
  await enter('09:32', 'Tom', check(dairy, { valueC: 9.5, ...ACTION }));
  await enter('10:20', 'Tom', check(meat, { valueC: 12, ...ACTION }));
  await enter('10:50', 'Tom', extra(meat, { valueC: 3 }));
  const tablet = await openTablet();

  await expect(row(tablet, 'Done: Dairy fridge').getByText('Also 9.5 °C')).toHaveCSS('color', ORANGE);
  await expect(shown(tablet, '12.0 °C')).toHaveCSS('color', ORANGE);
  await expect(tablet.getByRole('button').filter({ hasText: '12.0 °C' })).toHaveCount(0);
});

test('a closed store takes an extra reading of its fortieth unit, which ends Out of order', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  const { id } = fremantle.store;
  let unit;
  for (let number = 1; number <= 40; number++)
    unit = await chain.createUnit(id, { name: `Fridge ${number}`, checkTimes: ['13:00'] });
  await otherTablet(chain, fremantle)('09:30', 'Tom', extra(unit, { noReading: 'out_of_order', ...ACTION }));
  await chain.call('PATCH', `/admin/stores/${id}`, { token: chain.admin.token, body: { active: false } });
  await clock.set('11:00');
  const tablet = await openTablet({ viewport: { width: 390, height: 844 } });
  await expect(shown(tablet, 'Store closed')).toBeVisible();
  await expect(row(tablet, 'Out of order: Fridge 40, since 09:30')).toBeVisible();
  await expect(row(tablet, 'Recheck')).toHaveCount(0);

  await button(tablet, 'Extra reading').tap();
  await expectAccessible(tablet);
  await row(tablet, 'Fridge 40').tap();
  await tapKeys(tablet, '3');
  await field(tablet, 'Staff name').fill('Priya');
  await button(tablet, 'Save').tap();
  await expect(row(tablet, 'Done: Fridge 40, 3.0 °C')).toBeVisible();
  await expect(row(tablet, 'Out of order')).toHaveCount(0);
});
