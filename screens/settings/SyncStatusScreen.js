import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ListScreen } from '../../components/screen/ListScreen';
import { PendingItemCard } from '../../components/sync/PendingItemCard';
import { RejectedItemCard } from '../../components/sync/RejectedItemCard';
import { formatErrorCode, formatShortDate, formatTime, joinCaption } from '../../locales/format';
import { selectSyncedAt } from '../../store/cacheSlice';
import { retrySync } from '../../store/outbox';
import { selectPendingItems, selectRejectedItems } from '../../store/outboxSlice';
import { selectSyncErrorCode } from '../../store/syncSlice';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rejectedItems = useSelector(selectRejectedItems);
  const pendingItems = useSelector(selectPendingItems);
  const errorCode = useSelector(selectSyncErrorCode);
  const syncedAt = useSelector(selectSyncedAt);

  return (
    <ListScreen
      title={t('sync.title')}
      subtitle={t('sync.lastSynced', {
        time: joinCaption(formatShortDate(syncedAt), formatTime(syncedAt)),
      })}
      items={[...rejectedItems, ...pendingItems]}
      getItemKey={(item) => item.clientId}
      renderItem={(item) =>
        item.status === 'rejected' ? (
          <RejectedItemCard item={item} />
        ) : (
          <PendingItemCard item={item} />
        )
      }
      listHeader={
        errorCode && (
          <Notice
            tone="warning"
            title={formatErrorCode(errorCode)}
            message={t('sync.keptOnPhone')}
          />
        )
      }
      emptyState={
        !errorCode && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('sync.allSynced')}
            message={t('sync.allSyncedMessage')}
          />
        )
      }
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync-outline"
          onPress={() => dispatch(retrySync())}
        />
      }
    />
  );
}
