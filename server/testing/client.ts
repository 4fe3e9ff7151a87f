import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';

interface CallOptions {
  token?: string;
  /** Sent as JSON. A string or a Buffer is sent as it is. */
  body?: unknown;
  headers?: Record<string, string | number>;
}

export interface Answer {
  status: number;
  /** Parsed if it is JSON, undefined if there is none, and otherwise text. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  /** By lower-case name. */
  headers: Record<string, string>;
}

export type Caller = (method: string, path: string, options?: CallOptions) => Promise<Answer>;

export function wireRequest({ token, body, headers = {} }: CallOptions) {
  return {
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)])),
    },
    body:
      typeof body === 'string' || Buffer.isBuffer(body) ? (body as string | Buffer<ArrayBuffer>) : JSON.stringify(body),
  };
}

export function wireAnswer(status: number, headers: Record<string, string>, text: string): Answer {
  if (text === '') return { status, headers, body: undefined };
  return { status, headers, body: headers['content-type']?.includes('json') ? JSON.parse(text) : text };
}

/** Calls the server at this address over a real socket. */
export function callerAt(url: string): Caller {
  return async (method, path, options = {}) => {
    const response = await fetch(url + path, { method, ...wireRequest(options) });
    // Not `response.text()`, which drops a byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    return wireAnswer(response.status, Object.fromEntries(response.headers), text);
  };
}

export async function succeeded(pending: Promise<Answer>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function tokenFor(call: Caller, login: string, password: string): Promise<string> {
  return (await succeeded(call('POST', '/auth/login', { body: { login, password } }))).token;
}

/** Calls as a script of head office's would: when its token has locked, it gives the password and asks again. */
export function unlocking(call: Caller, { token, password }: { token: string; password: string }): Caller {
  return async (method, path, options) => {
    const answer = await call(method, path, options);
    if (options?.token !== token || answer.body?.error?.code !== 'locked') return answer;
    await succeeded(call('POST', '/auth/verify', { token, body: { password } }));
    return call(method, path, options);
  };
}

/** Head office's set-up calls, with defaults that `overrides` replaces field by field. */
export function headOffice(call: Caller, token: string) {
  const create = (list: string, body: object) => succeeded(call('POST', `/admin/${list}`, { token, body }));
  return {
    /** An open store in Perth, with its password and a tablet's token. */
    async createStore(overrides: Record<string, unknown> = {}) {
      const body = {
        name: 'Fremantle',
        timeZone: 'Australia/Perth',
        notifyEmail: 'fremantle@example.com',
        password: 'store password',
        ...overrides,
      };
      const store: Store = await create('stores', body);
      return { store, password: body.password, token: await tokenFor(call, store.id, body.password) };
    },
    /** A dairy fridge, 0 to 5 °C, checked at 09:00. */
    createUnit: (storeId: string, overrides: Record<string, unknown> = {}): Promise<Unit> =>
      create('units', {
        storeId,
        name: 'Dairy fridge',
        type: 'fridge',
        minC: 0,
        maxC: 5,
        checkTimes: ['09:00'],
        ...overrides,
      }),
    /** A daily task. A weekly one also needs a `weekday`. */
    createTask: (storeId: string, overrides: Record<string, unknown> = {}): Promise<CleaningTask> =>
      create('tasks', {
        storeId,
        name: 'Benches',
        method: 'Wash, rinse and sanitise.',
        frequency: 'daily',
        ...overrides,
      }),
  };
}
