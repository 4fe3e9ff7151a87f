import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pastedText } from './testing/pastedText';
import { SEEDED } from './testing/samples';
import { amOrPm, readAddress, readCheckTime, readDate, readLine, readNumber, readText, splitCheckTimes } from './typed';
import { credentials } from './wire/auth';
import { emailAddress } from './wire/fields';
import { noteRule, staffNameRule } from './wire/entries';
import { checkTimesRule, storeIdRule, taskFields } from './wire/setup';

const faultOf = (rule, text) => rule.safeParse(text).error?.issues[0].message;

test('text with nothing visible in it is blank', () => {
  for (const text of [
    '\u200b',
    '\u200d \u200c',
    '\u3164',
    '\u2800',
    '\ufe0f',
    '\u00ad\u2060',
    '\u202e',
    '\u0007',
    '\ufffc',
  ]) {
    assert.equal(faultOf(staffNameRule, text), 'Staff name is required', escape(text));
    assert.equal(faultOf(noteRule, text), 'Corrective action is required', escape(text));
  }
});

test('pasted control characters become line breaks or spaces', () => {
  const pasted = 'Unplug.\vWash.\r\n\r\n•\tRinse.\u2028Dry\u001fwell.\f';
  assert.equal(taskFields.shape.method.parse(pasted), 'Unplug.\nWash.\n\n• Rinse.\nDry well.');
  assert.equal(staffNameRule.parse('Priya\v\vNair\u0085'), 'Priya Nair');
});

test('direction overrides are dropped, and the joiners that scripts and emoji need are kept', () => {
  assert.equal(staffNameRule.parse('\u202eAna\u202c \u2067Lee\u2069\u200b'), 'Ana Lee');
  for (const name of ['علی\u200cرضا', 'ශ්\u200dරී', 'മോഹന്\u200d', '👩\u200d🍳 ❤\ufe0f', '葛\u{e0100}城\u3000一']) {
    assert.equal(staffNameRule.parse(name), name);
  }
});

test('NUL and half a character are refused by name', () => {
  for (const text of ['a\0', '\0', 'a\ud800', '\ud83d\u200b\ude00']) {
    assert.equal(faultOf(staffNameRule, text), 'Staff name contains a character that cannot be saved');
  }
});

test('reading text twice is the same as reading it once', () => {
  for (const read of [readText, readLine, readAddress]) {
    fc.assert(
      fc.property(pastedText, (text) => assert.equal(read(read(text)), read(text))),
      { ...SEEDED, numRuns: 3000 },
    );
  }
});

test('reading text keeps every letter and digit that can be seen, and never lengthens it', () => {
  const seen = (text) => text.match(/(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}\p{P}]/gu);
  fc.assert(
    fc.property(pastedText, (text) => {
      assert.deepEqual(seen(readText(text)), seen(text));
      assert.ok(readText(text).length <= text.length);
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('a corrective action has at least one letter, in any script', () => {
  for (const note of ['.', '...', '- 5', '👍', '.\u1160']) {
    assert.equal(faultOf(noteRule, note), 'Corrective action needs at least one word', note);
  }
  for (const note of ['Moved stock.', '廃棄', 'हटाया']) assert.equal(noteRule.parse(note), note);
});

test('an email address is any that a mail server could deliver', () => {
  const rule = emailAddress('Email');
  const good = ['h&s@example.com', 'zoë@example.com', "o'neil+x=1@example.com", '𠮷田@例え.jp', 'a@example.xn--p1ai'];
  for (const address of good) assert.equal(rule.parse(address), address);
  assert.equal(rule.parse(' \u202azoe\u0308＠example.com\u200b\n'), 'zoë@example.com');
  const bad = [
    'ana',
    'ana@example',
    'a b@example.com',
    'a\u3000b@example.com',
    '"a\nb"@example.com',
    'a@example.com,b@example.com',
  ];
  for (const address of bad) assert.equal(faultOf(rule, address), 'Enter an email address like name@example.com');
  assert.equal(faultOf(rule, 'a\ud800@example.com'), 'Email contains a character that cannot be saved');
});

test('a login is the same however it was typed or pasted', () => {
  for (const login of [' Perth-1\u200b', '\ufeffPERTH-1\r\n', 'ｐｅｒｔｈ－１']) {
    assert.equal(credentials.parse({ login, password: 'x' }).login, 'perth-1');
    assert.equal(storeIdRule.parse(login), 'perth-1');
  }
});

test('a year of two digits is in this century, and one of three is no year', () => {
  assert.deepEqual(['0025-06-30', '2025-06-30', '0202-06-30', '0025-02-29', ''].map(readDate), [
    '2025-06-30',
    '2025-06-30',
    null,
    null,
    null,
  ]);
});

test('only a bare hour from 1 to 6 needs "am or pm?", and the API still reads it as the morning', () => {
  assert.deepEqual(amOrPm('1'), { am: '01:00', pm: '13:00' });
  for (const text of ['6:30', '6.30', '630', '６:３０']) assert.deepEqual(amOrPm(text), { am: '06:30', pm: '18:30' });
  for (const text of ['0', '7', '12', '12:30', '13', '05', '05:00', '0500', '5am', '5 PM', 'soon', '']) {
    assert.equal(amOrPm(text), null, text);
  }
  assert.deepEqual(checkTimesRule.parse(['9', '1', '5']), ['01:00', '05:00', '09:00']);
});

test('numbers are read as people type them', () => {
  for (const text of ['-18', '−18', '– 18', ' -18.0 °C ', '－１８', '\u200e-18\u200b'])
    assert.equal(readNumber(text), -18, text);
  assert.deepEqual(['4,5', '.5', '4.', '-0'].map(readNumber), [4.5, 0.5, 4, 0]);
});

test('text that is not clearly one number is refused', () => {
  for (const text of ['', '-', '.', '1,000', '1e3', '0x10', '4 5', '40F']) assert.equal(readNumber(text), null, text);
});

test('every usual spelling of a check time gives the same time', () => {
  for (const text of ['9:00', '09:00', '0900', '900', '9.00', '9am', '9 A.M.'])
    assert.equal(readCheckTime(text), '09:00', text);
  assert.deepEqual(['12am', '12pm', '2:30pm'].map(readCheckTime), ['00:00', '12:00', '14:30']);
});

test('an impossible or unclear time is refused', () => {
  for (const text of ['24:00', '9:60', '13pm', '0am', '9:5', '']) assert.equal(readCheckTime(text), null, text);
});

test('a typed list of times comes back sorted', () => {
  assert.deepEqual(checkTimesRule.parse(splitCheckTimes('5 pm, 9:00;1200')), ['09:00', '12:00', '17:00']);
});

test('a check time given twice is refused by name', () => {
  assert.equal(checkTimesRule.safeParse(['9am', '0900']).error.issues[0].message, '09:00 is given twice');
});
