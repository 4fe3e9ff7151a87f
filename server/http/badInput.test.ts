import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { everyRoute } from '../testing/everyRoute';
import { MONDAY, startTestStore, readingAt, verdictOf, visitAt, type TestStore } from '../testing/testStore';

const SEED = 20261026;

async function everythingStored({ chain }: TestStore) {
  const { queries } = chain.server().context.database;
  const tables = await queries.introspection.getTables();
  return Promise.all(
    tables.map(({ name }) =>
      queries
        .selectFrom(name as 'stores')
        .selectAll()
        .execute(),
    ),
  );
}

function fieldsOf(body: object, prefix = ''): [path: string, value: unknown][] {
  return Object.entries(body).flatMap(([key, value]) =>
    value?.constructor === Object ? fieldsOf(value, `${key}.`) : [[prefix + key, value]],
  );
}

function withField(body: object, path: string, value: unknown) {
  const [key, inner] = path.split('.');
  return { ...body, [key]: inner ? { ...body[key], [inner]: value } : value };
}

/** Values that no field of this kind can take. */
function wrongValues(path: string, good: unknown) {
  const [text, number, flag] = [fc.stringMatching(/^[a-z]{1,8}$/), fc.integer(), fc.boolean()];
  const anyKind = [
    fc.dictionary(fc.string(), fc.jsonValue()),
    fc.array(number, { minLength: 1 }),
    fc.constant('x'.repeat(40_000)),
  ];
  if (typeof good === 'number') return fc.oneof(...anyKind, text, flag, fc.constantFrom(1e300, -1e300, -50, 1.234));
  if (typeof good === 'boolean') return fc.oneof(...anyKind, text, number);
  const unstorable = path === 'password' ? [] : [fc.constantFrom('a\u0000b', 'a\ud800b')];
  return fc.oneof(...anyKind, number, flag, ...unstorable);
}

test('malformed and oversized input to any route gets a 4xx that names the cause, and nothing is stored', async (t) => {
  const fremantle = await startTestStore(t);
  const examples = await everyRoute(fremantle);
  await fremantle.chain.sendMail();
  await fremantle.office('POST', '/auth/verify', fremantle.chain.admin);
  const before = await everythingStored(fremantle);

  for (const { route, method, path, body, statuses } of examples) {
    const token = statuses[1] < 300 ? fremantle.token : fremantle.chain.admin.token;
    const send = (path: string, body: unknown) => fremantle.chain.inject(method, path, { token, body });
    const holds = <Input>(inputs: fc.Arbitrary<Input>, numRuns: number, check: (input: Input) => Promise<void>) =>
      fc.assert(fc.asyncProperty(inputs, check), { seed: SEED, numRuns });
    const refuses = async (path: string, body: unknown, field: string) => {
      const answer = await send(path, body);
      assert.equal(verdictOf(answer), '400 invalid', `${route}: ${field}`);
      assert.ok(answer.body.error.field.startsWith(field), `${route}: ${answer.body.error.field} is not ${field}`);
    };

    if (method !== 'GET') {
      const isOfMany = /^PATCH \/admin\/(stores|units|tasks)$|\/many$/.test(route);
      const oversized = await send(path, { padding: 'x'.repeat((isOfMany ? 1024 : 256) * 1024) });
      assert.deepEqual(
        [oversized.status, oversized.body.error.message],
        [413, `A request can be at most ${isOfMany ? '1,024' : 256} KB.`],
        route,
      );
      await holds(
        fc.uint8Array().map((bytes) => Buffer.from([123, 123, ...bytes])),
        10,
        async (junk) => assert.match((await send(path, junk)).body.error.message, /The body must be (JSON|UTF-8)/),
      );
    }
    if (body) {
      const markedAsUtf8 = await send(path, '\ufeff[]');
      assert.match(markedAsUtf8.body.error.message, /^Body: /, 'JSON after a byte order mark is read');
      const notObjects = fc.constantFrom('', 'null', '7', '"text"', '[]', '['.repeat(50_000) + ']'.repeat(50_000));
      await holds(notObjects, 15, async (junk) => assert.match((await send(path, junk)).body.error.message, /^Body: /));
      for (const [field, good] of fieldsOf(body)) {
        await holds(wrongValues(field, good), 20, (value) => refuses(path, withField(body, field, value), field));
      }
    }
    const junkText = fc
      .tuple(fc.string({ unit: 'grapheme', maxLength: 200 }), fc.constantFrom('\u0000', "'", '*'))
      .map((parts) => parts.join(''));
    const [url, query] = path.split('?');
    for (const name of new URLSearchParams(query).keys()) {
      await holds(junkText, 15, (junk) => {
        const changed = new URLSearchParams(query);
        changed.set(name, junk);
        return refuses(`${url}?${changed}`, body, name);
      });
      await refuses(`${path}&${name}=twice`, body, name);
    }
    if (route.includes(':id')) {
      await holds(junkText, 15, (junk) =>
        refuses(
          route.split(' ')[1].replace(':id', () => encodeURIComponent(junk)),
          body,
          'id',
        ),
      );
    }
  }
  assert.deepEqual(await everythingStored(fremantle), before);
});

test('input at each limit is taken, and one step past it is refused by name', async (t) => {
  const { tablet, office, store, unit, task, slotPath, clock } = await startTestStore(t);
  const letters = (length: number) => 'é'.repeat(length);
  const halfHours = (count: number) => Array.from({ length: count }, (_, n) => `${n % 24}:${10 + Math.floor(n / 24)}`);
  const lastDay = (days: number) => new Date(Date.parse(MONDAY) + (days - 1) * 86_400_000).toISOString().slice(0, 10);
  const limits = [
    [
      500,
      /Corrective action .* 500/,
      (n) => tablet('PUT', slotPath, readingAt(clock.now, { correctiveAction: letters(n) })),
    ],
    [
      32_768,
      /Signature .* 32 KB/,
      (n) => tablet('POST', '/visits', visitAt(clock.now, {}, { signatureSvg: 'M0 0M1'.padEnd(n, ' ') })),
    ],
    [4000, /Method .* 4,000/, (n) => office('PATCH', `/admin/tasks/${task.id}`, { method: letters(n) })],
    [60, /Name .* 60/, (n) => office('PATCH', `/admin/units/${unit.id}`, { name: letters(n) })],
    [48, /48 check times/, (n) => office('PATCH', `/admin/units/${unit.id}`, { checkTimes: halfHours(n) })],
    [
      366,
      /366 days/,
      (n) => office('GET', `/admin/export/checks.csv?storeId=${store.id}&from=${MONDAY}&to=${lastDay(n)}`),
    ],
    [128, /Password .* 128/, (n) => office('PATCH', `/admin/stores/${store.id}`, { password: letters(n) })],
  ] as const;
  for (const [limit, message, send] of limits) {
    const past = await send(limit + 1);
    assert.equal(past.status, 400);
    assert.match(past.body.error.message, message);
    assert.equal((await send(limit)).status, 200, String(message));
  }
});

test('far-off dates and clocks are judged like any other, and a garbled clock is refused by name', async (t) => {
  const { tablet, unit, task, slotPath, clock } = await startTestStore(t);
  for (const date of ['1000-01-01', '2999-12-31']) {
    assert.equal(
      (await tablet('PUT', `/checks/${unit.id}_${date}_0900`, readingAt(0), { 'x-device-time': 1e14 })).status,
      422,
    );
    assert.equal(
      (await tablet('PUT', `/cleaning/${task.id}_${date}`, { status: 'missed', deviceId: 'tablet' })).status,
      422,
    );
    assert.equal((await tablet('GET', `/day?date=${date}`)).status, 200);
  }
  const { body } = await tablet('PUT', slotPath, readingAt(clock.now), { 'x-device-time': 'soon' });
  assert.equal(body.error.field, 'x-device-time');
});

test('a call without a body is taken whatever content type its client adds', async (t) => {
  const { tablet } = await startTestStore(t);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    assert.equal((await tablet('POST', '/visits/retry-emails', undefined, { 'content-type': type })).status, 202);
  }
});
