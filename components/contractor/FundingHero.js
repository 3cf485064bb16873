import { useTranslation } from 'react-i18next';

import { formatMoney, formatNumber, formatPercent } from '../../locales/format';
import { calculatePercent } from '../../utils/money';
import { Hero } from '../common/Hero';
import { HeroAmount } from '../common/HeroAmount';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { StatStrip } from '../common/StatStrip';
import { Text } from '../common/Text';
import { ProgramStatusBadge } from '../programs/ProgramStatusBadge';
import { SyncBadge } from '../sync/SyncBadge';

/** @param {import('../programs/ProgramSummary').ProgramProps} props */
export function FundingHero({ program }) {
  const { t } = useTranslation();
  const { fundedMinor, fundingGoalMinor, currency } = program;
  return (
    <Hero>
      <HeroAmount
        label={t('contractor.manage.raised')}
        amount={formatMoney(fundedMinor, currency)}
      />
      <Row isSpread>
        <Text color="onHeroMuted">
          {t('common.ofGoal', { goal: formatMoney(fundingGoalMinor, currency) })}
        </Text>
        <Row gap="sm" isWrapping>
          <SyncBadge recordId={program.id} />
          <ProgramStatusBadge program={program} />
        </Row>
      </Row>
      <ProgressBar
        label={t('programs.funding')}
        percent={calculatePercent(fundedMinor, fundingGoalMinor)}
        color="accent"
        trackColor="heroOverlay"
      />
      {program.publishedAt ? (
        <StatStrip
          isOnHero
          stats={[
            { label: t('programs.enrolled'), value: formatNumber(program.enrollmentCount) },
            { label: t('programs.milestones'), value: formatPercent(program.completionPercent) },
            { label: t('programs.graduated'), value: formatNumber(program.graduateCount) },
          ]}
        />
      ) : null}
    </Hero>
  );
}
