import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { EntryNavigator } from './EntryNavigator';
import { MainNavigator } from './MainNavigator';
import { useRejectionToast } from '../components/sync/useRejectionToast';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { CrashScreen } from '../screens/failure/CrashScreen';
import { StorageErrorScreen } from '../screens/failure/StorageErrorScreen';
import { selectIsProfileComplete } from '../store/selectors/user';
import { selectStartup } from '../store/startup';

export function RootNavigator() {
  const { status, errorCode } = useSelector(selectStartup);
  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <StorageErrorScreen errorCode={errorCode} />;
  }
  return <SessionNavigator />;
}

function SessionNavigator() {
  const isProfileComplete = useSelector(selectIsProfileComplete);
  // Outside the boundary, so that the outbox is still sent after a screen has thrown.
  useSyncTriggers();
  useRejectionToast();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {isProfileComplete ? <MainNavigator /> : <EntryNavigator />}
    </ErrorBoundary>
  );
}
