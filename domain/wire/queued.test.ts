import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDigits } from 'libphonenumber-js/core';
import { z } from 'zod/v3';
import { pastedText } from '../testing/pastedText';
import { SEEDED } from '../testing/samples';
import { isBlank } from '../typed';
import { checkBody, cleaningBody, noteRule, staffNameRule } from './entries';
import { visitorForm } from './visitorForm';
import { visitBody } from './visits';

const RUNS = { ...SEEDED, numRuns: 1000 };

// What the forms of 0.1.0 let through.
const releasedText = pastedText
  .map((text) => text.trim())
  // eslint-disable-next-line no-control-regex
  .filter((text) => text !== '' && !/[\u0000-\u0008\u000b\u000c\u000e-\u001f]/.test(text));
const releasedPhone = fc
  .tuple(fc.stringMatching(/^[0-9٠-٩]{6,20}$/), releasedText)
  .map((parts) => parts.join(''))
  .filter((phone) => parseDigits(phone).length <= 20);
const releasedEmail = fc
  .stringMatching(/^[aZ0_'+.-]{1,6}(a{70})?@([a0][a0-]{0,3}(a{70})?\.){1,2}[a-z]{2,3}$/, { size: 'max' })
  .filter((email) => z.string().email().safeParse(email).success);

const done = { status: 'done', submissionId: 'entry', deviceId: 'tablet' };
const checkOf = (staffName, correctiveAction) =>
  checkBody.parse({ ...done, valueC: 9, loggedAt: 0, staffName, correctiveAction }) as Record<string, unknown>;

function visitOf(form) {
  const body = visitBody.parse({
    public: { ...form, id: 'visit', inAt: 0 },
    private: { ...form, signatureSvg: 'M1 1M2 2' },
  });
  const { id, inAt, signatureSvg, ...stored } = { ...body.public, ...body.private };
  return stored;
}

test('the server takes every name and note that a 0.1.0 tablet could have queued, and none is stored blank', () => {
  fc.assert(
    fc.property(releasedText, releasedText, (name, note) => {
      const { staffName, correctiveAction } = checkOf(name, note);
      assert.ok([staffName, correctiveAction].every((text) => typeof text === 'string' && !isBlank(text)));
      assert.deepEqual(cleaningBody.parse({ ...done, doneBy: name, doneAt: 0 }), {
        ...done,
        doneBy: staffName,
        doneAt: 0,
      });
    }),
    RUNS,
  );
});

const contractor = fc.record({
  name: releasedText,
  company: releasedText,
  visitorType: fc.constant('contractor'),
  phone: releasedPhone,
  email: releasedEmail,
  cardNumber: releasedText,
  cardExpiry: fc.constant('2027-06-30'),
});

test('the server takes every visit that a 0.1.0 tablet could have queued', () => {
  fc.assert(
    fc.property(contractor, (form) => {
      const { name, company, email, cardNumber } = visitOf(form);
      assert.ok(!isBlank(name) && !isBlank(company));
      assert.equal(email, form.email);
      assert.equal(cardNumber === null, isBlank(form.cardNumber));
    }),
    RUNS,
  );
});

test('what a form accepts, the server stores unchanged', () => {
  fc.assert(
    fc.property(contractor, pastedText, (typed, text) => {
      const form = visitorForm.safeParse({ ...typed, email: `zoë${text}@example.com` });
      if (form.success) assert.deepEqual(visitOf(form.data), form.data);
      const [name, note] = [staffNameRule.safeParse(text), noteRule.safeParse(text)];
      if (!name.success || !note.success) return;
      const { staffName, correctiveAction } = checkOf(name.data, note.data);
      assert.deepEqual([staffName, correctiveAction], [name.data, note.data]);
    }),
    RUNS,
  );
});
