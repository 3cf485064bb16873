import { adminApi, RECORDS_TAG } from '../../api/adminApi';
import { sendOp } from '../../api/opsApi';
import { syncNow } from '../outbox';

function captureRejection(error) {
  if (!error.isRejection) {
    throw error;
  }
  return { error };
}

/**
 * Sends ops in order, bypassing the outbox. It resolves to one `{record}` or `{error}` per op: a
 * rejected op does not stop the others. Any other failure throws, and the call can be repeated.
 *
 * @param {import('../../api/schema').components['schemas']['OpRequest'][]} requests
 */
export const sendAdminOps =
  (requests) =>
  async (dispatch, getState, { apiClient }) => {
    const results = [];
    try {
      for (const request of requests) {
        results.push(await sendOp(apiClient, request).catch(captureRejection));
      }
      return results;
    } finally {
      // An op whose response was lost may have been committed.
      dispatch(adminApi.util.invalidateTags([RECORDS_TAG]));
      dispatch(syncNow());
    }
  };
