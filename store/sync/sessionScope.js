import { outboxReplaced, selectOutbox } from '../outboxSlice';
import { writeOutbox } from '../persistence/outboxStorage';

/**
 * Binds asynchronous work to the session that started it. Once that session has ended, every
 * method throws, so one account's work never reads, writes or sends as another's.
 */
export function createSessionScope(dispatch, getState, { apiClient, storageMutex }) {
  const { session } = getState();
  const isActive = () => session.userId !== null && getState().session === session;

  function getSessionState() {
    if (!isActive()) {
      throw new Error(`session of user ${session.userId} has ended`);
    }
    return getState();
  }

  /** Runs `write(state)` with no other write, sign-in or sign-out in between. */
  function writeExclusively(write) {
    return storageMutex.runExclusive(() => write(getSessionState()));
  }

  /** Replaces the outbox with `transform(items)`: on disk first, then in the store. */
  function updateOutbox(transform) {
    return writeExclusively(async (state) => {
      const items = transform(selectOutbox(state));
      await writeOutbox(session.userId, items);
      dispatch(outboxReplaced(items));
    });
  }

  return {
    userId: session.userId,
    apiClient,
    dispatch,
    getState: getSessionState,
    isActive,
    writeExclusively,
    updateOutbox,
  };
}
