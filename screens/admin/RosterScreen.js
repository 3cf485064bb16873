import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { useAdminList } from '../../components/admin/useAdminList';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Summary } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { formatTraineeName } from '../../components/contractor/formatTraineeName';
import { EnrollmentStatusBadge } from '../../components/programs/EnrollmentStatusBadge';
import { countCompletedMilestones } from '../../utils/enrollments';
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
      renderItem={(enrollment) => <TraineeCard enrollment={enrollment} program={program} />}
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

/** @param {{enrollment: import('../../api/schema').components['schemas']['Enrollment']}} props */
function TraineeCard({ enrollment, program }) {
  const { t } = useTranslation();
  const completedCount = countCompletedMilestones(enrollment, program);
  const milestoneCount = program.milestones.length;
  return (
    <Card>
      <Summary
        leading={<Avatar name={enrollment.traineeName} />}
        title={formatTraineeName(enrollment)}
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
