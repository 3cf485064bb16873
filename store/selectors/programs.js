import { createSelector } from '@reduxjs/toolkit';

import { sortNewestFirst } from '../../utils/sort';
import { selectUserId } from '../sessionSlice';
import { createListSelector } from './records';
import { selectWallets } from './wallet';

export const selectPrograms = createListSelector('programs');

export const selectOpenPrograms = createSelector([selectPrograms], (programs) =>
  sortNewestFirst(programs.filter((program) => program.status === 'open')),
);

/** The open programs to which the member can allocate something now. */
export const selectFundablePrograms = createSelector(
  [selectOpenPrograms, selectWallets, selectUserId],
  (programs, wallets, userId) =>
    programs.filter(
      (program) =>
        program.contractorUserId !== userId &&
        program.fundedMinor < program.fundingGoalMinor &&
        wallets.some((wallet) => wallet.currency === program.currency && wallet.availableMinor > 0),
    ),
);

export const selectHasOpenProgram = (state, currency) =>
  selectOpenPrograms(state).some((program) => program.currency === currency);
