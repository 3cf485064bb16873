import { useTranslation } from 'react-i18next';

import { ProviderActions } from './ProviderActions';
import { formatNumber } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { Hero } from '../common/Hero';
import { HeroHeadline } from '../common/HeroHeadline';
import { StatStrip } from '../common/StatStrip';

/** An approved contractor's name, and the totals over its programs. */
export function ProviderHero({ registration, programs }) {
  const { t } = useTranslation();
  const formatTotal = (field) =>
    formatNumber(programs.reduce((total, program) => total + program[field], 0));

  return (
    <Hero>
      <HeroHeadline
        icon="shield-checkmark"
        label={t('contractor.home.approved')}
        title={isolateText(registration.orgName)}
      />
      <StatStrip
        isOnHero
        stats={[
          { label: t('contractor.filters.trainees'), value: formatTotal('occupiedSeatCount') },
          { label: t('programs.graduated'), value: formatTotal('graduateCount') },
          { label: t('programs.independent'), value: formatTotal('independentCount') },
        ]}
      />
      <ProviderActions />
    </Hero>
  );
}
