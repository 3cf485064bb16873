import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from './records';
import { selectUser } from './user';
import { selectDeposits } from './wallet';
import { toHijriDate } from '../../utils/dates';
import { listCurrencies, sumAmounts } from '../../utils/totals';
import { getZakatYear } from '../../utils/zakatYear';
import { selectAccountSettings } from '../accountSettingsSlice';

/**
 * The Zakat year that contains `today`, with its Zakat deposits. Until the member sets an
 * anniversary, it is today.
 * `dueMinor` is the latest calculation, if that was made within the year. Deposits
 * in another currency than the calculation's are totalled apart, in `otherTotals`.
 *
 * @type {(state: object, today: string) => object | undefined}
 */
export const selectZakatProgress = createSelector(
  [
    (state) => selectAccountSettings(state).zakatAnniversary,
    (state) => selectAccountSettings(state).zakatDue,
    selectDeposits,
    (state) => selectUser(state)?.currency,
    (state, today) => today,
  ],
  (anniversary, latestDue, allDeposits, preferredCurrency, today) => {
    const year = getZakatYear(anniversary ?? toHijriDate(today), today);
    const isInYear = ({ date }) => date >= year.startDate && date <= year.endDate;
    const due = latestDue && isInYear(latestDue) ? latestDue : undefined;
    const dueCurrency = due?.currency ?? preferredCurrency;
    const deposits = allDeposits.filter(
      (deposit) => deposit.kind === 'zakat' && deposit.status !== 'rejected' && isInYear(deposit),
    );
    const receivedDeposits = deposits.filter((deposit) => deposit.status === 'received');

    return {
      ...year,
      currency: dueCurrency,
      dueMinor: due?.amountMinor,
      recordedMinor: sumAmounts(deposits, dueCurrency),
      receivedMinor: sumAmounts(receivedDeposits, dueCurrency),
      otherTotals: listCurrencies(deposits)
        .filter((currency) => currency !== dueCurrency)
        .map((currency) => ({ currency, recordedMinor: sumAmounts(deposits, currency) })),
    };
  },
);

const selectPaymentInstructions = createListSelector('paymentInstructions');

export const selectPaymentInstruction = (state, currency) =>
  selectPaymentInstructions(state).find((instruction) => instruction.currency === currency);
