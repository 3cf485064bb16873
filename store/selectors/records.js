import { createSelector } from '@reduxjs/toolkit';

import { applyOps } from '../optimistic/applyOps';
import { selectOutbox } from '../outboxSlice';
import { selectUserId } from '../sessionSlice';

/**
 * What every screen reads: the server's records under the results of the ops that are not rejected.
 *
 * @type {(state: object) => import('../cacheSlice').Records}
 */
export const selectRecords = createSelector(
  [(state) => state.cache.records, selectOutbox, selectUserId],
  (records, items, userId) =>
    applyOps(
      records,
      items.filter((item) => item.status !== 'rejected'),
      userId,
    ),
);

/** Returns a memoized selector of one entity's records as an array. */
export function createListSelector(entity) {
  return createSelector([(state) => selectRecords(state)[entity]], (recordsById) =>
    Object.values(recordsById),
  );
}
