import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from './records';
import { selectUser } from './user';
import { sortNewestFirst } from '../../utils/sort';
import { listCurrencies } from '../../utils/totals';
import { calculateWallet, isActiveAllocation, isCountedDeposit } from '../../utils/wallet';

export const selectDeposits = createListSelector('deposits');
const selectAllocations = createListSelector('allocations');

export const selectBankAccounts = createSelector([createListSelector('bankAccounts')], (accounts) =>
  sortNewestFirst(accounts),
);

export const selectActiveAllocations = createSelector([selectAllocations], (allocations) =>
  allocations.filter(isActiveAllocation),
);

/**
 * A wallet per currency in use, the user's preferred currency first.
 *
 * @type {(state: object) => import('../../utils/wallet').Wallet[]}
 */
export const selectWallets = createSelector(
  [selectDeposits, selectActiveAllocations, (state) => selectUser(state)?.currency],
  (deposits, allocations, preferredCurrency) => {
    const currencies = listCurrencies([...deposits.filter(isCountedDeposit), ...allocations]);
    const otherCurrencies = currencies.filter((currency) => currency !== preferredCurrency);
    const showsPreferred = currencies.includes(preferredCurrency) || otherCurrencies.length === 0;
    return (showsPreferred ? [preferredCurrency, ...otherCurrencies] : otherCurrencies).map(
      (currency) => calculateWallet(deposits, allocations, currency),
    );
  },
);

export const selectAvailableMinor = (state, currency) =>
  selectWallets(state).find((wallet) => wallet.currency === currency)?.availableMinor ?? 0;

/** The amount that each deposit was recorded with, by deposit id. */
export const selectOriginalDepositAmounts = createSelector(
  [createListSelector('auditEntries')],
  (entries) =>
    new Map(
      entries
        .filter(({ entity, action }) => entity === 'deposit' && action === 'create')
        .map(({ entityId, amountMinor }) => [entityId, amountMinor]),
    ),
);
