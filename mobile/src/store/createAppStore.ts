import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { accountSlice } from './accountSlice';
import { libraryQueries, type LibraryHolder } from './libraryQueries';
import { recorderSlice } from './recorderSlice';
import { settingsSlice } from './settingsSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(accountSlice, recorderSlice, settingsSlice, syncSlice, libraryQueries);

export type RootState = ReturnType<typeof rootReducer>;

export interface AppStore {
  store: EnhancedStore;
  persistor: Persistor;
  holder: LibraryHolder;
}

export function createAppStore(): AppStore {
  const holder: LibraryHolder = { library: null };
  const persistence = {
    key: 'class-notes',
    storage: AsyncStorage,
    whitelist: ['account', 'settings'],
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistence, rootReducer),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: holder }, serializableCheck: false, immutableCheck: false }).concat(
        libraryQueries.middleware,
      ),
  });
  return { store, persistor: persistStore(store), holder };
}
