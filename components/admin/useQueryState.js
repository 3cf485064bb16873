import { useDispatch, useSelector } from 'react-redux';

import { retrySync } from '../../store/outbox';
import { selectIsOnline } from '../../store/syncSlice';

/**
 * Reduces the result of an adminApi hook to what a screen shows. Data that may be out of date,
 * because the phone is offline or the last request failed, is withheld.
 *
 * @returns {{data?: object, errorCode?: string, refresh: () => Promise<unknown>}}
 */
export function useQueryState({ currentData, isError, error, refetch }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) {
    return { errorCode: 'offline', refresh: () => dispatch(retrySync()) };
  }
  const refresh = () => refetch();
  return isError ? { errorCode: error.code ?? 'unknown', refresh } : { data: currentData, refresh };
}
