import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PublicProjectCard } from './PublicProjectCard';
import { RecentDonations } from './RecentDonations';
import { VolunteerCard } from './VolunteerCard';
import { formatMoney, formatNumber } from '../../locales/format';
import {
  selectDonations,
  selectFeaturedProjects,
  selectGivingTotals,
} from '../../store/selectors/giving';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroAmount } from '../common/HeroAmount';
import { Summary } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { StatStrip } from '../common/StatStrip';
import { Text } from '../common/Text';

export function DonorHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mainTotal, ...otherTotals] = useSelector(selectGivingTotals);
  const featuredProjects = useSelector(selectFeaturedProjects);
  const donations = useSelector(selectDonations);
  const openProjects = () => navigation.navigate('Give');

  return (
    <>
      <Hero>
        <HeroAmount
          label={t('give.home.given')}
          amount={formatMoney(mainTotal.givenMinor, mainTotal.currency)}
        />
        {mainTotal.donationCount > 0 ? (
          <StatStrip
            isOnHero
            stats={[
              {
                label: t('activity.filters.donation'),
                value: formatNumber(mainTotal.donationCount),
              },
              { label: t('give.home.projects'), value: formatNumber(mainTotal.projectCount) },
            ]}
          />
        ) : (
          <Text color="onHeroMuted">{t('give.home.emptyMessage')}</Text>
        )}
        <Button label={t('give.home.give')} icon="heart" variant="accent" onPress={openProjects} />
      </Hero>
      {otherTotals.map(({ currency, givenMinor }) => (
        <Card key={currency}>
          <Summary
            icon="heart-outline"
            title={currency}
            caption={t('give.home.given')}
            value={formatMoney(givenMinor, currency)}
          />
        </Card>
      ))}

      <RecentDonations donations={donations} />

      {featuredProjects.length > 0 && (
        <SectionHeader
          title={t('give.home.featured')}
          actionLabel={t('common.seeAll')}
          onAction={openProjects}
        />
      )}
      {featuredProjects.map((project) => (
        <PublicProjectCard key={project.id} project={project} />
      ))}
      <VolunteerCard />
    </>
  );
}
