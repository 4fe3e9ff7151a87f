import fc from 'fast-check';

const AWKWARD = [
  ...' \t\r\n\v\f\u001f\u007f\u0085\u00a0\u2028\u3000',
  ...'\u00ad\u200b\u200c\u200d\u200e\u202e\u2066\u2060\u2800\u3164\ufe0f\ufeff\u{e0067}',
  ...'a.1é\u0301＠०',
];

/** Text in any script, thick with the characters that come along with a paste. */
export const pastedText: fc.Arbitrary<string> = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...AWKWARD), weight: 4 },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});
