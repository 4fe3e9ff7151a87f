import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { pauseAfterTap } from './fingers';

const KEY_NAMES: Record<string, string> = { '.': 'Decimal point', '-': 'Minus' };

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The button of a unit, task or store, whose name goes on to give details. */
export function row(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}`) });
}

/** Screens lower in the stack stay in the page, hidden. */
export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function openTab(page: Page, name: 'Temperatures' | 'Cleaning' | 'Visitors'): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function signIn(page: Page, login: string, password: string): Promise<void> {
  await field(page, 'Store ID or email').fill(login);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').tap();
  await expect(field(page, 'Store ID or email')).toBeHidden();
}

export async function tapKeys(page: Page, keys: string): Promise<void> {
  for (const key of keys) await button(page, KEY_NAMES[key] ?? key).tap();
}

/** From Today back to Today. A reading out of range needs `note`. */
export async function logReading(page: Page, unit: string, keys: string, name = 'Priya', note?: string): Promise<void> {
  await row(page, unit).first().tap();
  await tapKeys(page, keys);
  await field(page, 'Staff name').fill(name);
  await button(page, 'Save').tap();
  if (note) {
    await field(page, 'Corrective action').fill(note);
    await button(page, 'Save').last().tap();
  }
  await expect(button(page, 'Save')).toHaveCount(0);
}

export async function markDone(page: Page, task: string, name = 'Priya'): Promise<void> {
  await openTab(page, 'Cleaning');
  await row(page, task).tap();
  await field(page, 'Staff name').fill(name);
  await button(page, 'Mark done').tap();
  await expect(button(page, 'Mark done')).toBeHidden();
}

export const VISITOR = {
  name: 'Dana Whitlock',
  company: 'Coldline Refrigeration',
  phone: '0412 555 019',
  email: 'dana@coldline.example',
  type: 'Contractor',
  cardNumber: 'WC-448210',
  cardExpiry: '2027-06-30',
};

export async function drawSignature(page: Page, strokes = 2): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  await pad.hover();
  await pauseAfterTap(page);
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (let stroke = 1; stroke <= strokes; stroke++) {
    const level = y + (height * stroke) / (strokes + 2);
    await page.mouse.move(x + width * 0.2, level);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.7, level + height / 8, { steps: 6 });
    await page.mouse.up();
  }
}

/** Ends on the signature step. */
export async function fillVisitorForm(page: Page, details: Partial<typeof VISITOR> = {}): Promise<void> {
  const visitor = { ...VISITOR, ...details };
  await openTab(page, 'Visitors');
  await button(page, 'Sign in').tap();
  await field(page, 'Name').fill(visitor.name);
  await field(page, 'Company').fill(visitor.company);
  await field(page, 'Phone').fill(visitor.phone);
  await field(page, 'Email').fill(visitor.email);
  await field(page, 'Visitor type').tap();
  await page.getByText(visitor.type, { exact: true }).last().tap();
  await button(page, 'Continue').tap();
  await field(page, 'Card number').fill(visitor.cardNumber);
  await field(page, 'Card expiry').fill(visitor.cardExpiry);
  await button(page, 'Continue').tap();
}

/** Ends on the confirmation, with `Done` still to tap. */
export async function signVisitorIn(page: Page, details: Partial<typeof VISITOR> = {}): Promise<void> {
  await fillVisitorForm(page, details);
  await drawSignature(page);
  await button(page, 'Submit').tap();
  await expect(button(page, 'Done')).toBeVisible();
}

/** From the admin's list of stores. */
export async function openRecords(admin: Page, storeName: string): Promise<void> {
  await row(admin, storeName).tap();
  await row(admin, 'Records').tap();
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual([]);
}
