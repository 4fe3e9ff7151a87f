import { z } from 'zod/v3';
import { loginKey } from './auth';
import { emailAddress, LIMITS, line, passwordRule } from './fields';
import { timeZoneRule } from './setup';
import { flag, text } from './values';

export const admin = z.object({
  email: text,
  alerts: flag.describe('Whether they are emailed when a unit turns urgent'),
  digest: flag.describe('Whether they get the morning digest'),
  timeZone: text.describe("Of the digest's morning. Until it is set, the zone of most stores"),
});
export type Admin = z.output<typeof admin>;

export const adminParams = z.object({ email: line('Email', LIMITS.email).transform(loginKey) });

export const adminCreateBody = z.object({ email: emailAddress('Email'), password: passwordRule });
export type AdminCreateBody = z.output<typeof adminCreateBody>;

export const adminEditBody = z
  .object({ password: passwordRule, alerts: z.boolean(), digest: z.boolean(), timeZone: timeZoneRule })
  .partial();
export type AdminEditBody = z.output<typeof adminEditBody>;
