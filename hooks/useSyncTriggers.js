import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from './useServices';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { reconnectAndSync, syncNow, updateConnectivity } from '../store/outbox';
import { selectUserId } from '../store/sessionSlice';

/** Syncs when a session starts, when the app comes to the foreground and when the phone reconnects. */
export function useSyncTriggers() {
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    // Online means that our server answers. By default NetInfo probes a Google host.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityTest: async (response) => response.status === 204,
      reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
      useNativeReachability: false,
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener(
      ({ isConnected, isInternetReachable }) =>
        dispatch(updateConnectivity(isConnected !== false && isInternetReachable !== false)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(reconnectAndSync());
      }
    });
    dispatch(syncNow());

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [apiUrl, dispatch, userId]);
}
