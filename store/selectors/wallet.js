import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from './records';
import { selectUser } from './user';
import { sortNewestFirst } from '../../utils/sort';

/**
 * @typedef {object} Wallet The totals of one currency. Currencies are never added together.
 * @property {string} currency
 * @property {number} zakatMinor
 * @property {number} sadaqahMinor
 * @property {number} depositedMinor
 * @property {number} allocatedMinor
 * @property {number} availableMinor
 */

export const selectDeposits = createListSelector('deposits');
const selectAllocations = createListSelector('allocations');

export const selectBankAccounts = createSelector([createListSelector('bankAccounts')], (accounts) =>
  sortNewestFirst(accounts),
);

export const selectActiveAllocations = createSelector([selectAllocations], (allocations) =>
  allocations.filter((allocation) => allocation.status === 'active'),
);

/**
 * A wallet per currency in use, the user's preferred currency first.
 *
 * @type {(state: object) => Wallet[]}
 */
export const selectWallets = createSelector(
  [selectDeposits, selectActiveAllocations, (state) => selectUser(state)?.currency],
  (deposits, allocations, preferredCurrency) => {
    const totalsByCurrency = {};
    const getTotals = (currency) =>
      (totalsByCurrency[currency] ??= { zakat: 0, sadaqah: 0, allocated: 0 });

    for (const deposit of deposits) {
      if (deposit.status !== 'rejected') {
        getTotals(deposit.currency)[deposit.kind] += deposit.amountMinor;
      }
    }
    for (const allocation of allocations) {
      getTotals(allocation.currency).allocated += allocation.amountMinor;
    }

    const otherCurrencies = Object.keys(totalsByCurrency)
      .filter((currency) => currency !== preferredCurrency)
      .sort();
    const showsPreferred = preferredCurrency in totalsByCurrency || otherCurrencies.length === 0;
    return (showsPreferred ? [preferredCurrency, ...otherCurrencies] : otherCurrencies).map(
      (currency) => {
        const { zakat, sadaqah, allocated } = getTotals(currency);
        return {
          currency,
          zakatMinor: zakat,
          sadaqahMinor: sadaqah,
          depositedMinor: zakat + sadaqah,
          allocatedMinor: allocated,
          availableMinor: zakat + sadaqah - allocated,
        };
      },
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
