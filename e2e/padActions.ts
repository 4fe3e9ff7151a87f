import { expect, type Page } from '@playwright/test';
import { button, field, tapKeys } from './actions';

// Each of these starts on the pad, whatever it was opened for.

/** Ends where Save leads: back where the pad was opened, or on the step that asks for notes. */
export async function saveOnPad(page: Page, keys: string, name = 'Priya'): Promise<void> {
  await tapKeys(page, keys);
  await field(page, 'Staff name').fill(name);
  await button(page, 'Save').tap();
}

/** Taps each button in turn. The last one closes the pad. */
export async function finishWith(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await button(page, name).tap();
  await expect(page.getByRole('button', { name: /^(Save|Defrosting)$/ })).toHaveCount(0);
}

/** `answers` are the one-tap corrective actions and reasons that the value needs. */
export async function enterValue(page: Page, keys: string, answers: string[] = [], name = 'Priya'): Promise<void> {
  await saveOnPad(page, keys, name);
  await finishWith(page, ...answers, ...(answers.length > 0 ? ['Save'] : []));
}

export async function enterNoReading(
  page: Page,
  why: 'Defrosting' | 'Not in use' | 'Out of order',
  name = 'Priya',
): Promise<void> {
  await button(page, 'No reading').tap();
  await field(page, 'Staff name').fill(name);
  await finishWith(page, why, ...(why === 'Out of order' ? ['Moved the food and told the manager'] : []));
}
