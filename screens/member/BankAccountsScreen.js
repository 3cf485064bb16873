import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Summary } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ListScreen } from '../../components/screen/ListScreen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecordOp } from '../../components/sync/useRecordOp';
import { formatBankAccount, formatCountry, joinCaption } from '../../locales/format';
import { selectBankAccounts } from '../../store/selectors/wallet';

export function BankAccountsScreen({ navigation }) {
  const { t } = useTranslation();
  const accounts = useSelector(selectBankAccounts);
  const openForm = () => navigation.navigate('AddBankAccount');

  return (
    <ListScreen
      title={t('wallet.bank.title')}
      items={accounts}
      renderItem={(account) => <BankAccountCard account={account} />}
      listHeader={<Notice icon="lock-closed-outline" message={t('wallet.bank.recordOnly')} />}
      emptyState={
        <EmptyState
          icon="business-outline"
          title={t('wallet.bank.emptyTitle')}
          message={t('wallet.bank.emptyMessage')}
          actionLabel={t('wallet.bank.add')}
          onAction={openForm}
        />
      }
      footer={
        accounts.length > 0 && <Button label={t('wallet.bank.add')} icon="add" onPress={openForm} />
      }
    />
  );
}

/** @param {{account: import('../../api/schema').components['schemas']['BankAccount']}} props */
function BankAccountCard({ account }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(account.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card>
      <Summary
        icon="business-outline"
        title={formatBankAccount(account)}
        caption={joinCaption(account.holderName, formatCountry(account.country))}
        badge={<SyncBadge recordId={account.id} />}
        trailing={
          <IconButton
            label={t('wallet.bank.delete')}
            icon="trash-outline"
            tone="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={formatBankAccount(account)}
          message={t('wallet.bank.deleteMessage')}
          confirmLabel={t('wallet.bank.delete')}
          onConfirm={() => saveOp('bankAccount.delete', t('wallet.bank.deleted'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
