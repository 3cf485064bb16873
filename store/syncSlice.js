import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

const initialState = { isOnline: true, errorCode: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncFinished(state, { payload: errorCode }) {
      state.errorCode = errorCode;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { connectivityChanged, syncFinished } = syncSlice.actions;

export const selectIsOnline = (state) => state.sync.isOnline;

/** Returns why the cache may be out of date, or null. */
export const selectSyncErrorCode = (state) =>
  state.sync.isOnline ? state.sync.errorCode : 'offline';
