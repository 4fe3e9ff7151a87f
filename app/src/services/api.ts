import { SECOND } from '@storelog/domain/time';
import { SERVER_TIME_HEADER, type Failure, type FailureCode } from '@storelog/domain/wire/answers';
import { STAMP_HOLD_SECONDS } from '@storelog/domain/wire/log';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

const TIMEOUT = 15 * SECOND;

/** Why a call failed, in words fit to show. It holds nothing of the request, which may be private. */
export class ApiFault extends Error {
  /** `unreachable`: nothing answered, or something that is not the API did. */
  readonly code: FailureCode | 'unreachable';
  readonly field: string | undefined;
  /** 0 if unreachable. */
  readonly status: number;
  readonly story: Failure['story'];

  constructor(status: number, failure: Failure | string) {
    const answer = typeof failure === 'string' ? undefined : failure;
    super(typeof failure === 'string' ? failure : failure.error.message);
    this.status = status;
    this.code = answer?.error.code ?? 'unreachable';
    this.field = answer?.error.field;
    this.story = answer?.story;
  }
}

/** One wording for a dead link and a slow one, since Android reports a timeout as a network error. */
export function unreachable(): ApiFault {
  return new ApiFault(0, 'No answer from head office. This needs a connection. Check the Wi-Fi and try again.');
}

/** What an answer, or the lack of one, says of the server. */
export interface Contact {
  offline: boolean;
  /** The reason that it gave with a 503. */
  unavailable: string | null;
  /** Not with a 503, as the fault may be that very clock. */
  serverTime?: number;
}

interface ApiOptions {
  baseUrl: string;
  /** Stands in for the network. */
  adapter?: AxiosAdapter;
  /** Told of each answer, and when the API has stopped answering. */
  onContact(contact: Contact): void;
}

export interface ApiRequest extends AxiosRequestConfig {
  /** The server will hold it until something changes. */
  held?: boolean;
}

/** Resolves with the body of a 2xx answer from the API, and rejects with an `ApiFault` otherwise. */
export type Api = <Body>(request: ApiRequest, token?: string) => Promise<Body>;

/** A call that asks for text gets its failure as text too. */
function failureIn(body: unknown): Failure | null {
  try {
    const failure = (typeof body === 'string' ? JSON.parse(body) : body) as Failure;
    return typeof failure.error.message === 'string' ? failure : null;
  } catch {
    return null;
  }
}

export function createApi({ baseUrl, adapter, onContact }: ApiOptions): Api {
  const client = axios.create({ baseURL: baseUrl, adapter, validateStatus: null });
  let answers = 0;

  return async <Body>({ held, ...request }: ApiRequest, token?: string): Promise<Body> => {
    const answersBefore = answers;
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const timeout = TIMEOUT + (held ? STAMP_HOLD_SECONDS * SECOND : 0);
    const response = await client.request<Body>({ timeout, ...request, headers }).catch(() => null);
    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !serverTime) {
      // One lost call says nothing about the connection if others were answered meanwhile, if it was dropped on
      // purpose, or if it was held, since a proxy may cut those.
      if (answers === answersBefore && !held && !request.signal?.aborted)
        onContact({ offline: true, unavailable: null });
      throw unreachable();
    }
    answers++;
    const failure = response.status < 300 ? null : failureIn(response.data);
    const unavailable = failure?.error.code === 'unavailable' ? failure.error.message : null;
    onContact({ offline: false, unavailable, ...(response.status !== 503 && { serverTime }) });
    if (response.status < 300) return response.data;
    throw failure ? new ApiFault(response.status, failure) : unreachable();
  };
}
