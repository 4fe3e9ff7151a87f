import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { itemLine } from '@storelog/domain/attention/wording';
import { MINUTE } from '@storelog/domain/time';
import { saveAdmin } from '../auth/accounts';
import { attentionAt } from '../testing/attention';
import { succeeded, tokenFor } from '../testing/client';
import { POSTGRES_URL } from '../testing/postgres';
import { MONDAY, perth, scratchFolder, startTestStore, verdictOf, visitAt } from '../testing/testStore';

async function start(t, options = {}) {
  const fremantle = await startTestStore(t, options);
  return { ...fremantle, ...attentionAt(fremantle) };
}

test('a review says who and when, changes the stamp, and is kept when more trouble opens the item again', async (t) => {
  const { clock, chain, office, extra, items, review } = await start(t);
  const stamp = async () => (await succeeded(office('GET', '/admin/stamp'))).stamp;
  await extra(9);
  const [{ id }] = await items();
  const before = await stamp();
  assert.equal((await review([id], ' Rang the store ')).status, 204);
  assert.notEqual(await stamp(), before);
  const first = { by: chain.admin.login, at: clock.now, note: 'Rang the store' };
  assert.deepEqual(await items(), []);
  assert.deepEqual((await items('state=reviewed'))[0].review, first);
  clock.now += MINUTE;
  await extra(10);
  const [again] = await items();
  assert.deepEqual([again.id, again.review, again.earlierReviews], [id, null, [first]]);
});

test('an item that turns urgent after its review stays reviewed, and is listed as urgent until it is safe', async (t) => {
  const { clock, extra, items, listed, review } = await start(t);
  await extra(9);
  await review([(await items())[0].id], 'Rang the store');
  assert.deepEqual(await listed('state=urgent'), []);
  clock.now += 121 * MINUTE;
  assert.deepEqual(
    [await items('kind=unsafe'), await listed('state=urgent')],
    [[], [`unsafe ${MONDAY} ×1 not_rechecked`]],
  );
  await extra(4);
  assert.deepEqual(await listed('state=urgent'), []);
});

test('a double click or a resend is one review, and a second admin’s note is kept too', async (t) => {
  const { chain, extra, items, review } = await start(t);
  await extra(9);
  const [{ id }] = await items();
  await Promise.all([review([id, id], 'Rang'), review([id], 'Rang')]);
  await saveAdmin(chain.server().context.database.queries, 'second@example.com', 'another password');
  const token = await tokenFor(chain.call, 'second@example.com', 'another password');
  await succeeded(chain.call('POST', '/admin/reviews', { token, body: { ids: [id], note: 'Booked a repair' } }));
  await review([id], 'Rang');
  const [{ earlierReviews, review: last }] = await items('state=all');
  assert.deepEqual([earlierReviews.map(({ note }) => note), last.note], [['Rang'], 'Booked a repair']);
});

test('trouble that came after the admin looked stays open', async (t) => {
  const { clock, extra, items, review } = await start(t);
  await extra(9);
  const [{ id, mark }] = await items();
  clock.now += MINUTE;
  await extra(14);
  await review([id], 'Only a blip', { [id]: mark });
  await review([id], 'Only a blip', { [id]: mark });
  const [item] = await items();
  assert.deepEqual([item.review, item.earlierReviews.length], [null, 1]);
  await review([id], 'Rang', { [id]: item.mark });
  assert.deepEqual(await items(), []);
});

test('a review is all or nothing, and an unsafe item needs a note', async (t) => {
  const { clock, extra, items, review } = await start(t);
  await extra(9);
  clock.now = perth('10:00');
  const ids = (await items()).map(({ id }) => id);
  assert.equal(ids.length, 2);
  for (const note of [undefined, '  ', '.']) {
    const answer = await review(ids, note);
    assert.deepEqual([verdictOf(answer), answer.body.error.field], ['400 invalid', 'note']);
  }
  assert.equal(verdictOf(await review([...ids, 'unsafe.nothing'], 'Rang')), '404 not_found');
  assert.equal((await items()).length, 2);
});

test('an item whose cause went just before its review takes the review, and is open if trouble comes back', async (t) => {
  const { clock, chain, store, unit, check, items, review } = await start(t);
  await chain.createUnit(store.id, { name: 'Freezer', checkTimes: ['15:00'] });
  clock.now = perth('10:00');
  const [{ id, mark }] = await items();
  await check(`${unit.id}_${MONDAY}_0900`, 4, perth('09:10'));
  assert.equal((await review([id], 'Wi-Fi', { [id]: mark })).status, 204);
  assert.deepEqual(await items('state=all'), []);
  clock.now = perth('16:00');
  const [item] = await items();
  assert.deepEqual([item.id, item.earlierReviews[0].note], [id, 'Wi-Fi']);
});

test('erasing a visitor takes the name and the notes from the list and the files, and a resend brings neither back', async (t) => {
  const folder = scratchFolder();
  const { clock, tablet, office, items, review } = await start(
    t,
    POSTGRES_URL ? {} : { file: join(folder, 'storelog.db') },
  );
  const visits = Array.from({ length: 30 }, (_, number) =>
    visitAt(clock.now, number === 3 ? {} : { name: 'Lee', company: 'Pipes' }, { cardExpiry: '2020-01-01' }),
  );
  const idOf = (visit) => `expired_card.${visit.public.id}`;
  for (const visit of visits) {
    await succeeded(tablet('POST', '/visits', visit));
    await review([idOf(visit)], `Rang ${visit.public.name} about the card. `.repeat(10));
  }
  await succeeded(office('DELETE', `/admin/visits/${visits[3].public.id}/personal-data`));
  assert.equal((await review([idOf(visits[3])], 'Rang Priya Raman')).status, 204);

  const all = await items('state=all');
  const item = all.find(({ id }) => id === idOf(visits[3]))!;
  assert.deepEqual([itemLine(item), item.review.note], ['Erased visitor signed in with an expired card', null]);
  assert.equal(all.filter(({ review }) => review.note).length, 29);
  assert.doesNotMatch(JSON.stringify(all), /Priya|Sparks/);
  for (const name of readdirSync(folder))
    assert.doesNotMatch(readFileSync(join(folder, name), 'latin1'), /Priya/, name);
});

test('a note that one review gave to many items loses each erased visitor’s name, in every store', async (t) => {
  const folder = scratchFolder();
  const { clock, chain, tablet, office, extra, items, review } = await start(
    t,
    POSTGRES_URL ? {} : { file: join(folder, 'storelog.db') },
  );
  const broome = await chain.createStore({ name: 'Broome' });
  const expired = (shown) => visitAt(clock.now, shown, { cardExpiry: '2020-01-01' });
  const [priya, zoe] = [expired({}), expired({ name: 'Zoë Quill', company: 'Fridge Doctors' })];
  await succeeded(tablet('POST', '/visits', priya));
  await succeeded(chain.call('POST', '/visits', { token: broome.token, body: zoe }));
  await extra(9);
  const ids = (await items()).map(({ id }) => id);
  await succeeded(review(ids, 'Fridge fixed.\nRang Priya and Zoë Quill'));
  const notes = async () => {
    const all = await items('state=all');
    const ofItems = [`expired_card.${priya.public.id}`, `expired_card.${zoe.public.id}`, 'unsafe.'];
    return ofItems.map((start) => all.find(({ id }) => id.startsWith(start))!.review!.note);
  };
  const broomesStamp = async () => (await succeeded(office('GET', `/stamps?storeId=${broome.store.id}`))).stamp;

  const before = await broomesStamp();
  await succeeded(office('POST', '/admin/visits/erase', { ids: [priya.public.id] }));
  assert.deepEqual(await notes(), [null, ...Array(2).fill('Fridge fixed.\nRang ***** and Zoë Quill')]);
  assert.notEqual(await broomesStamp(), before);
  await succeeded(office('POST', '/admin/visits/erase', { ids: [zoe.public.id] }));
  assert.deepEqual(await notes(), [null, null, 'Fridge fixed.\nRang ***** and **** *****']);
  for (const name of readdirSync(folder))
    assert.doesNotMatch(readFileSync(join(folder, name), 'latin1'), /Priya|Quill/, name);
});

test('an erasure runs beside a review and a change of the whole chain', async (t) => {
  const { clock, chain, store, office, items, review } = await start(t);
  await chain.createStore({ id: '0-first', copyFrom: store.id });
  const { token } = await chain.createStore({ id: 'zzzzzzzz-last', copyFrom: store.id });
  clock.now = perth('10:00');
  const missed = (await items()).map(({ id }) => id);
  for (let round = 1; round <= 8; round++) {
    const visit = visitAt(clock.now, {}, { cardExpiry: '2020-01-01' });
    await succeeded(chain.call('POST', '/visits', { token, body: visit }));
    const answers = await Promise.all([
      review([...missed, `expired_card.${visit.public.id}`], `Rang Priya, call ${round}`),
      office('POST', '/admin/visits/erase', { ids: [visit.public.id] }),
      office('PATCH', '/admin/units', { where: { type: 'fridge' }, set: { maxC: 5 + round } }),
    ]);
    assert.deepEqual(answers.map(verdictOf), ['204', '204', '200']);
  }
});
