import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { CompletionRing, ProgramOutcomes } from '../../components/programs/ProgramOutcomes';
import { ProgramSummary } from '../../components/programs/ProgramSummary';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecordOp } from '../../components/sync/useRecordOp';
import { ProgramTimeline } from '../../components/zakat/ProgramTimeline';
import { useRecord } from '../../hooks/useRecord';
import { formatDate, formatMoney } from '../../locales/format';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  returned: { tone: 'warning', icon: 'arrow-undo' },
};

export function AllocationDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const allocation = useRecord('allocations', route.params.allocationId);
  const program = useRecord('programs', allocation?.programId);
  if (!program) {
    return <MissingRecordScreen title={t('wallet.allocation.title')} />;
  }

  return (
    <Screen
      title={t('wallet.allocation.title')}
      footer={
        allocation.status === 'active' && <ReturnButton allocation={allocation} program={program} />
      }
    >
      <Hero>
        <HeroAmount
          label={t('wallet.allocation.allocatedOn', { date: formatDate(allocation.createdAt) })}
          amount={formatMoney(allocation.amountMinor, allocation.currency)}
        />
        <Row gap="sm" isWrapping>
          <Badge
            {...STATUS_BADGES[allocation.status]}
            label={t(`wallet.allocation.statuses.${allocation.status}`)}
          />
          <SyncBadge recordId={allocation.id} />
        </Row>
      </Hero>
      {allocation.status === 'returned' && (
        <Notice
          message={t('wallet.allocation.returnedOn', { date: formatDate(allocation.returnedAt) })}
        />
      )}
      <Card onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}>
        <ProgramSummary program={program} trailing={<CompletionRing program={program} />} />
        <ProgramOutcomes program={program} />
      </Card>
      {allocation.status === 'active' && <ProgramTimeline program={program} />}
    </Screen>
  );
}

/** @param {{allocation: import('../../api/schema').components['schemas']['Allocation']}} props */
function ReturnButton({ allocation, program }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(allocation.id);

  function getDisabledReason() {
    if (program.status !== 'open') {
      return t('wallet.allocation.returnOnlyWhileOpen');
    }
    return program.fundedMinor - allocation.amountMinor < program.disbursedMinor
      ? t('errors.funds_disbursed')
      : undefined;
  }

  return (
    <ConfirmButton
      label={t('wallet.allocation.return')}
      icon="arrow-undo-outline"
      disabledReason={getDisabledReason()}
      title={t('wallet.allocation.returnTitle')}
      message={t('wallet.allocation.returnMessage', {
        amount: formatMoney(allocation.amountMinor, allocation.currency),
        program: program.title,
      })}
      onConfirm={() => saveOp('allocation.return', t('wallet.allocation.returned'))}
    />
  );
}
