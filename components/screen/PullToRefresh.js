import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { retrySync } from '../../store/outbox';
import { useTheme } from '../../theme/useTheme';
import { showErrorToast } from '../common/Toast';

/** Syncs, unless `onRefresh` is given. On Android, ScrollView passes its content in the other props. */
export function PullToRefresh({ onRefresh, ...props }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [handleRefresh, isRefreshing] = useAsyncAction(
    onRefresh ?? (() => dispatch(retrySync())),
    showErrorToast,
  );
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
