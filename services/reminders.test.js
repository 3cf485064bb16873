import {
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TIMES = [new Date(2027, 1, 8, 12), new Date(2028, 0, 28, 12)];

let scheduledRequests;

const scheduleTimes = (times) =>
  reminders.replaceSchedule({ times, channelName: 'Zakat year', title: 'Title', body: 'Body' });

beforeEach(() => {
  scheduledRequests = [{ content: { title: 'Earlier reminder' } }];
  scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledRequests = []));
});

test.each([true, false])('requestPermission resolves to granted: %s', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  await expect(reminders.requestPermission('Zakat year')).resolves.toBe(granted);
});

test('replaceSchedule leaves one dated notification per time', async () => {
  await scheduleTimes(TIMES);

  expect(scheduledRequests).toEqual(
    TIMES.map((date) => ({
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'date', date, channelId: 'reminders' },
    })),
  );
});

test('a cancellation that overlaps scheduling leaves no notification', async () => {
  await Promise.all([scheduleTimes(TIMES), scheduleTimes([])]);

  expect(scheduledRequests).toEqual([]);
});
