import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { FailureView } from '../../components/screen/FailureView';
import { formatErrorCode } from '../../locales/format';
import { restartWithNewOutbox, startApp } from '../../store/startup';

/** Shown when the outbox cannot be read. Starting with an empty one would overwrite it. */
export function StorageErrorScreen({ errorCode }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <FailureView
      icon="save-outline"
      title={t('sync.storageErrorTitle')}
      message={formatErrorCode(errorCode)}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(startApp())}
    >
      {errorCode === 'storage_corrupt' && (
        <ConfirmButton
          label={t('sync.skipCorruptOutbox')}
          variant="text"
          title={t('sync.skipCorruptOutbox')}
          message={t('sync.skipCorruptOutboxMessage')}
          confirmLabel={t('common.continue')}
          onConfirm={() => dispatch(restartWithNewOutbox())}
        />
      )}
    </FailureView>
  );
}
