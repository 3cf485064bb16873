import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { refreshDonations } from '../store/giving';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const BACKOFF_FACTOR = 1.4;

/** Syncs at growing intervals while `isPending` and the screen is focused, to see a webhook's result. */
export function useDonationPolling(isPending) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      let timer;
      function scheduleSync(delayMs) {
        timer = setTimeout(() => {
          dispatch(refreshDonations());
          scheduleSync(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS));
        }, delayMs);
      }
      if (isPending) {
        scheduleSync(INITIAL_DELAY_MS);
      }
      return () => clearTimeout(timer);
    }, [dispatch, isPending]),
  );
}
