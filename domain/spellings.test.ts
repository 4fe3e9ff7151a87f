import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameKey, searchFor } from './spellings';

test('case, spacing and invisible characters do not make another name, but an accent does', () => {
  assert.equal(nameKey(' CAFE\u0301\u200d \u00a0１'), nameKey('Café 1'));
  assert.notEqual(nameKey('Cafe 1'), nameKey('Café 1'));
});

test('a search ignores case, accents, punctuation and the order of words', () => {
  const names = ['Café Nord', 'America/New York', 'St John’s', 'Newtown'];
  const found = (typed) => names.filter(searchFor(typed));
  assert.deepEqual(found(' nord CAFE '), ['Café Nord']);
  assert.deepEqual(found('america/new_york'), ['America/New York']);
  assert.deepEqual(found("st. john's"), ['St John’s']);
  assert.deepEqual(found(''), names);
});

test('a search in plain letters finds a name with letters of its own, and the reverse', () => {
  const spellings = {
    bodo: 'Bodø',
    giessen: 'Gießen',
    naestved: 'Næstved',
    lodz: 'Łódź',
    'da nang': 'Đà Nẵng',
    thorshofn: 'Þórshöfn',
    kadikoy: 'Kadıköy',
    izmir: 'İzmir',
    hawaii: 'Hawaiʻi',
    'perth\u200b': 'Perth',
  };
  for (const [plain, name] of Object.entries(spellings)) {
    assert.deepEqual(Object.values(spellings).filter(searchFor(plain)), [name]);
    assert.ok(searchFor(name)(plain), name);
  }
});
