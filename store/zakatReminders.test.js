import { deleteAccount, signIn, signOut } from './session';
import { selectUserId } from './sessionSlice';
import { saveZakatYear } from './zakatReminders';
import { startSignedInStore, startStore } from '../dev/testing/startStore';

const FIRST_OF_RAMADAN = { month: 9, day: 1 };

let store;
let services;

const getScheduledTimes = () => services.reminders.replaceSchedule.mock.lastCall[0].times;

beforeEach(async () => {
  ({ store, services } = await startSignedInStore());
  await store.dispatch(saveZakatYear(FIRST_OF_RAMADAN, true));
});

test('schedules local noon of each of the next ten Hijri anniversaries', () => {
  expect(getScheduledTimes()).toHaveLength(10);
  expect(getScheduledTimes().slice(0, 2)).toEqual([
    new Date(2027, 1, 8, 12),
    new Date(2028, 0, 28, 12),
  ]);
});

test('extends the schedule at each launch', async () => {
  jest.setSystemTime(new Date(2035, 5, 1));

  await startStore(services);

  expect(getScheduledTimes().filter((time) => time > new Date())).toHaveLength(10);
});

test('does not repeat a reminder that fired earlier today', async () => {
  jest.setSystemTime(new Date(2027, 1, 8, 13));

  await startStore(services);

  expect(getScheduledTimes()[0]).toEqual(new Date(2028, 0, 28, 12));
});

test.each([
  ['turning the reminder off', saveZakatYear(FIRST_OF_RAMADAN, false)],
  ['signing out', signOut()],
  ['deleting the account', deleteAccount()],
])('%s cancels the schedule', async (_, action) => {
  await store.dispatch(action);

  expect(getScheduledTimes()).toEqual([]);
});

test('signing in again restores the schedule', async () => {
  await store.dispatch(signOut());
  await store.dispatch(signIn());

  expect(getScheduledTimes()).toHaveLength(10);
});

test('another account gets no reminder', async () => {
  await store.dispatch(signOut());
  services.requestIdToken.mockResolvedValue('omar');
  await store.dispatch(signIn());

  expect(getScheduledTimes()).toEqual([]);
});

test('a notification failure blocks neither sign-out nor sign-in', async () => {
  services.reminders.replaceSchedule.mockRejectedValue(new Error('scheduler unavailable'));

  await store.dispatch(signOut());
  expect(selectUserId(store.getState())).toBeNull();
  await store.dispatch(signIn());
  expect(selectUserId(store.getState())).not.toBeNull();
});
