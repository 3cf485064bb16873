import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/common/Badge';
import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { DetailRow } from '../../components/common/DetailRow';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { useDepositCorrection } from '../../components/member/useDepositCorrection';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecordOp } from '../../components/sync/useRecordOp';
import { PaymentInstructions } from '../../components/zakat/PaymentInstructions';
import { DEPOSIT_STATUS_BADGES } from '../../constants/deposits';
import { useRecord } from '../../hooks/useRecord';
import { formatBankAccount, formatDate, formatMoney } from '../../locales/format';
import { selectAvailableMinor } from '../../store/selectors/wallet';

export function DepositDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const deposit = useRecord('deposits', route.params.depositId);
  const bankAccount = useRecord('bankAccounts', deposit?.bankAccountId);
  const correction = useDepositCorrection(deposit);
  if (!deposit) {
    return <MissingRecordScreen title={t('wallet.deposit.title')} />;
  }
  const statusBadge = DEPOSIT_STATUS_BADGES[deposit.status];

  return (
    <Screen
      title={t('wallet.deposit.title')}
      footer={
        deposit.status === 'recorded' && (
          <DeleteDepositButton deposit={deposit} onDeleted={navigation.goBack} />
        )
      }
    >
      <Hero>
        <HeroAmount
          label={t(`activity.deposit.create.${deposit.kind}`)}
          amount={formatMoney(deposit.amountMinor, deposit.currency)}
        />
        <Row gap="sm" isWrapping>
          <Badge {...statusBadge} label={t(`wallet.deposit.statuses.${deposit.status}`)} />
          <SyncBadge recordId={deposit.id} />
        </Row>
      </Hero>
      {correction && <Notice tone="warning" message={correction.description} />}
      <Notice
        tone={statusBadge.tone}
        message={t(`wallet.deposit.statusMessages.${deposit.status}`)}
      />
      {deposit.status === 'recorded' && <PaymentInstructions currency={deposit.currency} />}
      <RowGroup>
        <DetailRow label={t('form.date')} value={formatDate(deposit.date)} />
        <DetailRow label={t('wallet.deposit.kind')} value={t(`wallet.kinds.${deposit.kind}`)} />
        {bankAccount && (
          <DetailRow label={t('wallet.bank.account')} value={formatBankAccount(bankAccount)} />
        )}
        {deposit.note ? <DetailRow label={t('form.note')} value={deposit.note} /> : null}
        {deposit.reviewNote ? (
          <DetailRow label={t('wallet.deposit.reviewNote')} value={deposit.reviewNote} />
        ) : null}
      </RowGroup>
    </Screen>
  );
}

/** @param {{deposit: import('../../api/schema').components['schemas']['Deposit']}} props */
function DeleteDepositButton({ deposit, onDeleted }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(deposit.id);
  const availableMinor = useSelector((state) => selectAvailableMinor(state, deposit.currency));

  async function deleteDeposit() {
    await saveOp('deposit.delete', t('activity.deposit.delete'));
    onDeleted();
  }

  return (
    <ConfirmButton
      label={t('wallet.deposit.delete')}
      icon="trash-outline"
      variant="danger"
      disabledReason={deposit.amountMinor > availableMinor ? t('errors.deposit_in_use') : undefined}
      title={t('wallet.deposit.deleteTitle')}
      message={t('wallet.deposit.deleteMessage', {
        amount: formatMoney(deposit.amountMinor, deposit.currency),
      })}
      onConfirm={deleteDeposit}
    />
  );
}
