import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { failure } from '@storelog/domain/wire/answers';
import { API } from '@storelog/domain/wire/api';
import { everyRoute } from '../testing/everyRoute';
import { startTestStore, PRIVATE_PART, verdictOf, visitAt } from '../testing/testStore';

/** Parsing drops any field that the schema lacks, at any depth. */
function assertExactly(schema, body, label) {
  assert.deepEqual(schema.parse(body), body, label);
  assert.doesNotMatch(JSON.stringify(body), /"receivedAt":null/, label);
}

test('every route answers nobody, the store, another store and an admin as listed, in its documented shape', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock } = fremantle;
  const other = await chain.createStore({ name: 'Broome', password: 'another password' });
  const examples = await everyRoute(fremantle);
  const served = chain.server().routes.map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(examples.map(({ route }) => route).sort(), served.sort(), 'every route must be in the table');
  assert.deepEqual(Object.keys(API).sort(), served, 'every route must have a handler');

  for (const { route, method, path, body, statuses } of examples) {
    for (const [who, token] of [undefined, fremantle.token, other.token, chain.admin.token].entries()) {
      const answer = await chain.call(method, path, { token, body });
      const label = `${route} as ${['nobody', 'the store', 'another store', 'an admin'][who]}`;
      assert.equal(answer.status, statuses[who], label);
      assert.deepEqual(
        [answer.headers['x-server-time'], answer.headers['cache-control']],
        [`${clock.now}`, 'no-store'],
        label,
      );
      if (answer.status >= 400) {
        assertExactly(failure, answer.body, label);
        // An entry that names another store's unit is kept in the sender's own log.
        const { setAside, ...revealed } = answer.body;
        assert.deepEqual(Object.keys(revealed), ['error'], label);
      } else if (typeof answer.body === 'object') {
        assertExactly(API[route].answer, answer.body, label);
        assert.notDeepEqual(answer.body, [], label);
      }
    }
  }
});

test('a write that asks for its story gets it in the documented shape, with an answer or a refusal', async (t) => {
  const fremantle = await startTestStore(t);
  const writes = (await everyRoute(fremantle)).filter(({ route }) => API[route].query?.shape?.with);
  assert.equal(writes.length, 3);
  for (const { route, method, path, body } of writes) {
    const stored = await fremantle.tablet(method, `${path}?with=story`, body);
    const refused = await fremantle.tablet(method, `${path}?with=story`, { ...body, submissionId: 'another' });
    assertExactly(API[route].answer, stored.body, route);
    assertExactly(failure, refused.body, route);
    assert.ok(stored.body.story.length > 0 && refused.body.story.length > 0, route);
  }
});

test('the log holds no password, token or visitor detail, even when the database fails', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, clock } = fremantle;
  chain.mail.refuse();
  for (const { method, path, body } of (await everyRoute(fremantle)).filter(
    ({ route }) => route !== 'POST /auth/logout',
  )) {
    for (const token of [fremantle.token, chain.admin.token]) {
      await chain.call(method, path, { token, body });
      if (body) await chain.call(method, path, { token, body: JSON.stringify(body).slice(0, -1) });
    }
  }
  await chain.call('POST', '/auth/login', { body: { login: fremantle.password, password: chain.admin.password } });
  await chain.sendMail();

  // A row that breaks a constraint is quoted in PostgreSQL's error.
  const { queries } = chain.server().context.database;
  await sql`delete from visitors`.execute(queries);
  await sql`alter table visitors add column broken integer check (broken is not null)`.execute(queries);
  assert.equal(verdictOf(await tablet('POST', '/visits', visitAt(clock.now))), '503 unavailable');

  const log = chain.logs.join('');
  assert.match(log, /An email was not sent[^]*A request failed/);
  const secrets = [
    fremantle.password,
    fremantle.token,
    chain.admin.password,
    chain.admin.token,
    'Priya',
    'Sparks',
    ...Object.values(PRIVATE_PART),
  ];
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});
