import { useTranslation } from 'react-i18next';

import { useGetProgramFundingQuery, useGetProgramQuery } from '../../api/adminApi';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { DisbursementCard } from '../../components/admin/programs/DisbursementCard';
import { UnreceivedNotice } from '../../components/admin/programs/UnreceivedNotice';
import { QueryFallback } from '../../components/admin/QueryFallback';
import { useAdminList } from '../../components/admin/useAdminList';
import { useQueryState } from '../../components/admin/useQueryState';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { StatStrip } from '../../components/common/StatStrip';
import { Screen } from '../../components/screen/Screen';
import { formatMoney, joinCaption } from '../../locales/format';

/** Route param: `programId`. */
export function DisbursementsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { programId } = route.params;
  const programState = useQueryState(useGetProgramQuery(programId));
  const fundingState = useQueryState(useGetProgramFundingQuery(programId));
  const list = useAdminList(`programs/${programId}/disbursements`);
  const refreshAll = () =>
    Promise.all([programState.refresh(), fundingState.refresh(), list.refresh()]);

  const unloadedState = [programState, fundingState].find((state) => !state.data);
  if (unloadedState) {
    return (
      <Screen title={t('accounting.disbursements.title')} onRefresh={refreshAll}>
        <QueryFallback state={{ ...unloadedState, refresh: refreshAll }} hasHero />
      </Screen>
    );
  }

  const program = programState.data;
  const funding = fundingState.data;
  const undisbursedMinor = program.fundedMinor - program.disbursedMinor;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, program.currency);

  const header = (
    <>
      <Hero>
        <HeroAmount
          label={t('accounting.disbursements.undisbursed')}
          amount={formatAmount(undisbursedMinor)}
        />
        <StatStrip
          isOnHero
          stats={[
            { label: t('accounting.funds.allocated'), value: formatAmount(program.fundedMinor) },
            { label: t('accounting.funds.disbursed'), value: formatAmount(program.disbursedMinor) },
          ]}
        />
      </Hero>
      <UnreceivedNotice funding={funding} currency={program.currency} />
    </>
  );

  return (
    <AdminListScreen
      title={t('accounting.disbursements.title')}
      subtitle={joinCaption(program.title, program.orgName)}
      list={list}
      listHeader={header}
      renderItem={(disbursement) => <DisbursementCard disbursement={disbursement} />}
      onRefresh={refreshAll}
      emptyState={
        <EmptyState
          icon="cash-outline"
          title={t('accounting.disbursements.emptyTitle')}
          message={t('accounting.disbursements.emptyMessage')}
        />
      }
      footer={
        <Button
          label={t('accounting.disbursements.record')}
          icon="add"
          disabledReason={
            undisbursedMinor === 0 ? t('accounting.disbursements.nothingToPay') : undefined
          }
          onPress={() => navigation.navigate('AdminRecordDisbursement', { program, funding })}
        />
      }
    />
  );
}
