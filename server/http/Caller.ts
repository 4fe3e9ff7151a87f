import type { Grant } from '@storelog/domain/wire/auth';
import type { StampedStore } from '../database/SetupCache';

/** Whoever a request's token belongs to. */
export interface Caller {
  tokenHash: string;
  login: string;
  role: Grant['role'];
  /** Null for an admin. */
  store: StampedStore | null;
  /** When an admin last called. Null if the sign-in is locked. */
  lastCallAt: number | null;
}
