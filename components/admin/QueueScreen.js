import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AdminListScreen } from './AdminListScreen';
import { formatErrorCode } from '../../locales/format';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

const QUEUE_ICONS = { pending: 'hourglass-outline', decided: 'checkmark-done-outline' };

/**
 * A review queue and its past decisions. Other props go to AdminListScreen.
 *
 * @param {{entity: string, list: ReturnType<import('./useAdminList').useQueue>}} props
 */
export function QueueScreen({ entity, list, searchBar, listHeader, emptyState, ...screenProps }) {
  const { t } = useTranslation();
  /** @type {{reviewResults?: import('./useReview').ReviewResult[]}} */
  const { reviewResults = [] } = useRoute().params ?? {};
  const failedResults = reviewResults.filter((result) => result.errorCode);

  const header = (
    <>
      {searchBar}
      <FilterChips
        options={Object.entries(QUEUE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`admin.queue.${value}.label`),
        }))}
        value={list.queue}
        onChange={list.setQueue}
      />
      {failedResults.map(({ id, label, errorCode }) => (
        <Notice
          key={id}
          tone="danger"
          title={t('sync.notSaved', { title: label })}
          message={formatErrorCode(errorCode)}
        />
      ))}
      {listHeader}
    </>
  );

  return (
    <AdminListScreen
      title={t(`admin.entities.${entity}.queueTitle`)}
      list={list}
      listHeader={header}
      emptyState={
        emptyState ?? (
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`admin.queue.${list.queue}.emptyTitle`)}
            message={t(`admin.queue.${list.queue}.emptyMessage`)}
            actionLabel={t('common.refresh')}
            onAction={list.refresh}
          />
        )
      }
      {...screenProps}
    />
  );
}
