import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

const TONES = {
  draft: 'warning',
  open: 'success',
  running: 'primary',
  closed: 'neutral',
  cancelled: 'danger',
};

/** @param {import('./ProgramSummary').ProgramProps} props */
export function ProgramStatusBadge({ program }) {
  const { t } = useTranslation();
  const status = program.isCancelled ? 'cancelled' : program.status;
  return <Badge tone={TONES[status]} label={t(`programs.statuses.${status}`)} />;
}
