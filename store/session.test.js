import AsyncStorage from '@react-native-async-storage/async-storage';

import { syncNow, updateConnectivity } from './outbox';
import { selectOutbox } from './outboxSlice';
import { deleteAccount, signIn, signOut } from './session';
import { selectIsSessionExpired, selectUserId } from './sessionSlice';
import { buildFailure } from '../dev/testing/inMemoryServer';
import { buildDeposit } from '../dev/testing/records';
import { startSignedInStore, startStore } from '../dev/testing/startStore';
import { DEFAULT_LOGIN } from '../dev/testing/testServices';
import { getBalanceMinor, saveDeposit } from '../dev/testing/walletStore';

let server, services, store, committedOps;

beforeEach(async () => {
  ({ server, services, store, committedOps } = await startSignedInStore({
    records: { deposits: [buildDeposit()] },
  }));
});

async function signInAs(login) {
  services.requestIdToken.mockResolvedValueOnce(login);
  await store.dispatch(signIn());
}

async function signOutWithPendingDeposit() {
  await store.dispatch(updateConnectivity(false));
  await saveDeposit(store);
  await store.dispatch(signOut());
}

const listStorageKeys = async (fragment) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(fragment));

test("a second account sees and sends nothing of the first's", async () => {
  await signOutWithPendingDeposit();

  await signInAs('bilal');
  await store.dispatch(syncNow());

  expect(getBalanceMinor(store)).toBe(0);
  expect(selectOutbox(store.getState())).toEqual([]);
  expect(server.requests.filter(({ route }) => route === 'POST /ops')).toEqual([]);
});

test("an account's outbox is sent at its next sign-in", async () => {
  await signOutWithPendingDeposit();

  await signInAs(DEFAULT_LOGIN);
  await store.dispatch(syncNow());

  expect(committedOps).toHaveLength(1);
});

test('signing out removes the cache from storage', async () => {
  expect(await listStorageKeys(':cache:')).not.toEqual([]);

  await store.dispatch(signOut());

  expect(await listStorageKeys(':cache:')).toEqual([]);
});

test('a response that arrives after sign-out is dropped', async () => {
  let releaseResponse;
  server.putRecords(DEFAULT_LOGIN, { deposits: [buildDeposit()] });
  server.scriptRouteOnce(
    'GET /sync',
    (request, respondNormally) =>
      new Promise((resolve) => (releaseResponse = () => resolve(respondNormally()))),
  );
  const delayedSync = store.dispatch(syncNow());
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(signOut());
  await signInAs('bilal');

  releaseResponse();
  await delayedSync;

  expect(getBalanceMinor(store)).toBe(0);
  expect(await listStorageKeys(':cache:')).toEqual([]);
});

test('a 401 ends the session and keeps the outbox', async () => {
  server.scriptRouteOnce('POST /ops', () => buildFailure(401, 'unauthorized'));

  await saveDeposit(store);
  expect(selectIsSessionExpired(store.getState())).toBe(true);

  await signInAs(DEFAULT_LOGIN);
  expect(selectOutbox(store.getState())).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('a reinstall does not resume the session left in the keychain', async () => {
  await AsyncStorage.clear();

  store = await startStore(services);

  expect(selectUserId(store.getState())).toBeNull();
});

test('deleting the account removes its session, cache and outbox', async () => {
  await saveDeposit(store);

  await store.dispatch(deleteAccount());

  expect(await services.sessionStorage.read()).toBeNull();
  expect(await listStorageKeys('account:')).toEqual([]);
});

describe('after a deletion request with no response', () => {
  beforeEach(async () => {
    await saveDeposit(store);
    server.scriptRouteOnce('DELETE /me', () => undefined);
    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'offline' });
  });

  async function syncWithInvalidToken() {
    server.scriptRouteOnce('GET /sync', () => buildFailure(401, 'unauthorized'));
    await store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(0);
  }

  test("a 401 removes the account's data", async () => {
    await syncWithInvalidToken();

    expect(await listStorageKeys('account:')).toEqual([]);
  });

  test('a 401 that follows a successful sync keeps the outbox', async () => {
    await store.dispatch(syncNow());

    await syncWithInvalidToken();

    expect(await listStorageKeys(':outbox')).toHaveLength(1);
  });
});
