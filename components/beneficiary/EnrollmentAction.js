import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ApplyButton } from './ApplyButton';
import { formatReapplyDate } from './formatReapplyDate';
import { enqueueOp } from '../../store/outbox';
import { selectCurrentApplication } from '../../store/selectors/beneficiary';
import { canApply, getEligibility } from '../../utils/eligibility';
import { isActive, isGraduate } from '../../utils/enrollments';
import { hasFreeSeat } from '../../utils/programs';
import { ConfirmButton } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { showSuccessToast } from '../common/Toast';
import { useRecordOp } from '../sync/useRecordOp';

/** Withdraw while the user's enrollment in program is active, and otherwise Enroll. */
export function EnrollmentAction({ program, enrollment }) {
  return enrollment && isActive(enrollment) ? (
    <WithdrawButton program={program} enrollment={enrollment} />
  ) : (
    <EnrollButton program={program} hasGraduated={Boolean(enrollment && isGraduate(enrollment))} />
  );
}

function EnrollButton({ program, hasGraduated }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const application = useSelector(selectCurrentApplication);
  const eligibility = getEligibility(application);
  const names = { program: program.title, provider: program.orgName };

  function getDisabledReason() {
    if (hasGraduated) {
      return t('beneficiary.enroll.reasons.graduated');
    }
    if (program.status !== 'open') {
      return t('errors.program_not_open');
    }
    if (eligibility === 'rejected') {
      return formatReapplyDate(application);
    }
    if (eligibility === 'inReview') {
      return t('beneficiary.enroll.reasons.inReview');
    }
    return canApply(eligibility) ? t('errors.not_eligible') : undefined;
  }

  async function requestEnrollment() {
    await dispatch(enqueueOp('enrollment.request', { programId: program.id }));
    showSuccessToast(t('beneficiary.events.enrollment.request', names));
  }

  return (
    <>
      <ConfirmButton
        label={t('beneficiary.enroll.label')}
        icon="hand-left-outline"
        variant="primary"
        disabledReason={getDisabledReason()}
        title={t('beneficiary.enroll.title', names)}
        confirmLabel={t('beneficiary.enroll.confirm')}
        onConfirm={requestEnrollment}
      >
        <RowGroup>
          <ListRow icon="cash-outline" title={t('beneficiary.enroll.paymentConsent', names)} />
          <ListRow icon="call-outline" title={t('beneficiary.enroll.contactConsent', names)} />
        </RowGroup>
        {!hasFreeSeat(program) && <Notice tone="warning" message={t('beneficiary.enroll.full')} />}
      </ConfirmButton>
      {program.status === 'open' && canApply(eligibility) && <ApplyButton variant="primary" />}
    </>
  );
}

function WithdrawButton({ program, enrollment }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(enrollment.id);
  const names = { program: program.title };
  return (
    <ConfirmButton
      isDestructive
      label={t('beneficiary.withdraw.label')}
      icon="log-out-outline"
      title={t('beneficiary.withdraw.title', names)}
      message={t('beneficiary.withdraw.message')}
      onConfirm={() =>
        saveOp('enrollment.withdraw', t('beneficiary.events.enrollment.withdraw', names))
      }
    />
  );
}
