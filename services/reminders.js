import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const CHANNEL_ID = 'reminders';

/** Keeps a sign-out's cancellation from running in the middle of an earlier call. */
const scheduleMutex = new Mutex();

// Without a handler, a notification that fires while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates or renames the Android channel. It does nothing on iOS. */
function setChannel(name) {
  return setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

/** Local notifications only: the module's push functions throw in Expo Go on Android. */
export const reminders = {
  /** Resolves to whether notifications are allowed. Android prompts only once a channel exists. */
  async requestPermission(channelName) {
    await setChannel(channelName);
    const { granted } = await requestPermissionsAsync();
    return granted;
  },

  /** @param {{times: Date[], channelName: string, title: string, body: string}} schedule */
  replaceSchedule({ times, channelName, title, body }) {
    return scheduleMutex.runExclusive(async () => {
      await cancelAllScheduledNotificationsAsync();
      if (times.length > 0) {
        await setChannel(channelName);
      }
      for (const date of times) {
        await scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    });
  },
};
