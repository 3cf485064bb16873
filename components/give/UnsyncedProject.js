import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { retrySync, syncNow } from '../../store/outbox';
import { selectSyncErrorCode } from '../../store/syncSlice';
import { ErrorState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { MissingRecordScreen } from '../screen/MissingRecordScreen';
import { Screen } from '../screen/Screen';

/** Syncs before it reports a project as missing, because a link can be newer than the cache. */
export function UnsyncedProject() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorCode = useSelector(selectSyncErrorCode);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    dispatch(syncNow()).then(() => setIsLoading(false));
  }, [dispatch]);

  if (!isLoading && !errorCode) {
    return <MissingRecordScreen title={t('give.project.title')} />;
  }
  return (
    <Screen title={t('give.project.title')}>
      {isLoading ? (
        <Skeleton hasHero rowCount={3} />
      ) : (
        <ErrorState errorCode={errorCode} onRetry={() => dispatch(retrySync())} />
      )}
    </Screen>
  );
}
