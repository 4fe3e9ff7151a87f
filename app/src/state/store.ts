import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { Reducer, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type PersistedState, type Storage } from 'redux-persist';
import type { Api } from '../services/api';
import type { TextStore } from '../services/disk';
import { pagesSlice, setupSlice } from './cache/cache';
import { olderRunsSlice } from './cache/olderRuns';
import { chimeSlice } from './chime';
import type { TabletClock } from './clock';
import { connectionSlice } from './connection';
import { createPatientRow } from './patientRow';
import { namesSlice } from './session/names';
import { noteDraftSlice } from './entries/noteDraft';
import { noticesSlice } from './queue/notices';
import { queueSlice } from './queue/queue';
import type { QueueRows } from './queue/queueRows';
import { selectStoreId, sessionSlice } from './session/session';
import { createStoreRows } from './session/storeRows';
import { keepIfItFits } from './storedShapes';

const reducers = {
  session: sessionSlice.reducer,
  setup: setupSlice.reducer,
  pages: pagesSlice.reducer,
  olderRuns: olderRunsSlice.reducer,
  notices: noticesSlice.reducer,
  names: namesSlice.reducer,
  noteDraft: noteDraftSlice.reducer,
  chime: chimeSlice.reducer,
  queue: queueSlice.reducer,
  connection: connectionSlice.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

/** What every thunk is handed. */
export interface TabletContext {
  api: Api;
  rows: QueueRows;
  deviceId: string;
  launchId: string;
  clock: TabletClock;
  /** The clock's own. */
  now(): number;
  uptime(): number;
  newId(): string;
  /** Writes pending state to disk. */
  flush(): Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, TabletContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, TabletContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

const UNSERIALISED = { serialize: false, deserialize: false };

function persisted<State>(
  key: keyof RootState,
  reducer: Reducer<State>,
  storage: Storage,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  // With a timeout, a slow read would be given up and then overwritten.
  const config = {
    key,
    keyPrefix: 'storelog.',
    version: 1,
    timeout: 0,
    storage,
    migrate: keepIfItFits(key),
    ...options,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

/** Where each part of the state is kept, the queue aside. */
interface Places {
  secureStore: TextStore;
  pageRows: Storage;
  disk: TextStore;
}

export function createAppStore({ secureStore, pageRows, disk }: Places, context: TabletContext): AppStore {
  const storeRows = createStoreRows(disk);
  const store: AppStore = configureStore({
    reducer: combineReducers({
      session: persisted('session', reducers.session, createPatientRow(secureStore), {
        whitelist: ['current', 'storeNames'],
      }),
      setup: persisted('setup', reducers.setup, createPatientRow(storeRows)),
      pages: persisted('pages', reducers.pages, pageRows, UNSERIALISED),
      olderRuns: persisted('olderRuns', reducers.olderRuns, createPatientRow(storeRows)),
      notices: persisted('notices', reducers.notices, createPatientRow(disk)),
      names: persisted('names', reducers.names, createPatientRow(storeRows)),
      noteDraft: persisted('noteDraft', reducers.noteDraft, createPatientRow(disk)),
      chime: persisted('chime', reducers.chime, createPatientRow(storeRows)),
      queue: persisted('queue', reducers.queue, context.rows.engine, { ...UNSERIALISED, whitelist: ['writes'] }),
      connection: reducers.connection,
    }),
    // The checks would walk thousands of records at each action, and the queue is too private for developer tools.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: context }, serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  store.subscribe(() => {
    const { session } = store.getState() as RootState & { session: PersistedState };
    if (session._persist.rehydrated) storeRows.follow(selectStoreId({ session }));
  });
  return store;
}
