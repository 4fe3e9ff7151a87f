import type { Page, Route } from '@playwright/test';
import { button, field } from './actions';

export async function choose(page: Page, label: string, option: string, search?: string) {
  await page
    .getByLabel(new RegExp(`^${label}`))
    .filter({ visible: true })
    .tap();
  if (search) await field(page, 'Search').fill(search);
  await page.getByLabel('Options').getByText(option).tap();
}

export async function fillStore(page: Page, name: string, city: string) {
  await button(page, 'New store').tap();
  await field(page, 'Name').fill(name);
  await choose(page, 'Time zone', city, city.toLowerCase());
  await field(page, 'Notification email').fill('manager@chain.example');
  await field(page, 'Store password').fill('cold chain 42');
}

export async function unlock(page: Page, password: string) {
  await field(page, 'Password').fill(password);
  await button(page, 'Unlock').tap();
}

export async function signOut(page: Page, password: string) {
  await button(page, 'Sign out').tap();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Password').fill(password);
  await dialog.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByText('Use the details that head office gave you.').waitFor();
}

/** The app returns to its last blank entry after each Back. A press before that, as no hand could make, would be lost. */
export async function pressBack(page: Page) {
  const position = await page.evaluate(() => history.state.position);
  await page.goBack();
  await page.waitForFunction((last) => history.state?.position === last, position);
}

/** The server gets the next write to this address, and the page never hears its answer. */
export async function dropNextReply(page: Page, url: string) {
  let dropped = false;
  await page.context().route(url, async (route: Route) => {
    if (dropped || route.request().method() === 'GET') return route.continue();
    dropped = true;
    await route.fetch();
    await route.abort();
  });
}

/** Holds requests to this address until the returned function is called. */
export async function holdRequests(page: Page, url: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.context().route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** Every string that the page's scripts can still reach. */
export async function memoryOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const chunks: string[] = [];
  devtools.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => chunks.push(chunk));
  await devtools.send('HeapProfiler.takeHeapSnapshot');
  return chunks.join('');
}

/** The rows that start with a time, from the top down, each as its time, subject and outcome. */
export function timedRows(page: Page) {
  return page
    .getByText(/^\d\d:\d\d$/)
    .evaluateAll((times) =>
      times
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((time) =>
          `${time.textContent} ${(time.nextSibling!.firstChild as HTMLElement).innerText}`.replace(
            /[\s\p{Co}]+/gu,
            ' ',
          ),
        ),
    );
}

export const VISIT = {
  public: { id: 'visit-1', name: 'Dana Whitlock', company: 'Coldline Refrigeration', visitorType: 'supplier' },
  private: {
    phone: '0412 555 019',
    email: 'dana@coldline.example',
    cardNumber: 'WC-448210',
    signatureSvg: 'M12 34l56 78M90 12l34 56',
  },
};

export function visitAt(inAt: number) {
  return { ...VISIT, public: { ...VISIT.public, inAt } };
}
