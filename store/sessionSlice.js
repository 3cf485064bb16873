import { createSlice } from '@reduxjs/toolkit';

const initialState = { userId: null, token: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The payload also holds the account's stored `cache`, `outbox` and `accountSettings`. */
    sessionStarted: (state, { payload }) => ({
      ...initialState,
      userId: payload.userId,
      token: payload.token,
    }),
    sessionEnded: (state, { payload }) => ({ ...initialState, isExpired: payload.isExpired }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;

export const selectUserId = (state) => state.session.userId;
export const selectToken = (state) => state.session.token;
export const selectIsSessionExpired = (state) => state.session.isExpired;
