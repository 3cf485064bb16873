import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from './records';
import { selectUser } from './user';
import { toDateString } from '../../utils/dates';
import { getDonationDate, getRaisedMinor } from '../../utils/donation';
import { sortNewestFirst } from '../../utils/sort';
import { selectSyncedAt } from '../cacheSlice';
import { selectPendingItems } from '../outboxSlice';

/**
 * @typedef {import('../../api/schema').components['schemas']} Schemas
 *
 * @typedef {object} StatementLine
 * @property {'zakat' | 'sadaqah' | 'donation' | 'allocation'} kind
 * @property {'confirmed' | 'selfReported' | 'unsynced' | 'active'} status An allocation is `active`
 *   once synced, and never `confirmed`: the deposit behind it may be self-reported.
 * @property {string} date YYYY-MM-DD
 * @property {number} amountMinor For a donation, less its refunds.
 * @property {string} currency
 * @property {string} [note]
 * @property {number} [refundedMinor]
 * @property {Schemas['Program']} [program]
 * @property {Schemas['Project']} [project]
 *
 * @typedef {ReturnType<typeof selectStatement>} Statement
 */

/** A record whose status has no entry is left out of the statement. */
const LINE_STATUSES = {
  received: 'confirmed',
  paid: 'confirmed',
  recorded: 'selfReported',
  active: 'active',
};

const getYear = (line) => Number(line.date.slice(0, 4));

/** @type {(state: object) => Record<'deposits' | 'allocations' | 'donations', StatementLine[]>} */
const selectLines = createSelector(
  [selectRecords, (state) => state.cache.records],
  (records, serverRecords) => {
    function listLines(entity, getFields) {
      const lines = Object.values(records[entity])
        .filter((record) => record.status in LINE_STATUSES)
        .map((record) => ({
          ...record,
          ...getFields?.(record),
          status: record.id in serverRecords[entity] ? LINE_STATUSES[record.status] : 'unsynced',
        }));
      return sortNewestFirst(sortNewestFirst(lines), 'date').reverse();
    }

    return {
      deposits: listLines('deposits'),
      allocations: listLines('allocations', ({ createdAt, programId }) => ({
        kind: 'allocation',
        date: toDateString(new Date(createdAt)),
        program: records.programs[programId],
      })),
      donations: listLines('donations', (donation) => ({
        kind: 'donation',
        date: getDonationDate(donation),
        amountMinor: getRaisedMinor(donation),
        project: records.projects[donation.projectId],
      })),
    };
  },
);

/** The Gregorian years that have a statement line, newest first. */
export const selectStatementYears = createSelector([selectLines], (linesByEntity) =>
  [...new Set(Object.values(linesByEntity).flat().map(getYear))].sort(
    (first, second) => second - first,
  ),
);

/** Takes the state and a Gregorian year. `payments` are the deposits and the donations together. */
export const selectStatement = createSelector(
  [selectLines, selectUser, selectSyncedAt, selectPendingItems, (state, year) => year],
  (linesByEntity, user, syncedAt, pendingItems, year) => {
    const filterByYear = (lines) => lines.filter((line) => getYear(line) === year);
    const deposits = filterByYear(linesByEntity.deposits);
    const allocations = filterByYear(linesByEntity.allocations);
    const donations = filterByYear(linesByEntity.donations);
    return {
      year,
      user,
      syncedAt,
      pendingItemCount: pendingItems.length,
      deposits,
      allocations,
      donations,
      payments: [...deposits, ...donations],
      programs: [...new Set(allocations.map((line) => line.program))].filter(Boolean),
    };
  },
);
