import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { StatStrip } from '../../components/common/StatStrip';
import { Text } from '../../components/common/Text';
import { CompletionRing, ProgramOutcomes } from '../../components/programs/ProgramOutcomes';
import { ProgramSummary } from '../../components/programs/ProgramSummary';
import { ListScreen } from '../../components/screen/ListScreen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecord } from '../../hooks/useRecord';
import { formatMoney, formatNumber, formatShortDate, joinCaption } from '../../locales/format';
import { selectImpactAllocations, selectImpactSummary } from '../../store/selectors/impact';
import { selectWallets } from '../../store/selectors/wallet';

export function ImpactScreen({ navigation }) {
  const { t } = useTranslation();
  const allocations = useSelector(selectImpactAllocations);
  return (
    <ListScreen
      title={t('wallet.impact.title')}
      items={allocations}
      renderItem={(allocation) => <ImpactCard allocation={allocation} />}
      listHeader={allocations.length > 0 && <ImpactTotals />}
      emptyState={
        <EmptyState
          icon="school-outline"
          title={t('wallet.impact.emptyTitle')}
          message={t('wallet.impact.emptyMessage')}
          actionLabel={t('wallet.allocate')}
          onAction={() => navigation.navigate('Allocate')}
        />
      }
    />
  );
}

function ImpactTotals() {
  const { t } = useTranslation();
  const summary = useSelector(selectImpactSummary);
  const [mainAmount, ...otherAmounts] = useSelector(selectWallets)
    .filter((wallet) => wallet.allocatedMinor > 0)
    .map((wallet) => formatMoney(wallet.allocatedMinor, wallet.currency));

  return (
    <Hero>
      <HeroAmount label={t('wallet.impact.allocatedTotal')} amount={mainAmount} />
      {otherAmounts.length > 0 && (
        <Text variant="section" color="onHero">
          {joinCaption(...otherAmounts)}
        </Text>
      )}
      <StatStrip
        isOnHero
        stats={[
          { label: t('common.tabs.programs'), value: formatNumber(summary.programCount) },
          { label: t('wallet.impact.trainees'), value: formatNumber(summary.traineeCount) },
          { label: t('wallet.impact.graduates'), value: formatNumber(summary.graduateCount) },
        ]}
      />
    </Hero>
  );
}

/** @param {{allocation: import('../../api/schema').components['schemas']['Allocation']}} props */
function ImpactCard({ allocation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const program = useRecord('programs', allocation.programId);
  const amount = formatMoney(allocation.amountMinor, allocation.currency);
  return (
    program && (
      <Card
        onPress={() => navigation.navigate('AllocationDetail', { allocationId: allocation.id })}
      >
        <ProgramSummary
          program={program}
          caption={joinCaption(
            t('wallet.impact.youGave', { amount }),
            formatShortDate(allocation.createdAt),
          )}
          badge={<SyncBadge recordId={allocation.id} />}
          trailing={<CompletionRing program={program} />}
        />
        <ProgramOutcomes program={program} />
      </Card>
    )
  );
}
