import { useTranslation } from 'react-i18next';

import { formatDate, joinCaption } from '../../locales/format';
import { isGraduate } from '../../utils/enrollments';
import { Stepper } from '../common/Stepper';

/**
 * @typedef {import('../../api/schema').components['schemas']} Schemas
 *
 * @typedef {object} PathProps
 * @property {Schemas['Application']} [application]
 * @property {Schemas['Enrollment']} [enrollment] The furthest one.
 * @property {Schemas['Program']} [program] The program of enrollment.
 */

/** A graduation completes both the Training and the Graduation step. */
function countDoneSteps(application, enrollment) {
  if (enrollment && isGraduate(enrollment)) {
    return enrollment.status === 'independent' ? 4 : 3;
  }
  return application?.status === 'approved' ? 1 : 0;
}

function getStepState(index, doneCount) {
  if (index < doneCount) {
    return 'done';
  }
  return index === doneCount ? 'current' : 'upcoming';
}

/** @param {PathProps} props */
export function PathStepper({ application, enrollment, program }) {
  const { t } = useTranslation();
  const { graduatedAt, independentAt } = enrollment ?? {};
  const doneCount = countDoneSteps(application, enrollment);

  const steps = [
    {
      icon: 'document-text-outline',
      title: t('beneficiary.path.application'),
      caption: application
        ? joinCaption(
            t(`beneficiary.application.statuses.${application.status}`),
            formatDate(application.decidedAt ?? application.createdAt),
          )
        : t('beneficiary.path.applicationHint'),
    },
    {
      icon: 'construct-outline',
      title: t('beneficiary.path.training'),
      caption: enrollment
        ? joinCaption(t(`programs.enrollmentStatuses.${enrollment.status}`), program.orgName)
        : t('beneficiary.path.trainingHint'),
    },
    {
      icon: 'school-outline',
      title: t('beneficiary.path.graduation'),
      caption: graduatedAt ? formatDate(graduatedAt) : t('beneficiary.path.graduationHint'),
    },
    {
      icon: 'briefcase-outline',
      title: t('beneficiary.path.independence'),
      caption: independentAt ? formatDate(independentAt) : t('beneficiary.path.independenceHint'),
    },
  ];

  return (
    <Stepper
      steps={steps.map((step, index) => ({ ...step, state: getStepState(index, doneCount) }))}
    />
  );
}
