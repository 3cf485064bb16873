import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../locales/format';
import { ListRow } from '../common/ListRow';
import { ProgressRing } from '../common/ProgressRing';
import { RowGroup } from '../common/RowGroup';

export function ImpactSummaryCard({ summary, onPress }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={
          <ProgressRing
            label={t('programs.milestoneCompletion')}
            percent={summary.completionPercent}
          />
        }
        title={
          summary.traineeCount === 0
            ? t('wallet.impact.awaitingTrainees')
            : t('wallet.impact.supportedTrainees', { count: summary.traineeCount })
        }
        caption={joinCaption(
          t('wallet.impact.programCount', { count: summary.programCount }),
          t('wallet.impact.graduateCount', { count: summary.graduateCount }),
        )}
        onPress={onPress}
      />
    </RowGroup>
  );
}
