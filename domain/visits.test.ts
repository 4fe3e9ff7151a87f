import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOT_ARRIVED } from './records';
import { perth, sampleStore } from './testing/samples';
import { checkedOut, newVisit } from './visits';
import { visitorForm } from './wire/visits';

const visitor = { id: 'visit', name: 'Ana', company: 'Coldline', visitorType: 'supplier' };
const visitAt = (time, cardExpiry = null) =>
  newVisit(sampleStore(), { ...visitor, inAt: perth(time) }, cardExpiry, NOT_ARRIVED);

function faultyFields(change) {
  const { error } = visitorForm.safeParse({ ...visitor, phone: '0412345678', email: 'ana@example.com', ...change });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('a phone number is any spelling with 6 to 20 digits', () => {
  for (const phone of ['+61 (0)8 9123-4567', '13 11 66', '０４１２３４５６７８', '٠٤١٢٣٤٥٦٧٨', '1'.repeat(20)]) {
    assert.deepEqual(faultyFields({ phone }), [], phone);
  }
  for (const phone of ['12 345', 'call me', '1'.repeat(21)])
    assert.deepEqual(faultyFields({ phone }), ['phone'], phone);
});

test('a name has 1 to 60 characters in any script', () => {
  assert.deepEqual(faultyFields({ name: '𠮷'.repeat(60) }), []);
  for (const name of ['  ', 'a'.repeat(61), 'a\u0000']) assert.deepEqual(faultyFields({ name }), ['name']);
});

test('only a contractor must give card details', () => {
  const blank = { cardNumber: ' ', cardExpiry: '' };
  assert.deepEqual(faultyFields(blank), []);
  assert.deepEqual(faultyFields({ ...blank, visitorType: 'contractor' }), ['cardNumber', 'cardExpiry']);
});

test("a card is good until the end of its last day in the store's zone", () => {
  assert.equal(visitAt('2027-01-15 23:59', '2027-01-15').cardExpired, false);
  assert.equal(visitAt('2027-01-16 00:00', '2027-01-15').cardExpired, true);
});

test('the first check-out wins, and is never before the arrival', () => {
  const visit = visitAt('2027-01-15 09:00');
  assert.equal(checkedOut(checkedOut(visit, visit.inAt + 1), visit.inAt + 2).outAt, visit.inAt + 1);
  assert.equal(checkedOut(visit, visit.inAt - 1).outAt, visit.inAt);
});
