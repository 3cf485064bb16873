import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { enqueueOps } from '../../store/outbox';
import { selectProgramEnrollments } from '../../store/selectors/contractor';
import { canGraduate, isActive } from '../../utils/enrollments';
import { ConfirmButton } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { OptionCard } from '../common/OptionCard';
import { showSuccessToast } from '../common/Toast';

/** Offers to graduate the trainees who finished, since closing withdraws every active enrollment. */
export function CloseProgramButton({ program, variant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const enrollments = useSelector((state) => selectProgramEnrollments(state, program.id));
  const [shouldGraduate, setShouldGraduate] = useState(true);
  const finishers = enrollments.filter((enrollment) => canGraduate(enrollment, program));
  const graduates = shouldGraduate ? finishers : [];
  const withdrawalCount = enrollments.filter(isActive).length - graduates.length;

  async function closeProgram() {
    await dispatch(
      enqueueOps([
        ...graduates.map(({ id }) => ({ op: 'enrollment.graduate', payload: { id } })),
        { op: 'program.close', payload: { id: program.id } },
      ]),
    );
    showSuccessToast(t('contractor.events.program.close', { program: program.title }));
  }

  return (
    <ConfirmButton
      label={t('contractor.programActions.close.label')}
      icon="lock-closed-outline"
      variant={variant}
      title={t('contractor.programActions.close.title')}
      message={t('contractor.programActions.close.message')}
      cancelLabel={t('common.goBack')}
      onConfirm={closeProgram}
    >
      {finishers.length > 0 && (
        <OptionCard
          role="checkbox"
          icon="school-outline"
          label={t('contractor.manage.graduateFirst')}
          caption={t('contractor.manage.finishedTotal', { total: finishers.length })}
          isSelected={shouldGraduate}
          onPress={() => setShouldGraduate(!shouldGraduate)}
        />
      )}
      {withdrawalCount > 0 && (
        <Notice
          tone="warning"
          message={t('contractor.manage.withdrawalTotal', { total: withdrawalCount })}
        />
      )}
    </ConfirmButton>
  );
}
