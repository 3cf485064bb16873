import { useTranslation } from 'react-i18next';

import { isolateText } from '../../locales/i18n';
import { Notice } from '../common/Notice';

/** A rejection has a preset reason, a reviewer's note, or both. */
export function RejectionNotice({ application: { rejectionReason, reviewNote } }) {
  const { t } = useTranslation();
  const lines = [
    rejectionReason && t(`beneficiary.rejectionReasons.${rejectionReason}`),
    reviewNote && isolateText(reviewNote),
  ];
  return (
    <Notice
      tone="danger"
      title={t('beneficiary.events.application.reject')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
