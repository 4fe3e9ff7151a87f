import { instantOf, localDateAt, localTimeAt } from '@storelog/domain/time';
import { expect, logReading, openRecords, shown, signIn, test } from './fixtures';

// Releases of the zone data disagree about Vancouver from November 2026 on.
const ZONE = 'America/Vancouver';
const DATE = '2026-12-09';

/** Runs in the page, and gives the browser another zone's rules under this name. */
function replaceRules([name, rulesOf]) {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (Real, [locale, options]) =>
      new Real(locale, options?.timeZone === name ? { ...options, timeZone: rulesOf } : options),
  });
}

const DEVICES = {
  "the browser's own zone data": ZONE,
  'zone data that contradicts the server': 'America/Regina',
  'zone data that lacks the zone': 'America/Nowhere',
};

for (const [data, rulesOf] of Object.entries(DEVICES)) {
  test(`with ${data}, the tablet and head office keep the server's hours`, async ({ chain, clock, openDevice }) => {
    const now = instantOf(ZONE, DATE, '09:30');
    await clock.set(localTimeAt('Australia/Perth', now), localDateAt('Australia/Perth', now));
    const { store, password, token } = await chain.createStore({ name: 'Kitsilano', timeZone: ZONE });
    await chain.createUnit(store.id, { name: 'Dairy fridge', checkTimes: ['08:00', '09:00', '10:00', '11:00'] });
    const signedIn = async (login, password) => {
      const page = await openDevice();
      await page.addInitScript(replaceRules, [ZONE, rulesOf]);
      await page.reload();
      await signIn(page, login, password);
      return page;
    };

    await logReading(await signedIn(store.id, password), 'Dairy fridge', '4');

    await expect
      .poll(async () => (await chain.call('GET', `/checks?date=${DATE}`, { token })).body)
      .toMatchObject([{ checkTime: '09:00', status: 'done', valueC: 4 }]);
    const admin = await signedIn(chain.admin.login, chain.admin.password);
    await openRecords(admin, 'Kitsilano');
    await expect(shown(admin, /Priya.*09:3\d/)).toBeVisible();
  });
}
