import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { attentionAt } from '../testing/attention';
import { startChain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { MONDAY, perth, startTestStore } from '../testing/testStore';

test(
  'two servers on one PostgreSQL keep one item, one review and one alert of each kind',
  { skip: !POSTGRES_URL && 'needs npm run test:postgres' },
  async (t) => {
    const shared = await freshDatabase();
    const fremantle = await startTestStore(t, { databaseUrl: shared.url });
    const { chain, clock, token } = fremantle;
    const other = await startChain({ now: () => clock.now, databaseUrl: shared.url });
    t.after(() => other.close().then(shared.drop));
    // The second server has set the admin's password again, which ended the first's sign-in.
    const { admin } = other;
    const [one, two] = [chain, other].map((server) =>
      attentionAt({
        ...fremantle,
        tablet: (method, path, body) => server.call(method, path, { token, body }),
        office: (method, path, body) => server.call(method, path, { ...admin, body }),
      }),
    );

    await Promise.all(
      Array.from({ length: 12 }, (_, step) => [one, two][step % 2].extra(9, clock.now - step * MINUTE)),
    );
    clock.now = perth('11:30');
    await Promise.all([chain.sweep(), other.sweep()]);
    assert.deepEqual(await two.listed(), [`unsafe ${MONDAY} ×12 not_rechecked`, `missed_checks ${MONDAY} ×1`]);

    const ids = (await one.items()).map(({ id }) => id);
    await Promise.all([one.review(ids, 'Rang'), two.review(ids.toReversed(), 'Rang')]);
    const { queries } = chain.server().context.database;
    assert.equal((await queries.selectFrom('reviews').selectAll().execute()).length, 2);
    const emails = await queries
      .selectFrom('emails')
      .select('kind')
      .where('kind', 'in', ['unsafe', 'urgent'])
      .execute();
    assert.deepEqual(emails.map(({ kind }) => kind).sort(), ['unsafe', 'urgent']);
  },
);
