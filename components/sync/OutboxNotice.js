import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectHasExhaustedItem,
  selectPendingItems,
  selectRejectedItems,
} from '../../store/outboxSlice';
import { selectSyncErrorCode } from '../../store/syncSlice';
import { Notice } from '../common/Notice';

/** Leads to the sync status screen when syncing needs the user's action. */
export function OutboxNotice({ listedRejectionCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = useSelector(selectRejectedItems).length;
  const blockedCount = useSelector((state) =>
    selectHasExhaustedItem(state) ? selectPendingItems(state).length : 0,
  );
  const isStorageUnavailable = useSelector(selectSyncErrorCode) === 'storage_unavailable';
  const openStatus = () => navigation.navigate('SyncStatus');

  if (isStorageUnavailable) {
    return <Notice tone="danger" message={t('errors.storage_unavailable')} onPress={openStatus} />;
  }
  if (rejectedCount > listedRejectionCount) {
    return (
      <Notice
        tone="danger"
        message={t('sync.rejectedCount', { count: rejectedCount })}
        onPress={openStatus}
      />
    );
  }
  return (
    blockedCount > 0 && (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t('sync.pendingCount', { count: blockedCount })}
        onPress={openStatus}
      />
    )
  );
}
