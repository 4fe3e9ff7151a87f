import isEmail from 'validator/lib/isEmail';
import { z } from 'zod/v3';
import { isDate } from '../calendar';
import { COLDEST_C, HOTTEST_C } from '../readings';
import { hasLetter, isBlank, readAddress, readLine, readText, UNFINISHED_DATE } from '../typed';
import { countText, withMinusSign } from '../wording';

export const LIMITS = {
  requestBytes: 256 * 1024,
  manyRequestBytes: 1024 * 1024,
  signatureBytes: 32 * 1024,
  staffName: 40,
  name: 60,
  email: 254,
  note: 500,
  method: 4000,
  checkTimes: 48,
  closedDates: 366,
  rangeDays: 366,
  shortestPassword: 8,
  longestPassword: 128,
} as const;

/** A schema that gives `Value` from whatever was sent or typed. */
export type Rule<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** NUL, and halves of a character. No database stores them all. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function asText(label: string): z.ZodString {
  return z.string({ required_error: `${label} is required`, invalid_type_error: `${label} must be text` });
}

/** Text as `read` gives it, which may be empty. Length counts characters, so every script gets the same room. */
export function typedText(label: string, longest: number, read: (text: string) => string): Rule<string> {
  return asText(label)
    .describe(`At most ${longest} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be saved`)
    .transform(read)
    .refine(
      (text) => [...text].length <= longest,
      () => ({ message: `${label} can be at most ${countText(longest)} characters` }),
    );
}

export function requiredText(label: string, longest: number, read: (text: string) => string): Rule<string> {
  return typedText(label, longest, read).refine((text) => text !== '', `${label} is required`);
}

export function paragraph(label: string, longest: number): Rule<string> {
  return requiredText(label, longest, readText);
}

export function line(label: string, longest: number): Rule<string> {
  return requiredText(label, longest, readLine);
}

/** A corrective action or a reason. A full stop, typed to get past the question, explains nothing. */
export function explanation(label: string): Rule<string> {
  return paragraph(label, LIMITS.note).refine(hasLetter, `${label} needs at least one word`);
}

/** Absent, null and blank all mean none. */
export function optional<Value>(rule: Rule<Value>, meansNone = isBlank): Rule<Value | null> {
  return z.preprocess(
    (value) => (typeof value === 'string' && meansNone(value) ? null : (value ?? null)),
    rule.nullable(),
  );
}

/** `isEmail` alone takes a quoted line break, throws on half a character, and knows no letter of four bytes. */
export function isDeliverable(address: string): boolean {
  return !/["\s\p{Cc}\p{Cf}\p{Cs}]/u.test(address) && isEmail(address.replace(/[\u{10000}-\u{10ffff}]/gu, 'éé'));
}

export function emailAddress(label: string, isAddress = isDeliverable): Rule<string> {
  return requiredText(label, LIMITS.email, readAddress).refine(
    isAddress,
    'Enter an email address like name@example.com',
  );
}

export function choice<const Options extends readonly [string, ...string[]]>(
  label: string,
  options: Options,
): Rule<Options[number]> {
  return z.enum<string, Options>(options, {
    errorMap: (_, { data }) => ({
      message: data ? `${label} must be one of ${options.join(', ')}` : `${label} is required`,
    }),
  });
}

export function celsius(label: string): Rule<number> {
  const between = `${label} must be between ${withMinusSign(COLDEST_C)} and ${HOTTEST_C} °C`;
  return z
    .number({ required_error: `${label} is required`, invalid_type_error: `${label} must be a number` })
    .min(COLDEST_C, between)
    .max(HOTTEST_C, between)
    .refine((value) => Number(value.toFixed(1)) === value, `${label} can have at most one decimal place`);
}

export function calendarDate(label: string): Rule<string> {
  const fault = (text: string): string => {
    if (text === '') return 'is required';
    return text === UNFINISHED_DATE ? 'needs a real day, month and year' : 'must be a real date, written as YYYY-MM-DD';
  };
  return asText(label)
    .describe('YYYY-MM-DD')
    .refine(isDate, (text) => ({ message: `${label} ${fault(text)}` }));
}

/** UTC milliseconds, up to the last that a `Date` can hold. */
export const instantRule = z.number().int().min(0).max(8.64e15);

export const idRule = z.string().regex(/^[\w-]{1,100}$/, 'An id is 1 to 100 letters, digits, hyphens or underscores');

export const deviceIdRule = line('deviceId', 100);

/** Never trimmed: a space is a character like any other. */
export const passwordRule = asText('Password')
  .min(LIMITS.shortestPassword, `Password must be at least ${LIMITS.shortestPassword} characters`)
  .max(LIMITS.longestPassword, `Password can be at most ${LIMITS.longestPassword} characters`);
