import { SIGNATURE_BOX, strokeCount } from '@storelog/domain/signature';
import { devToolsOf, doubleTapOn, flick, pauseAfterTap } from './fingers';
import {
  button,
  drawSignature,
  expect,
  expectAccessible,
  field,
  fillVisitorForm,
  perth,
  shown,
  signVisitorIn,
  VISITOR,
} from './fixtures';
import { fillDetails, reachSignature, startSignIn, test, typeDetails } from './visitorFixtures';

async function signAndSubmit(tablet) {
  await drawSignature(tablet);
  await button(tablet, 'Submit').tap();
}

async function reachCard(tablet) {
  await startSignIn(tablet);
  await fillDetails(tablet);
}

test('details in any script, pasted with their invisible characters, arrive clean', async ({ openTablet, office }) => {
  await signVisitorIn(await openTablet(), {
    name: '\u202eZoë Lund\u200b',
    phone: '०४९१५७०१५६',
    email: 'h&s.zoë@example.com',
  });
  expect(await office.onlyVisit()).toMatchObject({
    public: { name: 'Zoë Lund' },
    private: { phone: '०४९१५७०१५६', email: 'h&s.zoë@example.com' },
  });
});

test('an expiry typed with the year 25 is read as 2025, said in words, and flagged', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await reachCard(tablet);
  await field(tablet, 'Card number').fill(VISITOR.cardNumber);
  await field(tablet, 'Card expiry').pressSequentially('060625');
  await expect(shown(tablet, 'Friday 6 June 2025')).toBeVisible();
  await button(tablet, 'Continue').tap();
  await signAndSubmit(tablet);
  expect(await office.onlyVisit()).toMatchObject({
    public: { cardExpired: true },
    private: { cardExpiry: '2025-06-06' },
  });
});

test('a half-typed expiry holds the form until it is finished or removed', async ({ openTablet }) => {
  const tablet = await openTablet();
  await reachCard(tablet);
  await field(tablet, 'Card expiry').pressSequentially('0606');
  await expect(shown(tablet, 'Not a date yet')).toBeVisible();
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Card expiry needs a real day, month and year')).toBeVisible();
  await button(tablet, 'Remove the date').tap();
  await expect(shown(tablet, 'No date yet')).toBeVisible();
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Step 3 of 3')).toBeVisible();
});

for (const [given, text, prompt] of [
  ['Card number', VISITOR.cardNumber, 'Add the expiry date too'],
  ['Card expiry', VISITOR.cardExpiry, 'Add the card number too'],
]) {
  test(`${given} alone is asked about once, and emailed as Incomplete`, async ({ openTablet, chain }) => {
    const tablet = await openTablet();
    await reachCard(tablet);
    await field(tablet, given).fill(text);
    await doubleTapOn(button(tablet, 'Continue'));
    await expect(shown(tablet, prompt)).toBeVisible();
    await button(tablet, 'Continue').tap();
    await signAndSubmit(tablet);
    await expect.poll(() => chain.mail.messages[0]?.text).toContain('Card: Incomplete');
  });
}

test('someone who signs in again is told when they did, and no second visit is made', async ({
  openTablet,
  office,
}) => {
  await office.addVisit(VISITOR.name.toUpperCase(), perth('09:12'));
  const tablet = await openTablet();
  await startSignIn(tablet, 1);
  await typeDetails(tablet);
  await button(tablet, 'Continue').tap();
  await expect(shown(tablet, 'Already signed in at 09:12')).toBeVisible();
  await expectAccessible(tablet);
  await button(tablet, 'That is me').tap();
  await expect(shown(tablet, '1 visitor')).toBeVisible();
  expect(await office.visits()).toHaveLength(1);
});

test('a namesake of someone on site can go on', async ({ openTablet, office }) => {
  await office.addVisit(VISITOR.name, perth('09:12'));
  const tablet = await openTablet();
  await startSignIn(tablet, 1);
  await typeDetails(tablet);
  await button(tablet, 'Continue').tap();
  await button(tablet, 'Not me, sign in anyway').tap();
  await fillDetails(tablet);
  await button(tablet, 'Continue').tap();
  await signAndSubmit(tablet);
  await expect.poll(office.visits).toHaveLength(2);
});

test('with a palm resting on the pad, the moving finger signs', async ({ openTablet, office }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await pauseAfterTap(tablet);
  const pad = (await tablet.getByTestId('signature-pad').boundingBox())!;
  const scale = pad.width / SIGNATURE_BOX.width;
  const at = (id, x, y) => ({ id, x: pad.x + x * scale, y: pad.y + y * scale });
  const devTools = await devToolsOf(tablet);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', at(0, 520, 250));
  for (const y of [80, 160]) {
    await touch('touchStart', at(0, 520, 250), at(1, 100, y));
    for (let step = 1; step <= 6; step++)
      await touch('touchMove', at(0, 520 + step, 250), at(1, 100 + 40 * step, y + step));
    await touch('touchEnd', at(1, 340, y + 6));
  }
  await touch('touchEnd');
  await button(tablet, 'Submit').tap();

  const { signatureSvg } = (await office.onlyVisit()).private;
  expect(strokeCount(signatureSvg)).toBe(2);
  expect(signatureSvg).toMatch(/^M100 80q.+M100 160q/);
});

test('the first tap on Submit counts after a signature that ends in a flourish', async ({ openTablet }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await pauseAfterTap(tablet);
  const { x, y, width } = (await tablet.getByTestId('signature-pad').boundingBox())!;
  for (const down of [60, 120]) await flick(tablet, { x: x + 40, y: y + down }, { x: width / 2, y: 30 });
  await button(tablet, 'Submit').tap();
  await expect(button(tablet, 'Done')).toBeVisible();
});

test('whoever answers the idle warning finds no phone, email, card or signature', async ({ openTablet }) => {
  const tablet = await openTablet();
  await fillVisitorForm(tablet, { type: 'Supplier' });
  await drawSignature(tablet);
  await tablet.evaluate('clockChange.shiftMs += 72_000');
  await expect(shown(tablet, 'Are you still there?')).toBeVisible();
  await button(tablet, 'I am still here').tap();

  await expect(field(tablet, 'Name')).toHaveValue(VISITOR.name);
  for (const label of ['Phone', 'Email']) await expect(field(tablet, label)).toHaveValue('');
  await typeDetails(tablet);
  await button(tablet, 'Continue').tap();
  for (const label of ['Card number', 'Card expiry']) await expect(field(tablet, label)).toHaveValue('');
  await button(tablet, 'Continue').tap();
  await expect(button(tablet, 'Clear')).toBeDisabled();
});

test('the idle warning closes an open picker, and then the form', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await field(tablet, 'Visitor type').tap();
  await expect(shown(tablet, 'Auditor')).toBeVisible();
  await tablet.evaluate('clockChange.shiftMs += 70_000');
  await expect(shown(tablet, 'Are you still there?')).toBeVisible();
  await expect(tablet.getByText('Auditor')).toHaveCount(0);
  await expectAccessible(tablet);
  await tablet.evaluate('clockChange.shiftMs += 20_000');
  await expect(shown(tablet, 'No visitors on site')).toBeVisible();
});

test("the browser's Back goes back one step, and it and Cancel ask before discarding", async ({ openTablet }) => {
  const tablet = await openTablet();
  await reachSignature(tablet);
  await button(tablet, 'Cancel').tap();
  await button(tablet, 'Keep editing').tap();
  for (const text of ['Step 2 of 3', 'Step 1 of 3', 'Leave without saving?']) {
    await tablet.evaluate(() => history.back());
    await expect(shown(tablet, text)).toBeVisible();
  }
  await button(tablet, 'Keep editing').tap();
  await expect(field(tablet, 'Phone')).toHaveValue(VISITOR.phone);
});

test('Cancel on an empty form asks nothing', async ({ openTablet }) => {
  const tablet = await openTablet();
  await startSignIn(tablet);
  await button(tablet, 'Cancel').tap();
  await expect(shown(tablet, 'No visitors on site')).toBeVisible();
});

test('on a phone on its side, the whole signature pad is in view', async ({ openTablet }) => {
  const phone = await openTablet({ viewport: { width: 844, height: 390 } });
  await reachSignature(phone);
  for (const part of [phone.getByTestId('signature-pad'), button(phone, 'Clear'), button(phone, 'Submit')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});
