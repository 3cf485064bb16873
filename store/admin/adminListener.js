import { createListenerMiddleware } from '@reduxjs/toolkit';

import { adminApi, RECORDS_TAG, SUMMARY_TAG } from '../../api/adminApi';
import { sessionEnded } from '../sessionSlice';
import { connectivityChanged } from '../syncSlice';

/** Erases the reviewer's data at sign-out, and fetches it again on reconnection. */
export function createAdminListener() {
  const listener = createListenerMiddleware();

  listener.startListening({
    actionCreator: sessionEnded,
    effect: (action, { dispatch }) => {
      dispatch(adminApi.util.resetApiState());
    },
  });

  listener.startListening({
    actionCreator: connectivityChanged,
    effect: ({ payload: isOnline }, { dispatch }) => {
      if (isOnline) {
        dispatch(adminApi.util.invalidateTags([RECORDS_TAG, SUMMARY_TAG]));
      }
    },
  });

  return listener;
}
