import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';

import { discardExhaustedItem, enqueueOps, retrySync, syncNow, updateConnectivity } from './outbox';
import { selectOutbox } from './outboxSlice';
import { selectActivityEntries } from './selectors/activity';
import { buildFailure } from '../dev/testing/inMemoryServer';
import { startSignedInStore, startStore } from '../dev/testing/startStore';
import {
  collectBalances,
  DEPOSIT_PAYLOAD,
  getBalanceMinor,
  saveDeposit,
} from '../dev/testing/walletStore';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

let server, services, store, committedOps;

beforeEach(async () => {
  ({ server, services, store, committedOps } = await startSignedInStore());
});

const getOutbox = () => selectOutbox(store.getState());
const countOpRequests = () => server.requests.filter(({ route }) => route === 'POST /ops').length;
const getCommittedAmounts = () => committedOps.map(({ payload }) => payload.amountMinor);

function commitAndDropResponse(request, respondNormally) {
  respondNormally();
}

async function exhaustDeposit(handler = () => buildFailure(503, 'service_unavailable')) {
  server.scriptRoute('POST /ops', handler);
  await saveDeposit(store);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  server.restoreRoute('POST /ops');
}

describe('exactly once', () => {
  test('a lost response makes one deposit, which the balance never counts twice', async () => {
    server.scriptRouteOnce('POST /ops', commitAndDropResponse);
    await saveDeposit(store);
    const balances = collectBalances(store);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(countOpRequests()).toBe(2);
    expect(getCommittedAmounts()).toEqual([500_00]);
    expect([...balances]).toEqual([500_00]);
    expect(getOutbox()).toEqual([]);
  });

  test('a restart in mid-send makes one deposit, which the balance never counts twice', async () => {
    server.scriptRouteOnce(
      'POST /ops',
      (request, respondNormally) => new Promise(() => respondNormally()),
    );
    await saveDeposit(store);

    store = await startStore(services);
    const balances = collectBalances(store);
    await store.dispatch(syncNow());

    expect(countOpRequests()).toBe(2);
    expect(getCommittedAmounts()).toEqual([500_00]);
    expect([...balances]).toEqual([500_00]);
    expect(getOutbox()).toEqual([]);
  });

  test('a synced record whose op is still pending counts once', async () => {
    await exhaustDeposit(commitAndDropResponse);

    expect(getOutbox()).toHaveLength(1);
    expect(Object.keys(store.getState().cache.records.deposits)).toHaveLength(1);
    expect(getBalanceMinor(store)).toBe(500_00);
    expect(selectActivityEntries(store.getState())).toHaveLength(1);
  });

  test("a captive portal's 200 does not count as a commit", async () => {
    server.scriptRouteOnce('POST /ops', () => ({
      status: 200,
      data: '<html>Log in to Wi-Fi</html>',
    }));

    await saveDeposit(store);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getCommittedAmounts()).toEqual([500_00]);
  });
});

describe('retries', () => {
  test('a week offline costs no attempt', async () => {
    await store.dispatch(updateConnectivity(false));

    await saveDeposit(store);
    await jest.advanceTimersByTimeAsync(WEEK_MS);

    expect(getOutbox()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  test('reconnecting sends the items in order', async () => {
    await store.dispatch(updateConnectivity(false));
    for (const amountMinor of [1, 2, 3]) {
      await saveDeposit(store, { amountMinor });
    }

    await store.dispatch(updateConnectivity(true));

    expect(getCommittedAmounts()).toEqual([1, 2, 3]);
  });

  test('the backoff doubles over five attempts', async () => {
    const requestTimes = [];

    await exhaustDeposit(() => {
      requestTimes.push(Date.now());
    });

    const delayExponents = requestTimes
      .slice(1)
      .map((time, index) => Math.floor(Math.log2((time - requestTimes[index]) / 1000)));
    expect(delayExponents).toEqual([0, 1, 2, 3]);
  });

  test('an exhausted item blocks the items behind it', async () => {
    await exhaustDeposit();

    await saveDeposit(store, { amountMinor: 1 });

    expect(getOutbox()).toMatchObject([{ attempts: 5 }, { attempts: 0 }]);
    expect(committedOps).toEqual([]);
  });

  test('a manual retry sends an exhausted item', async () => {
    await exhaustDeposit();

    await store.dispatch(syncNow());

    expect(getCommittedAmounts()).toEqual([500_00]);
  });

  test('a manual retry uses a network that is reported as unreachable', async () => {
    await store.dispatch(updateConnectivity(false));
    await saveDeposit(store);
    NetInfo.refresh.mockResolvedValueOnce({ isConnected: true, isInternetReachable: false });

    await store.dispatch(retrySync());

    expect(getCommittedAmounts()).toEqual([500_00]);
  });

  test('a 429 is retried', async () => {
    server.scriptRouteOnce('POST /ops', () => buildFailure(429, 'rate_limited'));

    await saveDeposit(store);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getCommittedAmounts()).toEqual([500_00]);
  });
});

describe('a 422', () => {
  beforeEach(async () => {
    server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'date_in_future'));
    await saveDeposit(store);
  });

  test('keeps the item as a draft outside the balance', () => {
    expect(getOutbox()).toMatchObject([{ status: 'rejected', lastError: 'date_in_future' }]);
    expect(getBalanceMinor(store)).toBe(0);
  });

  test('does not let a waiting allocation make the balance negative', async () => {
    await store.dispatch(updateConnectivity(false));

    await store.dispatch(
      enqueueOps([{ op: 'allocation.create', payload: { amountMinor: 200_00, currency: 'USD' } }]),
    );

    expect(getBalanceMinor(store)).toBe(0);
  });

  test('does not block the queue', async () => {
    await saveDeposit(store, { amountMinor: 1 });

    expect(getCommittedAmounts()).toEqual([1]);
  });
});

describe('discarding an exhausted item', () => {
  const discardFirstItem = () => store.dispatch(discardExhaustedItem(getOutbox()[0].clientId));

  test('removes a deposit that was not committed', async () => {
    await exhaustDeposit();

    await expect(discardFirstItem()).resolves.toBe(false);
    expect(getBalanceMinor(store)).toBe(0);
  });

  test('keeps a deposit that was committed', async () => {
    await exhaustDeposit(commitAndDropResponse);

    await expect(discardFirstItem()).resolves.toBe(true);
    expect(getBalanceMinor(store)).toBe(500_00);
  });

  test('fails unless a sync succeeds first', async () => {
    await exhaustDeposit();
    server.scriptRoute('GET /sync', () => undefined);

    await expect(discardFirstItem()).rejects.toMatchObject({ code: 'offline' });
    expect(getOutbox()).toHaveLength(1);
  });
});

describe('saving', () => {
  test('fails, and sends nothing, if the item cannot be written', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(saveDeposit(store)).rejects.toMatchObject({ code: 'storage_unavailable' });
    expect(getBalanceMinor(store)).toBe(0);
    expect(countOpRequests()).toBe(0);
  });

  test('is refused before the outbox outgrows one storage entry', async () => {
    await store.dispatch(updateConnectivity(false));
    const requests = Array(1500).fill({ op: 'deposit.create', payload: DEPOSIT_PAYLOAD });
    await store.dispatch(enqueueOps(requests));

    await expect(store.dispatch(enqueueOps(requests))).rejects.toMatchObject({
      code: 'outbox_full',
    });
    expect(getOutbox()).toHaveLength(1500);
  });
});
