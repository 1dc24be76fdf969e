import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { fail, ok, type Result } from '@/core/result';
import type { KeyValueStore } from '@/services/storage/types';
import { statusChanged } from '../actions';
import { rootReducer } from '../reducer';
import type { DeviceData, RootState } from '../state';
import { createEngine } from './engine';
import { NewerFormatError } from './entries';

export interface LoadFailure {
  kind: 'unreadable' | 'newerFormat';
}

export interface PersistedStore {
  store: Store<RootState>;
  /** Resolves to whether everything so far is in storage. */
  saved(): Promise<boolean>;
}

export async function openStore(
  storage: KeyValueStore,
  fresh: DeviceData,
): Promise<Result<PersistedStore, LoadFailure>> {
  const engine = createEngine(storage, fresh, (succeeded) => {
    if (store.getState().status.saveFailed === succeeded) {
      store.dispatch(statusChanged({ saveFailed: !succeeded }));
    }
  });
  // With a timeout, redux-persist would give up on a slow read and carry on with empty state.
  const config = {
    key: 'root',
    storage: engine,
    whitelist: ['data'],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // The default checks walk the whole state on every action.
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });

  const error = engine.loadError();
  if (error)
    return fail({ kind: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });

  // redux-persist's own flush resolves even after a failed write.
  const saved = (): Promise<boolean> => {
    void persistor.flush();
    return engine.save();
  };
  return ok({ store, saved });
}
