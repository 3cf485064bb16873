import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../locales/format';
import { Notice } from '../../common/Notice';

/** @param {{funding: import('../../../api/schema').components['schemas']['ProgramFunding'], currency: string}} props */
export function UnreceivedNotice({ funding, currency }) {
  const { t } = useTranslation();
  return (
    funding.unreceivedMinor > 0 && (
      <Notice
        tone="warning"
        title={t('accounting.disbursements.unreceivedTitle', {
          funderCount: funding.unreceivedFunderCount,
        })}
        message={t('accounting.disbursements.unreceivedMessage', {
          amount: formatMoney(funding.unreceivedMinor, currency),
        })}
      />
    )
  );
}
