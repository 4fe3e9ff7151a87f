import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { timeOrderedId } from '../ids';
import { importBody, type KnownStore } from '../wire/imports';
import { passwordFile, passwordFileName } from './passwordFile';
import { passwordFrom } from './passwords';
import { planImport } from './plan';
import { resultsOf, startRun } from './run';

const DEFAULTS = { timeZone: 'Australia/Perth', notifyEmail: 'office@example.com' };

function planOf(rows: object[], known: KnownStore[], choices = {}) {
  const stores = rows.map((row, index) => ({ number: index + 1, name: 'Albany', ...row }));
  return planImport({ stores, leftOut: [] }, known, {
    evenHandedOver: false,
    withoutNamesakes: false,
    asOtherStores: false,
    ...choices,
  });
}

function runOf(rows: object[], known: KnownStore[], runId = 'one') {
  return startRun(planOf(rows, known), { ...DEFAULTS, runId, evenHandedOver: false }, () => `password ${runId}`);
}

function storeOf(id: string, fields = {}, imported?: object): KnownStore {
  const store = { id, name: 'Albany', ...DEFAULTS, active: false, ...fields };
  const made = { key: `1:${id}`, name: store.name, runId: 'one', password: 'not_handed_over' as const, ...imported };
  return { ...store, imported: imported ? made : null };
}

test('a list that is run again after any breaks, in any order, ends with one store for each row', () => {
  const row = fc.record({
    name: fc.constantFrom('Albany', 'ALBANY', 'Broome'),
    notifyEmail: fc.constantFrom(undefined, 'a@example.com', 'b@example.com'),
    hasId: fc.boolean(),
  });
  const runs = fc.array(row, { minLength: 1, maxLength: 8 }).chain((listed) => {
    const rows = listed.map(({ hasId, ...fields }, index) => ({ ...fields, id: hasId ? `0${index}` : undefined }));
    const order = fc.shuffledSubarray(rows, { minLength: rows.length });
    return fc.tuple(fc.array(fc.tuple(order, fc.nat(rows.length)), { maxLength: 3 }), order);
  });
  fc.assert(
    fc.property(runs, ([broken, last]) => {
      const known: KnownStore[] = [];
      for (const [rows, sent] of [...broken, [last, Infinity] as const]) {
        for (const { key, id, replaces, password, ...fields } of runOf(rows, known).rows.slice(0, sent)) {
          assert.equal(
            Boolean(replaces),
            known.some(({ imported }) => imported!.key === key),
          );
          if (!replaces) known.push(storeOf(id ?? `made${known.length}`, fields, { key }));
        }
      }
      const facts = ({ id, name, notifyEmail = DEFAULTS.notifyEmail }) =>
        `${id?.startsWith('0') ? id : ''} ${name.toLowerCase()} ${notifyEmail}`;
      assert.deepEqual(known.map(facts).sort(), last.map(facts).sort());
    }),
    { seed: 20261028, numRuns: 1000 },
  );
});

test('only a password that nobody has, or on request an unused one, is planned to change', () => {
  const states = ['not_handed_over', 'handed_over', 'in_use', 'changed'];
  const known = [...states.map((password) => storeOf(password, {}, { password })), storeOf('by-hand')];
  const rows = known.map(({ id }) => ({ id }));
  const steps = (evenHandedOver: boolean) => planOf(rows, known, { evenHandedOver }).stores.map(({ step }) => step);
  assert.deepEqual(steps(false), ['finish', 'leave', 'leave', 'leave', 'leave']);
  assert.deepEqual(steps(true), ['finish', 'finish', 'leave', 'leave', 'leave']);
});

test('a store is found again after it is renamed, or when one run reads the IDs and the other does not', () => {
  const renamed = storeOf('k1', { name: 'Albany Plaza' }, { name: 'Albany' });
  const numbered = storeOf('42', {}, { key: 'id:42' });
  assert.equal(planOf([{ id: '42' }], [renamed]).stores[0].store, renamed);
  assert.equal(planOf([{}], [numbered]).stores[0].store, numbered);
  assert.equal(planOf([{ id: '43' }], [numbered]).stores[0].step, 'make');
});

test('a store of a finished import is not that of a namesake in another zone, or one said to be another store', () => {
  const finished = storeOf('k1', {}, { key: '1:albany', password: 'handed_over' });
  const broken = storeOf('k2', {}, { key: '2:albany' });
  const outcome = (row, known, choices = {}) => {
    const [{ step, key }] = planOf([row], known, choices).stores;
    return `${step} ${key}`;
  };
  assert.equal(outcome({}, [finished]), 'leave 1:albany');
  assert.equal(outcome({ timeZone: 'America/New_York' }, [finished]), 'make 2:albany');
  assert.equal(outcome({}, [finished], { asOtherStores: true }), 'make 2:albany');
  for (const asOtherStores of [true, false])
    assert.equal(outcome({}, [finished, broken], { asOtherStores }), 'finish 2:albany');
});

test('rows of one name keep their stores from run to run, whatever IDs those were given', () => {
  const known = [
    storeOf('ka', {}, { key: '10:albany' }),
    storeOf('kb', {}, { key: '2:albany' }),
    storeOf('kc', {}, { key: '1:albany', password: 'in_use' }),
  ];
  assert.deepEqual(
    planOf([{}, {}, {}], known).stores.map(({ store }) => store?.id),
    ['kc', 'kb', 'ka'],
  );
});

test('a taken ID is left out, and a name in common is pointed out', () => {
  const rows = [{ id: '42', name: 'Broome' }, {}, {}];
  const { stores, leftOut } = planOf(rows, [storeOf('42')]);
  assert.deepEqual(leftOut, [{ number: 1, name: 'Broome', why: 'The ID 42 is taken by Albany.' }]);
  assert.deepEqual([stores[0].step, stores[0].namesake?.id, stores[0].sameNameRows], ['make', '42', [3]]);
  assert.deepEqual(planOf(rows, [storeOf('42')], { withoutNamesakes: true }).stores, []);
});

test('the longest name in any script gives a key that the server takes as it is', () => {
  const { rows, runId } = runOf([{ name: 'ﷺ'.repeat(60) }], []);
  assert.equal(importBody.parse({ runId, stores: rows }).stores[0].key, rows[0].key);
});

test('the file has a password only where it is the store’s now, and nothing that a spreadsheet would run or change', () => {
  const run = runOf([{ id: '0042', name: '=1+1' }, { id: 'b' }, { id: 'c' }, { id: 'd' }], []);
  const known = [
    storeOf('0042', {}, { key: 'id:0042' }),
    storeOf('b', {}, { key: 'id:b', runId: 'two' }),
    storeOf('c', {}, { key: 'id:c', password: 'changed' }),
  ];
  const results = resultsOf(run, known);
  assert.deepEqual(
    results.map(({ isUnfinished }) => isUnfinished),
    [false, true, false, true],
  );
  assert.deepEqual(Papa.parse(passwordFile(results).trimEnd()).data.slice(1), [
    ['1', "'=1+1", '0042\t', 'password one', 'office@example.com', 'Sign in as 0042.'],
    ['2', 'Albany', 'b', '', 'office@example.com', 'Another import has given it a password.'],
    ['3', 'Albany', 'c', '', 'office@example.com', 'It keeps the password that it had.'],
    ['4', 'Albany', '', '', '', 'Not imported.'],
  ]);
});

test('two runs on one day save their passwords under different names', () => {
  const [first, second] = [1, 2].map((n) => timeOrderedId(Date.UTC(2026, 9, 26, n), new Uint8Array(10).fill(n)));
  assert.notEqual(passwordFileName(first), passwordFileName(second));
});

test('each byte of chance picks one of 64 syllables of small letters, all equally often', () => {
  const syllables = passwordFrom(Uint8Array.from({ length: 256 }, (_, byte) => byte)).match(/[a-z]{2}/g)!;
  assert.equal(new Set(syllables).size, 64);
  assert.deepEqual(syllables, Array(4).fill(syllables.slice(0, 64)).flat());
});
