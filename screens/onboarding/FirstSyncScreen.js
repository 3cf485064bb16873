import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Skeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { retrySync } from '../../store/outbox';
import { selectStartup } from '../../store/startup';
import { selectSyncErrorCode } from '../../store/syncSlice';

/** Shown until the cache holds the account, so that no screen shows a partial balance. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorCode = useSelector(selectSyncErrorCode);
  const { wasCacheCorrupt } = useSelector(selectStartup);

  return (
    <Screen title={t('onboarding.loadingRecords')} footer={errorCode && <SignOutButton />}>
      {wasCacheCorrupt && <Notice tone="warning" message={t('sync.cacheCorrupt')} />}
      {errorCode ? (
        <ErrorState errorCode={errorCode} onRetry={() => dispatch(retrySync())} />
      ) : (
        <Skeleton hasHero />
      )}
    </Screen>
  );
}
