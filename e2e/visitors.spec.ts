import type { Page } from '@playwright/test';
import { storeTimeAt } from '@storelog/domain/setup';
import { SIGNATURE_BOX, strokeCount } from '@storelog/domain/signature';
import { doubleTapOn, pauseAfterTap } from './fingers';
import {
  button,
  drawSignature,
  expect,
  expectAccessible,
  field,
  openTab,
  perth,
  shown,
  signVisitorIn,
  TODAY,
  VISITOR,
} from './fixtures';
import { fillDetails, reachSignature, startSignIn, test, typeDetails } from './visitorFixtures';

/** Taps at a fraction of the pad's width and height. */
async function dot(tablet: Page, across: number, down: number) {
  const pad = tablet.getByTestId('signature-pad');
  await pad.hover();
  const { width, height } = (await pad.boundingBox())!;
  await pad.click({ position: { x: width * across, y: height * down } });
}

async function expectNoTrace(tablet: Page, secrets: string[]) {
  const held = (await tablet.content()) + (await tablet.evaluate(() => JSON.stringify(localStorage)));
  expect(secrets.filter((secret) => held.includes(secret))).toEqual([]);
}

test('8. Expired card: a card that ended yesterday is flagged on the confirmation and in the record', async ({
  openTablet,
  office,
}) => {
  const tablet = await openTablet();
  await signVisitorIn(tablet, { cardExpiry: '2026-10-27' });
  await expect(shown(tablet, 'Card expired')).toBeVisible();
  await expect(shown(tablet, 'See the manager before you start work.')).toBeVisible();
  await expectAccessible(tablet);
  expect((await office.onlyVisit()).public.cardExpired).toBe(true);
});

test("a card is good on its last day, by the store's date and not the device's", async ({ openTablet, office }) => {
  const tablet = await openTablet({ timezoneId: 'Pacific/Honolulu' });
  await signVisitorIn(tablet, { cardExpiry: TODAY });
  await expect(tablet.getByText('Card expired')).toHaveCount(0);
  expect(await office.onlyVisit()).toMatchObject({ public: { cardExpired: false }, private: { cardExpiry: TODAY } });
});

test('9. Privacy: a store sees no phone, email or signature, and cannot read them', async ({
  openTablet,
  office,
  chain,
  fremantle,
}) => {
  const tablet = await openTablet();
  await signVisitorIn(tablet);
  await button(tablet, 'Done').tap();
  const visit = await office.onlyVisit();
  const secrets = [VISITOR.phone, VISITOR.email, VISITOR.cardNumber, visit.private.signatureSvg];

  await expect(button(tablet, `Check out ${VISITOR.name}`)).toBeEnabled();
  await expect(() => expectNoTrace(tablet, secrets)).toPass({ timeout: 8_000 });
  await expectAccessible(tablet);
  await button(tablet, 'History').tap();
  await expect(field(tablet, 'Date')).toBeVisible();
  await expect(shown(tablet, VISITOR.name)).toBeVisible();
  await expectNoTrace(tablet, secrets);

  expect((await chain.call('GET', `/admin/visits/${visit.public.id}`, { token: fremantle.token })).status).toBe(403);
});

test('10. Check-out: one tap takes a visitor off the list, and History shows the time out', async ({
  openTablet,
  office,
  clock,
}) => {
  await office.addVisit(VISITOR.name, perth('09:05'));
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  await clock.set('09:32');
  await button(tablet, `Check out ${VISITOR.name}`).tap();
  await expect(shown(tablet, 'No visitors on site')).toBeVisible();
  await button(tablet, 'History').tap();
  await expect(shown(tablet, 'In 09:05 · Out 09:32')).toBeVisible();
  await expect.poll(async () => (await office.visits())[0].outAt).toBeGreaterThanOrEqual(perth('09:32'));
});

test('11. Email: a sign-in sends one email with name, company, type, time and card status', async ({
  openTablet,
  office,
  chain,
  fremantle,
}) => {
  await signVisitorIn(await openTablet());
  await expect.poll(async () => (await office.visits())[0]?.emailStatus).toBe('sent');
  const [{ inAt }] = await office.visits();
  await chain.sendMail();
  expect(chain.mail.ofKind('visit')).toHaveLength(1);
  const [email] = chain.mail.ofKind('visit');
  expect(email.to).toMatchObject({ text: fremantle.store.notifyEmail });
  for (const fact of [VISITOR.name, VISITOR.company, 'Contractor', storeTimeAt(fremantle.store, inAt), 'Card: Valid']) {
    expect(email.text).toContain(fact);
  }
});

test('the confirmation returns to On site by itself', async ({ openTablet }) => {
  const tablet = await openTablet();
  await signVisitorIn(tablet);
  await expect(button(tablet, `Check out ${VISITOR.name}`)).toBeVisible({ timeout: 15_000 });
});

test('errors stand beside their fields until corrected, and only a contractor needs a card', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await field(tablet, 'Phone').fill('123');
  await button(tablet, 'Continue').tap();
  for (const error of ['Name is required', 'Phone must have 6 to 20 digits', 'Visitor type is required']) {
    await expect(shown(tablet, error)).toBeVisible();
  }
  await expectAccessible(tablet);
  for (const phone of ['0494 000 000', '13 12 34', '+61 (0)8 5550 1234']) {
    await field(tablet, 'Phone').fill(phone);
    await expect(tablet.getByText('Phone must')).toHaveCount(0);
  }
  await field(tablet, 'Name').press('Enter');
  await expect(field(tablet, 'Company')).toBeFocused();

  await fillDetails(tablet, 'Contractor', '+61 (0)8 5550 1234');
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Card number is required for contractors')).toBeVisible();
  await expect(shown(tablet, 'Card expiry is required for contractors')).toBeVisible();
  await expectAccessible(tablet);
  await button(tablet, 'Back').tap();
  await expect(field(tablet, 'Name')).toHaveValue(VISITOR.name);
});

test('on a small phone, a missing visitor type is reported in plain sight', async ({ openTablet }) => {
  const phone = await openTablet({ viewport: { width: 360, height: 640 } });
  await startSignIn(phone);
  await typeDetails(phone);
  await button(phone, 'Continue').tap();
  await expect(shown(phone, 'Choose a visitor type')).toBeInViewport();
});

test('every visitor type can be reached in the strip of screen above a keyboard', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await tablet.setViewportSize({ width: 1280, height: 380 });
  await expect(button(tablet, 'Continue')).toBeInViewport({ ratio: 1 });
  await field(tablet, 'Visitor type').tap();
  for (const type of ['Contractor', 'Supplier', 'Auditor', 'Other']) {
    await expect(tablet.getByText(type, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a signature needs two strokes, a dot counts, and Clear starts again', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await drawSignature(tablet, 3);
  await button(tablet, 'Clear').tap();
  await drawSignature(tablet, 1);
  await expect(shown(tablet, 'Add one more stroke')).toBeVisible();
  await button(tablet, 'Submit').tap();
  await expect(shown(tablet, 'at least 2 strokes')).toBeVisible();
  await expectAccessible(tablet);
  await dot(tablet, 0.5, 0.5);
  await button(tablet, 'Submit').tap();
  expect(strokeCount((await office.onlyVisit()).private.signatureSvg)).toBe(2);
});

test('rotation keeps a signature, undistorted', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await dot(tablet, 0.25, 0.5);
  await dot(tablet, 0.75, 0.25);
  await tablet.setViewportSize({ width: 390, height: 844 });
  await dot(tablet, 0.25, 0.5);
  await button(tablet, 'Submit').tap();

  const { signatureSvg } = (await office.onlyVisit()).private;
  const starts = [...signatureSvg.matchAll(/M(\d+) (\d+)/g)].map(([, x, y]) => [
    Number(x) / SIGNATURE_BOX.width,
    Number(y) / SIGNATURE_BOX.height,
  ]);
  const near = (...fractions: number[]) => fractions.map((fraction) => expect.closeTo(fraction, 1.7));
  expect(starts).toEqual([near(0.25, 0.5), near(0.75, 0.25), near(0.25, 0.5)]);
});

const WAYS_OUT: Record<string, (tablet: Page, setClock: (time: string) => Promise<void>) => Promise<void>> = {
  Cancel: async (tablet) => {
    await button(tablet, 'Cancel').tap();
    await button(tablet, 'Discard').tap();
  },
  'leaving the app': (tablet) =>
    tablet.evaluate(`for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }`),
  'standing idle': (_, setClock) => setClock('09:34'),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} at step 2 leaves nothing for the next visitor`, async ({ openTablet, clock }) => {
    const tablet = await openTablet();
    await startSignIn(tablet);
    await fillDetails(tablet, 'Contractor');
    await field(tablet, 'Card number').fill(VISITOR.cardNumber);
    await leave(tablet, (time) => clock.set(time));
    await button(tablet, 'Sign in').tap();
    for (const label of ['Name', 'Company', 'Phone', 'Email']) {
      await expect(field(tablet, label)).toHaveValue('');
      await expect(field(tablet, label)).toHaveAttribute('autocomplete', 'off');
    }
    await expectNoTrace(tablet, [VISITOR.name, VISITOR.company, VISITOR.phone, VISITOR.email, VISITOR.cardNumber]);
    await fillDetails(tablet);
    await expect(field(tablet, 'Card number')).toHaveValue('');
  });
}

test('an idle visitor is warned first, and can carry on', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await field(tablet, 'Name').fill(VISITOR.name);
  await tablet.evaluate('clockChange.shiftMs += 72_000');
  await button(tablet, 'I am still here').tap();
  await expect(tablet.getByText('Are you still there?')).toHaveCount(0);
  await expect(field(tablet, 'Name')).toHaveValue(VISITOR.name);
});

test('a double tap on Submit makes one visit and leaves the confirmation up', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await drawSignature(tablet);
  await doubleTapOn(button(tablet, 'Submit'), 120);
  await button(tablet, 'Done').tap();
  await expect(tablet.getByRole('button', { name: /^Check out/ })).toHaveCount(1);
  await office.onlyVisit();
});

test('among 40 visitors, a double tap on Check out takes only that one off the list', async ({
  openTablet,
  office,
}) => {
  for (let index = 0; index < 40; index++) await office.addVisit(`Guest ${index}`, perth('09:00') + index);
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  await expect(button(tablet, 'Check out Guest 1')).toBeEnabled();
  await doubleTapOn(button(tablet, 'Check out Guest 1'), 120);
  await expect(button(tablet, 'Check out Guest 2')).toBeEnabled();
  await expect(shown(tablet, '39 visitors')).toBeVisible();
  await pauseAfterTap(tablet);
  await button(tablet, 'Check out Guest 2').hover();
  await tablet.mouse.wheel(0, 10_000);
  await expect(button(tablet, 'Check out Guest 39')).toBeEnabled();
  const gone = async () => (await office.visits()).filter((visit) => visit.outAt !== null).map((visit) => visit.name);
  await expect.poll(gone).toEqual(['Guest 1']);
});

test('someone still on site from an earlier day shows that date', async ({ openTablet, office, clock }) => {
  await office.addVisit(VISITOR.name, perth('09:05'));
  await clock.set('07:00', '2026-10-29');
  const tablet = await openTablet();
  await openTab(tablet, 'Visitors');
  await expect(shown(tablet, /In .*28 Oct.*09:05/)).toBeVisible();
});
