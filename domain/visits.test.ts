import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOT_ARRIVED } from './records';
import { perth, sampleStore } from './testing/samples';
import { UNFINISHED_DATE } from './typed';
import { cardStatus, checkedOut, newVisit, openVisitOf, wasOnSiteOn } from './visits';
import { visitorForm } from './wire/visitorForm';

const visitor = { id: 'visit', name: 'Ana', company: 'Coldline', visitorType: 'supplier' };
const visitAt = (time, cardExpiry = null) =>
  newVisit(sampleStore(), { ...visitor, inAt: perth(time) }, cardExpiry, NOT_ARRIVED);

function faultyFields(change) {
  const { error } = visitorForm.safeParse({ ...visitor, phone: '0412345678', email: 'ana@example.com', ...change });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('a phone number is any spelling with 6 to 20 digits', () => {
  for (const phone of [
    '+61 (0)8 9123-4567',
    '13 11 66',
    '０４１２３４５６７８',
    '٠٤١٢٣٤٥٦٧٨',
    '०४९१५७०१५६',
    '๐๔๙๑๕๗๐๑๕๖',
    '1'.repeat(20),
  ]) {
    assert.deepEqual(faultyFields({ phone }), [], phone);
  }
  for (const phone of ['12 345', 'call me', '1'.repeat(21), '१'.repeat(21)])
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

test('a card is valid only with a number and an expiry that has not passed', () => {
  const statusOf = (cardNumber, cardExpiry) =>
    cardStatus({ cardNumber, cardExpiry }, visitAt('2027-01-15 09:00', cardExpiry).cardExpired);
  assert.equal(statusOf('WC-1', '2027-06-30'), 'Valid');
  assert.deepEqual([statusOf('WC-1', null), statusOf(null, '2027-06-30')], ['Incomplete', 'Incomplete']);
  assert.deepEqual([statusOf('WC-1', '2025-06-30'), statusOf(null, '2025-06-30')], ['Expired', 'Expired']);
  assert.equal(statusOf(null, null), 'None');
});

test('a half-typed expiry is refused, even where a card is optional', () => {
  assert.deepEqual(faultyFields({ cardExpiry: UNFINISHED_DATE }), ['cardExpiry']);
});

test('someone on site is known by name and company, however they type them, until they check out', () => {
  const visit = { ...visitAt('2027-01-15 09:12'), name: 'Zoë O’Neil', company: 'Coldline Pty. Ltd.' };
  const again = { name: 'zoe  oneil', company: 'Cold Line pty ltd' };
  assert.equal(openVisitOf(again, [visit]), visit);
  assert.equal(openVisitOf({ ...again, company: 'Warmline' }, [visit]), undefined);
  assert.equal(openVisitOf({ ...again, name: 'Zoe' }, [visit]), undefined);
  assert.equal(openVisitOf(again, [checkedOut(visit, visit.inAt)]), undefined);
});

test('a visit belongs to every day from its arrival to its check-out', () => {
  const visit = visitAt('2027-01-15 23:00');
  const daysOf = (stay) => [14, 15, 16, 17, 18].filter((day) => wasOnSiteOn(sampleStore(), stay, `2027-01-${day}`));
  assert.deepEqual(daysOf(checkedOut(visit, perth('2027-01-15 23:59'))), [15]);
  assert.deepEqual(daysOf(checkedOut(visit, perth('2027-01-17 00:00'))), [15, 16, 17]);
  assert.deepEqual(daysOf(visit), [15, 16, 17, 18]);
});
