import { readFile } from 'node:fs/promises';
import { button, expect, expectAccessible, field, perth, row, shown, test, TODAY } from './fixtures';
import { choose, holdRequests, unlock } from './officeActions';

const TITLE = 'Store ranking';

/** Albany misses its 09:00 check, and Fremantle finds its fridge warm. It is then 10:30. */
test.beforeEach(async ({ chain, fremantle, clock }) => {
  await chain.createUnit((await chain.createStore({ name: 'Albany', id: 'albany' })).store.id);
  const unit = await chain.createUnit(fremantle.store.id);
  await chain.call('PUT', `/checks/${unit.id}_${TODAY}_0900`, { token: fremantle.token, body: reading(9) });
  await clock.set('10:30');
});

function reading(valueC: number) {
  const entered = { valueC, correctiveAction: 'Moved stock', staffName: 'Mai', loggedAt: perth('09:30') };
  return { status: 'done', submissionId: `reading-${valueC}`, deviceId: 'tablet', ...entered };
}

const totals = (admin) => admin.getByRole('group', { name: 'All stores' });

function storesFromTop(admin) {
  return admin
    .getByRole('button', { name: /^(Albany|Fremantle)\..*Checks on time:/ })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((store) => store.ariaLabel.split('.')[0]),
    );
}

test('the worst store comes first under the chain’s totals, live, and opens', async ({ openAdmin, chain }) => {
  const admin = await openAdmin();
  await row(admin, TITLE).tap();
  await expect(totals(admin)).toContainText('Checks on time50%1 missedOut of range1');
  await expect.poll(() => storesFromTop(admin)).toEqual(['Albany', 'Fremantle']);
  await button(admin, 'Sort by Out of range').tap();
  await expect.poll(() => storesFromTop(admin)).toEqual(['Fremantle', 'Albany']);
  await expectAccessible(admin);

  const { body: units } = await chain.call('GET', '/units?storeId=albany', chain.admin);
  const { body: tablet } = await chain.call('POST', '/auth/login', {
    body: { login: 'albany', password: 'store password' },
  });
  await chain.call('PUT', `/checks/${units[0].id}_${TODAY}_0900`, { token: tablet.token, body: reading(4) });
  await expect(totals(admin)).toContainText('Checks on time100%2 done');

  await button(admin, 'Yesterday').tap();
  await expect(totals(admin)).toContainText('Checks on time–');
  await button(admin, 'Choose dates').tap();
  await field(admin, 'To').fill(TODAY);
  await expect(totals(admin)).toContainText('Checks on time100%');
  await row(admin, 'Albany').tap();
  await expect(admin.getByTestId('store-id')).toHaveText('albany');
});

test('on a phone the dates and the order are chosen from lists, and the whole chain is exported', async ({
  openAdmin,
}) => {
  const admin = await openAdmin({ viewport: { width: 390, height: 1200 } });
  await row(admin, TITLE).tap();
  await choose(admin, 'Dates', 'Yesterday');
  await expect(totals(admin)).toContainText('None to count');
  await choose(admin, 'Dates', '7 days');
  await choose(admin, 'Sort by', 'Out of range');
  await expect.poll(() => storesFromTop(admin)).toEqual(['Fremantle', 'Albany']);

  await button(admin, 'Export all stores').tap();
  const downloading = admin.waitForEvent('download');
  await button(admin, 'Export checks').tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`all-stores-checks-2026-10-22-to-${TODAY}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffStore,.*\r\nAlbany,.*,Missed,.*\r\nFremantle,.*,9,Yes,.*\r\n$/,
  );
});

test('an export that is stopped, cut off or answered by a login page saves no file', async ({ openAdmin, chain }) => {
  const admin = await openAdmin({ serviceWorkers: 'block' });
  const saved: string[] = [];
  admin.on('download', (download) => saved.push(download.suggestedFilename()));
  await row(admin, TITLE).tap();
  await button(admin, 'Export all stores').tap();

  await holdRequests(admin, '**/visits.csv?*');
  await button(admin, 'Export visits').tap();
  await button(admin, 'Stop').tap();
  await expect(button(admin, 'Export visits')).toBeEnabled();
  await expect(admin.getByRole('alert')).toBeHidden();

  await admin.context().route('**/cleaning.csv?*', (route) => route.fulfill({ body: 'Sign in to the Wi-Fi' }));
  await button(admin, 'Export cleaning').tap();
  await expect(shown(admin, 'No answer from head office')).toBeVisible();

  // The connection closes where the last chunk should be.
  chain.server().app.server.prependListener('request', (request, response) => {
    if (!request.url.includes('checks.csv')) return;
    response.end = () => response.write('', () => request.socket.end());
  });
  await button(admin, 'Export checks').tap();
  await expect(shown(admin, 'The export stopped half way')).toBeVisible();
  expect(saved).toEqual([]);
});

test('the lock ends an export, and the screen says so', async ({ openAdmin, chain, clock }) => {
  const admin = await openAdmin({ serviceWorkers: 'block' });
  await row(admin, TITLE).tap();
  await button(admin, 'Export all stores').tap();
  await holdRequests(admin, '**/checks.csv?*');
  await button(admin, 'Export checks').tap();
  await expect(button(admin, 'Stop')).toBeVisible();
  const dropped = admin.waitForEvent('requestfailed', (request) => request.url().includes('checks.csv'));
  await clock.set('10:50');
  await dropped;
  await unlock(admin, chain.admin.password);
  await expect(shown(admin, 'locked before the export was done')).toBeVisible();
  await expect(button(admin, 'Export checks')).toBeEnabled();
});
