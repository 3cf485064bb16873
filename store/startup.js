import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { getDirection } from '../locales/i18n';
import { quarantineOutbox } from './persistence/outboxStorage';
import { loadPreferences, selectPreferences } from './preferencesSlice';
import { openSession } from './session';
import { sessionStarted } from './sessionSlice';

/** Loads everything that the first screen needs from the phone, with no network request. */
export const startApp = createAsyncThunk(
  'startup/start',
  async (_, { dispatch, getState, extra: { services } }) => {
    await dispatch(loadPreferences());
    const { language, onboardingDone } = selectPreferences(getState());
    await services.applyLayoutDirection(getDirection(language));

    services.deleteDownloads();
    if (!onboardingDone) {
      // The iOS keychain survives a reinstall.
      await services.sessionStorage.clear();
    }
    const session = await services.sessionStorage.read();
    if (session) {
      await dispatch(openSession(session)).unwrap();
    }
  },
);

/** Starts with a new outbox, keeping the corrupt one on the phone. */
export const restartWithNewOutbox =
  () =>
  async (dispatch, getState, { services }) => {
    const { userId } = await services.sessionStorage.read();
    await quarantineOutbox(userId);
    await dispatch(startApp());
  };

function recordFailure(state, { error }) {
  state.status = 'failed';
  state.errorCode = error.code ?? 'storage_unavailable';
}

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading', errorCode: null, wasCacheCorrupt: false },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(startApp.fulfilled, (state) => {
      state.status = 'ready';
    });
    builder.addCase(startApp.rejected, recordFailure);
    builder.addCase(openSession.rejected, recordFailure);
    builder.addCase(sessionStarted, (state, { payload }) => {
      state.wasCacheCorrupt = payload.wasCacheCorrupt;
    });
  },
});

export const selectStartup = (state) => state.startup;
