import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DonationRow } from './DonationRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const ROW_COUNT = 3;

/** @param {{donations: import('../../utils/donation').Donation[]}} props Newest first. */
export function RecentDonations({ donations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openHistory = () =>
    navigation.popTo('Tabs', { screen: 'Activity', params: { filter: 'donation' } });

  return (
    donations.length > 0 && (
      <>
        <SectionHeader
          title={t('give.yourGifts')}
          actionLabel={t('common.seeAll')}
          onAction={openHistory}
        />
        <RowGroup>
          {donations.slice(0, ROW_COUNT).map((donation) => (
            <DonationRow key={donation.id} donation={donation} />
          ))}
        </RowGroup>
      </>
    )
  );
}
