import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';

import { isExhausted, selectHasExhaustedItem } from './outboxSlice';
import { checkOutboxSize } from './persistence/outboxStorage';
import { pullChanges } from './sync/pullChanges';
import {
  connectivityChanged,
  selectIsOnline,
  selectSyncErrorCode,
  syncFinished,
} from './syncSlice';

/**
 * Stores ops in the outbox, all or none, and resolves once they are on disk. An op whose clientId
 * is already queued is ignored.
 *
 * @param {{op: string, payload: object, clientId?: string}[]} requests
 * @param {string} [draftClientId] The rejected item that these ops replace.
 */
export const enqueueOps =
  (requests, draftClientId) =>
  async (dispatch, getState, { createScope, syncLoop }) => {
    const newItems = requests.map(({ op, payload, clientId = randomUUID() }) => ({
      clientId,
      op,
      payload,
      createdAt: new Date().toISOString(),
      status: 'pending',
      attempts: 0,
      lastError: null,
    }));
    await createScope().updateOutbox((items) => {
      const queuedIds = new Set(items.map((item) => item.clientId));
      const nextItems = [
        ...items.filter((item) => item.clientId !== draftClientId),
        ...newItems.filter((item) => !queuedIds.has(item.clientId)),
      ];
      checkOutboxSize(nextItems);
      return nextItems;
    });
    syncLoop.requestCycle();
  };

export const enqueueOp = (op, payload) => enqueueOps([{ op, payload }]);

/** Gives an exhausted item new attempts and syncs at once. A failure is stored, not thrown. */
export const syncNow =
  () =>
  async (dispatch, getState, { createScope, syncLoop }) => {
    if (selectHasExhaustedItem(getState())) {
      try {
        await createScope().updateOutbox((items) =>
          items.map((item) => (isExhausted(item) ? { ...item, attempts: 0 } : item)),
        );
      } catch (error) {
        dispatch(syncFinished(error.code ?? null));
        return;
      }
    }
    await syncLoop.requestImmediateCycle();
  };

/**
 * Syncs on any network, whatever NetInfo says of its reachability: Android can report a network as
 * unreachable for as long as it fails Android's own validation.
 */
export const reconnectAndSync = () => async (dispatch, getState) => {
  if (!selectIsOnline(getState())) {
    const { isConnected } = await NetInfo.refresh();
    dispatch(connectivityChanged(isConnected !== false));
  }
  await dispatch(syncNow());
};

/** A sync that the user asked for. Unlike `syncNow`, it throws its failure. */
export const retrySync = () => async (dispatch, getState) => {
  await dispatch(reconnectAndSync());
  const errorCode = selectSyncErrorCode(getState());
  if (errorCode) {
    throw Object.assign(new Error(`sync failed with code ${errorCode}`), { code: errorCode });
  }
};

export const updateConnectivity = (isOnline) => async (dispatch, getState) => {
  const needsSync = selectSyncErrorCode(getState()) !== null || selectHasExhaustedItem(getState());
  dispatch(connectivityChanged(isOnline));
  if (isOnline && needsSync) {
    await dispatch(syncNow());
  }
};

export const discardRejectedItem =
  (clientId) =>
  (dispatch, getState, { createScope }) =>
    createScope().updateOutbox((items) => items.filter((item) => item.clientId !== clientId));

/**
 * Removes an exhausted item, but only after a sync: the server may have committed it and lost the
 * response. Resolves to whether the sync delivered a record that the item created.
 */
export const discardExhaustedItem =
  (clientId) =>
  (dispatch, getState, { createScope, syncLoop }) => {
    const scope = createScope();
    return syncLoop.runBetweenCycles(async () => {
      await pullChanges(scope);
      await scope.updateOutbox((items) => items.filter((item) => item.clientId !== clientId));
      syncLoop.requestCycle();
      return Object.values(scope.getState().cache.records).some(
        (recordsById) => clientId in recordsById,
      );
    });
  };
