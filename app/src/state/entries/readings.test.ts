import { addDays } from '@storelog/domain/calendar';
import { slotFiling } from '@storelog/domain/entries/filing';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, offline, startTestTablets, TODAY } from '../testing/testTablets';
import { holdReading, logReading, withdrawReading } from './readings';
import { selectReading, selectUnfinished } from './readingSelectors';

const ACTION = 'Threw the food away';

/** A fridge's 11 °C, saved at 09:30. For a correction, it takes the place of a 4 °C that has been logged. */
async function elevenDegrees(t, kind) {
  const fremantle = await startTestTablets(t, { fridges: 1 });
  const tablet = await fremantle.newTablet();
  const { slot, ...entered } = tablet.reading(0, 11);
  const first = tablet.reading(0, 4);
  if (kind === 'correction') await tablet.dispatch(logReading(first));
  await tablet.run();
  const correct = tablet.read((state) => selectReading(state, slotFiling(slot), first.submissionId));
  const purpose = { reading: { slot }, extra: { unitId: slot.unitId }, correction: { correct } }[kind];
  const read = async (path, params) => (await fremantle.office.get(path, { params })).data;
  return {
    fremantle,
    tablet,
    purpose,
    input: { ...purpose, ...entered },
    arrived: async () =>
      (await read('/entries', { storeId: fremantle.storeId, date: TODAY }))
        .filter(({ submissionId }) => submissionId !== first.submissionId)
        .map((entry) => [entry.kind, entry.noReading ?? entry.valueC, entry.correctiveAction, entry.setAside]),
    counts: async () => (await read('/admin/stores', {}))[0].today,
  };
}

for (const kind of ['reading', 'extra', 'correction']) {
  test(`an unsafe ${kind} outlasts a restart offline, and arrives once with its corrective action`, async (t) => {
    const { fremantle, tablet, purpose, input, arrived } = await elevenDegrees(t, kind);
    tablet.network = offline;
    await tablet.dispatch(holdReading(input));
    await tablet.restart();
    assert.deepEqual(tablet.read(selectUnfinished)[0].purpose, purpose);

    fremantle.clock.now = at('09:59');
    await tablet.dispatch(logReading({ ...input, correctiveAction: ACTION, reason: 'Wrong unit' }));
    fremantle.clock.now = at('10:30');
    await tablet.reconnect();
    assert.deepEqual(await arrived(), [[kind, 11, ACTION, null]]);
  });

  test(`an unsafe ${kind} that is left unfinished arrives, and its late action does not count it twice`, async (t) => {
    const { fremantle, tablet, input, arrived, counts } = await elevenDegrees(t, kind);
    await tablet.dispatch(holdReading(input));
    fremantle.clock.now = at('10:00');
    await assert.rejects(tablet.dispatch(withdrawReading(input)), /Too late/);
    fremantle.clock.now = at('10:05');
    await tablet.app.wake();
    assert.deepEqual(await arrived(), [[kind, 11, null, 'note_required']]);

    fremantle.clock.now = at('10:07');
    const { isLate } = await tablet.dispatch(logReading({ ...input, correctiveAction: ACTION, reason: 'Wrong unit' }));
    await tablet.run();
    assert.equal(isLate, kind === 'reading');
    assert.deepEqual((await arrived()).slice(1), [['correction', 11, ACTION, null]]);
    await fremantle.chain.sweep();
    const { outOfRange, missed } = await counts();
    assert.deepEqual([outOfRange, missed], [1, kind === 'correction' ? 0 : 1]);
  });
}

test('a late action follows its reading, though the tablet slept through the end of the hold', async (t) => {
  const { fremantle, tablet, input, arrived } = await elevenDegrees(t, 'reading');
  await tablet.dispatch(holdReading(input));
  fremantle.clock.now = at('10:07');
  await tablet.dispatch(logReading({ ...input, correctiveAction: ACTION }));
  await tablet.run(6);
  assert.deepEqual(await arrived(), [
    ['reading', 11, null, 'note_required'],
    ['correction', 11, ACTION, null],
  ]);
});

test('Out of order has no value to correct, so its late action arrives as an entry of its own', async (t) => {
  const { fremantle, tablet, input, arrived } = await elevenDegrees(t, 'extra');
  const broken = await tablet.dispatch(holdReading({ ...input, valueC: null, noReading: 'out_of_order' }));
  fremantle.clock.now = at('10:07');
  await tablet.app.wake();
  await tablet.dispatch(logReading({ ...broken, correctiveAction: ACTION }));
  await tablet.run();
  assert.deepEqual((await arrived())[1], ['extra', 'out_of_order', ACTION, null]);
});

test('a correction needs a reason, and is refused after 24 hours', async (t) => {
  const { tablet, input } = await elevenDegrees(t, 'correction');
  await assert.rejects(tablet.dispatch(logReading({ ...input, valueC: 3 })), /Reason is required/);
  const late = { ...input, valueC: 3, reason: 'Typing mistake', loggedAt: at('09:30', addDays(TODAY, 1)) };
  await assert.rejects(tablet.dispatch(logReading(late)), /24 hours/);
});
