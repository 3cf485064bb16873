import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { accountSettingsSlice } from './accountSettingsSlice';
import { createAdminListener } from './admin/adminListener';
import { cacheSlice } from './cacheSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { signOut } from './session';
import { selectToken, sessionSlice } from './sessionSlice';
import { startupSlice } from './startup';
import { adminApi } from '../api/adminApi';
import { createApiClient } from '../api/client';
import { createSessionScope } from './sync/sessionScope';
import { createSyncLoop } from './sync/syncLoop';
import { syncSlice } from './syncSlice';

const reducer = combineSlices(
  accountSettingsSlice,
  adminApi,
  cacheSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice,
  startupSlice,
  syncSlice,
);

/** @param {import('../hooks/useServices').Services} services */
export function createAppStore(services) {
  const apiClient = createApiClient({
    baseURL: services.apiUrl,
    getToken: () => selectToken(store.getState()),
    onSessionExpired: () => store.dispatch(signOut({ isExpired: true })),
  });
  const storageMutex = new Mutex();
  const createScope = () =>
    createSessionScope(store.dispatch, store.getState, { apiClient, storageMutex });
  const syncLoop = createSyncLoop(createScope);

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, apiClient, storageMutex, createScope, syncLoop } },
        // These development checks traverse every cached record on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createAdminListener().middleware)
        .concat(adminApi.middleware),
  });
  return store;
}
