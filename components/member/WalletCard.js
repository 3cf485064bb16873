import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DepositKindTotals } from './DepositKindTotals';
import { formatMoney } from '../../locales/format';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroAmount } from '../common/HeroAmount';
import { Summary } from '../common/ListRow';
import { StatStrip } from '../common/StatStrip';

/** @param {{wallet: import('../../utils/wallet').Wallet}} props */
export function WalletCard({ wallet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Hero>
      <HeroAmount
        label={t('wallet.availableBalance')}
        amount={formatMoney(wallet.availableMinor, wallet.currency)}
      />
      <WalletTotals wallet={wallet} isOnHero />
      <ButtonRow>
        <Button
          label={t('wallet.recordDeposit')}
          icon="add"
          variant="accent"
          onPress={() => navigation.navigate('RecordDeposit')}
        />
        <Button
          label={t('wallet.allocate')}
          icon="school-outline"
          variant="hero"
          onPress={() => navigation.navigate('Allocate')}
        />
      </ButtonRow>
    </Hero>
  );
}

/** The wallet of a further currency. */
export function CurrencyCard({ wallet }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Summary
        icon="wallet-outline"
        title={wallet.currency}
        caption={t('wallet.availableBalance')}
        value={formatMoney(wallet.availableMinor, wallet.currency)}
      />
      <WalletTotals wallet={wallet} />
    </Card>
  );
}

function WalletTotals({ wallet, isOnHero = false }) {
  const { t } = useTranslation();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, wallet.currency);
  const color = isOnHero ? 'onHeroMuted' : 'textMuted';
  return (
    <>
      <StatStrip
        isOnHero={isOnHero}
        stats={[
          { label: t('wallet.deposited'), value: formatAmount(wallet.depositedMinor) },
          { label: t('wallet.allocated'), value: formatAmount(wallet.allocatedMinor) },
        ]}
      />
      {wallet.depositedMinor > 0 && (
        <DepositKindTotals totals={wallet} currency={wallet.currency} color={color} />
      )}
    </>
  );
}
