import { button, expect, resize, row, test } from './fixtures';
import { logBadDay } from './loggedDays';
test('shots', async ({ chain, fremantle, clock, openTablet }) => {
  await logBadDay({ chain, fremantle, clock });
  const t = await openTablet();
  let n = 0;
  const shot = async () => { await t.waitForTimeout(500); await t.screenshot({ path: `/tmp/report-look/s${String(n++).padStart(2,'0')}.png` }); };
  await button(t, 'History').tap(); await shot();
  await resize(t, { width: 390, height: 844 }); await shot();
  await button(t, 'Inspection report').tap();
  const f = t.frameLocator('iframe');
  await expect(f.locator('h1')).toBeVisible();
  for (const s of [{ width: 1280, height: 800 }, { width: 800, height: 1280 }, { width: 390, height: 844 }, { width: 844, height: 390 }]) {
    await resize(t, s); await f.locator('h1').evaluate(() => scrollTo(0,0)); await shot();
    await f.getByRole('link', { name: s.width === 1280 ? 'Temperatures' : 'Exceptions' }).tap(); await shot();
  }
  await resize(t, { width: 360, height: 640 }); await shot();
  await button(t, 'Dates').tap(); await shot();
  await t.context().setOffline(true);
  await t.getByLabel('From', {exact:true}).fill('2026-10-01'); await button(t, 'Show report').tap(); await t.waitForTimeout(1000); await shot();
});
