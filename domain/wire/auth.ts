import { z } from 'zod/v3';
import { readAddress } from '../typed';
import { asText, deviceIdRule, LIMITS, line } from './fields';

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

export interface Grant {
  token: string;
  role: 'store' | 'admin';
  storeId: string | null;
  timeZone: string | null;
}
