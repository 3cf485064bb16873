import { enqueueOp } from './outbox';
import { savePreferences } from './preferencesSlice';
import { selectUserId } from './sessionSlice';
import { activateLanguage, getDirection } from '../locales/i18n';

/**
 * Stores a theme or language on the phone, and copies it to the account. Sync never copies it back.
 *
 * @param {{theme: string} | {language: string}} change
 */
export const saveAppearance = (change) => async (dispatch, getState) => {
  await dispatch(savePreferences(change));
  if (selectUserId(getState())) {
    await dispatch(enqueueOp('user.update', change));
  }
};

/** A change of layout direction reloads the app, so it comes after every write. */
export const changeLanguage =
  (language) =>
  async (dispatch, getState, { services }) => {
    await activateLanguage(language);
    await dispatch(saveAppearance({ language }));
    await services.applyLayoutDirection(getDirection(language));
  };
