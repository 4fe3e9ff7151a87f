import type { Rule } from '../fields';

export type Access = 'anyone' | 'signed_in' | 'store' | 'admin';

/** A route has one of `answer`, `file` and `status`. */
export interface RouteDefinition {
  summary: string;
  access: Access;
  params?: Rule<unknown>;
  query?: Rule<unknown>;
  body?: Rule<unknown>;
  /** The largest body, where that is not `LIMITS.requestBytes`. */
  bodyLimit?: number;
  /** The JSON of success. */
  answer?: Rule<unknown>;
  /** The media type of success, where it is a file. */
  file?: string;
  /** The status of success, where it has no body. */
  status?: 202 | 204;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteDefinition>;
