import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from '../selectors/records';

export const selectSortedInstructions = createSelector(
  [createListSelector('paymentInstructions')],
  (instructions) =>
    [...instructions].sort((first, second) => first.currency.localeCompare(second.currency)),
);
