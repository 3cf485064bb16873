import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from './records';
import { sortNewestFirst } from '../../utils/sort';

/** A donation has one row, which shows its current status, so that one gift never reads as two. */
const isListed = (entry) => entry.entity !== 'donation' || entry.action === 'create';

/** @type {(state: object) => import('../../api/schema').components['schemas']['AuditEntry'][]} */
export const selectActivityEntries = createSelector(
  [createListSelector('auditEntries')],
  (entries) => sortNewestFirst(entries.filter(isListed), 'at'),
);

const RECENT_ENTRY_COUNT = 4;

export const selectRecentWalletEntries = createSelector([selectActivityEntries], (entries) =>
  entries
    .filter(({ entity }) => entity === 'deposit' || entity === 'allocation')
    .slice(0, RECENT_ENTRY_COUNT),
);
