import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { settingsStorage } from '../services/device/settingsStorage';
import { SAVED_STATE_VERSION, upgradeSavedState } from './savedState';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

const reducer = combineSlices(settingsSlice, sessionSlice);
type AppState = ReturnType<typeof reducer>;

export function createAppStore() {
  const store = configureStore({
    // Merging two levels deep gives a setting added in a later release its default.
    reducer: persistReducer<AppState>(
      {
        key: 'stepwell',
        version: SAVED_STATE_VERSION,
        migrate: upgradeSavedState,
        storage: settingsStorage,
        stateReconciler: autoMergeLevel2,
        timeout: 0,
      },
      reducer,
    ),
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch;
