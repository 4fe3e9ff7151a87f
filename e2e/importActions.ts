import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { button, field, row } from './actions';
import { choose } from './officeActions';

export async function pasteList(admin: Page, list: string) {
  await button(admin, 'Set-up').tap();
  await row(admin, 'Import stores').tap();
  await field(admin, 'Store list').fill(list);
}

export async function giveDefaults(admin: Page) {
  await choose(admin, 'Default time zone', 'Australia/Perth', 'perth');
  await field(admin, 'Default email').fill('office@chain.example');
}

/** The rows of the file, by its headings. */
export async function savePasswords(admin: Page): Promise<Record<string, string>[]> {
  const [download] = await Promise.all([admin.waitForEvent('download'), button(admin, 'Save passwords').tap()]);
  await button(admin, 'Done').waitFor();
  return parse(await readFile(await download.path()), { bom: true, columns: true });
}
