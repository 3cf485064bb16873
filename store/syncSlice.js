import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, errorCode: null },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncFinished(state, { payload: errorCode }) {
      state.errorCode = errorCode;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => {
      state.errorCode = null;
    });
  },
});

export const { connectivityChanged, syncFinished } = syncSlice.actions;

export const selectIsOnline = (state) => state.sync.isOnline;
export const selectSyncErrorCode = (state) => state.sync.errorCode;
