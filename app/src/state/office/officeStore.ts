import { configureStore, type Store } from '@reduxjs/toolkit';
import { ApiFault } from '../../services/api';
import { selectOfficeOpen } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppStore } from '../store';
import { officeApi, type OfficeCall } from './officeApi';

export type OfficeStore = Store<{ api: ReturnType<typeof officeApi.reducer> }>;

/** While head office is locked no call leaves the device, so none can keep the sign-in awake. */
export function createOfficeStore(app: AppStore): OfficeStore {
  const call: OfficeCall = async (request) => {
    if (selectOfficeOpen(app.getState())) {
      try {
        return await app.dispatch(signedCall(request));
      } catch (fault) {
        if (selectOfficeOpen(app.getState())) throw fault;
      }
    }
    throw new ApiFault(401, {
      error: { code: 'locked', message: 'Head office locked before that was done. Try again.' },
    });
  };
  return configureStore({
    reducer: { api: officeApi.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: call }, serializableCheck: false, immutableCheck: false }).concat(
        officeApi.middleware,
      ),
    devTools: false,
  });
}
