import { z } from 'zod/v3';
import { isDate } from '../calendar';
import { COLDEST_C, HOTTEST_C } from '../readings';
import { withMinusSign } from '../wording';

export const LIMITS = {
  requestBytes: 256 * 1024,
  signatureBytes: 32 * 1024,
  staffName: 40,
  name: 60,
  email: 254,
  note: 500,
  method: 4000,
  checkTimes: 48,
  exportDays: 366,
  shortestPassword: 8,
  longestPassword: 128,
} as const;

/** A schema that gives `Value` from whatever was sent or typed. */
export type Rule<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Control characters other than tabs and line breaks, and halves of a character. No database stores them all. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

export function asText(label: string): z.ZodString {
  return z.string({ required_error: `${label} is required`, invalid_type_error: `${label} must be text` });
}

/** Text that may be empty or hold line breaks. Length counts characters, so every script gets the same room. */
function freeText(label: string, longest: number): z.ZodEffects<z.ZodEffects<z.ZodString>> {
  return asText(label)
    .trim()
    .describe(`At most ${longest} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be saved`)
    .refine(
      (text) => [...text].length <= longest,
      `${label} can be at most ${longest.toLocaleString('en')} characters`,
    );
}

export function paragraph(label: string, longest: number): Rule<string> {
  return freeText(label, longest).refine((text) => text !== '', `${label} is required`);
}

/** One line. A line break or tab that came with pasted text becomes a space. */
export function line(label: string, longest: number): Rule<string> {
  return paragraph(label, longest).transform((text) => text.replace(/[\t\r\n]+/g, ' '));
}

/** Absent, null and blank all mean none. */
export function optional<Value>(rule: Rule<Value>): Rule<Value | null> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() === '' ? null : (value ?? null)),
    rule.nullable(),
  );
}

export function emailAddress(label: string): Rule<string> {
  return asText(label)
    .trim()
    .min(1, `${label} is required`)
    .max(LIMITS.email, `${label} can be at most ${LIMITS.email} characters`)
    .pipe(z.string().email('Enter an email address like name@example.com'));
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
  return asText(label).describe('YYYY-MM-DD').refine(isDate, `${label} must be a real date, written as YYYY-MM-DD`);
}

/** UTC milliseconds, up to the last that a `Date` can hold. */
export const instantRule = z.number().int().min(0).max(8.64e15);

export const idRule = z.string().regex(/^[\w-]{1,100}$/, 'An id is 1 to 100 letters, digits, hyphens or underscores');

export const deviceIdRule = line('deviceId', 100);

/** Never trimmed: a space is a character like any other. */
export const passwordRule = asText('Password')
  .min(LIMITS.shortestPassword, `Password must be at least ${LIMITS.shortestPassword} characters`)
  .max(LIMITS.longestPassword, `Password can be at most ${LIMITS.longestPassword} characters`);
