import { createSlice } from '@reduxjs/toolkit';

import { activateLanguage, getDeviceLanguage, getDirection } from '../locales/i18n';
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
    onboardingStep: 'walkthrough',
    onboardingRole: null,
  }),
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;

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

export const changeLanguage =
  (language) =>
  async (dispatch, getState, { services }) => {
    await activateLanguage(language);
    await dispatch(savePreferences({ language }));
    await services.applyLayoutDirection(getDirection(language));
  };
