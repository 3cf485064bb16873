import { sendOp } from '../../api/opsApi';
import { isExhausted, selectPendingItems } from '../outboxSlice';
import { selectIsOnline } from '../syncSlice';

/** Sends one item and returns it as it now stands. */
async function sendItem(scope, item) {
  try {
    await sendOp(scope.apiClient, item);
    return { ...item, status: 'committed', lastError: null };
  } catch (error) {
    if (error.isRejection) {
      return { ...item, status: 'rejected', lastError: error.code };
    }
    const costsAttempt = error.code !== 'unauthorized' && selectIsOnline(scope.getState());
    return costsAttempt
      ? { ...item, attempts: item.attempts + 1, lastError: error.code ?? 'unknown' }
      : item;
  }
}

/**
 * Sends the pending items one at a time, in order.
 *
 * @returns {Promise<import('../outboxSlice').OutboxItem | undefined>} The item that blocks the queue.
 */
export async function pushOutbox(scope) {
  for (;;) {
    const [item] = selectPendingItems(scope.getState());
    if (!item || isExhausted(item)) {
      return item;
    }
    const sentItem = await sendItem(scope, item);
    await scope.updateOutbox((items) =>
      items.map((other) => (other.clientId === item.clientId ? sentItem : other)),
    );
    if (sentItem.status === 'pending') {
      return sentItem;
    }
  }
}
