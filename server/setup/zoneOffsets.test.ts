import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@storelog/domain/time';
import { startTestStore } from '../testing/testStore';

test("tablets and head office get the server's offsets for the weeks around today, moving on once a week", async (t) => {
  const { tablet, office, clock } = await startTestStore(t);
  const [listed] = (await office('GET', '/admin/stores')).body;
  assert.deepEqual(listed.zoneOffsets, (await tablet('GET', '/store')).body.zoneOffsets);

  const answers = new Set();
  for (const end = clock.now + 7 * DAY; clock.now <= end; clock.now += 12 * HOUR) {
    const { body } = await tablet('GET', '/store');
    const [{ timeZone, spans }] = body.zoneOffsets;
    assert.deepEqual([timeZone, spans.length, spans[0].offsetMs], ['Australia/Perth', 1, 8 * HOUR]);
    assert.ok(spans[0].from <= clock.now - 35 * DAY && spans[0].until >= clock.now + 91 * DAY);
    answers.add(JSON.stringify(body));
  }
  assert.equal(answers.size, 2);
});
