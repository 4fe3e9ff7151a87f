import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@storelog/domain/calendar';
import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { demoChain } from '../testing/demo';
import { MONDAY, perth, readingAt, visitAt } from '../testing/testStore';
import { carryOn, seedDemo } from './seedDemo';

type Demo = Awaited<ReturnType<typeof demoChain>>;

const PERTH = 'Australia/Perth';
const START = perth('09:40');

/** Each store's counts, by its ID, between two numbers of days from Monday. */
async function scoresOf({ office }: Demo, from: number, to: number) {
  const scores = await office('GET', `/admin/summary?from=${addDays(MONDAY, from)}&to=${addDays(MONDAY, to)}`);
  return Object.fromEntries(scores.map((score) => [score.storeId, score]));
}

async function logOf({ context }: Demo) {
  const rows = await context.database.queries.selectFrom('entries').select('record').execute();
  return rows.map(({ record }) => JSON.parse(record));
}

test('the first start tells three months of stories, and sends only the latest mail', async (t) => {
  const demo = await demoChain(t, PERTH, START);
  await demo.start();
  const scores = await scoresOf(demo, -92, -1);
  assert.equal(scores.gingerbread.done, 92 * 3 * 4);
  assert.equal(scores.demo.done + scores.demo.noReading + scores.demo.missed, 92 * 4 * 5);
  assert.equal(scores.demo.corrected, 1);
  assert.equal(scores.pickle.missed, 27 * 3 * 3);
  assert.equal((await scoresOf(demo, -7, -3)).pickle.missed, 0);
  assert.ok(Object.values(scores).every(({ setAside }) => setAside === 0));

  const [fridge] = (await demo.home()).units;
  const readings = (await logOf(demo)).filter((entry) => entry.unit?.unitId === fridge.id && entry.valueC != null);
  const values = readings.sort((a, b) => a.at - b.at).map(({ valueC }) => valueC);
  const failed = values.indexOf(9.1);
  assert.equal(values[failed + 1], 11.4);
  assert.ok(Math.min(...values.slice(failed - 4, failed)) > Math.max(...values.slice(failed + 2)), 'It drifted');

  const tablet = await demo.signInAtHome();
  assert.equal((await tablet('GET', '/visits?onSite=true')).length, 1);
  await demo.chain.sendMail();
  const { length } = demo.chain.mail.messages;
  assert.ok(length > 0 && length < 10, `${length} emails`);
});

test('older sample trouble is reviewed, so a handful of items are open and one is urgent', async (t) => {
  const demo = await demoChain(t, PERTH, START);
  const listed = async (query: string) => (await demo.office('GET', `/admin/attention?limit=200&${query}`)).items;
  await demo.start();
  assert.deepEqual(
    (await listed('')).map(({ kind, storeId, urgent }) => (urgent ? 'urgent' : `${storeId} ${kind}`)).sort(),
    [
      'custard unsafe',
      'demo expired_card',
      'demo unsafe',
      'pickle missed_checks',
      'pickle missed_checks',
      'pickle missed_cleaning',
      'pickle missed_cleaning',
      'urgent',
    ],
  );
  const reviewed = await listed('state=reviewed');
  assert.ok(reviewed.length > 50);
  assert.ok(reviewed.every(({ at, review }) => review.note && at < review.at && review.at < START));

  const tablet = await demo.signInAtHome();
  const [slot] = await demo.due();
  await tablet('PUT', `/checks/${slot.id}`, readingAt(START, { valueC: 30, correctiveAction: 'Shut the door' }));
  await demo.start(START + 10 * DAY);
  const open = await listed('');
  assert.ok(open.length < 8, `${open.length} are open`);
  assert.equal(open.filter(({ urgent }) => urgent).length, 1);
  assert.deepEqual(
    (await listed(`to=${addDays(MONDAY, 6)}`)).map(({ readings }) => readings[0].valueC),
    [30],
  );
});

test('a start next week fills the gap, and leaves what the user entered or changed', async (t) => {
  const demo = await demoChain(t, PERTH, START);
  await demo.start();
  const tablet = await demo.signInAtHome();
  const [slot] = await demo.due();
  await tablet('PUT', `/checks/${slot.id}`, readingAt(START, { valueC: 3.3 }));
  await tablet('POST', '/visits', visitAt(START));
  const [, coolroom, freezer, bainMarie] = (await demo.home()).units;
  const changed = [
    await demo.office('PATCH', `/admin/units/${coolroom.id}`, { checkTimes: ['10:15'], maxC: 2 }),
    await demo.office('PATCH', `/admin/units/${freezer.id}`, { archived: true }),
  ];
  await demo.office('PATCH', `/admin/units/${bainMarie.id}`, { name: 'Soup well' });
  const added = await demo.chain.createStore();
  await demo.chain.createUnit(added.store.id);
  const before = await logOf(demo);

  await demo.start(START + 7 * DAY + 5 * HOUR);
  const after = new Set((await logOf(demo)).map((item) => JSON.stringify(item)));
  assert.ok(before.every((item) => after.has(JSON.stringify(item))));
  assert.deepEqual((await demo.home()).units.slice(1, 3), changed);
  assert.deepEqual((await demo.due()).map(({ unitName }) => unitName).sort(), [
    'Dairy fridge',
    'Hot cabinet',
    'Soup well',
  ]);
  const scores = await scoresOf(demo, 0, 7);
  for (const id of ['demo', 'gingerbread', 'teapot', added.store.id]) {
    const { missed, cleaningMissed, setAside } = scores[id];
    assert.deepEqual([missed, cleaningMissed, setAside], [0, 0, 0], id);
  }
});

test('while it runs, the other stores go on working, and the home store is left to the user', async (t) => {
  const demo = await demoChain(t, PERTH, START);
  await demo.start();
  for (; demo.clock.now < perth('15:00'); demo.clock.now += 20 * MINUTE) {
    await carryOn(demo.context);
    await demo.chain.sweep();
  }
  await carryOn(demo.context);
  const { demo: home, pickle } = await scoresOf(demo, 0, 0);
  assert.deepEqual([pickle.done, pickle.missed, home.missed], [6, 0, 5]);
  const tablets = await demo.office('GET', '/admin/tablets?storeId=pickle');
  assert.deepEqual(
    tablets.map(({ signedInAt, inContact }) => [signedInAt, inContact]),
    [[START, true]],
  );
});

test('a first start that is cut short, again and again, ends with the same records', async (t) => {
  const whole = await demoChain(t, PERTH, START);
  await whole.start();

  const demo = await demoChain(t, PERTH, START);
  for (const cutAt of [2, 9, 40, 150, 400]) {
    let calls = 0;
    const database = new Proxy(demo.context.database, {
      get: (target, key) => (++calls > cutAt ? assert.fail('Cut short') : Reflect.get(target, key)),
    });
    await assert.rejects(seedDemo({ ...demo.context, database }, demo.settings), /Cut short/);
  }
  await demo.start();
  assert.deepEqual(await scoresOf(demo, -92, 0), await scoresOf(whole, -92, 0));
});

test('a demo that had only one store keeps it as it is, and gains the rest of the chain', async (t) => {
  const demo = await demoChain(t, PERTH, START - 2 * DAY);
  await demo.chain.createStore({ id: 'demo', name: 'Harbour Street' });
  await demo.chain.createUnit('demo', { checkTimes: ['09:00'] });
  const { store, units } = await demo.home();

  await demo.start(START);
  assert.deepEqual([(await demo.home()).store, (await demo.home()).units[0]], [store, units[0]]);
  const scores = await scoresOf(demo, -92, -1);
  assert.deepEqual([scores.demo.missed, scores.gingerbread.done], [0, 92 * 3 * 4]);
});
