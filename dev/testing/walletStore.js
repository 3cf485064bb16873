import { enqueueOp } from '../../store/outbox';
import { selectAvailableMinor } from '../../store/selectors/wallet';

export const DEPOSIT_PAYLOAD = {
  kind: 'zakat',
  amountMinor: 500_00,
  currency: 'USD',
  date: '2027-01-08',
};

/** Saves a deposit, and lets the sync cycle that it starts run until it ends or blocks. */
export async function saveDeposit(store, overrides) {
  await store.dispatch(enqueueOp('deposit.create', { ...DEPOSIT_PAYLOAD, ...overrides }));
  await jest.advanceTimersByTimeAsync(0);
}

export const getBalanceMinor = (store) => selectAvailableMinor(store.getState(), 'USD');

/** Returns a set that collects every balance that the store shows from now on. */
export function collectBalances(store) {
  const balances = new Set([getBalanceMinor(store)]);
  store.subscribe(() => balances.add(getBalanceMinor(store)));
  return balances;
}
