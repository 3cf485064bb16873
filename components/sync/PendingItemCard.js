import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { SyncBadge } from './SyncBadge';
import { useItemDescription } from './useItemDescription';
import { formatErrorCode, formatShortDate, joinCaption } from '../../locales/format';
import { discardExhaustedItem, retrySync } from '../../store/outbox';
import { isExhausted } from '../../store/outboxSlice';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmButton } from '../common/ConfirmSheet';
import { Summary } from '../common/ListRow';
import { Text } from '../common/Text';
import { showSuccessToast } from '../common/Toast';

/** @param {{item: import('../../store/outboxSlice').OutboxItem}} props */
export function PendingItemCard({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { title, subject, amount } = useItemDescription(item);

  async function discardItem() {
    const wasCommitted = await dispatch(discardExhaustedItem(item.clientId));
    if (wasCommitted) {
      showSuccessToast(t('sync.alreadySaved'));
    }
  }

  return (
    <Card>
      <Summary
        icon="cloud-upload-outline"
        title={title}
        caption={joinCaption(formatShortDate(item.createdAt), subject)}
        value={amount}
        badge={<SyncBadge recordId={item.clientId} />}
      />
      {isExhausted(item) && (
        <>
          <Text color="warning">{formatErrorCode(item.lastError)}</Text>
          <ButtonRow>
            <ConfirmButton
              isDestructive
              label={t('common.discard')}
              title={t('sync.discardTitle')}
              message={t('sync.discardExhaustedMessage')}
              onConfirm={discardItem}
            />
            <Button label={t('common.retry')} onPress={() => dispatch(retrySync())} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
