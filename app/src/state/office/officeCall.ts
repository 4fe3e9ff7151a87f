import type { AnswerOf, InputOf, InputPart, RouteName } from '@storelog/domain/wire/api';
import { ApiFault, type ApiRequest } from '../../services/api';
import { selectOfficeOpen } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppStore } from '../store';

export type CallOptions = Pick<ApiRequest, 'adapter' | 'held' | 'signal' | 'timeout'>;

/** Calls a route as the signed-in admin. Rejects with an `ApiFault`. */
export type OfficeCall = <Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  options?: CallOptions,
) => Promise<AnswerOf<Name>>;

function requestFor(name: RouteName, { params, query, body }: Partial<Record<InputPart, unknown>>): ApiRequest {
  const [method, path] = name.split(' ');
  const url = path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent((params as Record<string, string>)[key]));
  return { method, url, params: query, data: body };
}

/** While head office is locked no call leaves the device, so none can keep the sign-in awake. */
export function createOfficeCall(app: AppStore): OfficeCall {
  return async (name, input, options) => {
    if (selectOfficeOpen(app.getState())) {
      try {
        return await app.dispatch(signedCall<AnswerOf<typeof name>>({ ...requestFor(name, input), ...options }));
      } catch (fault) {
        if (selectOfficeOpen(app.getState())) throw fault;
      }
    }
    throw new ApiFault(401, {
      error: { code: 'locked', message: 'Head office locked before that was done. Try again.' },
    });
  };
}
