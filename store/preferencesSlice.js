import { createSlice } from '@reduxjs/toolkit';

import { activateLanguage, getDeviceLanguage } from '../locales/i18n';
import { themes } from '../theme/themes';
import { readReplaceableValue, writeValue } from './persistence/storage';

const STORAGE_KEY = 'preferences';

/** What belongs to the phone, not to an account. Sync never changes it. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => ({
    language: getDeviceLanguage(),
    theme: 'light',
    onboardingDone: false,
    // Stored, because a change of layout direction reloads the app.
    walkthroughDone: false,
    // Applies to the first account only. Signing out clears it.
    onboardingRole: null,
  }),
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;
export const selectTheme = (state) => themes[state.preferences.theme];

export const loadPreferences = () => async (dispatch, getState) => {
  try {
    dispatch(preferencesChanged(await readReplaceableValue(STORAGE_KEY)));
  } finally {
    // The storage error screen needs a language too.
    await activateLanguage(selectPreferences(getState()).language);
  }
};

export const savePreferences = (changes) => async (dispatch, getState) => {
  dispatch(preferencesChanged(changes));
  await writeValue(STORAGE_KEY, selectPreferences(getState()));
};
