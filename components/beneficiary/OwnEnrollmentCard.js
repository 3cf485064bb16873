import { useTranslation } from 'react-i18next';

import { isGraduate, isSeated } from '../../utils/enrollments';
import { Card } from '../common/Card';
import { Summary } from '../common/ListRow';
import { EnrollmentStatusBadge } from '../programs/EnrollmentStatusBadge';
import { MilestoneChecklist } from '../programs/MilestoneChecklist';
import { SyncBadge } from '../sync/SyncBadge';

/** The user's status in a program and, once accepted, their milestones. */
export function OwnEnrollmentCard({ enrollment, program }) {
  const { t } = useTranslation();
  const hasMilestones = isSeated(enrollment) || isGraduate(enrollment);
  return (
    <Card>
      <Summary
        title={hasMilestones ? t('beneficiary.yourMilestones') : t('beneficiary.yourEnrollment')}
        badge={
          <>
            <EnrollmentStatusBadge status={enrollment.status} />
            <SyncBadge recordId={enrollment.id} />
          </>
        }
      />
      {hasMilestones && <MilestoneChecklist enrollment={enrollment} program={program} />}
    </Card>
  );
}
