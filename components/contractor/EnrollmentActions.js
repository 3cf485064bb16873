import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatTraineeName } from './formatTraineeName';
import { enqueueOp } from '../../store/outbox';
import { selectIsApprovedContractor } from '../../store/selectors/contractor';
import { canGraduate, isSeated } from '../../utils/enrollments';
import { hasFreeSeat } from '../../utils/programs';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmButton } from '../common/ConfirmSheet';
import { showErrorToast } from '../common/Toast';
import { MilestoneChecklist } from '../programs/MilestoneChecklist';
import { useRecordOp } from '../sync/useRecordOp';

export function RequestActions({ enrollment, program }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(enrollment.id);
  const name = formatTraineeName(enrollment);
  return (
    <ButtonRow>
      <EnrollmentTransitionButton enrollment={enrollment} action="reject" isDestructive />
      <Button
        label={t('contractor.enrollments.accept')}
        disabledReason={hasFreeSeat(program) ? undefined : t('errors.no_seats_left')}
        onPress={() =>
          saveOp('enrollment.accept', t('contractor.events.enrollment.accept', { name }))
        }
      />
    </ButtonRow>
  );
}

/** The milestones of an answered enrollment, and the transitions that its status allows. */
export function TraineeActions({ enrollment, program }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isApproved = useSelector(selectIsApprovedContractor);

  function setMilestone(milestoneId, completed) {
    const payload = { id: enrollment.id, milestoneId, completed };
    dispatch(enqueueOp('enrollment.setMilestone', payload)).catch(showErrorToast);
  }

  return (
    <>
      <MilestoneChecklist
        enrollment={enrollment}
        program={program}
        onChange={isSeated(enrollment) ? setMilestone : undefined}
      />
      {isSeated(enrollment) && (
        <>
          <EnrollmentTransitionButton
            enrollment={enrollment}
            action="graduate"
            icon="school-outline"
            variant="primary"
            disabledReason={
              canGraduate(enrollment, program) ? undefined : t('errors.milestones_incomplete')
            }
          />
          <EnrollmentTransitionButton
            enrollment={enrollment}
            action="withdraw"
            icon="log-out-outline"
            isDestructive
          />
        </>
      )}
      {enrollment.status === 'graduated' && (
        <EnrollmentTransitionButton
          enrollment={enrollment}
          action="markIndependent"
          icon="briefcase-outline"
          variant="primary"
          disabledReason={isApproved ? undefined : t('errors.contractor_not_approved')}
        />
      )}
    </>
  );
}

/** Confirms and queues the op `enrollment.<action>`. Other props go to ConfirmButton. */
function EnrollmentTransitionButton({ enrollment, action, ...buttonProps }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(enrollment.id);
  const name = formatTraineeName(enrollment);
  return (
    <ConfirmButton
      label={t(`contractor.enrollmentActions.${action}.label`)}
      title={t(`contractor.enrollmentActions.${action}.title`, { name })}
      message={t(`contractor.enrollmentActions.${action}.message`)}
      onConfirm={() =>
        saveOp(`enrollment.${action}`, t(`contractor.events.enrollment.${action}`, { name }))
      }
      {...buttonProps}
    />
  );
}
