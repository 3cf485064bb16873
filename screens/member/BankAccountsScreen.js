import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Summary } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { ListScreen } from '../../components/screen/ListScreen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { formatBankAccount, formatCountry, joinCaption } from '../../locales/format';
import { enqueueOp } from '../../store/outbox';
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
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount() {
    await dispatch(enqueueOp('bankAccount.delete', { id: account.id }));
    showSuccessToast(t('wallet.bank.deleted'));
  }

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
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
