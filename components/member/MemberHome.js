import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ImpactSummaryCard } from './ImpactSummaryCard';
import { CurrencyCard, WalletCard } from './WalletCard';
import { selectRecentWalletEntries } from '../../store/selectors/activity';
import { selectImpactSummary } from '../../store/selectors/impact';
import { selectDeposits, selectWallets } from '../../store/selectors/wallet';
import { ActivityRow } from '../activity/ActivityRow';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { ZakatCard } from '../zakat/ZakatCard';

export function MemberHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mainWallet, ...otherWallets] = useSelector(selectWallets);
  const hasDeposits = useSelector((state) => selectDeposits(state).length > 0);
  const impactSummary = useSelector(selectImpactSummary);
  const recentEntries = useSelector(selectRecentWalletEntries);
  const openImpact = () => navigation.navigate('Impact');

  return (
    <>
      <WalletCard wallet={mainWallet} />
      {otherWallets.map((wallet) => (
        <CurrencyCard key={wallet.currency} wallet={wallet} />
      ))}

      {!hasDeposits && (
        <Card>
          <EmptyState
            icon="wallet-outline"
            title={t('wallet.noDepositsTitle')}
            message={t('wallet.noDepositsMessage')}
            actionLabel={t('wallet.recordFirstDeposit')}
            onAction={() => navigation.navigate('RecordDeposit')}
          />
        </Card>
      )}

      {impactSummary.programCount > 0 && (
        <>
          <SectionHeader
            title={t('wallet.impact.title')}
            actionLabel={t('common.seeAll')}
            onAction={openImpact}
          />
          <ImpactSummaryCard summary={impactSummary} onPress={openImpact} />
        </>
      )}

      <SectionHeader title={t('zakat.title')} />
      <ZakatCard />

      {hasDeposits && (
        <>
          <SectionHeader
            title={t('wallet.recent')}
            actionLabel={t('common.seeAll')}
            onAction={() => navigation.navigate('Activity', { filter: 'all' })}
          />
          <RowGroup>
            {recentEntries.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
