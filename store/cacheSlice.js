import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

/**
 * @typedef {Required<import('../api/schema').components['schemas']['SyncRecords']>} SyncRecords
 * @typedef {{[Entity in keyof SyncRecords]: Record<string, SyncRecords[Entity][number]>}} Records
 * @typedef {{records: Records, cursor: string | null, syncedAt: string | null}} Cache
 *   The server's records by entity and id, as of one completed sync.
 */

/** @type {Cache} */
export const EMPTY_CACHE = {
  cursor: null,
  syncedAt: null,
  records: {
    users: {},
    bankAccounts: {},
    deposits: {},
    allocations: {},
    contractors: {},
    programs: {},
    applications: {},
    enrollments: {},
    projects: {},
    donations: {},
    volunteerSignups: {},
    paymentInstructions: {},
    disbursements: {},
    auditEntries: {},
  },
};

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  // Immer does not traverse a frozen object, which spares it a pass over every record.
  reducers: {
    cacheReplaced: (state, { payload }) => Object.freeze(payload),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => Object.freeze(payload.cache));
    builder.addCase(sessionEnded, () => EMPTY_CACHE);
  },
});

export const { cacheReplaced } = cacheSlice.actions;

export const selectSyncedAt = (state) => state.cache.syncedAt;
