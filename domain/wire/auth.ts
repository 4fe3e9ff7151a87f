import { z } from 'zod/v3';
import { readAddress } from '../typed';
import { MINUTE } from '../time';
import { asText, deviceIdRule, LIMITS, line } from './fields';
import { text } from './values';

/** How long an admin's sign-in may lie unused before it asks for the password again. */
export const ADMIN_LOCK_AFTER = 15 * MINUTE;

/** Store IDs and admin emails ignore case and outer spaces. */
export function loginKey(login: string): string {
  return readAddress(login).toLowerCase();
}

export const verifyBody = z.object({
  password: asText('Password')
    .min(1, 'Password is required')
    .max(LIMITS.longestPassword, `Password can be at most ${LIMITS.longestPassword} characters`),
});

export const credentials = verifyBody.extend({ login: line('Store ID or email', LIMITS.email).transform(loginKey) });
export type Credentials = z.output<typeof credentials>;

export const loginBody = credentials.extend({ deviceId: deviceIdRule.optional() });

export const grant = z.object({
  token: text,
  role: z.enum(['store', 'admin']),
  storeId: text.nullable(),
  timeZone: text.nullable(),
});
export type Grant = z.output<typeof grant>;
