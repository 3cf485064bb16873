import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsUnsynced } from '../../store/outboxSlice';
import { Badge } from '../common/Badge';

/** Shown while a pending op creates or changes the record. */
export function SyncBadge({ recordId }) {
  const { t } = useTranslation();
  const isUnsynced = useSelector((state) => selectIsUnsynced(state, recordId));
  return (
    isUnsynced && <Badge tone="warning" icon="cloud-offline-outline" label={t('sync.notSynced')} />
  );
}
