import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { useAdminList } from '../../components/admin/useAdminList';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Summary } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { EnrollmentStatusBadge } from '../../components/programs/EnrollmentStatusBadge';
import { calculatePercent } from '../../utils/money';

/** Route param: `program`. */
export function RosterScreen({ route }) {
  const { t } = useTranslation();
  const { program } = route.params;
  const list = useAdminList(`programs/${program.id}/enrollments`);

  return (
    <AdminListScreen
      title={t('admin.roster.title')}
      subtitle={program.title}
      list={list}
      renderItem={(enrollment) => (
        <TraineeCard enrollment={enrollment} milestoneCount={program.milestones.length} />
      )}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('admin.roster.emptyTitle')}
          message={t('admin.roster.emptyMessage')}
          actionLabel={t('common.refresh')}
          onAction={list.refresh}
        />
      }
    />
  );
}

/** @param {{enrollment: import('../../api/schema').components['schemas']['Enrollment'], milestoneCount: number}} props */
function TraineeCard({ enrollment, milestoneCount }) {
  const { t } = useTranslation();
  const completedCount = enrollment.completedMilestoneIds.length;
  return (
    <Card>
      <Summary
        leading={<Avatar name={enrollment.traineeName} />}
        title={enrollment.traineeName || t('common.deletedUser')}
        caption={t('admin.roster.progress', { completedCount, milestoneCount })}
        badge={<EnrollmentStatusBadge status={enrollment.status} />}
      />
      {completedCount > 0 && (
        <ProgressBar
          label={t('programs.milestoneCompletion')}
          percent={calculatePercent(completedCount, milestoneCount)}
          color="success"
        />
      )}
    </Card>
  );
}
