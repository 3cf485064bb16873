import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { getTradeIcon } from '../../constants/trades';
import { useRecord } from '../../hooks/useRecord';
import { formatMaskedAccount } from '../../locales/format';
import { useDepositCorrection } from '../member/useDepositCorrection';

const DEPOSIT_APPEARANCES = {
  create: { icon: 'arrow-down', tone: 'success', sign: '+' },
  delete: { icon: 'trash-outline', tone: 'neutral', sign: '−' },
  approve: { icon: 'shield-checkmark-outline', tone: 'success' },
  reject: { icon: 'close-circle-outline', tone: 'danger', sign: '−' },
};

function DepositRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deposit = useRecord('deposits', entry.entityId);
  const bankAccount = useRecord('bankAccounts', deposit?.bankAccountId);
  const correction = useDepositCorrection(deposit);
  const openDeposit =
    deposit && (() => navigation.navigate('DepositDetail', { depositId: deposit.id }));

  if (entry.action === 'approve' && correction) {
    return (
      <EntryRow
        entry={{ ...entry, amountMinor: Math.abs(correction.deltaMinor) }}
        sign={correction.deltaMinor > 0 ? '+' : '−'}
        icon="create-outline"
        tone="warning"
        title={correction.description}
        onPress={openDeposit}
      />
    );
  }
  const creationTitle = deposit
    ? t(`activity.deposit.create.${deposit.kind}`)
    : t('wallet.deposit.title');
  return (
    <EntryRow
      entry={entry}
      {...DEPOSIT_APPEARANCES[entry.action]}
      title={entry.action === 'create' ? creationTitle : t(`activity.deposit.${entry.action}`)}
      detail={bankAccount && formatMaskedAccount(bankAccount.last4)}
      onPress={openDeposit}
    />
  );
}

function AllocationRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allocation = useRecord('allocations', entry.entityId);
  const program = useRecord('programs', allocation?.programId);
  const appearance =
    entry.action === 'return'
      ? { icon: 'arrow-undo-outline', tone: 'warning', sign: '+' }
      : { icon: getTradeIcon(program?.trade), sign: '−' };
  return (
    <EntryRow
      entry={entry}
      {...appearance}
      title={t(`activity.allocation.${entry.action}`, {
        program: program?.title ?? t('programs.detailTitle'),
      })}
      onPress={() => navigation.navigate('AllocationDetail', { allocationId: entry.entityId })}
    />
  );
}

export const walletRows = { deposit: DepositRow, allocation: AllocationRow };
