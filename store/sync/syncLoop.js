import { Mutex } from 'async-mutex';

import { saveAccountSettings, selectAccountSettings } from '../accountSettingsSlice';
import { isExhausted } from '../outboxSlice';
import { selectIsOnline, syncFinished } from '../syncSlice';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

const BASE_BACKOFF_MS = 1000;

/** Returns 1-2 s after the first attempt, doubling with each further one. */
function calculateBackoffMs(attemptCount) {
  return BASE_BACKOFF_MS * 2 ** (attemptCount - 1) * (1 + Math.random());
}

/**
 * Runs "push the outbox, then pull changes" one cycle at a time, so that an old response never
 * overwrites a newer one.
 *
 * @param {() => ReturnType<import('./sessionScope').createSessionScope>} createScope
 */
export function createSyncLoop(createScope) {
  const mutex = new Mutex();
  let queuedCycle = null;
  let backoffTimer = null;

  function cancelBackoff() {
    clearTimeout(backoffTimer);
    backoffTimer = null;
  }

  async function runCycle() {
    const scope = createScope();
    if (!scope.isActive() || !selectIsOnline(scope.getState()) || backoffTimer !== null) {
      return;
    }
    try {
      const blockingItem = await pushOutbox(scope);
      if (blockingItem && !isExhausted(blockingItem)) {
        backoffTimer = setTimeout(requestImmediateCycle, calculateBackoffMs(blockingItem.attempts));
        scope.dispatch(syncFinished(blockingItem.lastError));
        return;
      }
      if (await pullChanges(scope)) {
        requestCycle();
      }
      if (selectAccountSettings(scope.getState()).isDeletionUnconfirmed) {
        await scope.dispatch(saveAccountSettings({ isDeletionUnconfirmed: false }));
      }
      scope.dispatch(syncFinished(null));
    } catch (error) {
      if (scope.isActive()) {
        scope.dispatch(syncFinished(error.code ?? 'unknown'));
      }
    }
  }

  /** Resolves after a cycle that starts later than this call. It never rejects. */
  function requestCycle() {
    queuedCycle ??= mutex.runExclusive(() => {
      queuedCycle = null;
      return runCycle();
    });
    return queuedCycle;
  }

  function requestImmediateCycle() {
    cancelBackoff();
    return requestCycle();
  }

  return {
    requestCycle,
    requestImmediateCycle,
    cancelBackoff,
    runBetweenCycles: (task) => mutex.runExclusive(task),
  };
}
