import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { MONDAY, startTestStore, verdictOf, visitAt, type TestStore } from '../testing/testStore';

function search({ office }: TestStore, text: string) {
  return succeeded(office('POST', '/admin/visits/search', { text }));
}

async function signIn({ tablet, clock }: TestStore, shown = {}, hidden = {}) {
  clock.now += MINUTE;
  return succeeded(tablet('POST', '/visits', visitAt(clock.now, shown, hidden)));
}

const PEOPLE = {
  zoe: ['Zoë O’Neil-Strauß', 'Müller & Søn', '+61 412 555 019', 'Zoe.ONeil@mueller.example'],
  ann: ['Ann van der Berg', '100% Fresh', '(08) 9335 1234', 'ann_b@fresh.example'],
  joanna: ['Joanna McDonald', '1300 Plumbing', '+44 (0)20 7946 0123', 'joann_b@fresh.example'],
  annex: ['Anna Null', 'Fresh Air', '02 9335 1234', 'annxb@fresh.example'],
  li: ['李小明', '株式会社Hikari', '+86 138 0013 8000', 'li@例子.example'],
  omar: ['عُمَر الخطّاب', 'Nile', '٠١٠٠ ٢٣٤ ٥٦٧٨', 'omar@nile.example'],
  olga: ['Ольга Ёлкина', 'ΟΔΥΣΣΕΎΣ', '8 (912) 345-67-89', 'olga@odysseus.example'],
};

const FOUND_BY = {
  zoe: [
    ...["ZOE O'NEIL", 'strauss zoe\u0308', 'oneil', 'o neil strauss', 'muller son', '"Zoë" Müller'],
    ...['0412555019', '0412 555 019', '61412555019', '0061 412-555-019', '+61 0412 555 019', '०४१२ ५५५ ०१९', '5019'],
    ...['Zoe 0412 555 019', 'Zoë <ZOE.ONEIL＠mueller.example>', 'mailto:zoe.oneil@mueller.example', '@mueller.example'],
  ],
  ann: ['berg ann', 'Vanderberg', '100% fresh', '+61 8 9335 1234', '0893351234', 'ann_b@fresh.example'],
  joanna: ['Mc Donald', '1300 plumbing', '020 7946 0123', '+442079460123'],
  annex: ['null', '+61 2 9335 1234'],
  li: ['小明', '李 小明', 'hikari', '１３８００１３８０００', 'LI@例子.example'],
  omar: ['عمر', 'خطاب', '+20 100 234 5678', '۰۱۰۰۲۳۴۵۶۷۸'],
  olga: ['ЕЛКИНА ольга', 'οδυσσευς', '+7 912 345 67 89'],
  'annex ann': ['ann', '9335 1234'],
  '': [
    'Zoe Berg',
    'Zoe 0412 555 018',
    'z%l',
    'j_anna',
    '%@fresh.example',
    "' or 1=1 --",
    'ann!_b@fresh.example',
    'WC-778899',
  ],
};

test('a visitor is found by name, company, phone or email, however it is typed', async (t) => {
  const fremantle = await startTestStore(t);
  for (const [id, [name, company, phone, email]] of Object.entries(PEOPLE)) {
    await signIn(fremantle, { id, name, company }, { phone, email });
  }
  const wrong = [];
  for (const [expected, texts] of Object.entries(FOUND_BY)) {
    for (const text of texts) {
      const found = (await search(fremantle, text)).map(({ id }) => id).join(' ');
      if (found !== expected) wrong.push({ text, found, expected });
    }
  }
  assert.deepEqual(wrong, []);
  assert.doesNotMatch(fremantle.chain.logs.join(''), /strauss|0412 555|mueller/i);
});

test('too short or too long a text is refused by name', async (t) => {
  const { office } = await startTestStore(t);
  for (const text of ['', ' a ', '%%%', '___', 'x'.repeat(255)]) {
    const { status, body } = await office('POST', '/admin/visits/search', { text });
    assert.deepEqual([status, body.error.field], [400, 'text']);
    assert.match(body.error.message, text.length > 3 ? /at most 254/ : /at least 2 letters or digits/);
  }
});

test('a list that is cut short says so, and erasing it brings up the rest', async (t) => {
  const fremantle = await startTestStore(t, { mail: undefined });
  const visits = [];
  for (let n = 0; n < 203; n++) visits.unshift((await signIn(fremantle)).id);
  // As far apart as in a large chain, so that the search takes several steps.
  const { queries } = fremantle.chain.server().context.database;
  await queries
    .updateTable('visitor_keys')
    .set((key) => ({ position: key('position', '*', 250) }))
    .execute();

  const found = await search(fremantle, 'priya');
  const ids = found.map(({ id }) => id);
  assert.deepEqual([ids, found.flatMap(({ more }) => more ?? []), found[199].more], [visits.slice(0, 200), [3], 3]);
  assert.match((await fremantle.office('POST', '/admin/visits/erase', { ids: visits })).body.error.message, /200/);
  await succeeded(fremantle.office('POST', '/admin/visits/erase', { ids }));
  assert.deepEqual(
    (await search(fremantle, 'priya')).map(({ id, more }) => more ?? id),
    visits.slice(200),
  );
});

test('visits in several stores are erased all or none, and nothing brings them back', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, office, tablet, clock } = fremantle;
  chain.mail.refuse();
  const broome = await chain.createStore({ name: 'Broome' });
  const [here, there] = [visitAt(clock.now, {}, { cardExpiry: '2020-01-01' }), visitAt(clock.now)];
  await tablet('POST', '/visits', here);
  await chain.call('POST', '/visits', { token: broome.token, body: there });
  const other = await signIn(
    fremantle,
    { name: 'Sam Lee', company: 'Acme' },
    { phone: '123456', email: 'a@b.example' },
  );
  await chain.sendMail();
  const ids = [here.public.id, there.public.id];
  await succeeded(office('POST', '/admin/reviews', { ids: [`expired_card.${ids[0]}`], note: 'Rang Priya' }));
  const stamp = async () => (await tablet('GET', '/stamps')).body.pages[MONDAY];
  const before = await stamp();

  assert.equal(verdictOf(await office('POST', '/admin/visits/erase', { ids: [...ids, 'unknown'] })), '404 not_found');
  assert.equal((await search(fremantle, 'priya')).length, 2);
  const answers = await Promise.all([1, 2].map(() => office('POST', '/admin/visits/erase', { ids: [...ids, ...ids] })));
  assert.deepEqual(answers.map(verdictOf), ['204', '204']);
  assert.equal(chain.logs.filter((line) => line.includes('Erased a visitor')).length, 2);
  assert.notEqual(await stamp(), before);
  const { items } = await succeeded(office('GET', '/admin/changes'));
  assert.deepEqual(
    items.flatMap(({ kind, by, count }) => (kind === 'visit' ? { by, count } : [])),
    [{ by: chain.admin.login, count: 2 }],
  );

  await succeeded(tablet('POST', '/visits', here));
  await succeeded(
    tablet('POST', '/visits/restored', { ...here.public, cardExpired: true, erased: false, emailStatus: 'sent' }),
  );
  chain.mail.accept();
  await chain.sendMail();
  assert.deepEqual(
    chain.mail.ofKind('visit').map(({ subject }) => subject.includes(other.name)),
    [true],
  );
  for (const text of ['priya', '0494 000 111', 'null']) assert.deepEqual(await search(fremantle, text), []);
  const { queries } = chain.server().context.database;
  for (const { name } of await queries.introspection.getTables()) {
    const rows = JSON.stringify(await queries.selectFrom(name).selectAll().execute());
    assert.doesNotMatch(rows, /priya|sparks|494 ?000 ?111/i, name);
  }
});

test('visits from before the upgrade are found, but for those that were erased', async (t) => {
  const fremantle = await startTestStore(t, { mail: undefined });
  const ids = [];
  for (let n = 0; n < 105; n++) ids.unshift((await signIn(fremantle)).id);
  const { queries } = fremantle.chain.server().context.database;
  await queries.deleteFrom('visitor_keys').execute();
  await queries.insertInto('unkeyed_visits').values({ after_id: '' }).execute();
  await succeeded(fremantle.office('DELETE', `/admin/visits/${ids[0]}/personal-data`));
  await Promise.all([fremantle.chain.server().tendVisitors(), search(fremantle, 'priya')]);
  assert.deepEqual(await queries.selectFrom('unkeyed_visits').selectAll().execute(), []);
  assert.deepEqual(
    (await search(fremantle, '+61 494 000 111')).map(({ id }) => id),
    ids.slice(1),
  );
});
