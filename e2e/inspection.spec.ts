import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { button, expect, field, logReading, row, shown, test, TODAY } from './fixtures';
import { logBadDay } from './loggedDays';
import { unlock } from './officeActions';

const reportIn = (page: Page) => page.frameLocator('iframe[title="Inspection report"]');

async function openReport(tablet: Page) {
  await button(tablet, 'History').tap();
  await button(tablet, 'Inspection report').tap();
}

test('an inspector reads three months after two taps, and has them printed with a third', async ({
  chain,
  fremantle,
  clock,
  openTablet,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const tablet = await openTablet();
  let taps = 0;
  const tap = (control: Locator) => control.tap().then(() => taps++);
  await tap(button(tablet, 'History'));
  await tap(button(tablet, 'Inspection report'));

  const report = reportIn(tablet);
  await expect(report.getByRole('heading', { name: 'Fremantle' })).toBeInViewport();
  await expect(report.locator('.title')).toHaveText(/^Inspection report, 28 July? 2026 to 28 Oct 2026$/);
  await expect(report.locator('#exceptions')).toContainText('Action: Closed the door');
  await report.locator('body').evaluate((body) => {
    addEventListener('beforeprint', () => (body.dataset.printed = 'yes'));
  });
  await tap(button(tablet, 'Print'));
  await expect(report.locator('body')).toHaveAttribute('data-printed', 'yes');
  expect(taps).toBe(3);

  await report.getByRole('link', { name: 'Ice cream freezer' }).tap();
  await expect(report.getByRole('heading', { name: 'Ice cream freezer' })).toBeInViewport();
  await tablet.goBack();
  await expect(shown(tablet, 'Temperature history')).toBeVisible();
});

test('offline it points to History, and it says so while it lacks what the tablet has yet to send', async ({
  chain,
  fremantle,
  openTablet,
}) => {
  await chain.createUnit(fremantle.store.id, { checkTimes: ['09:00'] });
  const tablet = await openTablet();
  await openReport(tablet);
  await expect(button(tablet, 'Print')).toBeEnabled();
  await button(tablet, 'Back').tap();
  await button(tablet, 'Back').tap();

  await tablet.context().route('**/checks/**', (route) => route.abort());
  await tablet.context().setOffline(true);
  await logReading(tablet, 'Dairy fridge', '3.5');
  await openReport(tablet);
  await expect(shown(tablet, 'The report needs a connection')).toBeVisible();
  await expect(button(tablet, 'Print')).toBeDisabled();
  await button(tablet, 'Open History').tap();
  await expect(shown(tablet, '3.5')).toBeVisible();
  await button(tablet, 'Inspection report').tap();
  await expect(shown(tablet, 'The report needs a connection')).toBeVisible();

  await tablet.context().setOffline(false);
  const lacking = shown(tablet, 'This report lacks 1 record');
  await expect(lacking).toBeVisible({ timeout: 30_000 });
  await tablet.context().unroute('**/checks/**');
  await expect(reportIn(tablet).locator('#temperatures td p')).toContainText('3.5', { timeout: 30_000 });
  await expect(lacking).toBeHidden();
});

test('head office chooses the dates and saves the file, and the lock takes the report away', async ({
  chain,
  fremantle,
  clock,
  openAdmin,
}) => {
  await logBadDay({ chain, fremantle, clock });
  const admin = await openAdmin();
  await row(admin, 'Fremantle').tap();
  await row(admin, 'Inspection report').tap();
  await button(admin, 'Dates').tap();
  await field(admin, 'From').fill('2025-01-01');
  await expect(shown(admin, 'Choose at most 366 days')).toBeVisible();
  await expect(button(admin, 'Show report')).toBeDisabled();
  await field(admin, 'From').fill(TODAY);
  await button(admin, 'Show report').tap();
  const title = reportIn(admin).locator('.title');
  await expect(title).toHaveText('Inspection report, 28 Oct 2026');

  const [download] = await Promise.all([admin.waitForEvent('download'), button(admin, 'Save').tap()]);
  expect(download.suggestedFilename()).toBe(`${fremantle.store.id}-inspection-${TODAY}-to-${TODAY}.html`);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^<!doctype html>[^]*Threw out the ham[^]*<\/html>$/);

  // Reading is not idleness. The edit brings a call, which keeps the server's own 15 minutes from running out.
  await clock.set('15:30');
  await Promise.all([admin.waitForResponse(/\/store\?/), chain.createTask(fremantle.store.id, { name: 'Bins' })]);
  await title.tap();
  await clock.set('15:40');
  await admin.waitForTimeout(1500);
  await expect(title).toBeVisible();
  await clock.set('15:56');
  await expect(shown(admin, 'Head office is locked')).toBeVisible();
  await expect(admin.locator('iframe')).toHaveCount(0);
  await unlock(admin, chain.admin.password);
  await expect(title).toHaveText('Inspection report, 28 Oct 2026');
});
