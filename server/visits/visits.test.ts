import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { datesFrom } from '@storelog/domain/calendar';
import { HOUR } from '@storelog/domain/time';
import {
  MONDAY,
  startTestStore,
  perth,
  PRIVATE_PART,
  readingAt,
  scratchFolder,
  verdictOf,
  visitAt,
} from '../testing/testStore';

test('only head office can read the private part of a visit', async (t) => {
  const { tablet, office, clock } = await startTestStore(t);
  const visit = visitAt(clock.now);
  const answers = [
    await tablet('POST', '/visits', visit),
    await tablet('GET', `/day?date=${MONDAY}`),
    await tablet('GET', `/visits?date=${MONDAY}`),
    await tablet('GET', '/visits?onSite=true'),
    await tablet('PATCH', `/visits/${visit.public.id}/checkout`, { outAt: clock.now }),
  ].map(({ body }) => JSON.stringify(body));
  for (const answer of answers) {
    assert.match(answer, /Priya Raman/);
    for (const secret of Object.values(PRIVATE_PART)) assert.ok(!answer.includes(secret), secret);
  }
  assert.equal(verdictOf(await tablet('GET', `/admin/visits/${visit.public.id}`)), '403 forbidden');
  const { body } = await office('GET', `/admin/visits/${visit.public.id}`);
  assert.deepEqual(body.private, { visitId: visit.public.id, ...PRIVATE_PART });
});

test("a card is judged on the store's date at sign-in, however late the visit arrives", async (t) => {
  const { tablet, clock } = await startTestStore(t);
  clock.now = perth('12:00', '2026-10-30');
  const signIn = async (cardExpiry: string) =>
    (await tablet('POST', '/visits', visitAt(perth('07:00'), {}, { cardExpiry }))).body;
  const [good, expired] = [await signIn(MONDAY), await signIn('2026-10-25')];
  assert.deepEqual([good.localDate, good.cardExpired, expired.cardExpired], [MONDAY, false, true]);
});

test('a visit is never refused for its time', async (t) => {
  const { tablet, clock } = await startTestStore(t);
  const ahead = await tablet('POST', '/visits', visitAt(8.64e15));
  assert.deepEqual([ahead.status, ahead.body.inAt], [200, clock.now]);
  const behind = await tablet('POST', '/visits', visitAt(1000), { 'x-device-time': 2000 });
  assert.deepEqual([behind.body.inAt, behind.body.clockCorrectionMs], [clock.now - 1000, clock.now - 2000]);
});

test('a sign-in with a known id changes nothing and sends no second email', async (t) => {
  const { tablet, chain, clock, day } = await startTestStore(t);
  const visit = visitAt(clock.now);
  const answers = await Promise.all([1, 2, 3].map(() => tablet('POST', '/visits', visit)));
  assert.deepEqual(answers.map(verdictOf), ['200', '200', '200']);
  await chain.sendMail();
  await tablet('POST', '/visits', visitAt(clock.now, { id: visit.public.id, name: 'Someone Else' }));
  await chain.sendMail();
  assert.deepEqual(
    (await day()).visits.map(({ name }) => name),
    ['Priya Raman'],
  );
  assert.equal(chain.mail.ofKind('visit').length, 1);
});

test('a visitor stays on site past midnight, and the first check-out wins', async (t) => {
  const { tablet, clock, day } = await startTestStore(t);
  const { body: visit } = await tablet('POST', '/visits', visitAt(clock.now));
  clock.now = perth('07:00', '2026-10-27');
  assert.equal((await tablet('GET', '/visits?onSite=true')).body.length, 1);
  const slow = clock.now - HOUR;
  await tablet('PATCH', `/visits/${visit.id}/checkout`, { outAt: slow }, { 'x-device-time': slow });
  const { body } = await tablet('PATCH', `/visits/${visit.id}/checkout`, { outAt: perth('18:00') });
  assert.deepEqual([body.outAt, body.outCorrectionMs], [clock.now, HOUR]);
  assert.deepEqual((await tablet('GET', '/visits?onSite=true')).body, []);
  assert.deepEqual([(await day()).visits[0].outAt, (await day('2026-10-27')).visits], [clock.now, []]);
});

test("a day's page has everyone who was on site that day, and the list of visits has each under its first day", async (t) => {
  const { tablet, clock } = await startTestStore(t);
  clock.now = perth('12:00', '2026-10-29');
  const stays = { Evening: perth('00:00', '2026-10-27') - 1, Midnight: perth('00:00', '2026-10-28'), Staying: null };
  for (const [n, [name, outAt]] of Object.entries(stays).entries()) {
    const { body } = await tablet('POST', '/visits', visitAt(perth('09:00') + n, { name }));
    if (outAt) await tablet('PATCH', `/visits/${body.id}/checkout`, { outAt });
  }
  const names = async (date: string) =>
    (await tablet('GET', `/log?period=${date}`)).body.visits.map(({ name }) => name).join();
  assert.deepEqual(await Promise.all(datesFrom('2026-10-25', '2026-10-29').map(names)), [
    '',
    'Evening,Midnight,Staying',
    'Midnight,Staying',
    'Midnight,Staying',
    'Staying',
  ]);
  assert.deepEqual((await tablet('GET', '/visits?date=2026-10-27')).body, []);
});

test('a page gives text in any script back as it was typed', async (t) => {
  const { tablet, clock, slotPath } = await startTestStore(t);
  const name = 'Zoë "李" O’Neil \\ 🧊';
  await tablet('POST', '/visits', visitAt(clock.now, { name }));
  await tablet('PUT', slotPath, { ...readingAt(clock.now), staffName: name });
  const { items, visits } = (await tablet('GET', `/log?period=${MONDAY}`)).body;
  assert.deepEqual([items[0].staffName, visits[0].name], [name, name]);
});

test("another store's visit is answered as one that does not exist", async (t) => {
  const { tablet, chain, clock } = await startTestStore(t);
  const visit = visitAt(clock.now);
  await tablet('POST', '/visits', visit);
  const { token } = await chain.createStore();
  const checkOut = async (id: string) =>
    (await chain.call('PATCH', `/visits/${id}/checkout`, { token, body: { outAt: 1 } })).body;
  assert.deepEqual(await checkOut(visit.public.id), await checkOut('unknown'));
  assert.deepEqual((await chain.call('POST', '/visits', { token, body: visit })).body, await checkOut('unknown'));
});

test('erasure keeps the times, stops an unsent email and survives a replay', async (t) => {
  const { tablet, office, chain, clock } = await startTestStore(t);
  chain.mail.refuse();
  const visit = visitAt(clock.now);
  await tablet('POST', '/visits', visit);
  await chain.sendMail();
  assert.equal((await office('DELETE', `/admin/visits/${visit.public.id}/personal-data`)).status, 204);

  chain.mail.accept();
  const { status, body } = await tablet('POST', '/visits', visit);
  assert.deepEqual([status, body.name, body.company, body.erased, body.inAt], [200, '', '', true, clock.now]);
  await chain.sendMail();
  assert.deepEqual(chain.mail.ofKind('visit'), []);
  assert.deepEqual((await office('GET', `/admin/visits/${visit.public.id}`)).body, { public: body, private: null });
});

test("erasure leaves none of a visitor's bytes in the embedded database's files", async (t) => {
  const folder = scratchFolder();
  const { tablet, office, chain, clock } = await startTestStore(t, {
    file: join(folder, 'storelog.db'),
    mail: undefined,
  });
  const visits = Array.from({ length: 60 }, (_, n) => {
    const mark = `mark${n}x`;
    const signatureSvg = `M0 0${'l1 1'.repeat((n * 37) % (n % 5 ? 200 : 1500))}M7654321.${n} 0`;
    const visit = visitAt(
      clock.now,
      { name: mark.padEnd(n % 60, 'ñ'), company: mark },
      { email: `${mark}@example.com`, signatureSvg },
    );
    return { visit, id: visit.public.id, traces: [mark, `M7654321.${n} `] };
  });
  for (const { visit } of visits) await tablet('POST', '/visits', visit);
  const shuffled = visits.map((_, n) => visits[(n * 77) % visits.length]);
  for (const { id } of shuffled) await tablet('PATCH', `/visits/${id}/checkout`, { outAt: clock.now });
  await chain.sendMail();

  // A row that changed size would let SQLite move others, which leaves copies too rarely for the search below to catch.
  const { queries } = chain.server().context.database;
  const sizes = async () =>
    (await queries.selectFrom('visitors').selectAll().execute()).map((row) =>
      Buffer.byteLength(row.shown + row.hidden),
    );
  const sizesBefore = await sizes();
  assert.doesNotMatch(JSON.stringify(await queries.selectFrom('visits').selectAll().execute()), /mark\d+x/);

  const onDisk = () => Buffer.concat(readdirSync(folder).map((file) => readFileSync(join(folder, file))));
  for (const { id, traces } of shuffled.reverse()) {
    assert.ok(onDisk().includes(traces[0]));
    await office('DELETE', `/admin/visits/${id}/personal-data`);
    const bytes = onDisk();
    assert.deepEqual(
      traces.filter((trace) => bytes.includes(trace)),
      [],
    );
  }
  assert.deepEqual(await sizes(), sizesBefore);
});
