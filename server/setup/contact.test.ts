import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@storelog/domain/time';
import { startTestStore } from '../testing/testStore';

test("the chain's stamp stands while a tablet keeps calling, and shows even the shortest loss of contact", async (t) => {
  const { chain, tablet, clock } = await startTestStore(t);
  const stamp = async () => (await chain.call('GET', '/admin/stamp', chain.admin)).body.stamp;
  const inContact = async () => (await chain.call('GET', '/admin/stores', chain.admin)).body[0].inContact;
  await tablet('GET', '/stamps');
  const online = await stamp();
  for (let call = 0; call < 10; call++) {
    clock.now += 30 * SECOND;
    assert.deepEqual([await stamp(), await inContact()], [online, true]);
    await tablet('GET', '/stamps');
  }

  clock.now += 170 * SECOND;
  const beforeTheLoss = await stamp();
  clock.now += 10 * SECOND;
  assert.equal(await inContact(), false);
  assert.notEqual(await stamp(), beforeTheLoss);
  await tablet('GET', '/stamps');
  assert.equal(await inContact(), true);
  assert.notEqual(await stamp(), beforeTheLoss);
});
