import { button, expect, field, openTab, shown, test, TODAY } from './fixtures';

test('History says in words which date it understood, and why it stays put for a day to come', async ({
  openTablet,
}) => {
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  await button(tablet, 'History').tap();
  await expect(shown(tablet, 'Wednesday 28 October 2026')).toBeVisible();

  await field(tablet, 'Date').fill('2026-10-31');
  await expect(shown(tablet, 'Saturday 31 October 2026 is after today')).toBeVisible();
  await expect(button(tablet, 'Wednesday 28 October 2026, today, shown')).toBeVisible();
  await field(tablet, 'Date').blur();
  await expect(field(tablet, 'Date')).toHaveValue(TODAY);

  await field(tablet, 'Date').pressSequentially('050525');
  await expect(button(tablet, 'Monday 5 May 2025, shown')).toBeVisible();
  await button(tablet, 'Next day').tap();
  await expect(field(tablet, 'Date')).toHaveValue('2025-05-06');
});
