import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';

import { layersSlice } from './layers/slice';
import { connectionSlice } from './live/slice';
import { mapSlice } from './map/slice';
import { offerSlice } from './offer/slice';
import { queueSlice } from './queue/slice';
import { queueStorage } from './queue/storage';
import { reads } from './server/reads';
import { credentialsSlice, sessionSlice } from './session/slice';
import { settingsSlice } from './settings';
import { secureStorage } from './storage/secure';
import { toastsSlice } from './toasts/slice';

/** Without `timeout: 0`, a slow phone would start empty and then save that over what it had. */
function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  const config = { key: slice.name, keyPrefix: 'lapwing.', version: 1, timeout: 0, storage: AsyncStorage, ...options };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

/** The queue's storage takes objects. `submit` reports a write that could not be saved. */
const queueOptions = { storage: queueStorage, serialize: false, deserialize: false, writeFailHandler: () => {} };

const reducer = combineReducers({
  session: persisted(sessionSlice),
  credentials: persisted(credentialsSlice, { storage: secureStorage }),
  settings: persisted(settingsSlice),
  map: persisted(mapSlice),
  layers: persisted(layersSlice),
  queue: persisted(queueSlice, queueOptions),
  connection: connectionSlice.reducer,
  offer: offerSlice.reducer,
  toasts: toastsSlice.reducer,
  reads: reads.reducer,
});

export const store = configureStore({
  reducer,
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }).concat(reads.middleware),
});
export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;
