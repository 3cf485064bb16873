import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../locales/format';
import { Hero } from '../../common/Hero';
import { HeroAmount } from '../../common/HeroAmount';
import { StatStrip } from '../../common/StatStrip';
import { DepositKindTotals } from '../../member/DepositKindTotals';

/** @typedef {{overview: import('../../../api/schema').components['schemas']['Overview']}} OverviewProps */

const sumKinds = ({ zakatMinor, sadaqahMinor }) => zakatMinor + sadaqahMinor;

/** @param {OverviewProps} props */
export function OverviewHero({ overview }) {
  const { t } = useTranslation();
  const { recorded, received, unallocatedMinor, currency } = overview;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, currency);
  return (
    <Hero>
      <HeroAmount
        label={t('accounting.overview.receivedTotal')}
        amount={formatAmount(sumKinds(received))}
      />
      <DepositKindTotals totals={received} currency={currency} color="onHeroMuted" />
      <StatStrip
        isOnHero
        stats={[
          { label: t('accounting.overview.recorded'), value: formatAmount(sumKinds(recorded)) },
          { label: t('accounting.funds.unallocated'), value: formatAmount(unallocatedMinor) },
        ]}
      />
    </Hero>
  );
}
