import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { AppStore } from '../store';
import { officeApi } from './officeApi';
import { createOfficeCall, type OfficeCall } from './officeCall';

type OfficeState = { api: ReturnType<typeof officeApi.reducer> };

export interface OfficeStore extends Store<OfficeState> {
  dispatch: ThunkDispatch<OfficeState, OfficeCall, UnknownAction>;
  call: OfficeCall;
}

export function createOfficeStore(app: AppStore): OfficeStore {
  const call = createOfficeCall(app);
  const store = configureStore({
    reducer: { api: officeApi.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: call }, serializableCheck: false, immutableCheck: false }).concat(
        officeApi.middleware,
      ),
    devTools: false,
  });
  return { ...store, call };
}
