import { createSlice } from '@reduxjs/toolkit';

import { getAccountKey, readReplaceableValue, writeValue } from './persistence/storage';
import { selectUserId, sessionEnded, sessionStarted } from './sessionSlice';

const getStorageKey = (userId) => getAccountKey(userId, 'settings');

/** Values of one account that never leave the phone, such as the role that Home shows. */
export const accountSettingsSlice = createSlice({
  name: 'accountSettings',
  initialState: {},
  reducers: {
    accountSettingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => payload.accountSettings);
    builder.addCase(sessionEnded, () => ({}));
  },
});

/**
 * @returns {{
 *   homeRole?: string,
 *   zakatForm?: {values: object, date: string},
 *   zakatDue?: {amountMinor: number, currency: string, date: string},
 *   zakatAnniversary?: import('../utils/zakatYear').Anniversary,
 *   hasZakatReminder?: boolean,
 * }}
 */
export const selectAccountSettings = (state) => state.accountSettings;

export async function readAccountSettings(userId) {
  return (await readReplaceableValue(getStorageKey(userId))) ?? {};
}

export const saveAccountSettings = (changes) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (userId) {
    dispatch(accountSettingsSlice.actions.accountSettingsChanged(changes));
    await writeValue(getStorageKey(userId), selectAccountSettings(getState()));
  }
};
