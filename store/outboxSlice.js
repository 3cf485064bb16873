import { createSelector, createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

/**
 * @typedef {import('../api/schema').components['schemas']['OpPayloads']} OpPayloads
 *
 * @typedef {object} OutboxItem
 * @property {string} clientId
 * @property {keyof OpPayloads} op
 * @property {OpPayloads[keyof OpPayloads]} payload
 * @property {string} createdAt
 * @property {'pending' | 'committed' | 'rejected'} status A committed item stays until a sync has
 *   stored its record.
 * @property {number} attempts
 * @property {string | null} lastError An error code.
 */

const MAX_ATTEMPTS = 5;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    outboxReplaced: (state, { payload }) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => payload.outbox);
    builder.addCase(sessionEnded, () => []);
  },
});

export const { outboxReplaced } = outboxSlice.actions;

/** @param {OutboxItem} item */
export const isExhausted = (item) => item.status === 'pending' && item.attempts >= MAX_ATTEMPTS;

/** @returns {OutboxItem[]} */
export const selectOutbox = (state) => state.outbox;

export const selectPendingItems = createSelector([selectOutbox], (items) =>
  items.filter((item) => item.status === 'pending'),
);

export const selectRejectedItems = createSelector([selectOutbox], (items) =>
  items.filter((item) => item.status === 'rejected'),
);

export const selectUnsentItemCount = (state) =>
  selectPendingItems(state).length + selectRejectedItems(state).length;

export const selectHasExhaustedItem = (state) => selectPendingItems(state).some(isExhausted);

const selectUnsyncedRecordIds = createSelector(
  [selectPendingItems],
  (items) => new Set(items.flatMap((item) => [item.clientId, item.payload.id ?? item.clientId])),
);

/** Reports whether a pending op creates or changes the record with recordId. */
export const selectIsUnsynced = (state, recordId) => selectUnsyncedRecordIds(state).has(recordId);
