import { z } from 'zod/v3';
import type { Failure, FailureCode } from '@storelog/domain/wire/answers';
import type { Rule } from '@storelog/domain/wire/fields';

export const STATUS_OF: Record<FailureCode, number> = {
  invalid: 400,
  signed_out: 401,
  locked: 401,
  wrong_password: 401,
  forbidden: 403,
  not_found: 404,
  already_logged: 409,
  id_taken: 409,
  name_taken: 409,
  last_admin: 409,
  too_large: 413,
  outside_window: 422,
  not_scheduled: 422,
  note_required: 422,
  wrong_clock: 422,
  too_early: 422,
  too_many_attempts: 429,
  unavailable: 503,
};

interface Extras extends Omit<Failure, 'error'> {
  field?: string;
  headers?: Record<string, number>;
}

/** Thrown to answer a request with a failure. */
export class Refusal extends Error {
  readonly failure: Failure;
  readonly headers: Record<string, number>;

  constructor(code: FailureCode, message: string, { field, headers = {}, ...beside }: Extras = {}) {
    super(message);
    this.headers = headers;
    this.failure = { error: { code, message, field }, ...beside };
  }

  static signedOut(): Refusal {
    return new Refusal('signed_out', 'Sign in again.');
  }
}

/** The same answer whether the thing does not exist or belongs to another store. */
export function found<Thing>(thing: Thing | undefined, name: string, field?: string): Thing {
  if (thing === undefined) throw new Refusal('not_found', `There is no such ${name}.`, { field });
  return thing;
}

/** The input as the rule reads it, or a refusal that names the first fault. */
export function parsed<Value>(rule: Rule<Value>, input: unknown): Value {
  const result = rule.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue.path.join('.') || undefined;
  // Zod's own messages, such as "Required", do not say what they are about.
  const isStock = issue.message === z.defaultErrorMap(issue, { data: undefined, defaultError: '' }).message;
  throw new Refusal('invalid', isStock ? `${field ?? 'Body'}: ${issue.message}` : issue.message, { field });
}
