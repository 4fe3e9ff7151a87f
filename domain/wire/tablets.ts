import { z } from 'zod/v3';
import { flag, instant, text } from './values';

export const tabletSignIn = z.object({
  id: text,
  deviceId: text.nullable().describe('Null if the sign-in gave none, or was made before the server kept it'),
  signedInAt: instant,
  lastSeenAt: instant.nullable().describe('To within 5 minutes. Null if it has not called since an upgrade'),
  inContact: flag.describe('It has called as lately as one that is online would have'),
});
export type TabletSignIn = z.output<typeof tabletSignIn>;
