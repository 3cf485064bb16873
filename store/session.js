import { createAsyncThunk } from '@reduxjs/toolkit';

import {
  readAccountSettings,
  saveAccountSettings,
  selectAccountSettings,
} from './accountSettingsSlice';
import { EMPTY_CACHE } from './cacheSlice';
import { createSession, deleteCurrentUser } from '../api/authApi';
import { clearCache, readCache } from './persistence/cacheStorage';
import { readOutbox } from './persistence/outboxStorage';
import { getAccountKey, removeKeys } from './persistence/storage';
import { savePreferences } from './preferencesSlice';
import { selectUserId, sessionEnded, sessionStarted } from './sessionSlice';
import { rescheduleZakatReminders } from './zakatReminders';

/** Loads an account's stored data. An unreadable cache is downloaded again; an unreadable outbox rejects. */
export const openSession = createAsyncThunk(
  'session/open',
  async ({ userId, token }, { dispatch }) => {
    const [outbox, accountSettings, cache] = await Promise.all([
      readOutbox(userId),
      readAccountSettings(userId),
      readCache(userId).catch(() => null),
    ]);
    dispatch(
      sessionStarted({
        userId,
        token,
        outbox,
        accountSettings,
        cache: cache ?? EMPTY_CACHE,
        wasCacheCorrupt: !cache,
      }),
    );
    dispatch(rescheduleZakatReminders());
  },
);

export const signIn =
  () =>
  async (dispatch, getState, { apiClient, services, storageMutex }) => {
    const idToken = await services.requestIdToken();
    if (idToken === null) {
      return;
    }
    const { token, user } = await createSession(apiClient, idToken);
    const session = { userId: user.id, token };
    await storageMutex.runExclusive(() => services.sessionStorage.write(session));
    await dispatch(openSession(session));
  };

/** Drops the requests in flight, the reminders and the cache. The outbox stays for the next sign-in. */
export const signOut =
  ({ isExpired = false, isDeleted = false } = {}) =>
  (dispatch, getState, { apiClient, services, storageMutex, syncLoop }) =>
    storageMutex.runExclusive(async () => {
      const userId = selectUserId(getState());
      if (!userId) {
        return;
      }
      // After a deletion whose response was lost, a 401 is its confirmation.
      const shouldErase =
        isDeleted || (isExpired && selectAccountSettings(getState()).isDeletionUnconfirmed);
      await services.sessionStorage.clear();
      apiClient.cancelRequests();
      syncLoop.cancelBackoff();
      dispatch(sessionEnded({ isExpired: isExpired && !shouldErase }));
      dispatch(rescheduleZakatReminders());
      await (shouldErase ? removeKeys(getAccountKey(userId)) : clearCache(userId));
      services.deleteDownloads();
      await dispatch(savePreferences({ onboardingRole: null }));
    });

/** Deletes the account on the server, then everything of it on the phone. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { apiClient }) => {
    try {
      await deleteCurrentUser(apiClient);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        await dispatch(saveAccountSettings({ isDeletionUnconfirmed: true }));
      }
      throw error;
    }
    await dispatch(signOut({ isDeleted: true }));
  };
