import { useTranslation } from 'react-i18next';

import { DEPOSIT_KIND_ICONS } from '../../../constants/deposits';
import { formatMoney } from '../../../locales/format';
import { Hero } from '../../common/Hero';
import { HeroAmount } from '../../common/HeroAmount';
import { IconCaption } from '../../common/IconCaption';
import { Row } from '../../common/Layout';
import { StatStrip } from '../../common/StatStrip';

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
      <Row gap="lg" isWrapping>
        <IconCaption
          icon={DEPOSIT_KIND_ICONS.zakat}
          color="onHeroMuted"
          text={t('wallet.zakatTotal', { amount: formatAmount(received.zakatMinor) })}
        />
        <IconCaption
          icon={DEPOSIT_KIND_ICONS.sadaqah}
          color="onHeroMuted"
          text={t('wallet.sadaqahTotal', { amount: formatAmount(received.sadaqahMinor) })}
        />
      </Row>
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
