import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { ListRow } from '../../components/common/ListRow';
import { StatStrip } from '../../components/common/StatStrip';
import { ListScreen } from '../../components/screen/ListScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { useRecord } from '../../hooks/useRecord';
import { formatDate, formatMoney } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { retrySync } from '../../store/outbox';
import { selectProgramDisbursements } from '../../store/selectors/contractor';

const APPEARANCES = {
  paid: { icon: 'cash-outline', tone: 'success' },
  reversed: { icon: 'arrow-undo-outline', tone: 'warning' },
};

export function ReceivedDisbursementsScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { programId } = route.params;
  const program = useRecord('programs', programId);
  const disbursements = useSelector((state) => selectProgramDisbursements(state, programId));
  if (!program) {
    return <MissingRecordScreen title={t('contractor.disbursements.title')} />;
  }
  const { fundedMinor, disbursedMinor, currency } = program;

  const totals = (
    <Hero>
      <HeroAmount
        label={t('contractor.disbursements.total')}
        amount={formatMoney(disbursedMinor, currency)}
      />
      <StatStrip
        isOnHero
        stats={[
          { label: t('contractor.manage.raised'), value: formatMoney(fundedMinor, currency) },
          {
            label: t('contractor.disbursements.unpaid'),
            value: formatMoney(fundedMinor - disbursedMinor, currency),
          },
        ]}
      />
    </Hero>
  );

  return (
    <ListScreen
      title={t('contractor.disbursements.title')}
      subtitle={isolateText(program.title)}
      layout="rows"
      items={disbursements}
      renderItem={(disbursement) => <DisbursementRow disbursement={disbursement} />}
      listHeader={totals}
      emptyState={
        <EmptyState
          icon="cash-outline"
          title={t('contractor.disbursements.emptyTitle')}
          message={t('contractor.disbursements.emptyMessage')}
          actionLabel={t('common.refresh')}
          onAction={() => dispatch(retrySync())}
        />
      }
    />
  );
}

/** @param {{disbursement: import('../../api/schema').components['schemas']['Disbursement']}} props */
function DisbursementRow({ disbursement }) {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCES[disbursement.status];
  const notes = [disbursement.note, disbursement.reversalNote].filter(Boolean);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatDate(disbursement.date)}
      caption={notes.map(isolateText).join('\n')}
      value={formatMoney(disbursement.amountMinor, disbursement.currency)}
      badge={
        <Badge tone={tone} label={t(`contractor.disbursements.statuses.${disbursement.status}`)} />
      }
    />
  );
}
