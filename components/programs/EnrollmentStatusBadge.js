import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

const TONES = {
  requested: 'warning',
  accepted: 'primary',
  rejected: 'danger',
  in_training: 'primary',
  graduated: 'success',
  independent: 'accent',
  withdrawn: 'neutral',
};

/** @param {{status: import('../../api/schema').components['schemas']['EnrollmentStatus']}} props */
export function EnrollmentStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`programs.enrollmentStatuses.${status}`)} />;
}
