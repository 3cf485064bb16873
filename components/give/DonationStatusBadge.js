import { useTranslation } from 'react-i18next';

import { DONATION_STATUS_APPEARANCES } from '../../constants/giving';
import { getDisplayStatus } from '../../utils/donation';
import { Badge } from '../common/Badge';

/** @param {{donation: import('../../api/schema').components['schemas']['Donation']}} props */
export function DonationStatusBadge({ donation }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(donation);
  return <Badge {...DONATION_STATUS_APPEARANCES[status]} label={t(`give.statuses.${status}`)} />;
}
