import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDeposit } from '../../dev/testing/records';
import { startSignedInStore, startStore } from '../../dev/testing/startStore';
import { DEFAULT_LOGIN } from '../../dev/testing/testServices';
import { collectBalances, getBalanceMinor, saveDeposit } from '../../dev/testing/walletStore';
import { syncNow } from '../outbox';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

const deposit = buildDeposit({ amountMinor: 100 });
let server, services, store;

beforeEach(async () => {
  ({ server, services, store } = await startSignedInStore({ records: { deposits: [deposit] } }));
});

/** Answers each sync request with the next page, and drops the connection after the last. */
function scriptPages(...pages) {
  const defaults = {
    records: {},
    deleted: [],
    cursor: 'next',
    hasMore: false,
    resetRequired: false,
  };
  const responses = pages.map((page) => ({ status: 200, data: { ...defaults, ...page } }));
  server.scriptRoute('GET /sync', () => responses.shift());
}

const buildDepositPage = (amountMinor, page) => ({
  records: { deposits: [buildDeposit({ amountMinor })] },
  ...page,
});

test('a restart shows the cached balance with no request', async () => {
  const requestCount = server.requests.length;

  expect(getBalanceMinor(await startStore(services))).toBe(100);
  expect(server.requests).toHaveLength(requestCount);
});

test('the pages of a sync are applied together', async () => {
  scriptPages(buildDepositPage(10, { hasMore: true }), buildDepositPage(1));
  const balances = collectBalances(store);

  await store.dispatch(syncNow());

  expect([...balances]).toEqual([100, 111]);
});

test('a sync that fails between pages applies none', async () => {
  scriptPages(buildDepositPage(10, { hasMore: true }));

  await store.dispatch(syncNow());

  expect(getBalanceMinor(store)).toBe(100);
});

test('a deletion removes the record from storage', async () => {
  scriptPages({ deleted: [{ entity: 'deposits', id: deposit.id }] });

  await store.dispatch(syncNow());

  expect(getBalanceMinor(await startStore(services))).toBe(0);
});

test('resetRequired replaces the stored cache', async () => {
  scriptPages(buildDepositPage(7, { resetRequired: true }));

  await store.dispatch(syncNow());

  expect(getBalanceMinor(await startStore(services))).toBe(7);
});

test('resetRequired resends an op that the restored database may lack', async () => {
  scriptPages({ resetRequired: true });

  await saveDeposit(store);

  const [firstRequest, ...laterRequests] = server.requests.filter(
    ({ route }) => route === 'POST /ops',
  );
  expect(laterRequests).toEqual([firstRequest]);
});

test('changes that could not be stored are fetched again', async () => {
  server.putRecords(DEFAULT_LOGIN, { deposits: [buildDeposit({ amountMinor: 10 })] });
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await store.dispatch(syncNow());

  await store.dispatch(syncNow());

  expect(getBalanceMinor(await startStore(services))).toBe(110);
});

test('10,000 deposits with the longest note fit the size limit of an Android entry', async () => {
  const deposits = Array.from({ length: 10_000 }, () =>
    buildDeposit({ amountMinor: 1, note: 'ন'.repeat(500) }),
  );
  server.putRecords(DEFAULT_LOGIN, { deposits });

  await store.dispatch(syncNow());

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...entries.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(
    ANDROID_ENTRY_LIMIT_BYTES,
  );
  expect(getBalanceMinor(await startStore(services))).toBe(10_100);
});
