import { useTranslation } from 'react-i18next';

import { DEPOSIT_STATUS_BADGES } from '../../constants/deposits';
import { formatDate } from '../../locales/format';
import { Badge } from '../common/Badge';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';

const TONES = {
  pending: 'warning',
  submitted: 'warning',
  under_review: 'primary',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
};

/** @param {{status: keyof TONES}} props */
export function ReviewStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`admin.statuses.${status}`)} />;
}

/** @param {{status: import('../../api/schema').components['schemas']['DepositStatus']}} props */
export function DepositStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge {...DEPOSIT_STATUS_BADGES[status]} label={t(`wallet.deposit.statuses.${status}`)} />
  );
}

/** @param {import('../../api/schema').components['schemas']['Project']} project */
export function getProjectReviewStatus({ status, decidedAt }) {
  if (status === 'draft') {
    return decidedAt ? 'rejected' : 'pending';
  }
  return status === 'live' ? 'approved' : 'closed';
}

/** The date and grounds of a past decision. It is empty while the record is pending. */
export function DecisionDetails({ decidedAt, reason, reviewNote }) {
  const { t } = useTranslation();
  return decidedAt ? (
    <RowGroup>
      <DetailRow label={t('admin.review.decidedOn')} value={formatDate(decidedAt)} />
      {reason ? <DetailRow label={t('admin.review.reason')} value={reason} /> : null}
      {reviewNote ? <DetailRow label={t('admin.review.note')} value={reviewNote} /> : null}
    </RowGroup>
  ) : null;
}
