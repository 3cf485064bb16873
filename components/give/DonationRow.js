import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DonationStatusBadge } from './DonationStatusBadge';
import { DONATION_METHOD_ICONS } from '../../constants/giving';
import { useDonationPolling } from '../../hooks/useDonationPolling';
import { useRecord } from '../../hooks/useRecord';
import { formatMoney, formatShortDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectIsUnsynced } from '../../store/outboxSlice';
import { getDonationDate, getRaisedMinor } from '../../utils/donation';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../sync/SyncBadge';

/** @param {{donation: import('../../utils/donation').Donation}} props */
export function DonationRow({ donation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRecord('projects', donation.projectId);
  const isUnsynced = useSelector((state) => selectIsUnsynced(state, donation.id));
  useDonationPolling(donation.status === 'pending');

  return (
    <ListRow
      icon={DONATION_METHOD_ICONS[donation.method]}
      tone={getRaisedMinor(donation) > 0 ? 'primary' : 'neutral'}
      title={project ? isolateText(project.title) : t('give.donation.title')}
      caption={joinCaption(
        formatShortDate(getDonationDate(donation)),
        t(`give.methods.${donation.method}`),
      )}
      value={formatMoney(donation.amountMinor, donation.currency)}
      badge={
        <>
          {!(isUnsynced && donation.status === 'recorded') && (
            <DonationStatusBadge donation={donation} />
          )}
          <SyncBadge recordId={donation.id} />
        </>
      }
      onPress={() => navigation.navigate('DonationDetail', { donationId: donation.id })}
    />
  );
}
