import { createAsyncThunk } from '@reduxjs/toolkit';

import { saveAccountSettings, selectAccountSettings } from './accountSettingsSlice';
import { i18n } from '../locales/i18n';
import { getTodayString, toLocalDate } from '../utils/dates';
import { listAnniversaryDates } from '../utils/zakatYear';

/** A repeating trigger follows the Gregorian year, so each Hijri year gets its own notification. */
const SCHEDULED_YEAR_COUNT = 10;

function listReminderTimes({ zakatAnniversary, hasZakatReminder }) {
  if (!hasZakatReminder) {
    return [];
  }
  return listAnniversaryDates(zakatAnniversary, getTodayString(), SCHEDULED_YEAR_COUNT)
    .map(toLocalDate)
    .filter((time) => time > new Date());
}

/**
 * Makes the phone's reminders those of the signed-in account, or none without a session. It
 * rejects only through `unwrap`, so a notification failure cannot block a sign-in or a sign-out.
 */
export const rescheduleZakatReminders = createAsyncThunk(
  'zakat/rescheduleReminders',
  (_, { getState, extra: { services } }) =>
    services.reminders.replaceSchedule({
      times: listReminderTimes(selectAccountSettings(getState())),
      channelName: i18n.t('zakat.year.title'),
      title: i18n.t('zakat.year.dueToday'),
      body: i18n.t('zakat.reminder.body'),
    }),
);

/**
 * Saves the anniversary, and resolves to whether the reminder is on. It stays off if the
 * notification permission is denied.
 *
 * @param {import('../utils/zakatYear').Anniversary} zakatAnniversary
 */
export const saveZakatYear =
  (zakatAnniversary, isReminderRequested) =>
  async (dispatch, getState, { services }) => {
    const hasZakatReminder =
      isReminderRequested &&
      (await services.reminders.requestPermission(i18n.t('zakat.year.title')));
    await dispatch(saveAccountSettings({ zakatAnniversary, hasZakatReminder }));
    await dispatch(rescheduleZakatReminders()).unwrap();
    return hasZakatReminder;
  };
